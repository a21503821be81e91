import type { Coordinates } from '../checkIn/distance';
import { parseCoordinateText } from './coordinateText';
import { extractUrl, isShortUrl, parseMapsUrl } from './mapsUrl';

const MAX_INPUT_LENGTH = 4000;

export const LOCATION_ERROR_TEXTS = {
  empty: 'Paste coordinates or a maps link, or use your location',
  unrecognized: 'Enter a latitude and a longitude, like 41.87810, -87.62980',
  short_url:
    'A short link doesn’t include the location. Open it in a browser, then copy the full address.',
  url_without_coordinates:
    'This link doesn’t include coordinates. Drop a pin on the site, and copy its coordinates.',
  swapped: 'These look swapped. Put the latitude, from -90 to 90, first.',
  lat_out_of_range: 'The latitude must be from -90 to 90',
  lng_out_of_range: 'The longitude must be from -180 to 180',
  zero: '0, 0 is in the Atlantic Ocean. Enter the site’s own coordinates.',
} as const;
type LocationErrorCode = keyof typeof LOCATION_ERROR_TEXTS;

type ParsedLocation =
  | { coordinates: Coordinates; errorCode: null }
  | { coordinates: null; errorCode: LocationErrorCode };

function findRangeError({ lat, lng }: Coordinates): LocationErrorCode | null {
  if (Math.abs(lat) > 90) {
    return Math.abs(lat) <= 180 && Math.abs(lng) <= 90 ? 'swapped' : 'lat_out_of_range';
  }
  if (Math.abs(lng) > 180) return 'lng_out_of_range';
  return lat === 0 && lng === 0 ? 'zero' : null;
}

function readCoordinates(text: string): Coordinates | LocationErrorCode {
  if (text.trim() === '') return 'empty';
  if (text.length > MAX_INPUT_LENGTH) return 'unrecognized';
  const url = extractUrl(text);
  if (!url) return parseCoordinateText(text) ?? 'unrecognized';
  return parseMapsUrl(url) ?? (isShortUrl(url) ? 'short_url' : 'url_without_coordinates');
}

/** Parses what a coordinator typed or pasted: coordinates, or a maps URL. */
export function parseLocation(text: string): ParsedLocation {
  const result = readCoordinates(text);
  if (typeof result === 'string') return { coordinates: null, errorCode: result };
  const errorCode = findRangeError(result);
  return errorCode ? { coordinates: null, errorCode } : { coordinates: result, errorCode: null };
}
