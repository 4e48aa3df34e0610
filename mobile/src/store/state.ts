import { combineReducers, type Reducer, type Store } from '@reduxjs/toolkit';
import { account } from './account';
import { cache } from './cache';
import { drafts } from './drafts';
import { habits } from './habits';
import { health } from './health';
import { outbox, uploads } from './outbox/outbox';
import type { Shelf } from './persistence/shelf';
import { trimmedCache } from './persistence/trimCache';
import { PLACE_SHARDS, placeShardReducer, type PlaceShard } from './places';
import { visit } from './visit';

/** One member's whole state, each stored part restored from a row of its own. */
export async function restoreReducer(me: string, shelf: Shelf) {
  const shards = Array.from({ length: PLACE_SHARDS }, (_, shard) =>
    shelf.replaceable(`places${shard}`, placeShardReducer(shard)),
  );
  const [accountPart, cachePart, habitsPart, outboxPart, draftsPart, places] =
    await Promise.all([
      shelf.replaceable('account', account.reducer),
      shelf.replaceable('cache', cache.reducer, trimmedCache),
      shelf.replaceable('habits', habits.reducer),
      shelf.precious('outbox', outbox.reducer),
      shelf.precious('drafts', drafts.reducer),
      Promise.all(shards),
    ]);
  const placesByShard: Record<string, Reducer<PlaceShard>> = Object.fromEntries(
    places.entries(),
  );

  return combineReducers({
    me: () => me,
    account: accountPart,
    cache: cachePart,
    habits: habitsPart,
    outbox: outboxPart,
    drafts: draftsPart,
    places: combineReducers(placesByShard),
    health: health.reducer,
    uploads: uploads.reducer,
    visit: visit.reducer,
  });
}

export type State = ReturnType<Awaited<ReturnType<typeof restoreReducer>>>;
export type MemberStore = Store<State>;

/** Calls back whenever the selected value changes. */
export function watch<Value>(
  store: MemberStore,
  select: (state: State) => Value,
  onChange: (value: Value) => void,
) {
  let last = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== last) {
      last = value;
      onChange(value);
    }
  });
}
