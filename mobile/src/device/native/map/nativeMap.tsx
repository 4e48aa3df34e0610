import { useImperativeHandle, useRef, type ComponentRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  type LatLng,
  type Region as NativeRegion,
  type UserLocationChangeEvent,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { Position } from '@porchlight/domain/places';
import { arrange } from '../../../theme/arrange';
import { logFailure } from '../../../utils/errors';
import type { MapCanvasProps, MapDevice, MapMarker, Region } from '../../map';
import { pinImages } from './pinImages';

const MOVE_MS = 350;
const PIN_CENTRE = { x: 0.5, y: 0.5 };

const positionOf = ({ latitude, longitude }: LatLng): Position => ({
  lat: latitude,
  lng:
    Math.abs(longitude) > 180
      ? longitude - 360 * Math.sign(longitude)
      : longitude,
});

const regionOf = ({
  latitudeDelta,
  longitudeDelta,
  ...centre
}: NativeRegion): Region => ({
  ...positionOf(centre),
  latSpan: latitudeDelta,
  // Android subtracts west from east, which is negative across the antimeridian.
  lngSpan: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
});

const nativeRegionOf = (region: Region): NativeRegion => ({
  latitude: region.lat,
  longitude: region.lng,
  latitudeDelta: region.latSpan,
  longitudeDelta: region.lngSpan,
});

type NativePinProps = MapMarker & Pick<MapCanvasProps, 'onMarker'>;

function NativePin({ id, lat, lng, pin, label, onMarker }: NativePinProps) {
  const marker = useRef<ComponentRef<typeof Marker>>(null);
  return (
    <Marker
      ref={marker}
      coordinate={{ latitude: lat, longitude: lng }}
      image={pinImages[pin]}
      anchor={PIN_CENTRE}
      tracksViewChanges={false}
      // The only label that reaches the provider's marker. Its callout is unwanted.
      title={label}
      onPress={() => {
        marker.current?.hideCallout();
        onMarker?.(id);
      }}
    />
  );
}

function NativeMapCanvas({
  label,
  initialRegion,
  markers = [],
  still,
  showsPosition,
  bottomInset = 0,
  onRegionChange,
  onPosition,
  onMarker,
  onLongPress,
  ref,
}: MapCanvasProps) {
  const map = useRef<MapView>(null);
  const moveMs = useReducedMotion() ? 0 : MOVE_MS;

  useImperativeHandle(ref, () => ({
    moveTo: region =>
      map.current?.animateToRegion(nativeRegionOf(region), moveMs),
  }));

  function locate({ nativeEvent }: UserLocationChangeEvent) {
    // iOS always sends both: an empty error with a fix, and 0, 0 with a failure.
    if (nativeEvent.error?.message) {
      logFailure('finding the position')(nativeEvent.error.message);
    } else if (nativeEvent.coordinate) {
      onPosition?.(positionOf(nativeEvent.coordinate));
    }
  }

  return (
    <View style={[arrange.fill, still && styles.still]}>
      <MapView
        ref={map}
        style={arrange.fill}
        accessibilityLabel={label}
        userInterfaceStyle="dark"
        initialRegion={nativeRegionOf(initialRegion)}
        mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        showsPointsOfInterests={false}
        showsMyLocationButton={false}
        showsUserLocation={showsPosition}
        userLocationPriority="balanced"
        onUserLocationChange={locate}
        onRegionChangeComplete={region => onRegionChange?.(regionOf(region))}
        onLongPress={event =>
          onLongPress?.(positionOf(event.nativeEvent.coordinate))
        }
      >
        {markers.map(marker => (
          <NativePin key={marker.id} {...marker} onMarker={onMarker} />
        ))}
      </MapView>
    </View>
  );
}

export function createNativeMap(hasAndroidKey: boolean): MapDevice {
  // Google's map crashes on mount without a key. Apple's needs none.
  const canDraw = hasAndroidKey || Platform.OS !== 'android';
  return { MapCanvas: canDraw ? NativeMapCanvas : null };
}

const styles = StyleSheet.create({ still: { pointerEvents: 'none' } });
