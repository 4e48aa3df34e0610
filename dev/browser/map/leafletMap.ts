import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import type { Position } from '@porchlight/domain/places';
import type { MapCanvasProps, Region } from '../../../mobile/src/device/map';
import { drawLondon } from './london';
import { listenForLongPress } from './longPress';
import './map.css';

const FLIGHT_SECONDS = 0.35;

export function positionOf(point: L.LatLng): Position {
  const { lat, lng } = point.wrap();
  return { lat, lng };
}

function regionOf(map: L.Map): Region {
  const bounds = map.getBounds();
  return {
    ...positionOf(map.getCenter()),
    latSpan: bounds.getNorth() - bounds.getSouth(),
    lngSpan: bounds.getEast() - bounds.getWest(),
  };
}

export type LeafletMap = ReturnType<typeof openLeafletMap>;

export function openLeafletMap(
  container: HTMLElement,
  latestProps: () => MapCanvasProps,
) {
  const hasMotion = !matchMedia('(prefers-reduced-motion: reduce)').matches;
  const map = L.map(container, {
    renderer: L.svg({ padding: 1 }),
    zoomControl: false,
    zoomSnap: 0,
    minZoom: 2,
    maxZoom: 19,
    // Its timer throws if the map closes in mid-zoom. A flight is safe.
    zoomAnimation: false,
    inertia: hasMotion,
    trackResize: false,
    tapHold: false,
  });
  map.attributionControl.setPrefix(false).setPosition('bottomleft');
  let hasView = false;
  map.whenReady(() => {
    hasView = true;
    drawLondon(map);
  });
  map.on('moveend', () => latestProps().onRegionChange?.(regionOf(map)));
  listenForLongPress(map, at => latestProps().onLongPress?.(positionOf(at)));

  // On a hidden screen the map has no size to fit a region into, so the move waits.
  let waiting: Region | null = null;

  function show(region: Region, animate = false) {
    waiting = container.clientHeight ? null : region;
    if (!waiting) {
      const { lat, lng, latSpan, lngSpan } = region;
      const zoom = map.getBoundsZoom([
        [lat - latSpan / 2, lng - lngSpan / 2],
        [lat + latSpan / 2, lng + lngSpan / 2],
      ]);
      map.flyTo([lat, lng], zoom, { animate, duration: FLIGHT_SECONDS });
    }
  }

  const resizes = new ResizeObserver(() => {
    if (container.clientHeight) {
      map.invalidateSize();
    }
    if (waiting) {
      show(waiting);
    }
  });
  resizes.observe(container);
  map.on('unload', () => resizes.disconnect());
  show(latestProps().initialRegion);

  return {
    map,
    moveTo: (region: Region) => show(region, hasMotion && hasView),
  };
}
