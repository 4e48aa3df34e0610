import {
  useBottomTabBarHeight,
  type BottomTabScreenProps,
} from '@react-navigation/bottom-tabs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place, PlaceCategory } from '@porchlight/domain/places';
import { Choices } from '../../components/Choices';
import { Hint } from '../../components/Hint';
import { useOverlays } from '../../components/overlays';
import { PagedList } from '../../components/PagedList';
import { useCommunity } from '../../config/community';
import { useDevice } from '../../device/device';
import { CategoryFilter } from '../../features/map/components/CategoryFilter';
import type { PlacesMapHandle } from '../../features/map/components/PlacesMap';
import { nearestFirst, regionAround } from '../../features/map/lib/geography';
import { useUpcomingMeetups } from '../../features/meetups/lib/useUpcomingMeetups';
import { MapPane } from '../../features/places/components/MapPane';
import { PlaceRow } from '../../features/places/components/PlaceRow';
import { PlaceSheet } from '../../features/places/components/PlaceSheet';
import { usePlaces } from '../../features/places/lib/usePlaces';
import { PostList } from '../../features/posts/components/PostList';
import {
  TabPage,
  useTabListPadding,
} from '../../features/shell/components/TabPage';
import { useStored } from '../../store/hooks';
import { arrange } from '../../theme/arrange';
import { space } from '../../theme/tokens';
import { useRoutes, type TabRoutes } from '../../utils/routes';

const CITY_SPAN = 0.07;
const STREET_SPAN = 0.006;

const panes = (['Map', 'List', 'Meetups'] as const).map(value => ({
  value,
  label: value,
}));

export function MapScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Map'>) {
  const { MapCanvas } = useDevice();
  const { defaultCity } = useCommunity();
  const { navigate } = useRoutes();
  const { present } = useOverlays();
  const padding = useTabListPadding();
  const bottomInset = useBottomTabBarHeight();
  const map = useRef<PlacesMapHandle>(null);
  const [pane, setPane] = useState<'Map' | 'List' | 'Meetups'>(
    MapCanvas ? 'Map' : 'List',
  );
  const [categories, setCategories] = useState<PlaceCategory[]>([]);
  const region =
    useStored(state => state.habits.mapRegion) ??
    regionAround(defaultCity, CITY_SPAN);

  const { places, paging } = usePlaces();
  const upcoming = useUpcomingMeetups();
  const meetupPlaceIds = useMemo(
    () => new Set(upcoming.meetups.map(({ placeId }) => placeId)),
    [upcoming.meetups],
  );
  const shown = useMemo(
    () =>
      places.filter(
        ({ category }) =>
          categories.length === 0 || categories.includes(category),
      ),
    [places, categories],
  );

  const openPlace = useCallback(
    (place: Place) =>
      present(close => <PlaceSheet place={place} onClose={close} />),
    [present],
  );

  const asked = places.find(({ id }) => id === route.params?.placeId);
  useEffect(() => {
    if (asked) {
      navigation.setParams({ placeId: undefined });
      map.current?.moveTo(regionAround(asked, STREET_SPAN));
      openPlace(asked);
    }
  }, [asked, navigation, openPlace]);

  const suggest = {
    label: 'Suggest a place',
    onPress: () =>
      navigate('SuggestPlace', { lat: region.lat, lng: region.lng }),
  };

  return (
    <TabPage title="Places" create={{ ...suggest, icon: MapPinPlus }}>
      <View style={styles.controls}>
        <View style={arrange.gutter}>
          <Choices
            label="View"
            options={MapCanvas ? panes : panes.slice(1)}
            value={pane}
            onChange={setPane}
          />
        </View>
        {pane !== 'Meetups' && (
          <CategoryFilter selected={categories} onChange={setCategories} />
        )}
      </View>
      {pane === 'Map' && (
        <MapPane
          {...{ map, region, meetupPlaceIds, bottomInset }}
          places={shown}
          opensOnMember={!route.params?.placeId}
          onPlace={openPlace}
        />
      )}
      {pane === 'List' && (
        <PagedList
          shape="rows"
          data={nearestFirst(shown, region)}
          paging={paging}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <PlaceRow
              place={item}
              from={region}
              onPress={openPlace}
              style={arrange.gutter}
            />
          )}
          contentContainerStyle={padding}
          empty={
            <Hint
              icon={MapPin}
              title="No places here yet"
              text="Know somewhere worth a visit?"
              action={suggest}
            />
          }
        />
      )}
      {pane === 'Meetups' && (
        <PostList
          shape="cards"
          data={upcoming.meetups.map(({ id }) => id)}
          paging={upcoming.paging}
          contentContainerStyle={padding}
          empty={
            <Hint
              icon={CalendarClock}
              title="No meetups planned"
              text="Open a place to plan one there."
              action={{
                label: 'Choose a place',
                onPress: () => setPane('List'),
              }}
            />
          }
        />
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingBottom: space.sm },
});
