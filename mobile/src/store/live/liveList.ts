import pTimeout from 'p-timeout';
import { namesAnyOf } from '@porchlight/domain/ids';
import type { PlainDocument } from '@porchlight/domain/plain';
import { pageOf, rowsOf, type ListSource } from '../../api/sources';
import { cache } from '../cache';
import { selectHidden } from '../selectors';
import type { MemberStore } from '../state';
import { SLOW_AFTER_MS, type KeepListening } from './keepListening';
import { mergePage, type Entry, type Listing } from './mergePage';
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
  ) {
    const entries = documents.map(entryOf);
    const full = documents.length === source.pageSize;
    const merged = mergePage(before, {
      entries,
      after,
      full,
      ascending: source.ascending,
    });
    const hidden = source.ignoresBlocks ? [] : selectHidden(store.getState());
    const ids = entries
      .map(({ id }) => id)
      .filter(id => !namesAnyOf(id, hidden));
    const listed = new Set(merged.entries.map(({ id }) => id));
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
    const joinsUp =
      merged.entries.at(-1) === last ||
      before.entries.some(({ id }) => id === last?.id);
    return joinsUp ? undefined : last;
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
    let releases: (() => void)[] = [];

    function hold(ids: string[]) {
      const earlier = releases;
      releases = [
        rows.cover(table ? ids.map(table.path) : []),
        rows.retain(ids.flatMap(id => source.needs?.(id) ?? [])),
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
        const gapAfter = storePage(
          documents,
          after,
          startsOver ? NOTHING : listing(),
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
