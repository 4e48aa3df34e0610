import type { Place, Position } from '@porchlight/domain/places';
import type { Region } from '../../../device/map';

const EARTH_RADIUS_METRES = 6_371_000;
const TOWN_SPAN = 0.06;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

export function regionAround({ lat, lng }: Position, span = TOWN_SPAN): Region {
  return { lat, lng, latSpan: span, lngSpan: span };
}

export function distanceMetres(a: Position, b: Position): number {
  const narrowing = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat));
  const arc = haversine(b.lat - a.lat) + narrowing * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, arc)));
}

export function nearestFirst(
  places: readonly Place[],
  centre: Position,
): Place[] {
  return places
    .map(place => ({ place, metres: distanceMetres(place, centre) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ place }) => place);
}

export function distanceLabel(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  if (rounded < 1000) {
    return `${rounded} m`;
  }
  const kilometres = metres / 1000;
  return `${Number(kilometres.toFixed(kilometres < 10 ? 1 : 0))} km`;
}

export function positionLabel({ lat, lng }: Position): string {
  const degrees = (value: number) => `${Math.abs(value).toFixed(5)}°`;
  return `${degrees(lat)} ${lat < 0 ? 'S' : 'N'}, ${degrees(lng)} ${lng < 0 ? 'W' : 'E'}`;
}
