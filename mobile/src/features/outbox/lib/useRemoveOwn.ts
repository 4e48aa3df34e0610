import Trash from 'lucide-react-native/icons/trash';
import { useOverlays, type MenuAction } from '../../../components/overlays';
import { useRuntime } from '../../../store/hooks';
import type { ContentAct } from '../../../store/overlay';
import { selectItem } from '../../../store/selectors';

/** The menu action that deletes a member's own post, comment, story or message, sent or not. */
export function useRemoveOwn() {
  const { store, sender } = useRuntime();
  const { confirm } = useOverlays();

  return (act: ContentAct, id: string): MenuAction => ({
    label: `Delete ${act}`,
    icon: Trash,
    danger: true,
    async onPress() {
      const question = {
        title: `Delete this ${act}?`,
        text: 'It will be gone for everyone.',
        confirmLabel: 'Delete',
      };
      if (!(await confirm(question))) {
        return;
      }
      const item = selectItem(store.getState(), act, id);
      if (!item || !(await sender.discard(item.id))) {
        sender.queue({ act: 'delete', targetType: act, id });
      }
    },
  });
}
