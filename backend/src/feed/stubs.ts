import type {
  DocumentSnapshot,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import { ownerOf } from '@porchlight/domain/ids';
import { db } from '../platform/firestore';
import { inPages, STUBS_PER_PAGE } from '../platform/pages';

/** Each member has a list of stubs for the posts, and one for the stories, of those they follow. */
export const lists = { posts: 'timeline', stories: 'rings' } as const;
export type Source = keyof typeof lists;

export const listOf = (source: Source, readerId: string) =>
  db.collection(`users/${readerId}/${lists[source]}`);

export function addStub(
  tx: Transaction,
  source: Source,
  readerId: string,
  item: DocumentSnapshot,
) {
  tx.set(listOf(source, readerId).doc(item.id), {
    key: item.id,
    authorId: ownerOf(item.id),
    createdAt: item.get('createdAt'),
  });
}

/** Stops if the document that the stubs follow from has come back. */
export const removeStubs = (stubs: Query, reasonPath: string) =>
  inPages(
    stubs,
    async (page, tx) =>
      !(await tx.get(db.doc(reasonPath))).exists &&
      page.forEach(({ ref }) => tx.delete(ref)),
    STUBS_PER_PAGE,
  );
