import { namesAnyOf } from '@porchlight/domain/ids';
import { SECOND } from '@porchlight/domain/limits';
import type { PlainDocument } from '@porchlight/domain/plain';
import type { RowRef, Table } from '../../api/sources';
import type { Timer } from '../../utils/timing';
import { cache } from '../cache';
import { selectHidden } from '../selectors';
import type { MemberStore } from '../state';
import type { KeepListening } from './keepListening';
import { storedRows } from './parseRow';

// Firestore's limit for `in`.
const BATCH_SIZE = 30;
// Scrolling back or returning to a screen within this time costs no reads.
const LINGER_MS = 5 * SECOND;

type Batch = {
  table: Table<unknown>;
  ids: string[];
  stop(): void;
  idleTimer?: Timer;
};

export type RowWatcher = ReturnType<typeof createRowWatcher>;

function count<Key>(counts: Map<Key, number>, key: Key, step: number) {
  const next = (counts.get(key) ?? 0) + step;
  return next > 0 ? counts.set(key, next) : counts.delete(key);
}

/** Keeps the rows that views ask for up to date, with as few listeners as will do. */
export function createRowWatcher(
  store: MemberStore,
  keepListening: KeepListening,
) {
  const demand = new Map<Table<unknown>, Map<string, number>>();
  const covered = new Map<string, number>();
  const batches = new Set<Batch>();
  let scheduled = false;
  let closed = false;

  /** Notes that some listener keeps these paths up to date. */
  function cover(paths: string[]) {
    paths.forEach(path => count(covered, path, 1));
    return () => {
      paths.forEach(path => count(covered, path, -1));
      review();
    };
  }

  function close(batch: Batch) {
    clearTimeout(batch.idleTimer);
    batches.delete(batch);
    batch.stop();
  }

  function open(table: Table<unknown>, ids: string[], together: boolean) {
    function receive(documents: PlainDocument[]) {
      if (table.readOnce) {
        close(batch);
      }
      store.dispatch(
        cache.actions.received({ rows: storedRows(table, ids, documents) }),
      );
    }
    // One document that may not be read denies a whole query.
    function readEachAlone() {
      close(batch);
      ids.forEach(id => open(table, [id], false));
    }

    const query = together && table.batch?.(ids);
    const uncover = cover(ids.map(table.path));
    const stopListening = query
      ? keepListening(query, receive, readEachAlone)
      : keepListening(table.path(ids[0] ?? ''), receive, () => receive([]));
    const batch: Batch = {
      table,
      ids,
      stop() {
        stopListening();
        uncover();
      },
    };
    batches.add(batch);
  }

  function needsReading(table: Table<unknown>, id: string) {
    const state = store.getState();
    const path = table.path(id);
    const row = state.cache.rows[path];
    return (
      !covered.has(path) &&
      !(table.readOnce && row && !row.outdated) &&
      (table.ignoresBlocks || !namesAnyOf(path, selectHidden(state)))
    );
  }

  function reconcile() {
    scheduled = false;
    for (const [table, wanted] of closed ? [] : demand) {
      const ids = [...wanted.keys()].filter(id => needsReading(table, id));
      while (ids.length > 0) {
        open(table, ids.splice(0, table.batch ? BATCH_SIZE : 1), true);
      }
    }
    for (const batch of batches) {
      if (batch.ids.some(id => demand.get(batch.table)?.has(id))) {
        clearTimeout(batch.idleTimer);
        batch.idleTimer = undefined;
      } else {
        batch.idleTimer ??= setTimeout(() => close(batch), LINGER_MS);
      }
    }
  }

  /** Deferred, so that all that one render asks for is read together. */
  function review() {
    if (!scheduled) {
      scheduled = true;
      setTimeout(reconcile, 0);
    }
  }

  function changeDemand(refs: RowRef[], step: number) {
    for (const { table, id } of refs) {
      const wanted = demand.get(table) ?? new Map<string, number>();
      demand.set(table, wanted);
      count(wanted, id, step);
    }
    review();
  }

  function restart() {
    batches.forEach(close);
    review();
  }

  return {
    cover,
    review,
    restart,
    pathsInUse: () => [
      ...covered.keys(),
      ...[...demand].flatMap(([table, ids]) => [...ids.keys()].map(table.path)),
    ],
    retain(refs: RowRef[]) {
      changeDemand(refs, 1);
      return () => changeDemand(refs, -1);
    },
    close() {
      closed = true;
      restart();
    },
  };
}
