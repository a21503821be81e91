import type { SessionPeriod } from './sessionTimes';
import type { CheckIn, CheckInStatus } from '../schemas/checkIns';

const CORRECTABLE_STATUSES: CheckInStatus[] = ['auto_closed', 'closed', 'rejected'];

/** `checkIn` must have its status as of now: see `closeIfExpired`. */
export function isCorrectable(checkIn: CheckIn): boolean {
  return CORRECTABLE_STATUSES.includes(checkIn.status);
}

/** The schedule that applied when the check-in was made. */
export function getScheduledPeriod(checkIn: CheckIn): SessionPeriod {
  const { date, timeZone, scheduledStartAt, scheduledEndAt } = checkIn;
  return { date, timeZone, startsAt: scheduledStartAt, endsAt: scheduledEndAt };
}
