import type { SessionKey } from '../callables/attendance';
import { MAX_CLOCK_SKEW_MS } from '../checkIn/flags';
import { getOpensAt, SHIFT_LEAD_MS } from '../checkIn/sessionRules';
import { RefusalError } from '../refusals/refusal';
import type { Session } from '../schedule/sessions';
import { addDays, countDaysBetween } from '../time/dates';
import { getInstant, getLocalDate, getLocalTime } from '../time/zonedTime';
import { calculateElapsedMin, MAX_DURATION_MIN } from './expiry';

export type SessionPeriod = Pick<Session, 'date' | 'timeZone' | 'startsAt' | 'endsAt'>;

export interface AttendanceTimes {
  inAt: number;
  outAt: number | null;
}

type TimesViolation =
  'attendance_times_invalid' | 'attendance_times_off_session' | 'attendance_times_in_future';

export function getSessionKey({
  id,
  rotationId,
  date,
}: Pick<Session, 'id' | 'rotationId' | 'date'>): SessionKey {
  return rotationId ? { rotationId, date } : { lectureId: id };
}

export function canRecordAttendance(session: Session, now: number): boolean {
  const isCancelledLecture = session.kind === 'lecture' && session.state === 'cancelled';
  return !isCancelledLecture && getOpensAt(session) <= now;
}

/**
 * The instants of two `HH:mm` times entered for a session. The check-in is on the session's date,
 * unless only a neighboring date puts it within the session. A check-out at or before the time of
 * the check-in is on the next day.
 */
export function resolveSessionTimes(
  { date, timeZone, startsAt, endsAt }: SessionPeriod,
  inTime: string,
  outTime: string | null,
): AttendanceTimes {
  const inDate =
    [date, addDays(date, 1), addDays(date, -1)].find((candidate) => {
      const instant = getInstant(candidate, inTime, timeZone);
      return startsAt - SHIFT_LEAD_MS <= instant && instant <= endsAt;
    }) ?? date;
  const inAt = getInstant(inDate, inTime, timeZone);
  if (outTime === null) return { inAt, outAt: null };
  const outDate = outTime > inTime ? inDate : addDays(inDate, 1);
  return { inAt, outAt: getInstant(outDate, outTime, timeZone) };
}

/** An unchanged `inTime` keeps the seconds of `storedInAt`, so it cannot overlap the previous check-in. */
export function resolveEditedTimes(
  session: SessionPeriod,
  storedInAt: number,
  inTime: string,
  outTime: string | null,
): AttendanceTimes {
  const times = resolveSessionTimes(session, inTime, outTime);
  const isUnchanged = inTime === getLocalTime(storedInAt, session.timeZone);
  return isUnchanged ? { ...times, inAt: storedInAt } : times;
}

/** Checks times that a person entered, in a correction or in recorded attendance. */
export function findTimesViolation(
  { inAt, outAt }: AttendanceTimes,
  { date, timeZone }: Pick<Session, 'date' | 'timeZone'>,
  now: number,
): TimesViolation | null {
  if (outAt !== null && (outAt <= inAt || calculateElapsedMin(inAt, outAt) > MAX_DURATION_MIN)) {
    return 'attendance_times_invalid';
  }
  if (Math.abs(countDaysBetween(date, getLocalDate(inAt, timeZone))) > 1) {
    return 'attendance_times_off_session';
  }
  return (outAt ?? inAt) > now + MAX_CLOCK_SKEW_MS ? 'attendance_times_in_future' : null;
}

export function requireValidTimes(
  times: AttendanceTimes,
  session: Pick<Session, 'date' | 'timeZone'>,
  now: number,
): void {
  const violation = findTimesViolation(times, session, now);
  if (!violation) return;
  throw new RefusalError(violation, `inAt ${times.inAt}, outAt ${times.outAt} on ${session.date}`);
}
