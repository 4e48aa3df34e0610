import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { ownerOf } from '@porchlight/domain/ids';
import { timeline } from '../../../api/posts';
import { useMe, useStored } from '../../../store/hooks';
import { selectItems } from '../../../store/selectors';
import { usePostList } from '../../posts/lib/usePostList';
import { useEarlierPosts } from './useEarlierPosts';

const useRecentFollows = (on: boolean) =>
  useStored(
    state =>
      selectItems(state, 'follow').flatMap(({ write }) =>
        write.on === on ? [write.id] : [],
      ),
    shallowEqual,
  );

/** The feed, with other members' new posts held back until the reader asks for them. */
export function useFeed() {
  const me = useMe();
  const { ids, entries, paging, latestOwnId } = usePostList(
    timeline(me),
    () => true,
  );
  const justFollowed = useRecentFollows(true);
  const justUnfollowed = useRecentFollows(false);

  const [shownUpTo, setShownUpTo] = useState(0);
  const [settledFollows, setSettledFollows] = useState<string[]>([]);
  const newest = Number(entries[0]?.order ?? 0);
  const heldIds = useMemo(
    () =>
      entries.flatMap(({ id, order }) =>
        Number(order) > shownUpTo && ownerOf(id) !== me ? [id] : [],
      ),
    [entries, shownUpTo, me],
  );

  // Nothing waits if the screen would be bare, or if the reader asked for it by following.
  const arrivedFollows = justFollowed.filter(
    memberId =>
      !settledFollows.includes(memberId) &&
      entries.some(({ id }) => ownerOf(id) === memberId),
  );
  if (arrivedFollows.length > 0) {
    setSettledFollows([...settledFollows, ...arrivedFollows]);
  }
  const nothingToKeep = shownUpTo === 0 || heldIds.length === entries.length;
  if (newest > shownUpTo && (nothingToKeep || arrivedFollows.length > 0)) {
    setShownUpTo(newest);
  }

  return {
    ids: useMemo(
      () =>
        ids.filter(
          id => !heldIds.includes(id) && !justUnfollowed.includes(ownerOf(id)),
        ),
      [ids, heldIds, justUnfollowed],
    ),
    paging: useEarlierPosts(paging),
    latestOwnId,
    hasNew: heldIds.length > 0,
    showNew: () => setShownUpTo(0),
  };
}
