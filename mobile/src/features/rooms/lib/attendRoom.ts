import { randomId } from '@porchlight/domain/ids';
import { limits, MINUTE } from '@porchlight/domain/limits';
import { refusals } from '@porchlight/domain/refusals';
import {
  roomSchema,
  signalSchema,
  type Room,
  type RoomAction,
} from '@porchlight/domain/rooms';
import { roomChannel } from '../../../api/rooms';
import type { AudioSession } from '../../../audio/audioSession';
import type { RoomAudio } from '../../../device/roomAudio';
import { parseRow } from '../../../store/live/parseRow';
import type { Runtime } from '../../../store/runtime';
import { selectHidden } from '../../../store/selectors';
import { watch } from '../../../store/state';
import { visit, type Visit } from '../../../store/visit';
import { explain, logFailure } from '../../../utils/errors';
import { createMesh, type Mesh } from '../mesh/mesh';
import { shareReactions } from './shareReactions';

// A relay's credentials last an hour.
const RENEW_ICE_MS = 30 * MINUTE;

function farewellFor(room: Room, me: string, seat: string) {
  if (room.removedIds.includes(me)) {
    return refusals.roomRemoved;
  }
  if (room.seats[me] === seat) {
    return null;
  }
  return room.seats[me]
    ? 'You joined this room on another device.'
    : 'You are no longer in this room.';
}

/** Runs a task on a timer, but never twice at once. */
function repeat(task: () => Promise<unknown>, everyMs: number, doing: string) {
  let running: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    running ??= task()
      .catch(logFailure(doing))
      .finally(() => (running = undefined));
  }, everyMs);
  return () => clearInterval(timer);
}

export type Attendance = ReturnType<typeof attendRoom>;

/** One stay in one room: it joins, feeds the mesh, and releases everything at the end. */
export function attendRoom(
  runtime: Runtime,
  audio: RoomAudio,
  session: AudioSession,
  roomId: string,
) {
  const { me, store, call, keepListening } = runtime;
  const channel = roomChannel(runtime.firebase, roomId, me);
  const reactions = shareReactions(runtime, channel);
  const seat = randomId();
  const stops: (() => void)[] = [];
  let mesh: Mesh | undefined;
  let room: Room | null = null;
  let over = false;

  const show = (fields: Partial<Visit>) =>
    over || store.dispatch(visit.actions.changed(fields));
  const join = () => call('joinRoom', { roomId, seat });
  const act = (action: RoomAction, memberId = me) =>
    call('roomAction', { roomId, action, memberId });

  function finish(farewell: string | null) {
    show({ farewell });
    over = true;
    stops
      .splice(0)
      .reverse()
      .forEach(stop => stop());
  }

  function follow(latest: Room | null) {
    const hidden = selectHidden(store.getState());
    if (latest?.state !== 'live' || hidden.includes(latest.hostId)) {
      return finish(refusals.roomEnded);
    }
    const farewell = farewellFor(latest, me, seat);
    if (farewell) {
      // The first snapshot can be from just before the join.
      return room && finish(farewell);
    }
    room = latest;
    show({ room });
    mesh?.update(room, hidden);
  }

  async function enter() {
    const { ice } = await join();
    const release = over
      ? null
      : await session.claim('room', () => finish(null));
    if (over || !release) {
      return release?.();
    }
    stops.push(release);
    const links = createMesh({
      audio,
      ice,
      seat,
      selfId: me,
      send: channel.signal,
      onTalking: talkingIds => show({ talkingIds }),
      onUnreachable: unreachableIds => show({ unreachableIds }),
    });
    mesh = links;
    stops.push(
      links.close,
      reactions.listen(),
      keepListening(
        channel.room,
        ([document]) => follow(parseRow(roomSchema, document)),
        () => follow(null),
      ),
      keepListening(channel.signals, documents =>
        documents
          .flatMap(each => parseRow(signalSchema, each) ?? [])
          .forEach(links.receive),
      ),
      watch(store, selectHidden, () => room && follow(room)),
      watch(
        store,
        state => state.health.networked,
        networked => networked && links.reconnect(),
      ),
      repeat(channel.beat, limits.heartbeatMs, 'sending a heartbeat'),
      repeat(
        async () => links.setIce((await join()).ice),
        RENEW_ICE_MS,
        'renewing relay credentials',
      ),
    );
  }

  const entering = enter().catch((error: unknown) => finish(explain(error)));

  return {
    act,
    react: reactions.send,

    async unmute() {
      await mesh?.openMicrophone();
      await act('unmute').catch((error: unknown) => {
        mesh?.closeMicrophone();
        throw error;
      });
    },

    mute() {
      mesh?.closeMicrophone();
      return act('mute');
    },

    setLoudspeaker(loudspeaker: boolean) {
      mesh?.setLoudspeaker(loudspeaker);
      show({ loudspeaker });
    },

    /** Silent at once. If the server cannot be told, its sweep frees the seat. */
    leave() {
      finish(null);
      return entering
        .then(() => call('leaveRoom', { roomId, seat }))
        .catch(logFailure('leaving a room'));
    },
  };
}
