import isEqual from 'fast-deep-equal';
import { useEffect } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { pairId } from '@porchlight/domain/ids';
import { memberTable } from '../api/members';
import type { Table } from '../api/sources';
import { createRequiredContext } from '../utils/requiredContext';
import { marks, selectMark, type MarkAct } from './marks';
import { selectMember, type ContentKind } from './overlay';
import type { Runtime } from './runtime';
import { selectItem, selectRow } from './selectors';
import type { State } from './state';

export const [RuntimeContext, useRuntime] =
  createRequiredContext<Runtime>('Runtime');

export const useStored = useSelector.withTypes<State>();

export const useMe = () => useRuntime().me;

/** Keeps a row up to date for as long as the view is mounted. */
export function useWatched(table: Table<unknown>, id: string | null) {
  const { rows } = useRuntime();
  useEffect(
    () => (id ? rows.retain([{ table, id }]) : undefined),
    [rows, table, id],
  );
}

/** Undefined until it is known; null if it is missing or hidden from this member. */
export function useRow<Row>(table: Table<Row>, id: string | null) {
  useWatched(table, id);
  return useStored(state => (id ? selectRow(state, table, id) : null));
}

export function useMember(id: string | null) {
  useWatched(memberTable, id);
  return useStored(state => (id ? selectMember(state, id) : null));
}

const NO_COUNTS = { likeCount: 0, commentCount: 0, goingCount: 0 };

// Each count has a view of its own, so one that moves need not render the whole card.
const sameApartFromCounts = <Row>(a: Row, b: Row) =>
  a === b || isEqual(a && { ...a, ...NO_COUNTS }, b && { ...b, ...NO_COUNTS });

/** A post, comment, story or message, and whether it is still only on this phone. */
export function useContent<Row>(
  { act, table, select }: ContentKind<Row>,
  id: string,
) {
  const unsent = useStored(
    state => (selectItem(state, act, id)?.state ?? 'sent') !== 'sent',
  );
  useWatched(table, unsent ? null : id);
  return [
    useStored(state => select(state, id), sameApartFromCounts),
    unsent,
  ] as const;
}

/** A like, a follow or an "I'm going", with its count. */
export function useMark(act: MarkAct, id: string) {
  const { me, store, sender } = useRuntime();
  useWatched(marks[act].table, pairId(me, id));

  function toggle() {
    const { on, count } = selectMark(store.getState(), act, id);
    sender.queue({
      act,
      id,
      on: !on,
      others: Math.max(0, on ? count - 1 : count),
    });
  }

  return {
    ...useStored(state => selectMark(state, act, id), shallowEqual),
    toggle,
  };
}
