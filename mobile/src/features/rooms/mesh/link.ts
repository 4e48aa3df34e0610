import type { IceSettings } from '@porchlight/domain/rooms';
import type { AudioTrack, Call, Transceiver } from '../../../device/roomAudio';
import { logFailure } from '../../../utils/errors';
import { restrictSdp } from './sdp';

/** Counted from the first candidate: one dead interface can hold gathering open for long. */
const GATHERING_MS = 1500;

/** Whether the other side is played, and what is sent to it. */
export type Flow = { playing: boolean; sending: AudioTrack | null };
export const NO_FLOW: Flow = { playing: false, sending: null };

export type Link = ReturnType<typeof openLink>;

/** One connection with one offer and one answer. It is replaced, never renegotiated. */
export function openLink(
  call: Call,
  { reach, servers }: IceSettings,
  onConnected: (connected: boolean) => void,
) {
  let flow = NO_FLOW;
  let sent: AudioTrack | null = null;
  let transceiver: Transceiver | undefined;
  let connected = false;
  let closed = false;
  let gatheringTimer: ReturnType<typeof setTimeout> | undefined;
  let finishGathering: () => void;
  const gathered = new Promise<void>(resolve => {
    finishGathering = resolve;
  });

  const { connection, close } = call.connect(
    {
      // Copied, because react-native-webrtc edits the servers that it is given.
      iceServers: servers.map(server => ({ ...server })),
      iceTransportPolicy: reach === 'relay' ? 'relay' : 'all',
    },
    {
      onCandidate() {
        if (connection.iceGatheringState === 'complete') {
          finishGathering();
        } else {
          gatheringTimer ??= setTimeout(finishGathering, GATHERING_MS);
        }
      },
      onStateChange() {
        const isConnected = connection.connectionState === 'connected';
        if (!closed && isConnected !== connected) {
          connected = isConnected;
          onConnected(connected);
        }
      },
    },
  );

  function applyFlow() {
    if (closed || !transceiver?.receiver.track) {
      return;
    }
    transceiver.receiver.track.enabled = flow.playing;
    if (sent !== flow.sending) {
      sent = flow.sending;
      transceiver.sender
        .replaceTrack(sent)
        .catch(logFailure('switching the microphone on a link'));
    }
  }

  async function describeSelf(type: 'offer' | 'answer') {
    const { sdp = '' } = await (type === 'offer'
      ? connection.createOffer()
      : connection.createAnswer());
    await connection.setLocalDescription({ type, sdp });
    await gathered;
    return restrictSdp(connection.localDescription?.sdp ?? '', reach);
  }

  async function describeOther(type: 'offer' | 'answer', sdp: string) {
    await connection.setRemoteDescription({
      type,
      sdp: restrictSdp(sdp, reach),
    });
    // No sooner: before this, a phone remembers `enabled = false` without applying it.
    [transceiver] = connection.getTransceivers();
    if (transceiver) {
      transceiver.direction = 'sendrecv';
    }
    applyFlow();
  }

  return {
    isConnected: () => connected,

    offer() {
      connection.addTransceiver('audio', { direction: 'sendrecv' });
      return describeSelf('offer');
    },

    async answer(offer: string) {
      await describeOther('offer', offer);
      return describeSelf('answer');
    },

    accept: (answer: string) => describeOther('answer', answer),

    setFlow(next: Flow) {
      flow = next;
      applyFlow();
    },

    /** From 0 to 1. */
    async level(side: 'sender' | 'receiver') {
      const stats = await transceiver?.[side].getStats();
      let loudest = 0;
      stats?.forEach(({ audioLevel = 0 }) => {
        loudest = Math.max(loudest, audioLevel);
      });
      return loudest;
    },

    close() {
      closed = true;
      clearTimeout(gatheringTimer);
      close();
    },
  };
}
