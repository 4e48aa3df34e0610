import type {
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import { db } from './firestore';

// A commit may weigh 10 MiB, what it deletes included, and the rules admit a post of 300 kB.
const DOCUMENTS_PER_PAGE = 30;
/** For documents that hold no member's text. */
export const STUBS_PER_PAGE = 500;

type PageWork = (page: QueryDocumentSnapshot[], tx: Transaction) => unknown;

/**
 * Works through a query of any size. Each page is one transaction, so `work` can
 * check that its reason still holds; it returns false to stop.
 */
export async function inPages(
  query: Query,
  work: PageWork,
  pageSize = DOCUMENTS_PER_PAGE,
) {
  let rest: Query | undefined = query;
  while (rest) {
    const page: Query = rest.limit(pageSize);
    rest = await db.runTransaction(async tx => {
      const { docs } = await tx.get(page);
      const goesOn = docs.length > 0 && (await work(docs, tx)) !== false;
      return goesOn && docs.length === pageSize
        ? query.startAfter(docs.at(-1))
        : undefined;
    });
  }
}

export const deleteAll = (query: Query, pageSize?: number) =>
  inPages(
    query,
    (page, tx) => page.forEach(({ ref }) => tx.delete(ref)),
    pageSize,
  );

export const updateAll = (query: Query, fields: Record<string, unknown>) =>
  inPages(query, (page, tx) =>
    page.forEach(({ ref }) => tx.update(ref, fields)),
  );

/** For work on each document that needs a transaction of its own. */
export async function idsIn(query: Query) {
  const ids = new Set<string>();
  await inPages(
    query,
    page => page.forEach(({ id }) => ids.add(id)),
    STUBS_PER_PAGE,
  );
  return ids;
}
