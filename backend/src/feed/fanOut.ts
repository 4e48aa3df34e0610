import type { Transaction } from 'firebase-admin/firestore';
import { ownerOf } from '@porchlight/domain/ids';
import { db, matching } from '../platform/firestore';
import { inPages, STUBS_PER_PAGE } from '../platform/pages';
import { addStub, lists, removeStubs, type Source } from './stubs';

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
    await inPages(
      matching('follows', 'followeeId', ownerOf(id)),
      (page, tx) =>
        deliver(
          tx,
          page.map(follow => ownerOf(follow.id)),
        ),
      STUBS_PER_PAGE,
    );
  } else {
    await removeStubs(
      db.collectionGroup(lists[source]).where('key', '==', id),
      ref.path,
    );
  }
}
