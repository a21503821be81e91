import type { Coordinates } from '../checkIn/distance';

interface Angle {
  degrees: number;
  hemisphere: string | undefined;
}

/** A hemisphere letter, or a number with its degree sign if it has one. */
const TOKEN_PATTERN = /[NSEW]|[+-]?\d+(?:\.\d+)?(?:\s*°)?/g;
const SEPARATORS_PATTERN = /^[\s,;:/=()[\]'"′″‘’“”]*$/;
const DECIMAL_COMMA_PATTERN = /(\d+),(\d+)/g;
const AXIS_LABEL_PATTERN = /LAT(ITUDE)?|LONG(ITUDE)?|LON|LNG/g;

function isHemisphere(token: string): boolean {
  return /^[NSEW]$/.test(token);
}

function normalizeText(text: string): string {
  const normalized = text.toUpperCase().replace(/[−–]/g, '-').replace(/[º˚]/g, '°');
  const hasDecimalCommas =
    !normalized.includes('.') && normalized.match(DECIMAL_COMMA_PATTERN)?.length === 2;
  return hasDecimalCommas ? normalized.replace(DECIMAL_COMMA_PATTERN, '$1.$2') : normalized;
}

/** The index of the first token of the second angle. */
function findSplitIndex(tokens: readonly string[]): number {
  const findIndexes = (predicate: (token: string) => boolean): number[] =>
    tokens.flatMap((token, index) => (predicate(token) ? [index] : []));
  const [firstLetterIndex, secondLetterIndex] = findIndexes(isHemisphere);
  if (firstLetterIndex !== undefined && secondLetterIndex !== undefined) {
    return firstLetterIndex === 0 ? secondLetterIndex : firstLetterIndex + 1;
  }
  return findIndexes((token) => token.endsWith('°'))[1] ?? tokens.length / 2;
}

function parseAngle(tokens: readonly string[]): Angle | null {
  const [hemisphere, ...otherLetters] = tokens.filter(isHemisphere);
  const numberTokens = tokens.filter((token) => !isHemisphere(token));
  const parts = numberTokens.map((token) => Math.abs(parseFloat(token)));
  const [degrees, minutes = 0, seconds = 0] = parts;
  if (degrees === undefined || parts.length > 3 || otherLetters.length > 0) return null;

  const hasValidParts =
    parts.slice(0, -1).every(Number.isInteger) &&
    minutes < 60 &&
    seconds < 60 &&
    numberTokens.slice(1).every((token) => /^[\d.]+$/.test(token));
  if (!hasValidParts) return null;
  const isNegative = numberTokens[0]?.startsWith('-') || hemisphere === 'S' || hemisphere === 'W';
  return { degrees: (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600), hemisphere };
}

function isLongitude({ hemisphere }: Angle): boolean {
  return hemisphere === 'E' || hemisphere === 'W';
}

/**
 * Parses two angles in decimal degrees, or in degrees, minutes and seconds. Latitude comes first,
 * unless hemisphere letters or axis labels say otherwise. It does not check their ranges.
 */
export function parseCoordinateText(text: string): Coordinates | null {
  const labelledText = normalizeText(text);
  const angleText = labelledText.replace(AXIS_LABEL_PATTERN, ' ');
  if (!SEPARATORS_PATTERN.test(angleText.replace(TOKEN_PATTERN, ''))) return null;

  const tokens = angleText.match(TOKEN_PATTERN) ?? [];
  const splitIndex = findSplitIndex(tokens);
  if (!Number.isInteger(splitIndex)) return null;
  const first = parseAngle(tokens.slice(0, splitIndex));
  const second = parseAngle(tokens.slice(splitIndex));
  if (!first || !second || !first.hemisphere !== !second.hemisphere) return null;
  if (first.hemisphere && isLongitude(first) === isLongitude(second)) return null;

  const isLongitudeFirst = isLongitude(first) || /^\W*L(ON|NG)/.test(labelledText);
  const [lat, lng] = isLongitudeFirst ? [second, first] : [first, second];
  return { lat: lat.degrees, lng: lng.degrees };
}

/** "41.878100, -87.629800". Six decimals resolve about 0.1 m. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
