import pTimeout from 'p-timeout';
import { pageOf, type ListSource } from '../../api/sources';
import { cache } from '../cache';
import { selectItems } from '../selectors';
import type { MemberStore } from '../state';
import { SLOW_AFTER_MS, type KeepListening } from './keepListening';
import { listKeeper } from './listKeeper';
import type { Entry } from './mergePage';
import type { RowWatcher } from './rowWatcher';

// The first page and the latest few stay live, however far one scrolls.
const LIVE_PAGES = 4;
// A wider gap is not filled in. What lies below it is dropped, and read again by scrolling.
const GAP_PAGES = 10;

export type ListContext = {
  store: MemberStore;
  keepListening: KeepListening;
  rows: RowWatcher;
};

type PageOptions = {
  onFirstAnswer?(): void;
  /** Set for a page that fills a gap: how many before it held nothing known. */
  gapPages?: number;
};

/** Keeps a listener on each of a list's live pages. */
export function openLiveList(
  { store, keepListening, rows }: ListContext,
  source: ListSource,
) {
  const { key, table } = source;
  const pageClosers: (() => void)[] = [];
  const keeper = listKeeper(store, source);
  const setPaging = (waiting: boolean) =>
    store.dispatch(cache.actions.received({ paging: { [key]: waiting } }));
  // When the list is cut short, a page that is open below the cut would leave a hole above it.
  const closeFurtherPages = () =>
    pageClosers.splice(1).forEach(close => close());

  // Reading on down to the entries that a follow has pushed away would cost pages that nobody sees.
  function isReshuffledNearTop() {
    const state = store.getState();
    return (
      source.growsByFollowing &&
      !(key in state.cache.paging) &&
      selectItems(state, 'follow').some(({ write }) => write.on)
    );
  }

  function openPage(
    after: Entry | undefined,
    { onFirstAnswer, gapPages }: PageOptions = {},
  ) {
    const openedAt = Date.now();
    let answered = false;
    const retainNeeds = (ids: string[]) =>
      rows.retain(ids.flatMap(id => source.needs?.(id) ?? []));
    // Cached rows mount a few at a time, and would each ask for a query of their own.
    let releases = [
      retainNeeds(after ? [] : keeper.firstPage().map(({ id }) => id)),
    ];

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
        const isPrompt = !answered && Date.now() - openedAt < SLOW_AFTER_MS;
        const startsOver = !after && (isPrompt || isReshuffledNearTop());
        if (startsOver) {
          closeFurtherPages();
        }
        const width = keeper.meetsListing(documents) ? 0 : (gapPages ?? 0) + 1;
        const gapAfter = keeper.storePage(
          documents,
          after,
          startsOver ? keeper.stillUseful(documents) : keeper.listing(),
          !answered,
        );
        hold(documents.map(({ id }) => id));
        if (gapAfter && width < GAP_PAGES) {
          openPage(gapAfter, { gapPages: width });
        } else if (gapAfter) {
          closeFurtherPages();
          keeper.dropBelow(gapAfter);
        }
      },
      () => {
        keeper.storeDenial();
        hold([]);
      },
    );

    pageClosers.push(() => {
      stop();
      if (after && gapPages !== undefined && !answered) {
        // Nothing else would fill this gap.
        keeper.dropBelow(after);
      }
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
      const { entries, complete } = keeper.listing();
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
