import {
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type Ref,
} from 'react';
import type { Place, Position } from '@porchlight/domain/places';
import { useDevice } from '../../../device/device';
import type { MapCanvasHandle, Region } from '../../../device/map';
import {
  indexPlaces,
  markersIn,
  placesOf,
  regionSplitting,
  type Cluster,
} from '../lib/clusters';
import { pinOf } from '../lib/pins';

export type PlacesMapHandle = MapCanvasHandle;

type PlacesMapProps = {
  /** Clustered afresh for each new array, so keep it memoised. */
  places: Place[];
  meetupPlaceIds: ReadonlySet<string>;
  initialRegion: Region;
  showsPosition: boolean;
  bottomInset: number;
  onRegionChange(region: Region): void;
  onPosition(position: Position): void;
  onPlace(place: Place): void;
  /** Gets the places of a cluster that no zoom would split. */
  onPlaces(places: Place[]): void;
  onLongPress(position: Position): void;
  ref?: Ref<PlacesMapHandle>;
};

export function PlacesMap({
  places,
  meetupPlaceIds,
  onRegionChange,
  onPlace,
  onPlaces,
  ref,
  ...canvasProps
}: PlacesMapProps) {
  const { MapCanvas } = useDevice();
  const canvas = useRef<MapCanvasHandle>(null);
  const [region, setRegion] = useState(canvasProps.initialRegion);
  const index = useMemo(() => indexPlaces(places), [places]);
  const markers = useMemo(() => markersIn(index, region), [index, region]);
  const pins = markers.map(marker => pinOf(marker, meetupPlaceIds));

  useImperativeHandle(
    ref,
    () => ({ moveTo: to => canvas.current?.moveTo(to) }),
    [],
  );

  function openCluster(cluster: Cluster) {
    const closer = regionSplitting(index, cluster, region);
    if (closer) {
      canvas.current?.moveTo(closer);
    } else {
      onPlaces(placesOf(index, cluster));
    }
  }

  function openMarker(id: string) {
    const marker = markers[pins.findIndex(pin => pin.id === id)];
    if (marker && 'place' in marker) {
      onPlace(marker.place);
    } else if (marker) {
      openCluster(marker);
    }
  }

  function settle(shown: Region) {
    setRegion(shown);
    onRegionChange(shown);
  }

  return (
    MapCanvas && (
      <MapCanvas
        {...canvasProps}
        ref={canvas}
        label="Map of places"
        markers={pins}
        onMarker={openMarker}
        onRegionChange={settle}
      />
    )
  );
}
