import type { Query } from 'firebase-admin/firestore';
import { otherOfPair, ownerOf } from '@porchlight/domain/ids';
import { revokeSignIn } from '../accounts/signIn';
import { syncConversation } from '../messages/conversation';
import { db, matching, readAccess } from '../platform/firestore';
import { idsIn, inPages } from '../platform/pages';
import { leaveAllRooms } from '../rooms/roomStore';

/**
 * Hides a suspended member's content, or brings it back. It leaves each item's `status`
 * alone, so that lifting a suspension does not restore what was removed.
 */
export async function applyStanding(uid: string) {
  if ((await readAccess(uid))?.status === 'suspended') {
    await revokeSignIn(uid);
    await leaveAllRooms(uid);
  }

  const sweep = (
    query: Query,
    fields: (active: boolean) => Record<string, unknown>,
  ) =>
    inPages(query.select(), async (page, tx) => {
      const active = (await readAccess(uid, tx))?.status === 'active';
      page.forEach(({ ref }) => tx.update(ref, fields(active)));
    });

  await sweep(matching('users', 'key', uid), active => ({
    status: active ? 'active' : 'suspended',
  }));
  for (const content of [
    matching('posts', 'authorId', uid),
    matching('stories', 'authorId', uid),
    matching('comments', 'authorId', uid),
    matching('rooms', 'hostId', uid),
  ]) {
    await sweep(content, authorActive => ({ authorActive }));
  }
  await sweep(matching('notifications', 'actorId', uid), actorActive => ({
    actorActive,
  }));

  const conversationIds = await idsIn(
    db.collection('conversations').where('memberIds', 'array-contains', uid),
  );
  for (const id of conversationIds) {
    await syncConversation(ownerOf(id), otherOfPair(id));
  }
}
