import { namesAnyOf } from '@porchlight/domain/ids';
import type { PlainDocument } from '@porchlight/domain/plain';
import { rowsOf, type ListSource } from '../../api/sources';
import { cache } from '../cache';
import { selectHidden } from '../selectors';
import type { MemberStore } from '../state';
import { joinsUp, mergePage, type Entry, type Listing } from './mergePage';
import { storedRows } from './parseRow';

const NOTHING: Listing = { entries: [], complete: false };

/** Turns the server's answers for one list into what the store holds of it. */
export function listKeeper(store: MemberStore, source: ListSource) {
  const { key, table, cached = false } = source;
  const listing = () => store.getState().cache.lists[key] ?? NOTHING;
  const asStored = (next: Listing) => ({
    [key]: { ...next, cached, receivedAt: Date.now() },
  });

  function entryOf({ id, [source.orderBy]: order }: PlainDocument): Entry {
    return {
      id,
      order: typeof order === 'number' ? order : String(order),
      paths: rowsOf(source, id).map(ref => ref.table.path(ref.id)),
    };
  }

  /** Stores a page, and returns its last entry if unknown ones may lie between it and the rest. */
  function storePage(
    documents: PlainDocument[],
    after: Entry | undefined,
    before: Listing,
    isFirstAnswer: boolean,
  ) {
    const entries = documents.map(entryOf);
    const full = documents.length === source.pageSize;
    const page = { entries, after, full, ascending: source.ascending };
    const merged = mergePage(before, page);
    const hidden = source.ignoresBlocks ? [] : selectHidden(store.getState());
    const ids = entries
      .map(({ id }) => id)
      .filter(id => !namesAnyOf(id, hidden));
    // Starting over drops entries that the page says nothing about, and those are not in doubt.
    const listed = new Set(
      mergePage(listing(), page).entries.map(({ id }) => id),
    );
    store.dispatch(
      cache.actions.received({
        rows: table && storedRows(table, ids, documents),
        lists: asStored(merged),
        doubted: listing().entries.flatMap(({ id, paths }) =>
          listed.has(id) ? [] : paths.slice(0, 1),
        ),
      }),
    );
    const last = entries.at(-1);
    const goesOn = full && (merged.complete || merged.entries.at(-1) !== last);
    // A list that runs oldest first grows at its end, which nothing has been listening to.
    const isUnsure =
      (source.ascending && isFirstAnswer) || !joinsUp(before, page);
    return goesOn && isUnsure ? last : undefined;
  }

  const firstPage = () => listing().entries.slice(0, source.pageSize);

  /** The cached first page, which may be on screen, if the new one reaches down to it. */
  function stillUseful(documents: PlainDocument[]): Listing {
    const entries = firstPage();
    return entries.some(({ id }) => id === documents.at(-1)?.id)
      ? { entries, complete: false }
      : NOTHING;
  }

  function meetsListing(documents: PlainDocument[]) {
    const ids = new Set(documents.map(({ id }) => id));
    return listing().entries.some(({ id }) => ids.has(id));
  }

  function dropBelow(after: Entry) {
    const { ascending } = source;
    const { entries } = mergePage(listing(), {
      entries: [],
      after,
      full: false,
      ascending,
    });
    store.dispatch(
      cache.actions.received({ lists: asStored({ entries, complete: false }) }),
    );
  }

  function storeDenial() {
    store.dispatch(
      cache.actions.received({
        lists: {
          [key]: {
            entries: [],
            complete: true,
            denied: true,
            receivedAt: Date.now(),
          },
        },
        doubted: listing().entries.flatMap(({ paths }) => paths.slice(0, 1)),
      }),
    );
  }

  return {
    listing,
    firstPage,
    stillUseful,
    meetsListing,
    storePage,
    dropBelow,
    storeDenial,
  };
}
