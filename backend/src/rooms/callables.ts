import type { Transaction } from 'firebase-admin/firestore';
import { limits } from '@porchlight/domain/limits';
import { whyHidden } from '@porchlight/domain/visibility';
import { callable } from '../platform/callable';
import { db, read } from '../platform/firestore';
import { refusal } from '../platform/refusal';
import { iceSettingsFor } from './iceSettings';
import { changeLiveRoom, liveRoomsQuery, roomsOf, saveRoom } from './roomStore';
import { roomSettings } from './settings';
import { afterAction, ended, unseated } from './stage';

// Short enough that the id of a report, which contains it, can still be moderated.
const ROOM_ID = /^([^_]+)_[^_]{1,40}$/;

const beat = (tx: Transaction, roomId: string, uid: string) =>
  tx.set(db.doc(`rooms/${roomId}/heartbeats/${uid}`), { at: new Date() });

// Nobody listens in without a name that the others can see.
async function requireProfile(uid: string) {
  if (!(await read(`users/${uid}`))) {
    throw refusal('notMember');
  }
}

export const startRoom = callable(
  'startRoom',
  { for: 'member', perMinute: 5 },
  async ({ roomId, title }, { uid }) => {
    if (ROOM_ID.exec(roomId)?.[1] !== uid) {
      throw refusal('invalid');
    }
    await requireProfile(uid);
    await db.runTransaction(async tx => {
      if (await read(`rooms/${roomId}`, tx)) {
        return;
      }
      const earlier = await tx.get(liveRoomsQuery(uid));
      roomsOf(earlier.docs).forEach(room => saveRoom(tx, ended(room)));
      beat(tx, roomId, uid);
      saveRoom(tx, {
        id: roomId,
        hostId: uid,
        title,
        state: 'live',
        status: 'visible',
        authorActive: true,
        seats: { [uid]: 'reserved' },
        speakerIds: [uid],
        mutedIds: [uid],
        raisedHands: [],
        removedIds: [],
        listenerCount: 0,
        noSpeakersSince: null,
        startedAt: Date.now(),
        endedAt: null,
      });
    });
  },
);

export const joinRoom = callable(
  'joinRoom',
  { for: 'member', perMinute: 12 },
  async ({ roomId, seat }, { uid, hidden }) => {
    await requireProfile(uid);
    const live = await changeLiveRoom(roomId, (room, tx) => {
      if (room.removedIds.includes(uid)) {
        throw refusal('roomRemoved');
      }
      if (!room.seats[uid]) {
        if (whyHidden(room, { hidden, now: Date.now() })) {
          throw refusal('gone');
        }
        if (Object.keys(room.seats).length >= roomSettings.size) {
          throw refusal('roomFull');
        }
      }
      beat(tx, roomId, uid);
      // A new join replaces the old one, and its microphone starts closed.
      const seats = { ...room.seats, [uid]: seat };
      return room.seats[uid] === seat
        ? room
        : afterAction({ ...room, seats }, uid, 'mute', uid);
    });
    if (!live) {
      throw refusal('roomEnded');
    }
    return { ice: iceSettingsFor(uid, roomSettings, Date.now()) };
  },
);

export const leaveRoom = callable(
  'leaveRoom',
  { for: 'member' },
  async ({ roomId, seat }, { uid }) => {
    await changeLiveRoom(roomId, room =>
      room.seats[uid] === seat ? unseated(room, uid) : room,
    );
  },
);

export const roomAction = callable(
  'roomAction',
  { for: 'member', perMinute: limits.roomActionsPerMinute },
  async ({ roomId, action, memberId }, { uid }) => {
    const live = await changeLiveRoom(roomId, room =>
      afterAction(room, uid, action, memberId ?? uid),
    );
    if (!live && action !== 'end') {
      throw refusal('roomEnded');
    }
  },
);
