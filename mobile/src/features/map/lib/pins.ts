import type { Place } from '@porchlight/domain/places';
import { clusterSteps, type MapMarker } from '../../../device/map';
import type { Cluster, Marker } from './clusters';

function placePin(
  { id, lat, lng, name, category, status }: Place,
  hasMeetup: boolean,
): MapMarker {
  const spot = { id, lat, lng };
  if (status === 'pending') {
    return { ...spot, pin: `${category}-pending`, label: `${name}, pending` };
  }
  return hasMeetup
    ? { ...spot, pin: `${category}-meetup`, label: `${name}, meetup planned` }
    : { ...spot, pin: category, label: name };
}

function clusterPin({ clusterId, lat, lng, count }: Cluster): MapMarker {
  const step = clusterSteps.reduce((best, next) =>
    next <= count ? next : best,
  );
  return {
    id: `cluster/${clusterId}`,
    lat,
    lng,
    pin: `cluster-${step}`,
    label: `${count} places`,
  };
}

export const pinOf = (marker: Marker, meetupPlaceIds: ReadonlySet<string>) =>
  'place' in marker
    ? placePin(marker.place, meetupPlaceIds.has(marker.place.id))
    : clusterPin(marker);
