import { HOUR, limits } from '@porchlight/domain/limits';
import type { Room } from '@porchlight/domain/rooms';
import { applyEffects } from '../platform/effects';
import { logFailure } from '../platform/failures';
import { db, matching, read } from '../platform/firestore';
import { deleteAll, idsIn } from '../platform/pages';
import { every, onChange } from '../platform/triggers';
import { changeLiveRoom, liveRoomsQuery } from './roomStore';
import { ended, unseated } from './stage';

// Signals hold network addresses, so they go as soon as their member does.
const clearTraces = (roomId: string, memberId: string) =>
  db.runTransaction(async tx => {
    const path = `rooms/${roomId}`;
    const [room, sent, received] = await Promise.all([
      read<Room>(path, tx),
      tx.get(matching(`${path}/signals`, 'from', memberId)),
      tx.get(matching(`${path}/signals`, 'to', memberId)),
    ]);
    if (!room?.seats[memberId]) {
      [...sent.docs, ...received.docs].forEach(({ ref }) => tx.delete(ref));
      tx.delete(db.doc(`${path}/heartbeats/${memberId}`));
      tx.delete(db.doc(`${path}/reactions/${memberId}`));
    }
  });

export const onRoom = onChange<Room>(
  'rooms',
  async ({ id, before, after, touches }) => {
    if (touches('state', 'status')) {
      await applyEffects<Room>(`rooms/${id}`, room => ({
        documents: [
          room.state === 'live' &&
            room.status === 'visible' && {
              path: `liveRooms/${id}`,
              fields: { startedAt: new Date(room.startedAt) },
            },
        ],
      }));
    }
    for (const memberId of Object.keys(before?.seats ?? {})) {
      if (!after?.seats[memberId]) {
        await clearTraces(id, memberId);
      }
    }
  },
);

export const sweepRooms = every('1 minutes', async () => {
  for (const id of await idsIn(liveRoomsQuery())) {
    await changeLiveRoom(id, async (room, tx) => {
      if (
        (room.noSpeakersSince ?? Infinity) + limits.roomSilenceMs <=
        Date.now()
      ) {
        return ended(room);
      }
      const silent = await tx.get(
        db
          .collection(`rooms/${id}/heartbeats`)
          .where('at', '<', new Date(Date.now() - limits.presenceMs)),
      );
      return silent.docs.reduce((rest, beat) => unseated(rest, beat.id), room);
    }).catch(logFailure(`rooms/${id}`));
  }
  // An ended room stays a while, so that it can still be reported.
  await deleteAll(
    db.collection('rooms').where('endedAt', '<', new Date(Date.now() - HOUR)),
  );
});
