import pTimeout from 'p-timeout';
import { pageOf, type ListSource } from '../../api/sources';
import { cache } from '../cache';
import type { MemberStore } from '../state';
import { SLOW_AFTER_MS, type KeepListening } from './keepListening';
import { listKeeper } from './listKeeper';
import type { Entry } from './mergePage';
import type { RowWatcher } from './rowWatcher';

// The first page and the latest few stay live, however far one scrolls.
const LIVE_PAGES = 4;
// A wider gap is not filled in. What lies below it is dropped, and read again by scrolling.
const GAP_PAGES = 5;

export type ListContext = {
  store: MemberStore;
  keepListening: KeepListening;
  rows: RowWatcher;
};

/** Keeps a listener on each of a list's live pages. */
export function openLiveList(
  { store, keepListening, rows }: ListContext,
  source: ListSource,
) {
  const { key, table } = source;
  const pageClosers: (() => void)[] = [];
  const { listing, firstPage, stillUseful, storePage, dropBelow, storeDenial } =
    listKeeper(store, source);
  const setPaging = (waiting: boolean) =>
    store.dispatch(cache.actions.received({ paging: { [key]: waiting } }));

  function openPage(
    after: Entry | undefined,
    {
      onFirstAnswer,
      gapPages = 0,
    }: { onFirstAnswer?(): void; gapPages?: number } = {},
  ) {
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
        if (gapAfter && gapPages < GAP_PAGES) {
          openPage(gapAfter, { gapPages: gapPages + 1 });
        } else if (gapAfter) {
          dropBelow(gapAfter);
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
        openPage(entries.at(-1), { onFirstAnswer: () => setPaging(false) });
      }
    },

    /** Resolves once the server has answered, or has taken too long. */
    refresh() {
      closePages();
      return pTimeout(
        new Promise<void>(resolve =>
          openPage(undefined, { onFirstAnswer: resolve }),
        ),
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
