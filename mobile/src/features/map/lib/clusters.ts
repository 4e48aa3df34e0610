import Supercluster from 'supercluster';
import type { Place, Position } from '@porchlight/domain/places';
import type { Region } from '../../../device/map';
import { nearestFirst } from './geography';

const MOST_MARKERS = 99;
const MOST_PENDING = 20;
/** Places that are still together at this zoom, some 20 m apart, are listed. */
const CLOSEST_ZOOM = 17;
/** Of a tile's 512, where a tile is at least as wide as the map: about a pin. */
const CLUSTER_RADIUS = 60;
/** Spans from the centre. Over a half, so a short pan finds its pins drawn. */
const REACH = 0.7;

export type PlaceIndex = {
  tree: Supercluster<{ place: Place }>;
  pending: Place[];
};
export type Cluster = Position & { clusterId: number; count: number };
export type Marker = { place: Place } | Cluster;

export function indexPlaces(places: readonly Place[]): PlaceIndex {
  const tree: PlaceIndex['tree'] = new Supercluster({
    radius: CLUSTER_RADIUS,
    maxZoom: CLOSEST_ZOOM,
  });
  tree.load(
    places
      .filter(place => place.status === 'approved')
      .map(place => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
        properties: { place },
      })),
  );
  return { tree, pending: places.filter(place => place.status === 'pending') };
}

const zoomOf = (region: Region) =>
  Math.min(CLOSEST_ZOOM, Math.floor(Math.log2(360 / region.lngSpan)));

function isInReach({ lat, lng }: Position, region: Region): boolean {
  const apart = Math.abs(lng - region.lng);
  return (
    Math.abs(lat - region.lat) <= region.latSpan * REACH &&
    Math.min(apart, 360 - apart) <= region.lngSpan * REACH
  );
}

function clustersAt(
  { tree }: PlaceIndex,
  region: Region,
  zoom: number,
): Marker[] {
  const across = region.lngSpan * REACH;
  const up = region.latSpan * REACH;
  return tree
    .getClusters(
      [
        region.lng - across,
        region.lat - up,
        region.lng + across,
        region.lat + up,
      ],
      zoom,
    )
    .map(({ properties, geometry }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      return 'cluster' in properties
        ? {
            lat,
            lng,
            clusterId: properties.cluster_id,
            count: properties.point_count,
          }
        : properties;
    });
}

/** What to draw for a region. Clusters grow until there are under 100 markers. */
export function markersIn(index: PlaceIndex, region: Region): Marker[] {
  const inReach = index.pending.filter(place => isInReach(place, region));
  const pending = nearestFirst(inReach, region).slice(0, MOST_PENDING);

  let zoom = zoomOf(region);
  let markers = clustersAt(index, region, zoom);
  while (markers.length + pending.length > MOST_MARKERS && zoom > 0) {
    zoom -= 1;
    markers = clustersAt(index, region, zoom);
  }
  return [...markers, ...pending.map(place => ({ place }))];
}

/** A closer region in which the cluster comes apart, or null when there is none. */
export function regionSplitting(
  { tree }: PlaceIndex,
  { clusterId, lat, lng }: Cluster,
  from: Region,
): Region | null {
  const zoom = Math.max(
    tree.getClusterExpansionZoom(clusterId),
    zoomOf(from) + 1,
  );
  // Well inside the zoom and wider than tall, as a map widens a region to fit it.
  const lngSpan = (0.8 * 360) / 2 ** zoom;
  return zoom > CLOSEST_ZOOM
    ? null
    : { lat, lng, lngSpan, latSpan: lngSpan / 4 };
}

export const placesOf = ({ tree }: PlaceIndex, { clusterId }: Cluster) =>
  tree.getLeaves(clusterId, Infinity).map(leaf => leaf.properties.place);
