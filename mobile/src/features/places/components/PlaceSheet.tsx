import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';
import type { Place } from '@porchlight/domain/places';
import { ListRow } from '../../../components/ListRow';
import { MemberText } from '../../../components/MemberText';
import { Notice } from '../../../components/Notice';
import { useOverlays } from '../../../components/overlays';
import { PillButton } from '../../../components/PillButton';
import { Sheet } from '../../../components/Sheet';
import { Typography } from '../../../components/Typography';
import { useRuntime, useStored } from '../../../store/hooks';
import { selectIsModerator } from '../../../store/selectors';
import { arrange } from '../../../theme/arrange';
import { useRoutes } from '../../../utils/routes';
import { CategoryDisc } from '../../map/components/CategoryDisc';
import { categoryLooks } from '../../map/lib/categories';
import { meetupTime } from '../../meetups/lib/meetupTime';
import { useUpcomingMeetups } from '../../meetups/lib/useUpcomingMeetups';
import { ReasonSheet } from '../../moderation/components/ReasonSheet';
import { DeliveryOf } from '../../outbox/components/Delivery';

type PlaceSheetProps = { place: Place; onClose(): void };

function ApprovedPlaceActions({ place, onClose }: PlaceSheetProps) {
  const { call } = useRuntime();
  const { navigate } = useRoutes();
  const { present } = useOverlays();
  const { meetups } = useUpcomingMeetups();
  const isModerator = useStored(selectIsModerator);
  const placeId = place.id;

  const closing = (go: () => void) => () => {
    onClose();
    go();
  };

  const withdraw = () =>
    present(close => (
      <ReasonSheet
        title={`Withdraw ${place.name}`}
        label="Take off the map"
        onSubmit={reason => call('withdrawPlace', { placeId, reason })}
        onClose={close}
      />
    ));

  return (
    <>
      {meetups
        .filter(meetup => meetup.placeId === placeId)
        .map(({ id, title, startsAt }) => (
          <ListRow
            key={id}
            icon={CalendarClock}
            title={title}
            detail={meetupTime(startsAt)}
            onPress={closing(() => navigate('Post', { postId: id }))}
          />
        ))}
      <PillButton
        icon={CalendarPlus}
        label="Plan a meetup here"
        onPress={closing(() => navigate('PlanMeetup', { placeId }))}
      />
      {isModerator && (
        <View style={arrange.wrap}>
          <PillButton
            compact
            look="quiet"
            label="Correct"
            onPress={closing(() => navigate('CorrectPlace', place))}
          />
          <PillButton
            compact
            look="danger"
            label="Withdraw"
            onPress={withdraw}
          />
        </View>
      )}
    </>
  );
}

export function PlaceSheet({ place, onClose }: PlaceSheetProps) {
  const pending = place.status === 'pending';
  return (
    <Sheet title={place.name} onClose={onClose}>
      <View style={arrange.row}>
        <CategoryDisc category={place.category} pending={pending} />
        <Typography variant="strong">
          {categoryLooks[place.category].label}
        </Typography>
      </View>
      <MemberText tone="muted" text={place.description} />
      <DeliveryOf act="place" id={place.id} />
      {pending ? (
        <Notice
          tone="muted"
          icon={Hourglass}
          text="Pending. Others will see it once a moderator approves it."
        />
      ) : (
        <ApprovedPlaceActions place={place} onClose={onClose} />
      )}
    </Sheet>
  );
}
