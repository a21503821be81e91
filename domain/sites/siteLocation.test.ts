import { formatCoordinates } from './coordinateText';
import { parseLocation } from './siteLocation';

function parseToText(text: string) {
  const { coordinates, errorCode } = parseLocation(text);
  return coordinates ? formatCoordinates(coordinates) : errorCode;
}

test.each([
  '41.875, -87.625',
  '  41.875 -87.625 ',
  '(41.875,-87.625)',
  '+41.875; −87.625',
  '41,875 -87,625',
  '41,875, -87,625',
  '41.875° N, 87.625° W',
  '41.875n 87.625w',
  'N 41.875 W 87.625',
  '87.625 W, 41.875 N',
  `41°52'30.0"N 87°37'30.0"W`,
  '41° 52′ 30″ N, 87° 37′ 30″ W',
  '41 52 30 N 87 37 30 W',
  '41:52:30, -87:37:30',
  `N 41° 52.5' W 87° 37.5'`,
  `41.875°, -87°37'30"`,
  'Latitude: 41.875, Longitude: -87.625',
  'lng=-87.625 lat=41.875',
])('parses the coordinates %s', (text) => {
  expect(parseToText(text)).toBe('41.875000, -87.625000');
});

test('applies the sign to the minutes when the degrees are zero', () => {
  expect(parseToText(`51°30', -0°7'30"`)).toBe('51.500000, -0.125000');
});

test('parses the southern and eastern hemispheres', () => {
  expect(parseToText('33.875 S 151.25 E')).toBe('-33.875000, 151.250000');
});

test.each([
  'https://www.google.com/maps/@41.875,-87.625,17z',
  'https://www.google.com/maps/place/Riverside/@41.9,-87.7,17z/data=!3m1!4b1!4m6!3m5!8m2!3d41.875!4d-87.625!16s%2Fg%2F1',
  "https://www.google.com/maps/place/41%C2%B052'30.0%22N+87%C2%B037'30.0%22W/@41.9,-87.7,17z",
  'https://www.google.com/maps/search/41.875,+-87.625?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=41.875%2C-87.625',
  'https://www.google.com/maps/dir/A/B/@42,-88,9z/data=!4m14!2m2!1d-88.5!2d42.5!1m5!2m2!1d-87.625!2d41.875',
  'https://www.google.com/maps/embed?pb=!1m18!1m3!1d2970.6!2d-87.625!3d41.875!2m3',
  'maps.google.com/?q=loc:41.875,-87.625',
  'https://maps.apple.com/?address=100%20Main%20St&ll=41.875,-87.625&q=Riverside%20General',
  'https://maps.apple.com/place?coordinate=41.875%2C-87.625&name=100%',
  'https://www.openstreetmap.org/#map=17/41.875/-87.625',
  'https://www.openstreetmap.org/?mlat=41.875&mlon=-87.625#map=12/41.9/-87.7',
  'https://www.bing.com/maps?cp=41.875%7E-87.625&lvl=16.0',
  'https://www.bing.com/maps?cp=41.9~-87.7&sp=point.41.875_-87.625_Riverside',
  'geo:41.875,-87.625?z=17',
  'geo:0,0?q=41.875,-87.625(Riverside)',
  'Riverside General https://maps.apple.com/?ll=41.875,-87.625',
])('parses the URL %s', (text) => {
  expect(parseToText(text)).toBe('41.875000, -87.625000');
});

test.each([
  ['', 'empty'],
  ['Riverside General', 'unrecognized'],
  ['100 N Main Street', 'unrecognized'],
  ['41.875', 'unrecognized'],
  ['41.875, -87.625, 17', 'unrecognized'],
  ['41.875 N, 87.625 S', 'unrecognized'],
  ['41.875 N, 87.625', 'unrecognized'],
  [`41°75'N 87°37'W`, 'unrecognized'],
  ['41.5 20.1 87.5 30.2', 'unrecognized'],
  ['https://maps.app.goo.gl/Xy12', 'short_url'],
  ['goo.gl/maps/Xy12', 'short_url'],
  ['https://maps.apple/p/Xy12', 'short_url'],
  ['https://osm.org/go/ZUfD3', 'short_url'],
  ['https://binged.it/3Xy12', 'short_url'],
  ['https://www.google.com/maps/search/?api=1&query=Riverside+General', 'url_without_coordinates'],
  ['-122.4194, 37.7749', 'swapped'],
  ['95.5, 120.5', 'lat_out_of_range'],
  ['41.875, -187.625', 'lng_out_of_range'],
  ['0, 0', 'zero'],
])('reports "%s" as %s', (text, expectedProblem) => {
  expect(parseToText(text)).toBe(expectedProblem);
});
