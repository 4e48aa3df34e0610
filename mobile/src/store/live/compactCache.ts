import { cache } from '../cache';
import { trimCache } from '../persistence/trimCache';
import type { MemberStore } from '../state';

const GROWTH_IN_ROWS = 2000;

/**
 * Each change copies the table of rows, so it must not grow for as long as the app runs.
 * The function keeps what is in use, and what would have outlasted a restart.
 */
export function createCompaction(
  store: MemberStore,
  pathsInUse: () => string[],
) {
  const countRows = () => Object.keys(store.getState().cache.rows).length;
  let rowsBefore = countRows();

  return (openKeys: string[]) => {
    if (countRows() - rowsBefore < GROWTH_IN_ROWS) {
      return;
    }
    const state = store.getState().cache;
    const { rows, lists } = trimCache(state);
    const open = Object.entries(state.lists).filter(([key]) =>
      openKeys.includes(key),
    );
    const listed = open.flatMap(([, list]) =>
      list.entries.flatMap(({ paths }) => paths),
    );
    const kept = new Set([...Object.keys(rows), ...listed, ...pathsInUse()]);
    store.dispatch(
      cache.actions.compacted({
        rows: Object.fromEntries(
          Object.entries(state.rows).filter(([path]) => kept.has(path)),
        ),
        lists: { ...lists, ...Object.fromEntries(open) },
      }),
    );
    rowsBefore = countRows();
  };
}
