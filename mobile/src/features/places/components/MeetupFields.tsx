import MapPin from 'lucide-react-native/icons/map-pin';
import type { Meetup } from '@porchlight/domain/posts';
import { DateField } from '../../../components/DateField';
import { useOverlays } from '../../../components/overlays';
import { PickerField } from '../../../components/PickerField';
import { nearestFirst } from '../../map/lib/geography';
import { meetupTime } from '../../meetups/lib/meetupTime';
import { usePlaces } from '../lib/usePlaces';
import { PlaceChooser } from './PlaceChooser';

type MeetupFieldsProps = {
  meetup: Meetup;
  timeError?: string;
  onChange(meetup: Meetup): void;
};

export function MeetupFields({
  meetup,
  timeError,
  onChange,
}: MeetupFieldsProps) {
  const { present } = useOverlays();
  const approved = usePlaces().places.filter(
    ({ status }) => status === 'approved',
  );
  const place = approved.find(({ id }) => id === meetup.placeId);

  const choosePlace = () =>
    present(close => (
      <PlaceChooser
        title="Choose a place"
        places={place ? nearestFirst(approved, place) : approved}
        onClose={close}
        onChoose={({ id }) => {
          onChange({ ...meetup, placeId: id });
          close();
        }}
      />
    ));

  return (
    <>
      <PickerField
        label="Place"
        icon={MapPin}
        text={place?.name}
        onPress={choosePlace}
      />
      <DateField
        label="Starts"
        mode="datetime"
        text={meetupTime(meetup.startsAt)}
        value={new Date(meetup.startsAt)}
        minimum={new Date()}
        error={timeError}
        onPick={date => onChange({ ...meetup, startsAt: date.getTime() })}
      />
    </>
  );
}
