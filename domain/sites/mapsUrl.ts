import type { Coordinates } from '../checkIn/distance';
import { parseCoordinateText } from './coordinateText';

const URL_PATTERN = /(?:https?:\/\/|geo:|\b(?:[a-z\d-]+\.)+[a-z]{2,}[/?])\S*/i;
const SHORT_URL_PATTERN =
  /(?:^|[/.])(?:goo\.gl|g\.co|g\.page|share\.google|maps\.apple\/p|osm\.org\/go|binged\.it|bit\.ly|tinyurl\.com)\//i;

const NUMBER = '(-?\\d+(?:\\.\\d+)?)';

/** Parameters that hold a place: Google's and Apple's, then the `geo:` scheme's. */
const PLACE_PARAMETERS = ['coordinate', 'destination', 'daddr', 'query', 'q'];
const VIEWPORT_PARAMETERS = ['ll', 'center', 'sll'];

function decodeUrl(url: string): string {
  // Decoding each run of escapes separately leaves a malformed one as it is.
  return url.replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

/** The last match of `pattern`, in which each `#` stands for a number. */
function matchPair(url: string, pattern: string, order = 'lat,lng'): Coordinates | null {
  const match = [...url.matchAll(new RegExp(pattern.replace(/#/g, NUMBER), 'g'))].pop();
  if (!match) return null;
  const [first, second] = [Number(match[1]), Number(match[2])];
  return order === 'lat,lng' ? { lat: first, lng: second } : { lat: second, lng: first };
}

function getParameter(url: string, name: string): string {
  return new RegExp(`[?&]${name}=([^&#]*)`).exec(url)?.[1] ?? '';
}

/** A value may have a "loc:" prefix or a "(label)" suffix. */
function parseValue(value: string): Coordinates | null {
  return parseCoordinateText(value.replace(/^loc:|\(.*\)$/g, '').replace(/\+/g, ' '));
}

function parseParameters(url: string, names: readonly string[]): Coordinates | null {
  return names.map((name) => parseValue(getParameter(url, name))).find(Boolean) ?? null;
}

function findPlace(url: string): Coordinates | null {
  return (
    // Google: a place, the last stop of a route, and coordinates as the searched text.
    matchPair(url, '!3d#!4d#') ??
    matchPair(url, '!2m2!1d#!2d#', 'lng,lat') ??
    parseValue(/\/maps\/(?:place|search)\/([^/?]+)/.exec(url)?.[1] ?? '') ??
    parseParameters(url, PLACE_PARAMETERS) ??
    // OpenStreetMap's marker, and Bing's pin.
    parseValue(`${getParameter(url, 'mlat')};${getParameter(url, 'mlon')}`) ??
    matchPair(url, '(?:sp=point\\.|ppois=|rtp=~?pos\\.)#_#')
  );
}

function findViewportCenter(url: string): Coordinates | null {
  return (
    matchPair(url, '/@#,#') ??
    matchPair(url, '!2d#!3d#', 'lng,lat') ??
    parseParameters(url, VIEWPORT_PARAMETERS) ??
    matchPair(url, 'map=[\\d.]+/#/#') ??
    matchPair(url, '[?&]cp=#~#') ??
    matchPair(url, '^geo:(?!0,0\\?)#,#')
  );
}

/** The first URL in `text`. A share sheet puts the place's name before it. */
export function extractUrl(text: string): string | null {
  return URL_PATTERN.exec(text)?.[0] ?? null;
}

/** A short URL holds no coordinates, and the app never follows one. */
export function isShortUrl(url: string): boolean {
  return SHORT_URL_PATTERN.test(url);
}

/** Reads a Google, Apple, OpenStreetMap or Bing URL. A marker takes precedence over the viewport. */
export function parseMapsUrl(url: string): Coordinates | null {
  const decodedUrl = decodeUrl(url);
  return findPlace(decodedUrl) ?? findViewportCenter(decodedUrl);
}
