import { limits } from '@porchlight/domain/limits';
import { useOverlays } from '../../../components/overlays';
import { useRuntime } from '../../../store/hooks';
import { selectMember } from '../../../store/overlay';
import { selectHidden } from '../../../store/selectors';

/** Asks, then blocks. `lead` opens the question's text. */
export function useBlock() {
  const { store, sender } = useRuntime();
  const { confirm, tell } = useOverlays();

  return async (memberId: string, lead = '') => {
    if (selectHidden(store.getState()).length >= limits.blocks) {
      return tell(
        `You’ve reached the limit of ${limits.blocks.toLocaleString('en')} blocks. Unblock someone in Settings first.`,
      );
    }
    const name =
      selectMember(store.getState(), memberId)?.displayName ?? 'this member';
    const sure = await confirm({
      title: `Block ${name}?`,
      text: `${lead}You won’t see or hear each other anywhere on Porchlight. They won’t be told.`,
      confirmLabel: 'Block',
      cancelLabel: 'Not now',
    });
    if (sure) {
      sender.queue({ act: 'block', id: memberId, on: true, name });
      tell('Blocked. You can undo this in Settings.');
    }
  };
}
