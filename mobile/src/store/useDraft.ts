import { drafts, type Draft } from './drafts';
import { useRuntime, useStored } from './hooks';

/** Fields that are saved as they change, and are there again after a restart. */
export function useDraft<Fields extends Draft>(key: string, blank: Fields) {
  const { store } = useRuntime();
  const filled = (saved?: Draft) => ({ ...blank, ...saved }) as Fields;

  return {
    draft: filled(useStored(state => state.drafts.byKey[key])),
    /** For a callback that comes late, as a picker's does. */
    latest: () => filled(store.getState().drafts.byKey[key]),
    change(fields: Partial<Fields>) {
      store.dispatch(drafts.actions.changed({ key, fields }));
    },
    clear() {
      store.dispatch(drafts.actions.cleared(key));
    },
  };
}
