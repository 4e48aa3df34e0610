import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import type { Meetup } from '@porchlight/domain/posts';
import { placeTable } from '../../../api/places';
import { ListRow } from '../../../components/ListRow';
import { PillButton } from '../../../components/PillButton';
import { Typography } from '../../../components/Typography';
import { useMark, useRow } from '../../../store/hooks';
import { arrange } from '../../../theme/arrange';
import { colors, radii, space } from '../../../theme/tokens';
import { useRoutes } from '../../../utils/routes';
import { compactCount } from '../../../utils/wording';
import { isUpcoming, meetupTime } from '../lib/meetupTime';

type MeetupDetailsProps = { postId: string; meetup: Meetup; unsent?: boolean };

function Answers({ postId, meetup }: MeetupDetailsProps) {
  const { navigate } = useRoutes();
  const { on, count, toggle } = useMark('rsvp', postId);

  return (
    <View style={arrange.wrap}>
      {isUpcoming(meetup) ? (
        <PillButton
          compact
          role="checkbox"
          aria-checked={on}
          label="I’m going"
          look={on ? 'wash' : 'lamp'}
          icon={on ? Check : undefined}
          onPress={toggle}
        />
      ) : (
        <Typography
          variant="strong"
          tone={meetup.cancelled ? 'danger' : 'muted'}
        >
          {meetup.cancelled ? 'Cancelled' : 'This meetup is over'}
        </Typography>
      )}
      <PillButton
        compact
        look="bare"
        label={`${compactCount(count)} going`}
        onPress={() => navigate('Going', { postId })}
      />
    </View>
  );
}

export function MeetupDetails({ postId, meetup, unsent }: MeetupDetailsProps) {
  const { navigate } = useRoutes();
  const place = useRow(placeTable, meetup.placeId);

  return (
    <View style={styles.details}>
      <ListRow
        icon={CalendarClock}
        title={meetupTime(meetup.startsAt)}
        detail={
          place === null
            ? 'The place is no longer on the map'
            : (place?.name ?? '…')
        }
        onPress={() =>
          navigate(
            'Tabs',
            { screen: 'Map', params: { placeId: meetup.placeId } },
            { pop: true },
          )
        }
      />
      {!unsent && <Answers postId={postId} meetup={meetup} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: space.xs,
    padding: space.md,
    paddingTop: space.xs,
    borderRadius: radii.media,
    backgroundColor: colors.raised,
  },
});
