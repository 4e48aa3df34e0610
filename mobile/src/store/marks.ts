import { addresseeOf, pairId } from '@porchlight/domain/ids';
import { followTable, memberTable } from '../api/members';
import { likeTable, postTable, rsvpTable, thread } from '../api/posts';
import { selectRow, selectWanted } from './selectors';
import type { State } from './state';

export const marks = {
  like: {
    table: likeTable,
    count: (state: State, id: string) =>
      selectRow(state, postTable, id)?.likeCount,
  },
  rsvp: {
    table: rsvpTable,
    count: (state: State, id: string) =>
      selectRow(state, postTable, id)?.goingCount,
  },
  follow: {
    table: followTable,
    count: (state: State, id: string) =>
      selectRow(state, memberTable, id)?.followerCount,
  },
};
export type MarkAct = keyof typeof marks;

export const selectStoredMark = (state: State, act: MarkAct, id: string) => ({
  on: !!selectRow(state, marks[act].table, pairId(state.me, id)),
  count: marks[act].count(state, id) ?? 0,
});

/** A write is acknowledged before its trigger moves the count, so the count is held until it has. */
export function selectMark(state: State, act: MarkAct, id: string) {
  const stored = selectStoredMark(state, act, id);
  const wanted = selectWanted(state, act, id)?.write;
  if (!wanted) {
    return stored;
  }
  const { on, others } = wanted;
  const isCounted = stored.count > others;
  return { on, count: stored.count + Number(on) - Number(isCounted) };
}

export const selectStoredCommentCount = (state: State, postId: string) =>
  selectRow(state, postTable, postId)?.commentCount;

/** The server moves the count and the thread together, so the thread shows what it has counted. */
export function selectCommentCount(state: State, postId: string) {
  const stored = selectStoredCommentCount(state, postId) ?? 0;
  let count = stored;
  for (const { write, state: delivery, countBefore } of state.outbox.items) {
    const adds = write.act === 'comment';
    if (
      (adds || write.act === 'delete') &&
      delivery !== 'refused' &&
      // A thread that is closed or partly loaded says nothing, but the count moves.
      !(delivery === 'sent' && stored !== countBefore) &&
      addresseeOf(write.id) === postId
    ) {
      const isCounted = state.cache.lists[thread(postId).key]?.entries.some(
        ({ id }) => id === write.id,
      );
      if (adds && !isCounted && !selectWanted(state, 'delete', write.id)) {
        count += 1;
      } else if (!adds && isCounted) {
        count -= 1;
      }
    }
  }
  return Math.max(0, count);
}
