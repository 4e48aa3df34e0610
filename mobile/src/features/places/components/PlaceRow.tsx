import type { StyleProp, ViewStyle } from 'react-native';
import type { Place, Position } from '@porchlight/domain/places';
import { ListRow } from '../../../components/ListRow';
import { CategoryDisc } from '../../map/components/CategoryDisc';
import { categoryLooks } from '../../map/lib/categories';
import { distanceLabel, distanceMetres } from '../../map/lib/geography';

type PlaceRowProps = {
  place: Place;
  from?: Position;
  onPress(place: Place): void;
  style?: StyleProp<ViewStyle>;
};

export function PlaceRow({ place, from, onPress, style }: PlaceRowProps) {
  const pending = place.status === 'pending';
  const facts = [
    pending && 'Pending',
    categoryLooks[place.category].label,
    from && distanceLabel(distanceMetres(from, place)),
  ];
  return (
    <ListRow
      title={place.name}
      detail={facts.filter(Boolean).join(' · ')}
      leading={<CategoryDisc category={place.category} pending={pending} />}
      onPress={() => onPress(place)}
      style={style}
    />
  );
}
