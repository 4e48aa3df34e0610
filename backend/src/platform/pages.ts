import type {
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import { db } from './firestore';

const PAGE_SIZE = 500;

type PageWork = (page: QueryDocumentSnapshot[], tx: Transaction) => unknown;

/**
 * Works through a query of any size. Each page is one transaction, so `work` can
 * check that its reason still holds; it returns false to stop.
 */
export async function inPages(query: Query, work: PageWork) {
  let rest: Query | undefined = query;
  while (rest) {
    const page: Query = rest.limit(PAGE_SIZE);
    rest = await db.runTransaction(async tx => {
      const { docs } = await tx.get(page);
      const goesOn = docs.length > 0 && (await work(docs, tx)) !== false;
      return goesOn && docs.length === PAGE_SIZE
        ? query.startAfter(docs.at(-1))
        : undefined;
    });
  }
}

export const deleteAll = (query: Query) =>
  inPages(query, (page, tx) => page.forEach(({ ref }) => tx.delete(ref)));

export const updateAll = (query: Query, fields: Record<string, unknown>) =>
  inPages(query, (page, tx) =>
    page.forEach(({ ref }) => tx.update(ref, fields)),
  );
