import {
  distanceLabel,
  distanceMetres,
  nearestFirst,
  positionLabel,
} from './geography';

test('measures along the globe', () => {
  const london = { lat: 51.5074, lng: -0.1278 };
  const paris = { lat: 48.8566, lng: 2.3522 };
  expect(distanceMetres(london, paris) / 1000).toBeCloseTo(343.6, 0);
  expect(distanceMetres(london, london)).toBe(0);
});

test('finds the nearest place across the antimeridian', () => {
  const sameSide = { lat: 0, lng: 179 };
  const across = { lat: 0, lng: -179.9 };
  const places = Object.freeze([sameSide, across]);
  expect(nearestFirst(places, { lat: 0, lng: 179.9 })).toEqual([
    across,
    sameSide,
  ]);
});

test.each([
  [84, '80 m'],
  [996, '1 km'],
  [1240, '1.2 km'],
  [9990, '10 km'],
  [343_600, '344 km'],
])('%d metres read as %s', (metres, label) => {
  expect(distanceLabel(metres)).toBe(label);
});

test('names the hemispheres of a position', () => {
  expect(positionLabel({ lat: -16.8, lng: 179.99 })).toBe(
    '16.80000° S, 179.99000° E',
  );
});
