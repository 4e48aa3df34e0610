import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { useEffect, useMemo, useState } from 'react';
import { namesAnyOf } from '@porchlight/domain/ids';
import { rowsOf, type ListSource } from '../api/sources';
import type { Paging } from '../components/PagedList';
import { health } from './health';
import { useRuntime, useStored } from './hooks';
import { selectHidden } from './selectors';
import type { State } from './state';

const createListSelector = ({ key, ignoresBlocks }: ListSource) =>
  createSelector(
    [
      (state: State) => state.cache.lists[key],
      (state: State) => state.cache.rows,
      (state: State) => state.cache.paging[key],
      (state: State) => state.outbox.items,
      selectHidden,
      health.selectors.isOffline,
    ],
    (list, rows, paging, items, hidden, offline) => {
      const deleted = items.flatMap(({ write, state }) =>
        write.act === 'delete' && state !== 'refused' ? [write.id] : [],
      );
      const unread: string[] = [];
      const entries = (list?.entries ?? []).filter(({ id, paths: [path] }) => {
        if (
          deleted.includes(id) ||
          (!ignoresBlocks && namesAnyOf(id, hidden))
        ) {
          return false;
        }
        const value = path ? rows[path]?.value : true;
        if (value === undefined) {
          unread.push(id);
        }
        return !!value;
      });
      const waiting = !list || paging || unread.length > 0;
      const unready = offline ? 'failed' : 'loading';
      const status: Paging['status'] = waiting ? unready : 'ready';
      return {
        entries,
        unread: unread.join(' '),
        status,
        hasMore: !!list && !list.complete,
        denied: !!list?.denied,
      };
    },
  );

/** A live, paged list: the entries that this member may see and whose rows have arrived. */
export function useList(latest: ListSource) {
  // Sources are built anew on each render, and are the same while their key is.
  const [held, hold] = useState(latest);
  const source = held.key === latest.key ? held : latest;
  if (source !== held) {
    hold(source);
  }

  const { lists, rows } = useRuntime();
  useEffect(() => lists.retain(source), [lists, source]);

  const select = useMemo(() => createListSelector(source), [source]);
  const { entries, unread, status, hasMore, denied } = useStored(
    select,
    isEqual,
  );
  // An entry outside the live pages has nothing else to ask for its rows.
  useEffect(
    () =>
      unread
        ? rows.retain(unread.split(' ').flatMap(id => rowsOf(source, id)))
        : undefined,
    [rows, source, unread],
  );
  const ids = useMemo(() => entries.map(({ id }) => id), [entries]);
  const paging = useMemo<Paging>(
    () => ({
      status,
      hasMore,
      loadMore: () => lists.find(source.key)?.loadMore(),
      refresh: async () => lists.find(source.key)?.refresh(),
    }),
    [lists, source, status, hasMore],
  );

  return { ids, entries, paging, denied };
}
