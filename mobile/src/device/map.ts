import type { ComponentType, Ref } from 'react';
import type { PlaceCategory, Position } from '@porchlight/domain/places';

/** What a map shows: its centre, and its height and width in degrees. */
export type Region = {
  lat: number;
  lng: number;
  latSpan: number;
  lngSpan: number;
};

/** A cluster's pin shows the largest of these that it reaches. */
export const clusterSteps = [
  2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 500,
] as const;

/** A picture in assets/pins. Markers made of views are unreliable on Android. */
export type PinName =
  | PlaceCategory
  | `${PlaceCategory}-${'meetup' | 'pending'}`
  | `cluster-${(typeof clusterSteps)[number]}`;

/** Each picture is a square of this many points, centred on its position. */
export const PIN_SIZE = 48;

export type MapMarker = Position & { id: string; pin: PinName; label: string };

export type MapCanvasHandle = { moveTo(region: Region): void };

export type MapCanvasProps = {
  label: string;
  /** Read once. Later moves go through the handle. */
  initialRegion: Region;
  markers?: MapMarker[];
  /** A still map ignores every gesture. */
  still?: boolean;
  /** Set only once the location permission is granted. */
  showsPosition?: boolean;
  /** How much of the map's foot is covered. The attribution stays above it. */
  bottomInset?: number;
  /** Called when the map comes to rest. */
  onRegionChange?(region: Region): void;
  onPosition?(position: Position): void;
  onMarker?(id: string): void;
  onLongPress?(position: Position): void;
  ref?: Ref<MapCanvasHandle>;
};

export type MapDevice = {
  /** Null where no map can be drawn: on Android without a Maps key. */
  MapCanvas: ComponentType<MapCanvasProps> | null;
};
