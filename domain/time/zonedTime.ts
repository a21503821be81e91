import { tzOffset } from '@date-fns/tz';

import { DAY_MS, MINUTE_MS } from './dates';

const validTimeZones = new Set<string>();

export function isValidTimeZone(timeZone: string): boolean {
  if (validTimeZones.has(timeZone)) return true;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    validTimeZones.add(timeZone);
    return true;
  } catch {
    return false;
  }
}

function getOffsetMs(instant: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(instant)) * MINUTE_MS;
}

function getLocalIsoString(instant: number, timeZone: string): string {
  return new Date(instant + getOffsetMs(instant, timeZone)).toISOString();
}

/** `YYYY-MM-DD` in `timeZone`. */
export function getLocalDate(instant: number, timeZone: string): string {
  return getLocalIsoString(instant, timeZone).slice(0, 10);
}

/** `HH:mm` in `timeZone`. */
export function getLocalTime(instant: number, timeZone: string): string {
  return getLocalIsoString(instant, timeZone).slice(11, 16);
}

/**
 * The instant of a local date and time. A time that a clock change repeats is its first
 * occurrence, and one that it skips moves forward. The result never depends on the system zone.
 */
export function getInstant(date: string, time: string, timeZone: string): number {
  const localMs = Date.parse(`${date}T${time}:00Z`);
  const earlierOffsetMs = getOffsetMs(localMs - DAY_MS, timeZone);
  if (getOffsetMs(localMs - earlierOffsetMs, timeZone) === earlierOffsetMs) {
    return localMs - earlierOffsetMs;
  }
  const laterOffsetMs = getOffsetMs(localMs + DAY_MS, timeZone);
  const isSkipped = getOffsetMs(localMs - laterOffsetMs, timeZone) !== laterOffsetMs;
  return localMs - (isSkipped ? earlierOffsetMs : laterOffsetMs);
}
