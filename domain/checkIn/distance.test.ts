import { calculateDistanceM, formatDistance } from './distance';

test.each([
  ['the same point', { lat: 41.9, lng: -87.6 }, { lat: 41.9, lng: -87.6 }, 0],
  ['one degree of latitude', { lat: 0, lng: 0 }, { lat: 1, lng: 0 }, 111_195],
  ['points across the antimeridian', { lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }, 111],
  ['antipodes', { lat: 10, lng: 20 }, { lat: -10, lng: -160 }, 20_015_087],
])('calculates the distance for %s', (_name, from, to, expectedM) => {
  expect(calculateDistanceM(from, to)).toBe(expectedM);
});

test.each([
  [800, '800 m'],
  [1250, '1,250 m'],
  [42_400, '42 km'],
])('formats distanceM %d as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});
