import { isImprecise, suggestLocationCorrection } from './locationCorrection';

const CHICAGO = { lat: 41.8781, lng: -87.6298 };

test('suggests a swap for reversed coordinates that are in range', () => {
  expect(suggestLocationCorrection({ lat: -87.6298, lng: 41.8781 }, 'America/Chicago')).toEqual({
    cause: 'swapped',
    coordinates: CHICAGO,
  });
});

test('suggests a sign for a longitude without its minus', () => {
  expect(suggestLocationCorrection({ lat: 41.8781, lng: 87.6298 }, 'America/Chicago')).toEqual({
    cause: 'wrong_sign',
    coordinates: CHICAGO,
  });
});

test.each([
  ['at the far end of the zone', { lat: 25.9017, lng: -97.4975 }, 'America/Chicago'],
  ['abroad with no nearer reading', { lat: -1.2921, lng: 36.8219 }, 'America/Chicago'],
  ['in a zone that has no city', { lat: -87.6298, lng: 41.8781 }, 'UTC'],
])('suggests nothing for a site %s', (_, coordinates, timeZone) => {
  expect(suggestLocationCorrection(coordinates, timeZone)).toBeNull();
});

test('treats coordinates as imprecise only when both have two decimals or fewer', () => {
  expect(isImprecise({ lat: 41.88, lng: -87.6 })).toBe(true);
  expect(isImprecise({ lat: 41.88, lng: -87.6298 })).toBe(false);
});
