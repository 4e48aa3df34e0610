import {
  isAudible,
  type IceSettings,
  type Signal,
  type Stage,
} from '@porchlight/domain/rooms';
import isEqual from 'fast-deep-equal';
import type { RoomAudio } from '../../../device/roomAudio';
import { openLink } from './link';
import { holdMicrophone } from './microphone';
import { createPeer, type Peer } from './peer';
import { createSignalSender, type SignalSender } from './signalSender';
import { createTalkMeter } from './talking';

const WATCH_EVERY_MS = 250;
const EMPTY_STAGE: Stage = { seats: {}, speakerIds: [], mutedIds: [] };

type MeshOptions = {
  audio: RoomAudio;
  selfId: string;
  seat: string;
  ice: IceSettings;
  send(signal: Signal): Promise<void>;
  onTalking(memberIds: string[]): void;
  onUnreachable(memberIds: string[]): void;
};

export type Mesh = ReturnType<typeof createMesh>;

function onlyChanges(report: (memberIds: string[]) => void) {
  let reported: string[] = [];
  return (memberIds: string[]) => {
    if (!isEqual(memberIds.sort(), reported)) {
      reported = memberIds;
      report(memberIds);
    }
  };
}

/** One member's share of a room's audio: a link for each pair that includes a speaker. */
export function createMesh(options: MeshOptions) {
  const { selfId, seat } = options;
  const call = options.audio.beginCall();
  const microphone = holdMicrophone(call, arrangeLinks);
  const meter = createTalkMeter();
  const peers = new Map<string, Peer>();
  const senders = new Map<string, SignalSender>();
  const latestSignals = new Map<string, Signal>();
  const reportTalking = onlyChanges(options.onTalking);
  const reportUnreachable = onlyChanges(options.onUnreachable);
  const watcher = setInterval(watch, WATCH_EVERY_MS);
  let { ice } = options;
  let stage = EMPTY_STAGE;
  let hidden: readonly string[] = [];
  let closed = false;

  const isSpeaker = (memberId: string) => stage.speakerIds.includes(memberId);

  const needsLink = (memberId: string) =>
    stage.seats[selfId] === seat &&
    memberId !== selfId &&
    !hidden.includes(memberId) &&
    (isSpeaker(selfId) || isSpeaker(memberId));

  function peerAt(to: string, toSeat: string) {
    const known = peers.get(to);
    if (known?.seat === toSeat) {
      return known;
    }
    // The gap between writes holds for a member, whatever their seat.
    const sender = senders.get(to) ?? createSignalSender(options.send);
    const peer = createPeer({
      address: { from: selfId, fromSeat: seat, to, toSeat },
      sender,
      openLink: onConnected => openLink(call, ice, onConnected),
    });
    senders.set(to, sender);
    peers.set(to, peer);
    return peer;
  }

  function arrangeLinks() {
    const track = microphone.track();
    if (track) {
      track.enabled = isAudible(stage, selfId);
    }
    peers.forEach((peer, memberId) => {
      if (!needsLink(memberId) || stage.seats[memberId] !== peer.seat) {
        peer.disconnect();
      }
    });
    for (const [memberId, theirSeat] of Object.entries(stage.seats)) {
      if (needsLink(memberId)) {
        const peer = peerAt(memberId, theirSeat);
        peer.connect({
          playing: isAudible(stage, memberId),
          sending: track?.enabled ? track : null,
        });
        // It may have come before the stage called for this link.
        const signal = latestSignals.get(memberId);
        if (signal) {
          peer.receive(signal);
        }
      }
    }
  }

  const levelOf = (memberId: string) =>
    memberId === selfId
      ? [...peers.values()]
          .map(peer => peer.connectedLink())
          .find(Boolean)
          ?.level('sender')
      : peers.get(memberId)?.connectedLink()?.level('receiver');

  function watch() {
    const audible = stage.speakerIds.filter(id => isAudible(stage, id));
    audible.forEach(id => meter.sample(id, levelOf(id)));
    reportTalking(audible.filter(meter.isTalking));
    reportUnreachable(
      [...peers.keys()].filter(id => peers.get(id)?.isUnreachable()),
    );
  }

  return {
    update(nextStage: Stage, nextHidden: readonly string[]) {
      if (closed) {
        return;
      }
      const lostVoice =
        (isAudible(stage, selfId) && !isAudible(nextStage, selfId)) ||
        (isSpeaker(selfId) && !nextStage.speakerIds.includes(selfId));
      stage = nextStage;
      hidden = nextHidden;
      if (lostVoice) {
        microphone.close();
      }
      arrangeLinks();
    },

    receive(signal: Signal) {
      const known = latestSignals.get(signal.from);
      const isStale =
        known?.fromSeat === signal.fromSeat && known.epoch > signal.epoch;
      if (signal.toSeat === seat && !isStale) {
        latestSignals.set(signal.from, signal);
        peers.get(signal.from)?.receive(signal);
      }
    },

    /** Only for the member's own tap. Nothing is sent until the stage makes them audible. */
    async openMicrophone() {
      if (!closed) {
        await microphone.open();
      }
    },

    closeMicrophone: microphone.close,

    setLoudspeaker: (on: boolean) => call.setLoudspeaker(on),

    /** Applies to later links: one that is up outlives its credentials. */
    setIce(fresh: IceSettings) {
      ice = fresh;
    },

    reconnect: () => peers.forEach(peer => peer.reconnect()),

    close() {
      if (closed) {
        return;
      }
      closed = true;
      stage = EMPTY_STAGE;
      clearInterval(watcher);
      arrangeLinks();
      microphone.close();
      call.end();
    },
  };
}
