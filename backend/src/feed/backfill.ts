import { FieldPath } from 'firebase-admin/firestore';
import { otherOfPair, ownerOf } from '@porchlight/domain/ids';
import { limits } from '@porchlight/domain/limits';
import { db, matching } from '../platform/firestore';
import { inPages, STUBS_PER_PAGE } from '../platform/pages';
import { addStub, listOf, removeStubs, type Source } from './stubs';

const newestBy = (source: Source, authorId: string) =>
  matching(source, 'authorId', authorId)
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .select('createdAt');

const bookmarksOf = (readerId: string) =>
  db.collection(`users/${readerId}/bookmarks`);

/**
 * Brings in one step of a followed member's posts. Its bookmark is dated halfway down the step,
 * so that the app asks for the next before its reader has scrolled to the end of this one.
 */
export function bringPosts(followId: string, from: 'newest' | 'bookmark') {
  const [readerId, authorId] = [ownerOf(followId), otherOfPair(followId)];
  const bookmarkRef = bookmarksOf(readerId).doc(authorId);
  const step = newestBy('posts', authorId).limit(limits.postsPerBackfill);

  return db.runTransaction(async tx => {
    const [follow, bookmark] = await tx.getAll(
      db.doc(`follows/${followId}`),
      bookmarkRef,
    );
    if (!follow?.exists || (from === 'bookmark' && !bookmark?.exists)) {
      return;
    }
    const { docs } = await tx.get(
      from === 'bookmark' ? step.startAfter(...bookmark?.get('after')) : step,
    );
    docs.forEach(post => addStub(tx, 'posts', readerId, post));
    const last = docs[limits.postsPerBackfill - 1];
    if (last) {
      tx.set(bookmarkRef, {
        authorId,
        createdAt: docs[Math.floor(docs.length / 2)]?.get('createdAt'),
        after: [last.get('createdAt'), last.id],
      });
    } else if (bookmark?.exists) {
      tx.delete(bookmarkRef);
    }
  });
}

/** Brings a followed member's latest posts and stories in, or takes an unfollowed one's out. */
export async function syncFollow(followId: string) {
  const [readerId, authorId] = [ownerOf(followId), otherOfPair(followId)];
  const follow = db.doc(`follows/${followId}`);

  if ((await follow.get()).exists) {
    await bringPosts(followId, 'newest');
    await inPages(
      newestBy('stories', authorId),
      async (stories, tx) =>
        (await tx.get(follow)).exists &&
        stories.forEach(story => addStub(tx, 'stories', readerId, story)),
      STUBS_PER_PAGE,
    );
  } else {
    for (const stubs of [
      bookmarksOf(readerId),
      listOf('posts', readerId),
      listOf('stories', readerId),
    ]) {
      await removeStubs(stubs.where('authorId', '==', authorId), follow.path);
    }
  }
}
