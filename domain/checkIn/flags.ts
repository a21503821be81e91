import type { CheckIn, CheckInFlag, Position } from '../schemas/checkIns';
import { checkInFlagSchema } from '../schemas/checkIns';
import type { Site } from '../schemas/program';
import { MINUTE_MS } from '../time/dates';
import { calculateDistanceM } from './distance';

const MAX_ACCURACY_M = 100;
export const CHECK_OUT_TOLERANCE_M = 500;
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export type Geofence = Pick<Site, 'lat' | 'lng' | 'radiusM'>;

export interface TapTimes {
  /** The device's clock at the tap. */
  occurredAt: number;
  /** The device's system time at this send. */
  sentAt: number;
  /** The server's time at this send. */
  receivedAt: number;
}

export function isLowAccuracy({ accuracyM }: Pick<Position, 'accuracyM'>): boolean {
  return accuracyM === null || accuracyM <= 0 || accuracyM > MAX_ACCURACY_M;
}

export function listLocationFlags(geofence: Geofence, position: Position | null): CheckInFlag[] {
  if (!position) return ['no_position'];
  const flags: CheckInFlag[] = [];
  if (calculateDistanceM(geofence, position) > geofence.radiusM) flags.push('out_of_radius');
  if (isLowAccuracy(position)) flags.push('low_accuracy');
  if (position.mocked) flags.push('mocked_location');
  return flags;
}

export function listClockFlags({ occurredAt, sentAt, receivedAt }: TapTimes): CheckInFlag[] {
  const skewMs = Math.max(Math.abs(sentAt - receivedAt), occurredAt - receivedAt);
  return skewMs > MAX_CLOCK_SKEW_MS ? ['clock_skew'] : [];
}

export function requiresReason(flags: readonly CheckInFlag[]): boolean {
  return flags.includes('out_of_radius') || flags.includes('no_position');
}

/** Removes duplicates, and keeps `flagged` consistent with `flags`. */
export function setFlags(checkIn: CheckIn, newFlags: readonly CheckInFlag[]): CheckIn {
  const flags = checkInFlagSchema.options.filter((flag) => newFlags.includes(flag));
  return { ...checkIn, flags, flagged: flags.length > 0 };
}
