import type { ListSource } from '../../api/sources';
import { createCompaction } from './compactCache';
import { openLiveList, type ListContext } from './liveList';

/** One live list for each source, shared by the views that show it. */
export function createListWatcher(context: ListContext) {
  const open = new Map<
    string,
    ReturnType<typeof openLiveList> & { source: ListSource; views: number }
  >();
  const compact = createCompaction(context.store, context.rows.pathsInUse);

  return {
    find: (key: string) => open.get(key),
    all: () => [...open.values()],

    retain(source: ListSource) {
      const list = open.get(source.key) ?? {
        ...openLiveList(context, source),
        source,
        views: 0,
      };
      open.set(source.key, list);
      list.views += 1;
      return () => {
        list.views -= 1;
        if (list.views === 0) {
          open.delete(source.key);
          list.close();
          compact([...open.keys()]);
        }
      };
    },
  };
}
