import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { ownerOf, pairId } from '@porchlight/domain/ids';
import {
  roomSchema,
  type Reaction,
  type Room,
  type Signal,
} from '@porchlight/domain/rooms';
import type { Firebase } from './firebase';
import { memberRef } from './members';
import { keyed, list, published, type QuerySpec, type Table } from './sources';

export const roomTable: Table<Room> = {
  schema: roomSchema,
  ...keyed('rooms', published),
};

export const liveRooms = list({
  collection: 'liveRooms',
  orderBy: 'startedAt',
  needs: id => [{ table: roomTable, id }, memberRef(ownerOf(id))],
});

/** What a member reads and writes while in a room. None of it is worth sending late, so none is queued. */
export function roomChannel({ db }: Firebase, roomId: string, me: string) {
  const path = roomTable.path(roomId);
  const write = (subpath: string, fields: object) =>
    setDoc(doc(db, path, subpath), { ...fields, at: serverTimestamp() });
  const signals: QuerySpec = {
    collection: `${path}/signals`,
    where: [['to', '==', me]],
  };

  return {
    room: path,
    signals,
    reactions: { collection: `${path}/reactions` },
    beat: () => write(`heartbeats/${me}`, {}),
    react: (reaction: Reaction) => write(`reactions/${me}`, { reaction }),
    signal: (signal: Signal) =>
      write(`signals/${pairId(me, signal.to)}`, signal),
  };
}
