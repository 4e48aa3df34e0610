import * as L from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  PIN_SIZE,
  type MapCanvasProps,
  type MapDevice,
  type MapMarker,
} from '../../../mobile/src/device/map';
import { logFailure } from '../../../mobile/src/utils/errors';
import { openLeafletMap, positionOf, type LeafletMap } from './leafletMap';

type LeafletPinProps = MapMarker &
  Pick<MapCanvasProps, 'onMarker'> & { map: L.Map };

function LeafletPin({
  map,
  id,
  lat,
  lng,
  pin,
  label,
  onMarker,
}: LeafletPinProps) {
  const open = useEffectEvent(() => onMarker?.(id));
  // Leaflet repeats the world sideways, and a pin belongs on the copy in view.
  const lngInView = lng + 360 * Math.round((map.getCenter().lng - lng) / 360);

  useEffect(() => {
    const picture = new URL(
      `../../../mobile/assets/pins/${pin}@3x.png`,
      import.meta.url,
    );
    const icon = L.icon({
      iconUrl: picture.href,
      iconSize: [PIN_SIZE, PIN_SIZE],
    });
    const marker = L.marker([lat, lngInView], { icon, alt: label })
      .on('click', () => open())
      .on('keypress', ({ originalEvent }) => {
        if (['Enter', ' '].includes(originalEvent.key)) {
          open();
        }
      })
      .addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, lat, lngInView, pin, label]);

  return null;
}

type OwnPositionProps = Pick<MapCanvasProps, 'onPosition'> & { map: L.Map };

function OwnPosition({ map, onPosition }: OwnPositionProps) {
  const report = useEffectEvent((at: L.LatLng) => onPosition?.(positionOf(at)));

  useEffect(() => {
    const dot = L.marker([0, 0], {
      icon: L.divIcon({ className: 'map-position', iconSize: [18, 18] }),
      interactive: false,
      keyboard: false,
    });
    const watch = navigator.geolocation.watchPosition(({ coords }) => {
      dot.setLatLng([coords.latitude, coords.longitude]).addTo(map);
      report(dot.getLatLng());
    }, logFailure('finding the position'));
    return () => {
      navigator.geolocation.clearWatch(watch);
      dot.remove();
    };
  }, [map]);

  return null;
}

function LeafletCanvas({ ref, ...props }: MapCanvasProps) {
  const { label, markers = [], still, showsPosition, bottomInset = 0 } = props;
  const container = useRef<HTMLDivElement>(null);
  const opened = useRef<LeafletMap>(null);
  const [map, setMap] = useState<L.Map>();
  const latestProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!container.current) {
      return;
    }
    const leaflet = openLeafletMap(container.current, () => latestProps());
    opened.current = leaflet;
    leaflet.map.whenReady(() => setMap(leaflet.map));
    return () => {
      leaflet.map.remove();
    };
  }, []);

  useEffect(() => {
    container.current?.style.setProperty('--bottom-inset', `${bottomInset}px`);
  }, [bottomInset]);

  useImperativeHandle(ref, () => ({
    moveTo: region => opened.current?.moveTo(region),
  }));

  return (
    <div
      ref={container}
      role="group"
      aria-label={label}
      inert={still}
      className="map"
    >
      {map &&
        markers.map(marker => (
          <LeafletPin
            key={marker.id}
            {...marker}
            map={map}
            onMarker={props.onMarker}
          />
        ))}
      {map && showsPosition && (
        <OwnPosition map={map} onPosition={props.onPosition} />
      )}
    </div>
  );
}

export const browserMap: MapDevice = { MapCanvas: LeafletCanvas };
