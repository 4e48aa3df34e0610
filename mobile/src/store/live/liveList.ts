import pTimeout from 'p-timeout';
import { namesAnyOf } from '@porchlight/domain/ids';
import type { PlainDocument } from '@porchlight/domain/plain';
import { pageOf, rowsOf, type ListSource } from '../../api/sources';
import { cache } from '../cache';
import { selectHidden } from '../selectors';
import type { MemberStore } from '../state';
import { SLOW_AFTER_MS, type KeepListening } from './keepListening';
import { joinsUp, mergePage, type Entry, type Listing } from './mergePage';
import { storedRows } from './parseRow';
import type { RowWatcher } from './rowWatcher';

// The first page and the latest few stay live, however far one scrolls.
const LIVE_PAGES = 4;
const NOTHING: Listing = { entries: [], complete: false };

export type ListContext = {
  store: MemberStore;
  keepListening: KeepListening;
  rows: RowWatcher;
};

export function openLiveList(
  { store, keepListening, rows }: ListContext,
  source: ListSource,
) {
  const { key, table, cached = false } = source;
  const pageClosers: (() => void)[] = [];
  const listing = () => store.getState().cache.lists[key] ?? NOTHING;
  const setPaging = (waiting: boolean) =>
    store.dispatch(cache.actions.received({ paging: { [key]: waiting } }));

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
        lists: { [key]: { ...merged, cached, receivedAt: Date.now() } },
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

  function openPage(after: Entry | undefined, onFirstAnswer?: () => void) {
    const openedAt = Date.now();
    let answered = false;
    const retainNeeds = (ids: string[]) =>
      rows.retain(ids.flatMap(id => source.needs?.(id) ?? []));
    // Cached rows mount a few at a time, and would each ask for a query of their own.
    let releases = [retainNeeds(after ? [] : firstPage().map(({ id }) => id))];

    function hold(ids: string[]) {
      const earlier = releases;
      releases = [
        rows.cover(table ? ids.map(table.path) : []),
        retainNeeds(ids),
      ];
      earlier.forEach(release => release());
      if (!answered) {
        answered = true;
        onFirstAnswer?.();
      }
    }

    const stop = keepListening(
      pageOf(source, after),
      documents => {
        // A prompt first page replaces what was cached. After a wait, the member may be reading it.
        const startsOver =
          !after && !answered && Date.now() - openedAt < SLOW_AFTER_MS;
        if (startsOver) {
          // A further page that was opened meanwhile would leave a hole above it.
          pageClosers.splice(1).forEach(close => close());
        }
        const gapAfter = storePage(
          documents,
          after,
          startsOver ? stillUseful(documents) : listing(),
          !answered,
        );
        hold(documents.map(({ id }) => id));
        if (gapAfter) {
          openPage(gapAfter);
        }
      },
      () => {
        storeDenial();
        hold([]);
      },
    );

    pageClosers.push(() => {
      stop();
      hold([]);
    });
    if (pageClosers.length > LIVE_PAGES) {
      pageClosers.splice(1, 1)[0]?.();
    }
  }

  const closePages = () => pageClosers.splice(0).forEach(close => close());

  openPage(undefined);
  return {
    loadMore() {
      const { entries, complete } = listing();
      if (
        entries.length > 0 &&
        !complete &&
        !store.getState().cache.paging[key]
      ) {
        setPaging(true);
        openPage(entries.at(-1), () => setPaging(false));
      }
    },

    /** Resolves once the server has answered, or has taken too long. */
    refresh() {
      closePages();
      return pTimeout(
        new Promise<void>(resolve => openPage(undefined, resolve)),
        {
          milliseconds: SLOW_AFTER_MS,
          message: false,
        },
      );
    },

    close() {
      closePages();
      store.dispatch(cache.actions.listClosed(key));
    },
  };
}
