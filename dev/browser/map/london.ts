import * as L from 'leaflet';
import { feature, merge, mesh } from 'topojson-client';
// The package's entry point fetches these from a CDN, so they are imported as files.
import boroughData from '../../../node_modules/vega-datasets/data/londonBoroughs.json?raw';
import boroughCentres from '../../../node_modules/vega-datasets/data/londonCentroids.json';
import tubeData from '../../../node_modules/vega-datasets/data/londonTubeLines.json?raw';
import { colors } from '../../../mobile/src/theme/tokens';

const ATTRIBUTION =
  '© OpenStreetMap contributors (ODbL). Contains National Statistics and OS data © Crown copyright and database right 2015 (OGL v3).';

const WATER = '#16375C';

const tubeColors: Record<string, string> = {
  Bakerloo: '#B9793B',
  Central: '#EE5A55',
  Circle: '#E8C84A',
  District: '#3FAE6C',
  DLR: '#35B8B4',
  'Hammersmith & City': '#F3A9BB',
  Metropolitan: '#C2508F',
  Piccadilly: '#5878F0',
  Victoria: '#3FB0E8',
  'Waterloo & City': '#95CDBA',
};

const districts: [name: string, lat: number, lng: number][] = [
  ['Angel', 51.5345, -0.104],
  ['Bermondsey', 51.4965, -0.07],
  ['Bethnal Green', 51.529, -0.058],
  ['Bloomsbury', 51.5215, -0.122],
  ['Borough', 51.5005, -0.088],
  ['Camden Town', 51.54, -0.143],
  ['Clerkenwell', 51.5255, -0.104],
  ['Covent Garden', 51.5135, -0.119],
  ['Hoxton', 51.533, -0.082],
  ['Kennington', 51.4875, -0.111],
  ['King’s Cross', 51.535, -0.122],
  ['Marylebone', 51.519, -0.152],
  ['Mayfair', 51.51, -0.148],
  ['Pimlico', 51.488, -0.14],
  ['Shoreditch', 51.5245, -0.079],
  ['Soho', 51.5135, -0.136],
  ['The City', 51.516, -0.093],
  ['Walworth', 51.488, -0.09],
  ['Waterloo', 51.501, -0.109],
  ['Westminster', 51.4965, -0.133],
  ['Whitechapel', 51.5155, -0.062],
];

const boroughs = JSON.parse(boroughData);
const tube = JSON.parse(tubeData);

/** The data's river banks are a few straight strokes; each pass rounds them more. */
function cutCorners(ring: number[][]): number[][] {
  return ring.flatMap(([x = 0, y = 0], index) => {
    const [nextX = x, nextY = y] = ring[index + 1] ?? [];
    return [0.2, 0.8].map(part => [
      x + (nextX - x) * part,
      y + (nextY - y) * part,
    ]);
  });
}

function nameAt(name: string, lat: number, lng: number) {
  const html = document.createElement('span');
  html.textContent = name;
  html.ariaHidden = 'true';
  return L.marker([lat, lng], {
    icon: L.divIcon({ html, className: 'map-name', iconSize: [110, 14] }),
    pane: 'shadowPane',
    interactive: false,
    keyboard: false,
  });
}

function showBetween(map: L.Map, from: number, to: number, layers: L.Layer[]) {
  const group = L.layerGroup(layers);
  const update = () =>
    map.getZoom() >= from && map.getZoom() < to
      ? group.addTo(map)
      : group.remove();
  map.on('zoomend', update);
  update();
}

/** Draws London with no tiles. The Thames is the gap between the boroughs. */
export function drawLondon(map: L.Map) {
  const draw = (
    shapes: Parameters<typeof L.geoJSON>[0],
    style: L.GeoJSONOptions['style'],
  ) =>
    L.geoJSON(shapes, {
      style,
      interactive: false,
      attribution: ATTRIBUTION,
    }).addTo(map);

  const { boroughs: areas } = boroughs.objects;
  L.rectangle(
    [
      [51.395, -0.325],
      [51.53, 0.148],
    ],
    { stroke: false, fillColor: WATER, fillOpacity: 1, interactive: false },
  ).addTo(map);
  const land = merge(boroughs, areas.geometries);
  land.coordinates = land.coordinates.map(rings =>
    rings.map(cutCorners).map(cutCorners).map(cutCorners),
  );
  draw(land, {
    color: '#24507F',
    weight: 1,
    fillColor: colors.card,
    fillOpacity: 1,
  });
  draw(
    mesh(boroughs, areas, (a, b) => a !== b),
    { color: colors.track, weight: 1, dashArray: '2 5' },
  );
  const stretches = draw(feature(tube, tube.objects.line), stretch => ({
    color: tubeColors[String(stretch?.id)] ?? colors.soft,
    weight: 2,
    opacity: 0.5,
  }));

  // Each stretch of a line runs from one station to the next.
  const stations = stretches
    .getLayers()
    .filter(layer => layer instanceof L.Polyline)
    .flatMap(stretch => [
      stretch.getLatLngs().at(0),
      stretch.getLatLngs().at(-1),
    ])
    .filter(end => end instanceof L.LatLng)
    .map(end =>
      L.circleMarker(end, {
        radius: 2.5,
        weight: 1.5,
        color: colors.track,
        fillColor: colors.card,
        fillOpacity: 1,
        interactive: false,
      }),
    );

  showBetween(
    map,
    11.4,
    12.5,
    boroughCentres.map(({ name, cx, cy }) => nameAt(name, cy, cx)),
  );
  showBetween(map, 12.5, Infinity, [
    ...stations,
    ...districts.map(district => nameAt(...district)),
  ]);
}
