import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useRef, useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place, Position } from '@porchlight/domain/places';
import { useOverlays } from '../../../components/overlays';
import { RoundButton } from '../../../components/RoundButton';
import { useAction } from '../../../components/useAction';
import { useDevice } from '../../../device/device';
import type { Region } from '../../../device/map';
import { habits } from '../../../store/habits';
import { useRuntime } from '../../../store/hooks';
import { arrange } from '../../../theme/arrange';
import { space } from '../../../theme/tokens';
import { useRoutes } from '../../../utils/routes';
import {
  PlacesMap,
  type PlacesMapHandle,
} from '../../map/components/PlacesMap';
import { regionAround } from '../../map/lib/geography';
import { usePermission } from '../../permissions/lib/usePermission';
import { PlaceChooser } from './PlaceChooser';

type MapPaneProps = {
  map: RefObject<PlacesMapHandle | null>;
  places: Place[];
  meetupPlaceIds: ReadonlySet<string>;
  region: Region;
  bottomInset: number;
  /** False when the map was opened to show a particular place. */
  opensOnMember: boolean;
  onPlace(place: Place): void;
};

export function MapPane({
  map,
  region,
  opensOnMember,
  ...shown
}: MapPaneProps) {
  const { store } = useRuntime();
  const { permissions } = useDevice();
  const { navigate } = useRoutes();
  const { present, tell, tellFailure } = useOverlays();
  const location = usePermission('location');
  const position = useRef<Position>(null);
  const [awaitsPosition, setAwaitsPosition] = useState(opensOnMember);

  function showMember() {
    setAwaitsPosition(!position.current);
    if (position.current) {
      map.current?.moveTo(regionAround(position.current));
    }
  }

  const locate = useAction(async () =>
    (await location.request())
      ? showMember()
      : tell('Location is off for Porchlight.', {
          label: 'Open Settings',
          onPress: () => permissions.openSettings().catch(tellFailure),
        }),
  );

  const listPlaces = (places: Place[]) =>
    present(close => (
      <PlaceChooser
        title="Places here"
        places={places}
        onChoose={shown.onPlace}
        onClose={close}
      />
    ));

  return (
    <View style={arrange.fill}>
      <PlacesMap
        {...shown}
        ref={map}
        initialRegion={region}
        showsPosition={location.granted}
        onRegionChange={next => store.dispatch(habits.actions.mapMoved(next))}
        onLongPress={spot => navigate('SuggestPlace', spot)}
        onPosition={found => {
          position.current = found;
          if (awaitsPosition) {
            showMember();
          }
        }}
        onPlaces={listPlaces}
      />
      <RoundButton
        label="Show my position"
        icon={LocateFixed}
        onPress={locate.run}
        style={styles.locate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  locate: { position: 'absolute', top: space.md, right: space.lg },
});
