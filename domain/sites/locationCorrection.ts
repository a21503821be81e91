import { calculateDistanceM, type Coordinates } from '../checkIn/distance';
import { findTimeZone } from '../program/timeZones';

/** Almost every place is within this distance of its time zone's principal city. */
const MAX_PLAUSIBLE_DISTANCE_M = 3_000_000;

interface LocationCorrection {
  cause: 'swapped' | 'wrong_sign';
  coordinates: Coordinates;
}

/**
 * Detects a mistake in coordinates that are in range: they lie far from `timeZone`, and swapping
 * them or changing a sign brings them near it.
 */
export function suggestLocationCorrection(
  { lat, lng }: Coordinates,
  timeZone: string,
): LocationCorrection | null {
  const zoneCity = findTimeZone(timeZone);
  if (!zoneCity) return null;
  const isPlausible = (coordinates: Coordinates): boolean =>
    Math.abs(coordinates.lat) <= 90 &&
    calculateDistanceM(coordinates, zoneCity) <= MAX_PLAUSIBLE_DISTANCE_M;
  if (isPlausible({ lat, lng })) return null;

  const candidates: LocationCorrection[] = [
    { cause: 'swapped', coordinates: { lat: lng, lng: lat } },
    { cause: 'wrong_sign', coordinates: { lat, lng: -lng } },
    { cause: 'wrong_sign', coordinates: { lat: -lat, lng } },
    { cause: 'wrong_sign', coordinates: { lat: -lat, lng: -lng } },
  ];
  return candidates.find(({ coordinates }) => isPlausible(coordinates)) ?? null;
}

/** Two decimals resolve about 1 km, which is wider than any check-in radius. */
export function isImprecise({ lat, lng }: Coordinates): boolean {
  return [lat, lng].every((degrees) => Number(degrees.toFixed(2)) === degrees);
}
