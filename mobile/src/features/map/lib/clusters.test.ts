import fc from 'fast-check';
import { limits } from '@porchlight/domain/limits';
import { indexPlaces, markersIn, placesOf, regionSplitting } from './clusters';
import { regionAround } from './geography';

const seed = 9;
const town = regionAround({ lat: 51.5, lng: -0.1 }, 0.2);
const fiji = regionAround({ lat: -16.8, lng: 180 }, 0.2);
const world = { lat: 0, lng: 0, latSpan: 180, lngSpan: 360 };

const offset = fc.noBias(fc.integer({ min: -5e5, max: 5e5 })).map(n => n / 1e6);
const positionIn = area =>
  fc.record({
    lat: offset.map(part => area.lat + part * area.latSpan),
    lng: offset.map(
      part => ((area.lng + part * area.lngSpan + 540) % 360) - 180,
    ),
  });

const scattered = (count, area, status = 'approved') =>
  fc
    .sample(positionIn(area), { seed, numRuns: count })
    .map((position, n) => ({ ...position, id: `${status}${n}`, status }));

const placesShown = markers =>
  markers.reduce((sum, marker) => sum + (marker.count ?? 1), 0);

describe.each([500, 5000, limits.placesHeld])('%d places', count => {
  test.each([
    ['a town', town],
    ['the antimeridian', fiji],
    ['the world', world],
  ])(
    'across %s make under 100 markers in any region, and none is lost',
    (_, area) => {
      const index = indexPlaces([
        ...scattered(count, area),
        ...scattered(20, area, 'pending'),
      ]);
      const zooms = fc.integer({ min: -10, max: 70 });
      const shapes = fc.constantFrom(0.3, 1, 2.2);

      fc.assert(
        fc.property(positionIn(area), zooms, shapes, (centre, zoom, shape) => {
          const lngSpan = area.lngSpan / 2 ** (zoom / 10);
          const region = { ...centre, lngSpan, latSpan: lngSpan * shape };
          expect(markersIn(index, region).length).toBeLessThan(100);
        }),
        { seed, numRuns: 300 },
      );
      expect(placesShown(markersIn(index, area))).toBe(count + 20);
    },
  );
});

test('pending places stay single and within the limit, and rejected ones are not drawn', () => {
  const index = indexPlaces([
    ...scattered(300, town, 'pending'),
    ...scattered(300, town, 'rejected'),
  ]);
  expect(markersIn(index, world).map(marker => marker.place.status)).toEqual(
    Array(20).fill('pending'),
  );
  expect(markersIn(index, fiji)).toEqual([]);
});

test('every cluster comes apart in the region that splits it', () => {
  const index = indexPlaces(scattered(5000, town));
  const clusters = markersIn(index, town).filter(marker => marker.count);
  expect(clusters.length).toBeGreaterThan(10);
  for (const cluster of clusters) {
    const closer = regionSplitting(index, cluster, town);
    expect(closer.lngSpan).toBeLessThan(town.lngSpan);
    expect(markersIn(index, closer)).not.toContainEqual(cluster);
  }
});

test('places at one address stay one cluster at any zoom, and are all listed', () => {
  const index = indexPlaces(scattered(150, regionAround(town, 0)));
  const [cluster, ...others] = markersIn(index, regionAround(town, 0.0001));
  expect(others).toEqual([]);
  expect(regionSplitting(index, cluster, town)).toBeNull();
  expect(placesOf(index, cluster)).toHaveLength(150);
});
