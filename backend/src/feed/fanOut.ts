import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { ownerOf, pairId } from '@porchlight/domain/ids';
import { db, matching } from '../platform/firestore';
import { inPages } from '../platform/pages';

/** Each member has a list of stubs for the posts, and one for the stories, of those they follow. */
const lists = { posts: 'timeline', stories: 'rings' } as const;
type Source = keyof typeof lists;

function addStub(
  tx: Transaction,
  source: Source,
  readerId: string,
  item: DocumentSnapshot,
) {
  tx.set(db.doc(`users/${readerId}/${lists[source]}/${item.id}`), {
    key: item.id,
    authorId: ownerOf(item.id),
    createdAt: item.get('createdAt'),
  });
}

/** Gives a new item to its author and their followers, or takes a deleted one back. */
export async function syncItem(source: Source, id: string) {
  const ref = db.doc(`${source}/${id}`);

  async function deliver(tx: Transaction, readerIds: string[]) {
    const item = await tx.get(ref);
    if (item.exists) {
      readerIds.forEach(readerId => addStub(tx, source, readerId, item));
    }
    return item.exists;
  }

  if (await db.runTransaction(tx => deliver(tx, [ownerOf(id)]))) {
    await inPages(matching('follows', 'followeeId', ownerOf(id)), (page, tx) =>
      deliver(
        tx,
        page.map(follow => ownerOf(follow.id)),
      ),
    );
  } else {
    await inPages(
      db.collectionGroup(lists[source]).where('key', '==', id),
      removeUnless(ref.path),
    );
  }
}

const removeUnless =
  (reasonPath: string) => async (stubs: DocumentSnapshot[], tx: Transaction) =>
    !(await tx.get(db.doc(reasonPath))).exists &&
    stubs.forEach(({ ref }) => tx.delete(ref));

/** Brings a followed member's earlier items in, newest first, or takes an unfollowed one's out. */
export async function syncFollow(followerId: string, followeeId: string) {
  const follow = db.doc(`follows/${pairId(followerId, followeeId)}`);
  const following = (await follow.get()).exists;

  for (const source of ['posts', 'stories'] as const) {
    if (following) {
      await inPages(
        matching(source, 'authorId', followeeId)
          .orderBy('createdAt', 'desc')
          .select('createdAt'),
        async (items, tx) =>
          (await tx.get(follow)).exists &&
          items.forEach(item => addStub(tx, source, followerId, item)),
      );
    } else {
      await inPages(
        matching(
          `users/${followerId}/${lists[source]}`,
          'authorId',
          followeeId,
        ),
        removeUnless(follow.path),
      );
    }
  }
}
