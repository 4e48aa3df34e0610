import { useEffect, useState } from 'react';
import type { PlainDocument } from '@porchlight/domain/plain';
import { nextBookmark, timeline } from '../../../api/posts';
import type { Paging } from '../../../components/PagedList';
import { health } from '../../../store/health';
import { useRuntime, useStored } from '../../../store/hooks';
import type { State } from '../../../store/state';

/** The time down to which the feed is loaded. Null on a full first page, which lacks nothing. */
function selectLoadedTo({ cache, me }: State) {
  const { key } = timeline(me);
  const list = cache.lists[key];
  if (list?.complete) {
    return 0;
  }
  return key in cache.paging ? Number(list?.entries.at(-1)?.order) : null;
}

/**
 * A follow brings in only the latest posts. This asks for earlier ones when the feed
 * reaches their bookmark, and holds the next page back until they are in.
 */
export function useEarlierPosts(paging: Paging): Paging {
  const { me, sender, keepListening } = useRuntime();
  const loadedTo = useStored(selectLoadedTo);
  const offline = useStored(health.selectors.isOffline);
  const [bookmark, setBookmark] = useState<PlainDocument>();
  const [wantsMore, setWantsMore] = useState(false);

  const watches = loadedTo !== null;
  useEffect(
    () =>
      watches
        ? keepListening(nextBookmark(me), ([next]) => setBookmark(next))
        : setBookmark(undefined),
    [watches, keepListening, me],
  );

  const at = Number(bookmark?.createdAt);
  const authorId = watches && at >= loadedTo ? bookmark?.id : undefined;
  useEffect(() => {
    if (authorId) {
      sender.queue({ act: 'askForEarlierPosts', id: authorId });
    }
  }, [sender, authorId, at]);

  const { loadMore } = paging;
  useEffect(() => {
    if (wantsMore && !authorId) {
      setWantsMore(false);
      loadMore?.();
    }
  }, [wantsMore, authorId, loadMore]);

  return authorId
    ? {
        ...paging,
        status: offline ? 'failed' : 'loading',
        hasMore: true,
        loadMore: () => setWantsMore(true),
      }
    : paging;
}
