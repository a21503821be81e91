import type { CheckInEntry } from '../schemas/summaries';
import { MINUTE_MS } from '../time/dates';
import { getLocalDate } from '../time/zonedTime';

/**
 * Whether the student was checked in outside a classroom on `date`. An overnight shift covers the
 * date on which it ends too.
 */
export function hasCheckInOn(
  checkIns: readonly CheckInEntry[],
  date: string,
  timeZone: string,
): boolean {
  return checkIns.some((checkIn) => {
    if (checkIn.status === 'rejected' || checkIn.siteType === 'classroom') return false;
    const endsAt = checkIn.inAt + (checkIn.durationMin ?? 0) * MINUTE_MS;
    return checkIn.date === date || getLocalDate(endsAt, timeZone) === date;
  });
}
