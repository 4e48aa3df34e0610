import isEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import { rootOfThreadOrder } from '@porchlight/domain/comments';
import { addresseeOf } from '@porchlight/domain/ids';
import { thread } from '../../../api/posts';
import { useStored } from '../../../store/hooks';
import { comments } from '../../../store/overlay';
import { selectItems } from '../../../store/selectors';
import { useList } from '../../../store/useList';

/** Comment ids with each reply under its parent, which keeps its place even when it is gone. */
export function useThread(postId: string) {
  const { entries, paging } = useList(thread(postId));
  const own = useStored(
    state =>
      selectItems(state, 'comment')
        .filter(
          ({ write }) =>
            addresseeOf(write.id) === postId &&
            comments.select(state, write.id),
        )
        .map(({ write }) => ({
          id: write.id,
          rootId: write.parentId ?? write.id,
        })),
    isEqual,
  );

  const ids = useMemo(() => {
    const listed = entries.map(({ id, order }) => ({
      id,
      rootId: rootOfThreadOrder(String(order)),
    }));
    const families = new Map<string, Set<string>>();
    for (const { id, rootId } of [...listed, ...own]) {
      families.set(rootId, (families.get(rootId) ?? new Set([rootId])).add(id));
    }
    return [...families.values()].flatMap(family => [...family]);
  }, [entries, own]);

  return { ids, paging };
}
