import {
  FieldPath,
  FieldValue,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { ownerOf } from '@porchlight/domain/ids';
import type { Room } from '@porchlight/domain/rooms';
import { logIfPermanent } from '../platform/failures';
import { dataOf, db, matching, read } from '../platform/firestore';
import { idsIn, updateAll } from '../platform/pages';
import { unseated } from './stage';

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

export async function leaveAllRooms(
  memberId: string,
  { hostedBy }: { hostedBy?: string } = {},
) {
  const seated = db
    .collection('rooms')
    .where(new FieldPath('seats', memberId), '>', '');
  for (const id of await idsIn(seated)) {
    if (!hostedBy || hostedBy === ownerOf(id)) {
      await changeLiveRoom(id, room => unseated(room, memberId)).catch(
        logIfPermanent(`rooms/${id}`),
      );
    }
  }
}

/** Drops each record that a host removed the member. */
export const forgetRemovals = (memberId: string) =>
  updateAll(
    db.collection('rooms').where('removedIds', 'array-contains', memberId),
    { removedIds: FieldValue.arrayRemove(memberId) },
  );
