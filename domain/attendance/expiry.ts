import type { CheckInEntry } from '../schemas/summaries';
import { MINUTE_MS } from '../time/dates';

export const MAX_DURATION_MIN = 16 * 60;

/** Elapsed whole minutes, before the 16-hour cap. */
export function calculateElapsedMin(inAt: number, outAt: number): number {
  return Math.floor((outAt - inAt) / MINUTE_MS);
}

export function isExpired(checkIn: CheckInEntry, now: number): boolean {
  return checkIn.status === 'open' && checkIn.closesAt <= now;
}

/**
 * The status and duration as of `now`, however late the scheduled function runs.
 * At `closesAt` a lecture closes with its duration, and a rotation auto-closes with none.
 */
export function applyExpiry<T extends CheckInEntry>(checkIn: T, now: number): T {
  if (!isExpired(checkIn, now)) return checkIn;
  if (checkIn.kind === 'rotation') return { ...checkIn, status: 'auto_closed' };
  const elapsedMin = calculateElapsedMin(checkIn.inAt, checkIn.closesAt);
  return { ...checkIn, status: 'closed', durationMin: Math.min(elapsedMin, MAX_DURATION_MIN) };
}
