import { lruMemoize } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';
import { SECOND } from '@porchlight/domain/limits';
import type { CacheState, StoredList } from '../cache';

// Android cannot read back a row of about 2 MB.
const BUDGET_BYTES = 800_000;
const ENTRIES_PER_LIST = 60;
const ALWAYS_FIRST = /\/(timeline|inbox)$/;

const weights = new WeakMap<object, number>();

// redux-persist encodes twice, and a UTF-16 unit takes up to three bytes.
function weigh(value: object): number {
  let weight = weights.get(value);
  if (weight === undefined) {
    const encoded = JSON.stringify(JSON.stringify(value));
    weight = encoded.length + 2 * encoded.replace(/[ -~]+/g, '').length;
    weights.set(value, weight);
  }
  return weight;
}

function rank([key, list]: [string, StoredList]) {
  return ALWAYS_FIRST.test(key) ? Number.MAX_SAFE_INTEGER : list.receivedAt;
}

/** Keeps the top of the feed and the inbox, then of the latest lists, then the latest loose rows. */
export function trimCache(state: CacheState): CacheState {
  const kept: CacheState = { ...state, rows: {}, lists: {}, paging: {} };
  let room = BUDGET_BYTES;

  function keepRow(path: string) {
    const row = state.rows[path];
    if (row?.cached && !kept.rows[path] && weigh(row) < room) {
      kept.rows[path] = row;
      room -= weigh(row) + path.length + 6;
    }
  }

  const lists = Object.entries(state.lists).filter(([, list]) => list.cached);
  for (const [key, list] of lists.sort((a, b) => rank(b) - rank(a))) {
    // No list takes more than a third of what is left, so that later ones get their turn.
    const floor = Math.max(room * (2 / 3), BUDGET_BYTES / 10);
    const entries = list.entries.slice(0, ENTRIES_PER_LIST).filter(entry => {
      const fits = room > floor;
      if (fits) {
        room -= weigh(entry);
        entry.paths.forEach(keepRow);
      }
      return fits;
    });
    if (entries.length > 0 || room > floor) {
      room -= key.length + 150;
      kept.lists[key] = {
        ...list,
        entries,
        complete: list.complete && entries.length === list.entries.length,
      };
    }
  }
  Object.keys(state.rows).reverse().forEach(keepRow);
  return kept;
}

const trimOnce = lruMemoize(trimCache);

export const trimmedCache = {
  throttle: SECOND / 4,
  transforms: [
    createTransform<unknown, unknown, CacheState>(
      (_, field, state) => trimOnce(state)[field],
      null,
    ),
  ],
};
