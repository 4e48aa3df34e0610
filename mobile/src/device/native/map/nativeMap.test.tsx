import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { PlacesMap } from '../../../features/map/components/PlacesMap';
import { PositionPicker } from '../../../features/map/components/PositionPicker';
import { DeviceContext } from '../../device';
import { createNativeMap } from './nativeMap';

// The library's own JavaScript runs. Events are shaped as its native code sends them.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const centre = { lat: 51.5, lng: -0.1 };
const coordinate = { latitude: 51.5, longitude: -0.1 };
const place = (name, lat, status = 'approved') => ({
  ...centre,
  id: name,
  name,
  lat,
  status,
  category: 'food',
});
const cafe = place('Cafe', 51.48);
const sameDoor = [place('Upstairs', 51.5), place('Downstairs', 51.5)];
const sameStreet = [51.52, 51.5205, 51.521].map(lat =>
  place(`No. ${lat}`, lat),
);

const send = (name, nativeEvent) =>
  act(() =>
    screen.UNSAFE_getByType('RNMapsMapView').props[name]({ nativeEvent }),
  );
const pins = () =>
  screen.UNSAFE_queryAllByType('RNMapsMarker').map(pin => pin.props);
const tap = title =>
  act(() =>
    pins()
      .find(pin => pin.title === title)
      .onPress({ nativeEvent: { action: 'marker-press' } }),
  );
const settle = region =>
  send('onRegionChangeComplete', {
    region: {
      ...coordinate,
      latitudeDelta: 0.01,
      longitudeDelta: 0.01,
      ...region,
    },
  });

function show(view, hasKey = true) {
  const device = createNativeMap(hasKey);
  render(view, {
    wrapper: ({ children }) => (
      <DeviceContext value={device}>{children}</DeviceContext>
    ),
  });
}

function showPlaces() {
  const calls = {
    onRegionChange: jest.fn(),
    onPosition: jest.fn(),
    onPlace: jest.fn(),
    onPlaces: jest.fn(),
    onLongPress: jest.fn(),
  };
  show(
    <PlacesMap
      places={[
        cafe,
        place('Stall', 51.5, 'pending'),
        ...sameDoor,
        ...sameStreet,
      ]}
      meetupPlaceIds={new Set([cafe.id])}
      initialRegion={{ ...centre, latSpan: 0.06, lngSpan: 0.06 }}
      showsPosition
      bottomInset={84}
      {...calls}
    />,
  );
  send('onMapReady', {});
  return calls;
}

let animateToRegion;
beforeEach(() => {
  animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion');
});
afterEach(() => jest.restoreAllMocks());

test('the map is dark, offers no directions and keeps clear of the tab bar', () => {
  showPlaces();
  expect(screen.UNSAFE_getByType('RNMapsMapView').props).toMatchObject({
    userInterfaceStyle: 'dark',
    toolbarEnabled: false,
    showsUserLocation: true,
    mapPadding: { bottom: 84 },
    initialRegion: { ...coordinate, latitudeDelta: 0.06, longitudeDelta: 0.06 },
  });
});

test.each([
  ['Cafe, meetup planned', 'food-meetup'],
  ['Stall, pending', 'food-pending'],
  ['3 places', 'cluster-3'],
])('"%s" is drawn as %s', (title, picture) => {
  showPlaces();
  expect(
    JSON.stringify(pins().find(pin => pin.title === title).image),
  ).toContain(`/${picture}`);
});

test('a pin opens its place, and a cluster zooms in or lists its places', () => {
  const { onPlace, onPlaces } = showPlaces();
  tap('Cafe, meetup planned');
  tap('2 places');
  tap('3 places');
  expect(onPlace.mock.calls).toEqual([[cafe]]);
  expect(onPlaces.mock.calls).toEqual([[sameDoor]]);
  const [[closer]] = animateToRegion.mock.calls;
  expect(closer.latitude).toBeCloseTo(51.5205, 4);
  expect(closer.longitudeDelta).toBeLessThan(0.03);
});

test("Android's negative span across the antimeridian is put right", () => {
  const { onRegionChange } = showPlaces();
  settle({ longitude: 179.5, longitudeDelta: -358 });
  expect(onRegionChange).toHaveBeenCalledWith({
    lat: 51.5,
    lng: 179.5,
    latSpan: 0.01,
    lngSpan: 2,
  });
  expect(pins()).toEqual([]);
});

test('a long-press gives a position on the globe', () => {
  const { onLongPress } = showPlaces();
  send('onLongPress', {
    coordinate: { latitude: 1, longitude: 181 },
    position: { x: 9, y: 9 },
  });
  expect(onLongPress).toHaveBeenCalledWith({ lat: 1, lng: -179 });
});

test("a fix is passed on, and iOS's 0, 0 after a failure is not", () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { onPosition } = showPlaces();
  send('onUserLocationChange', {
    coordinate: { latitude: 0, longitude: 0 },
    error: { message: 'No fix' },
  });
  send('onUserLocationChange', { coordinate, error: { message: '' } });
  send('onUserLocationChange', {
    coordinate: { ...coordinate, isFromMockProvider: false },
  });
  expect(onPosition.mock.calls).toEqual([[centre], [centre]]);
  expect(warn).toHaveBeenCalledWith(expect.any(String), 'No fix');
});

test('the picker reports a pan but not rounding, and follows a new position', () => {
  const onChange = jest.fn();
  const panned = { ...centre, lat: 51.501 };
  show(<PositionPicker position={centre} onChange={onChange} />);
  settle({ latitude: 51.500001 });
  settle({ latitude: panned.lat });
  screen.rerender(<PositionPicker position={panned} onChange={onChange} />);
  expect(onChange.mock.calls).toEqual([[panned]]);
  expect(animateToRegion).not.toHaveBeenCalled();

  screen.rerender(<PositionPicker position={centre} />);
  expect(animateToRegion.mock.calls[0][0]).toMatchObject(coordinate);
});

test('only Android needs a key, and without one the picker is its caption', () => {
  expect(createNativeMap(false).MapCanvas).not.toBeNull();
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(createNativeMap(true).MapCanvas).not.toBeNull();

  show(<PositionPicker position={centre} />, false);
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(screen.getByText('51.50000° N, 0.10000° W')).toBeTruthy();
});
