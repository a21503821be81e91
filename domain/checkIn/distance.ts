import { formatNumber } from '../text';

export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_000;
const KILOMETER_FORMAT_THRESHOLD_M = 10_000;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance, rounded to the meter. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

/** The initial bearing in radians, clockwise from north. */
export function calculateBearing(from: Coordinates, to: Coordinates): number {
  const [fromLat, toLat] = [convertToRadians(from.lat), convertToRadians(to.lat)];
  const lngDifference = convertToRadians(to.lng - from.lng);
  return Math.atan2(
    Math.sin(lngDifference) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) -
      Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDifference),
  );
}

/** "800 m", "1,250 m" or "42 km". */
export function formatDistance(distanceM: number): string {
  return distanceM < KILOMETER_FORMAT_THRESHOLD_M
    ? `${formatNumber(Math.round(distanceM))} m`
    : `${formatNumber(Math.round(distanceM / 1000))} km`;
}
