import isEqual from 'fast-deep-equal';
import { useEffect, useReducer } from 'react';
import { pairId } from '@porchlight/domain/ids';
import { MINUTE } from '@porchlight/domain/limits';
import { storyRings, storyViewTable } from '../../../api/stories';
import { useRuntime, useStored } from '../../../store/hooks';
import { stories } from '../../../store/overlay';
import {
  selectItems,
  selectRow,
  selectWanted,
  serverNow,
} from '../../../store/selectors';
import type { State } from '../../../store/state';
import { useList } from '../../../store/useList';
import { useForeground } from '../../../utils/useForeground';

export type Ring = {
  authorId: string;
  stories: { id: string; seen: boolean; expiresAt: number }[];
};

export const hasUnseen = (ring: Ring) => ring.stories.some(({ seen }) => !seen);

function selectRings(state: State, newestFirst: string[]): Ring[] {
  const own = selectItems(state, 'story').map(({ write }) => write.id);
  const rings = new Map<string, Ring>();
  for (const id of new Set([...own.reverse(), ...newestFirst])) {
    const story = stories.select(state, id);
    if (story) {
      const { authorId, expiresAt } = story;
      const view =
        selectWanted(state, 'viewStory', id) ??
        selectRow(state, storyViewTable, pairId(state.me, id));
      const ring = rings.get(authorId) ?? { authorId, stories: [] };
      ring.stories.unshift({ id, expiresAt, seen: !!view });
      rings.set(authorId, ring);
    }
  }
  return [...rings.values()].sort(
    (a, b) => Number(hasUnseen(b)) - Number(hasUnseen(a)),
  );
}

/** Live stories by author, unseen rings first. Each leaves the moment that it expires. */
export function useRings() {
  const { me, store } = useRuntime();
  const { ids, paging } = useList(storyRings(me));
  const rings = useStored(state => selectRings(state, ids), isEqual);

  const [checks, checkAgain] = useReducer((count: number) => count + 1, 0);
  const foreground = useForeground();
  const nextExpiry = Math.min(
    ...rings.flatMap(ring => ring.stories.map(({ expiresAt }) => expiresAt)),
  );
  useEffect(() => {
    const timer = setTimeout(
      checkAgain,
      Math.min(MINUTE, nextExpiry - serverNow(store.getState())),
    );
    return () => clearTimeout(timer);
  }, [store, nextExpiry, checks, foreground]);

  return { rings, paging };
}
