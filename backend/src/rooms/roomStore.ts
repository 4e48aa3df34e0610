import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import type { Room } from '@porchlight/domain/rooms';
import { dataOf, db, matching, read } from '../platform/firestore';
import { inPages } from '../platform/pages';
import { minus, unseated } from './stage';

/** Stores a room with the fields that follow from the others. */
export function saveRoom(tx: Transaction, { id, ...room }: Room) {
  tx.set(db.doc(`rooms/${id}`), {
    ...room,
    key: id,
    listenerCount: Object.keys(room.seats).length - room.speakerIds.length,
    startedAt: new Date(room.startedAt),
    noSpeakersSince:
      room.speakerIds.length === 0
        ? new Date(room.noSpeakersSince ?? Date.now())
        : null,
    endedAt:
      room.state === 'ended' ? new Date(room.endedAt ?? Date.now()) : null,
  });
}

/** Resolves with false, and changes nothing, if the room is not live. */
export const changeLiveRoom = (
  roomId: string,
  change: (room: Room, tx: Transaction) => Room | Promise<Room>,
) =>
  db.runTransaction(async tx => {
    const room = await read<Room>(`rooms/${roomId}`, tx);
    if (room?.state !== 'live') {
      return false;
    }
    const changed = await change(room, tx);
    if (!isDeepStrictEqual(changed, room)) {
      saveRoom(tx, changed);
    }
    return true;
  });

export function liveRoomsQuery(hostId?: string) {
  const live = matching('rooms', 'state', 'live');
  return hostId ? live.where('hostId', '==', hostId) : live;
}

export const roomsOf = (documents: DocumentSnapshot[]) =>
  documents.flatMap(room => dataOf<Room>(room) ?? []);

export async function liveRooms(hostId?: string): Promise<Room[]> {
  const rooms: Room[] = [];
  await inPages(liveRoomsQuery(hostId), page => rooms.push(...roomsOf(page)));
  return rooms;
}

/** `forget` also drops the record that a host removed the member. */
export async function leaveAllRooms(
  memberId: string,
  { hostedBy, forget }: { hostedBy?: string; forget?: boolean } = {},
) {
  for (const { id } of await liveRooms(hostedBy)) {
    await changeLiveRoom(id, room =>
      unseated(
        forget
          ? { ...room, removedIds: minus(room.removedIds, memberId) }
          : room,
        memberId,
      ),
    );
  }
}
