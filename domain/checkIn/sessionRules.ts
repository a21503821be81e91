import { RefusalError } from '../refusals/refusal';
import { type Enrollment, isPlacedOn } from '../schedule/placements';
import { getRotationSession, getSiteTimeZone, type Session } from '../schedule/sessions';
import type { Program, Site } from '../schemas/program';
import type { Rotation } from '../schemas/rotations';
import { addDays, HOUR_MS, MINUTE_MS } from '../time/dates';
import { formatDateTime, formatTime } from '../time/format';
import { getLocalDate } from '../time/zonedTime';

export const SHIFT_LEAD_MS = 2 * HOUR_MS;
const LECTURE_LEAD_MS = 15 * MINUTE_MS;

export interface RotationContext {
  rotation: Rotation;
  site: Site;
  program: Program;
  student: Enrollment;
}

/** The start of the window in which a tap belongs to `session`. */
export function getOpensAt({ kind, startsAt }: Session): number {
  return startsAt - (kind === 'lecture' ? LECTURE_LEAD_MS : SHIFT_LEAD_MS);
}

export function isWithinWindow(session: Session, instant: number): boolean {
  return getOpensAt(session) <= instant && instant <= session.endsAt;
}

/** The shifts, scheduled or not, of those `dates` on which the student can check in. */
export function listPlacedShifts(context: RotationContext, dates: readonly string[]): Session[] {
  const { rotation, site, program, student } = context;
  if (rotation.archived) return [];
  return dates
    .filter((date) => isPlacedOn(rotation, student, date))
    .map((date) => getRotationSession(rotation, date, site, program));
}

/**
 * The shift that a tap belongs to, among one rotation's `shifts` in date order. Where the windows
 * of long shifts overlap, a scheduled shift takes precedence, and then the later one.
 */
export function selectShift(shifts: readonly Session[], instant: number): Session | undefined {
  const matches = shifts.filter((shift) => isWithinWindow(shift, instant));
  const match = matches.filter(({ state }) => state === 'scheduled').at(-1) ?? matches.at(-1);
  if (match || !shifts[0]) return match;
  const localDate = getLocalDate(instant, shifts[0].timeZone);
  return shifts.find((shift) => shift.date === localDate);
}

export function requireShift(context: RotationContext, occurredAt: number): Session {
  const { rotation, site, program, student } = context;
  const date = getLocalDate(occurredAt, getSiteTimeZone(site, program));
  const shifts = listPlacedShifts(context, [addDays(date, -1), date, addDays(date, 1)]);
  const shift = selectShift(shifts, occurredAt);
  if (shift) return shift;
  throw new RefusalError('outside_placement', `${student.id} is not on ${rotation.id} on ${date}`, {
    name: rotation.name,
  });
}

/** A membership's start bounds only the expected sessions, so only its end is checked. */
export function requireLectureAccess(session: Session, student: Enrollment): void {
  const isMember = student.cohortMemberships.some(
    ({ cohortId, endDate }) =>
      cohortId === session.cohortId && (endDate === null || session.date <= endDate),
  );
  if (!isMember) {
    throw new RefusalError('outside_cohort', `${student.id} is not in cohort ${session.cohortId}`);
  }
  if (session.state === 'cancelled') {
    throw new RefusalError('lecture_cancelled', `lectures/${session.id} is cancelled`);
  }
}

export function requireLectureWindow(session: Session, occurredAt: number): void {
  const { timeZone, endsAt } = session;
  const opensAt = getOpensAt(session);
  if (occurredAt > endsAt) {
    throw new RefusalError('lecture_ended', `occurredAt ${occurredAt} is after endsAt ${endsAt}`, {
      time: formatTime(endsAt, timeZone),
    });
  }
  if (occurredAt >= opensAt) return;
  const isSameDay = getLocalDate(occurredAt, timeZone) === getLocalDate(opensAt, timeZone);
  throw new RefusalError('lecture_not_open', `occurredAt ${occurredAt} is before ${opensAt}`, {
    time: isSameDay
      ? `at ${formatTime(opensAt, timeZone)}`
      : `on ${formatDateTime(opensAt, timeZone)}`,
  });
}
