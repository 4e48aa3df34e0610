import { useOverlays } from '../../../components/overlays';
import { useAction } from '../../../components/useAction';
import { useRuntime } from '../../../store/hooks';
import { counted } from '../../../utils/wording';
import { selectUnsent } from '../../outbox/lib/unsent';
import { useSession } from './session';

export function useSignOut() {
  const { store } = useRuntime();
  const { confirm } = useOverlays();
  const session = useSession();

  return useAction(async () => {
    const state = store.getState();
    const drafts = Object.values(state.drafts.byKey).filter(
      ({ text, title, name, attachments }) =>
        text || title || name || attachments?.length,
    );
    const unsent = selectUnsent(state).length + drafts.length;
    const sure =
      unsent === 0 ||
      (await confirm({
        title: 'Sign out?',
        text: `${counted(unsent, 'unsent item or draft', 'unsent items or drafts')} on this phone will be deleted.`,
        confirmLabel: 'Delete and sign out',
        cancelLabel: 'Stay signed in',
      }));
    if (sure) {
      await session.signOut('everything');
    }
  }).run;
}
