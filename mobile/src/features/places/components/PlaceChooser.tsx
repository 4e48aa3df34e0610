import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { Place } from '@porchlight/domain/places';
import { foldForSearch } from '@porchlight/domain/search';
import { Field } from '../../../components/Field';
import { Sheet } from '../../../components/Sheet';
import { Typography } from '../../../components/Typography';
import { PlaceRow } from './PlaceRow';

const MOST_LISTED = 30;

type PlaceChooserProps = {
  title: string;
  places: Place[];
  onChoose(place: Place): void;
  onClose(): void;
};

export function PlaceChooser({
  title,
  places,
  onChoose,
  onClose,
}: PlaceChooserProps) {
  const { control } = useForm({ defaultValues: { name: '' } });
  const wanted = foldForSearch(useWatch({ control, name: 'name' }));
  const matches = wanted
    ? places.filter(({ name }) => foldForSearch(name).includes(wanted))
    : places;

  return (
    <Sheet title={title} onClose={onClose}>
      {places.length > MOST_LISTED && (
        <Field control={control} name="name" label="Narrow down by name" />
      )}
      <View>
        {matches.slice(0, MOST_LISTED).map(place => (
          <PlaceRow key={place.id} place={place} onPress={onChoose} />
        ))}
      </View>
      {matches.length === 0 && (
        <Typography tone="muted">No place matches.</Typography>
      )}
    </Sheet>
  );
}
