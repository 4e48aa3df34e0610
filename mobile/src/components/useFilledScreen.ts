import { useEffect, useState } from 'react';
import type { Paging } from './PagedList';

export const ROWS_THAT_SCROLL = 10;
const PAGES_UNASKED = 5;

/**
 * Whole pages can be hidden from a viewer, and a short list never scrolls to ask for more.
 * Returns true if it has read a few pages in vain, and leaves the rest to the member.
 */
export function useFilledScreen(rows: number, paging: Paging) {
  const { status, hasMore, loadMore } = paging;
  const [tried, setTried] = useState({ rows, hasMore, pages: 0 });
  if (tried.rows !== rows || tried.hasMore !== hasMore) {
    setTried({ rows, hasMore, pages: 0 });
  }
  const isShort = status === 'ready' && !!hasMore && rows < ROWS_THAT_SCROLL;
  const goesOn = isShort && tried.pages < PAGES_UNASKED;

  useEffect(() => {
    if (goesOn) {
      loadMore?.();
      setTried(before => ({ ...before, pages: before.pages + 1 }));
    }
  }, [goesOn, loadMore, rows]);
  return isShort && !goesOn;
}
