import { useEffect } from 'react';
import { useOverlays } from '../../../components/overlays';
import { useRuntime } from '../../../store/hooks';
import { marks } from '../../../store/marks';
import { watch } from '../../../store/state';
import { describeWrite } from './unsent';

/** Says when the server refuses a write. A mark is dropped; anything typed waits for Retry or Discard. */
export function useRefusalNotices() {
  const { store, sender, lostSavedWork } = useRuntime();
  const { tell, tellFailure } = useOverlays();

  useEffect(() => {
    if (lostSavedWork) {
      tell(
        'Some unsent work on this phone was damaged and could not be opened.',
      );
    }
    const refusedNow = () =>
      store.getState().outbox.items.filter(({ state }) => state === 'refused');
    let told = refusedNow();

    return watch(
      store,
      state => state.outbox.items,
      () => {
        const fresh = refusedNow().filter(item => !told.includes(item));
        told = refusedNow();
        for (const { id, write } of fresh) {
          const text = `Your ${describeWrite(write).noun} didn’t go through.`;
          if (write.act in marks) {
            sender.discard(id).catch(tellFailure);
            tell(text, { label: 'Retry', onPress: () => sender.queue(write) });
          } else {
            tell(text);
          }
        }
      },
    );
  }, [store, sender, lostSavedWork, tell, tellFailure]);
}
