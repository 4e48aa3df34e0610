import dayjs from 'dayjs';
import { newOwnedId } from '@porchlight/domain/ids';
import { WordingForm } from '../../features/composer/components/WordingForm';
import { Page } from '../../features/shell/components/Page';
import { useRuntime } from '../../store/hooks';
import type { ScreenProps } from '../../utils/routes';

export function PlanMeetupScreen({
  navigation,
  route,
}: ScreenProps<'PlanMeetup'>) {
  const { placeId } = route.params;
  const { me, sender } = useRuntime();
  const tomorrowEvening = dayjs()
    .add(1, 'day')
    .hour(19)
    .startOf('hour')
    .valueOf();

  return (
    <Page title="Plan a meetup">
      <WordingForm
        draftKey={`meetup/${placeId}`}
        kind="meetup"
        initial={{
          title: '',
          text: '',
          meetup: { placeId, startsAt: tomorrowEvening, cancelled: false },
        }}
        label="Publish meetup"
        onSubmit={wording => {
          const postId = newOwnedId(me);
          sender.queue({
            act: 'post',
            id: postId,
            post: { ...wording, kind: 'meetup' },
          });
          navigation.replace('Post', { postId });
        }}
      />
    </Page>
  );
}
