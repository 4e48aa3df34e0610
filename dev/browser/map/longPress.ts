import type * as L from 'leaflet';

const HOLD_MS = 550;

/** Calls back once for a held finger, a held mouse button or a right-click. */
export function listenForLongPress(
  map: L.Map,
  onLongPress: (at: L.LatLng) => void,
) {
  const container = map.getContainer();
  let timer: number | undefined;
  let wasHeld = false;
  const cancel = () => window.clearTimeout(timer);

  container.onpointerdown = event => {
    cancel();
    wasHeld = false;
    const isOnPin = event.target instanceof HTMLImageElement;
    if (event.isPrimary && event.button === 0 && !isOnPin) {
      timer = window.setTimeout(() => {
        wasHeld = true;
        onLongPress(map.mouseEventToLatLng(event));
      }, HOLD_MS);
    }
  };
  container.onpointerup = cancel;
  container.onpointerleave = cancel;
  map.on('movestart unload', cancel);

  // Some browsers also turn a held finger into this event.
  map.on('contextmenu', ({ latlng }) => {
    cancel();
    if (!wasHeld) {
      onLongPress(latlng);
    }
  });
}
