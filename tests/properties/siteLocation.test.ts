import fc from 'fast-check';

import { parseLocation } from '@domain/sites/siteLocation';

const OPTIONS = { seed: 20270111, numRuns: 300 };

function formatDms(totalSeconds: number, [positive, negative]: string) {
  const seconds = Math.abs(totalSeconds);
  const [degrees, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${degrees}°${minutes}'${seconds % 60}"${totalSeconds < 0 ? negative : positive}`;
}

test('degrees, minutes and seconds parse to the same point in either order', () => {
  const latSeconds = fc.integer({ min: -90 * 3600, max: 90 * 3600 }).filter((value) => value !== 0);
  const lngSeconds = fc.integer({ min: -180 * 3600, max: 180 * 3600 });
  fc.assert(
    fc.property(latSeconds, lngSeconds, fc.boolean(), (lat, lng, isReversed) => {
      const angles = [formatDms(lat, 'NS'), formatDms(lng, 'EW')];
      const { coordinates } = parseLocation((isReversed ? angles.reverse() : angles).join(' '));
      expect(coordinates).toEqual({
        lat: expect.closeTo(lat / 3600, 8),
        lng: expect.closeTo(lng / 3600, 8),
      });
    }),
    OPTIONS,
  );
});

test('any text gives either an errorCode or coordinates within range', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'https://a.com/',
      '?q=',
      '/@',
      '!3d',
      '!4d',
      '%',
      '%C2',
      ',',
      '°',
      'N',
      'W',
      ' ',
    ),
    fc.double({ min: -200, max: 200, noNaN: true }).map((value) => value.toFixed(4)),
    fc.string({ maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 8 }), (fragments) => {
      const { coordinates, errorCode } = parseLocation(fragments.join(''));
      return (
        errorCode !== null || (Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lng) <= 180)
      );
    }),
    OPTIONS,
  );
});
