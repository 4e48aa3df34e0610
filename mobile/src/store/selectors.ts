import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { namesAnyOf } from '@porchlight/domain/ids';
import type { Table } from '../api/sources';
import type { Write, WriteOf } from '../api/writes';
import type { OutboxItem } from './outbox/outbox';
import type { State } from './state';

const isAct =
  <Act extends Write['act']>(act: Act) =>
  (item: OutboxItem): item is OutboxItem<WriteOf<Act>> =>
    item.write.act === act;

export const selectItems = <Act extends Write['act']>(state: State, act: Act) =>
  state.outbox.items.filter(isAct(act));

const latestItems = lruMemoize(
  (items: OutboxItem[]) =>
    new Map(items.map(item => [item.write.act + item.write.id, item])),
);

/** The latest queued, sent or refused write of a kind about one thing. */
export function selectItem<Act extends Write['act']>(
  state: State,
  act: Act,
  id: string,
) {
  const item = latestItems(state.outbox.items).get(act + id);
  return item && isAct(act)(item) ? item : undefined;
}

/** The same, but a refusal rolls it back. */
export function selectWanted<Act extends Write['act']>(
  state: State,
  act: Act,
  id: string,
) {
  const item = selectItem(state, act, id);
  return item?.state === 'refused' ? undefined : item;
}

/** Members hidden by a block either way. One's own block counts before it is sent. */
export const selectHidden = createSelector(
  [
    (state: State) => state.account.access?.hidden,
    (state: State) => state.outbox.items,
  ],
  (hidden, items) => {
    const blocking = items
      .filter(isAct('block'))
      .filter(({ write, state }) => write.on && state !== 'refused');
    return [
      ...new Set([...(hidden ?? []), ...blocking.map(({ write }) => write.id)]),
    ];
  },
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } },
);

/** For an id from a list, which has already left out hidden members. */
export const rowIn = <Row>(
  rows: State['cache']['rows'],
  table: Table<Row>,
  id: string,
) => rows[table.path(id)]?.value as Row | null | undefined;

/** Undefined until it is known; null if it is missing or hidden from this member. */
export const selectRow = <Row>(state: State, table: Table<Row>, id: string) =>
  !table.ignoresBlocks && namesAnyOf(table.path(id), selectHidden(state))
    ? null
    : rowIn(state.cache.rows, table, id);

export const selectIsModerator = (state: State) =>
  state.account.access?.role === 'moderator';

export const serverNow = (state: State) =>
  Date.now() + state.account.clockOffset;
