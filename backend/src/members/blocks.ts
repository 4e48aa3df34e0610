import { FieldValue } from 'firebase-admin/firestore';
import { otherOfPair, ownerOf, pairId } from '@porchlight/domain/ids';
import { syncConversation } from '../messages/conversation';
import { db, matching, read, readAccess } from '../platform/firestore';
import { deleteAll } from '../platform/pages';
import { onChange } from '../platform/triggers';
import { leaveAllRooms } from '../rooms/roomStore';

export const onBlock = onChange('blocks', async ({ id }) => {
  const sides = [
    { self: ownerOf(id), other: otherOfPair(id) },
    { self: otherOfPair(id), other: ownerOf(id) },
  ];

  const blocked = await db.runTransaction(async tx => {
    const found = await Promise.all(
      sides.map(async side => ({
        ...side,
        block: await read(`blocks/${pairId(side.self, side.other)}`, tx),
        access: await readAccess(side.self, tx),
      })),
    );
    const eitherWay = found.some(({ block }) => block);
    for (const { self, other, access } of found) {
      if (access) {
        tx.update(db.doc(`access/${self}`), {
          hidden: eitherWay
            ? FieldValue.arrayUnion(other)
            : FieldValue.arrayRemove(other),
        });
      }
      if (eitherWay) {
        tx.delete(db.doc(`follows/${pairId(self, other)}`));
      }
    }
    return eitherWay;
  });

  await syncConversation(ownerOf(id), otherOfPair(id));
  for (const { self, other } of blocked ? sides : []) {
    await deleteAll(
      matching('notifications', 'userId', self).where('actorId', '==', other),
    );
    await leaveAllRooms(self, { hostedBy: other });
  }
});
