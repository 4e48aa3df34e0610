import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { PostKind } from '@porchlight/domain/posts';
import type { ListSource } from '../../../api/sources';
import { useStored } from '../../../store/hooks';
import { posts } from '../../../store/overlay';
import { selectItems } from '../../../store/selectors';
import { useList } from '../../../store/useList';

/** A list of posts, under those of the member's own that belong in it and are not listed yet. */
export function usePostList(
  source: ListSource,
  belongs: (kind: PostKind) => boolean,
) {
  const list = useList(source);
  const ownIds = useStored(
    state =>
      selectItems(state, 'post')
        .filter(
          ({ write }) =>
            belongs(write.post.kind) && posts.select(state, write.id),
        )
        .map(({ write }) => write.id)
        .reverse(),
    shallowEqual,
  );
  const ids = useMemo(
    () => [...ownIds.filter(id => !list.ids.includes(id)), ...list.ids],
    [ownIds, list.ids],
  );
  return { ...list, ids, latestOwnId: ownIds[0] };
}
