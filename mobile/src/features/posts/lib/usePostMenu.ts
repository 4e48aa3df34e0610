import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import type { Meetup, Post } from '@porchlight/domain/posts';
import { useOverlays } from '../../../components/overlays';
import { useRuntime } from '../../../store/hooks';
import { useRoutes } from '../../../utils/routes';
import { isUpcoming } from '../../meetups/lib/meetupTime';
import { useRemoveOwn } from '../../outbox/lib/useRemoveOwn';
import { useSafetyActions } from '../../safety/lib/useSafetyActions';
import { useCopyActions } from '../../sharing/lib/useCopyActions';
import { kindNames } from './kinds';

export function usePostMenu() {
  const { me, sender } = useRuntime();
  const { menu, confirm } = useOverlays();
  const { navigate } = useRoutes();
  const { copyText, copyLink } = useCopyActions();
  const safetyActions = useSafetyActions();
  const removeOwn = useRemoveOwn();

  return (
    { id, kind, title, text, meetup, authorId }: Post,
    unsent: boolean,
  ) => {
    const isOwn = authorId === me;
    const canEdit = isOwn && !unsent;

    async function cancel(planned: Meetup) {
      const sure = await confirm({
        title: 'Cancel this meetup?',
        text: 'Everyone who is going will be told.',
        confirmLabel: 'Cancel meetup',
        cancelLabel: 'Keep it',
      });
      if (sure) {
        sender.queue({
          act: 'editPost',
          id,
          wording: { title, text, meetup: { ...planned, cancelled: true } },
        });
      }
    }

    menu(kindNames[kind], [
      canEdit && {
        label: meetup ? 'Edit or move' : 'Edit',
        icon: Pencil,
        onPress: () => navigate('EditPost', { postId: id }),
      },
      copyText(text),
      !unsent && copyLink({ kind: meetup ? 'meetup' : 'post', id }),
      canEdit &&
        !!meetup &&
        isUpcoming(meetup) && {
          label: 'Cancel meetup',
          icon: CalendarX,
          danger: true,
          onPress: () => cancel(meetup),
        },
      isOwn && removeOwn('post', id),
      ...safetyActions('post', id),
    ]);
  };
}
