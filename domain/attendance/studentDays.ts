import { groupBy, indexById, sortBy, sumBy } from '../data/lists';
import { getRotationSession, getRotationSessionId, type Session } from '../schedule/sessions';
import type { Enrollment } from '../schedule/placements';
import { buildTimetable, listStudentSessions, type ScheduleSetup } from '../schedule/timetable';
import type { CheckInEntry } from '../schemas/summaries';
import { type DateRange, isWithinRange } from '../time/dates';
import {
  ATTENDANCE_STATUSES,
  type AttendanceTotals,
  calculateAttendanceTotals,
  getAttendanceStatus,
} from './attendanceStatus';
import { applyExpiry } from './expiry';
import type { SummaryEntries } from './summaryEntries';

/** The last three are sessions that are not expected, and so stay out of the attendance rate. */
export const DAY_STATUSES = [...ATTENDANCE_STATUSES, 'extra', 'cancelled', 'holiday'] as const;
export type DayStatus = (typeof DAY_STATUSES)[number];

/** One session of one student. */
export interface StudentDay {
  session: Session;
  status: DayStatus;
  /** The earliest check-in that is not rejected, or else a rejected one. */
  checkInId: string | null;
  /** The time of the check-ins that are closed or verified. */
  durationMin: number;
}

type StudentRecords = Pick<SummaryEntries, 'checkIns' | 'excusedAbsences'>;

export function getDayStatus(
  session: Session,
  records: { checkIns: readonly CheckInEntry[]; isExcused: boolean },
  lateThresholdMin: number,
  now: number,
): DayStatus {
  const { state, kind } = session;
  if (state === 'scheduled') return getAttendanceStatus(session, records, lateThresholdMin, now);
  if (state === 'cancelled' && kind === 'lecture') return 'cancelled';
  const hasAttended = records.checkIns.some((checkIn) => checkIn.status !== 'rejected');
  return hasAttended || state === 'unscheduled' ? 'extra' : state;
}

/** Whether the status comes from a check-in that has not been rejected. */
export function hasValidCheckIn(status: DayStatus): boolean {
  return status === 'present' || status === 'late' || status === 'pending' || status === 'extra';
}

const STATUSES_BY_URGENCY: DayStatus[] = [
  'absent',
  'missing',
  'pending',
  'late',
  'present',
  'extra',
  'excused',
  'upcoming',
  'holiday',
  'cancelled',
];

/** The status that stands for a date with several sessions. */
export function selectMainStatus(statuses: readonly DayStatus[]): DayStatus | undefined {
  return STATUSES_BY_URGENCY.find((status) => statuses.includes(status));
}

export function selectMainCheckIn<T extends CheckInEntry>(checkIns: readonly T[]): T | null {
  const sorted = sortBy(checkIns, (checkIn) => checkIn.inAt);
  return sorted.find((checkIn) => checkIn.status !== 'rejected') ?? sorted[0] ?? null;
}

function findUnexpectedSession(
  { sessionId, date }: CheckInEntry,
  setup: ScheduleSetup,
  lectureSessions: readonly Session[],
): Session | undefined {
  const rotation = setup.rotations.find(({ id }) => sessionId === getRotationSessionId(id, date));
  if (!rotation) return lectureSessions.find(({ id }) => id === sessionId);
  const site = setup.sites.find(({ id }) => id === rotation.siteId);
  return getRotationSession(rotation, date, site, setup.program);
}

/** The student's own sessions within `range`, and any other session that they checked in to. */
export function listStudentDays(
  setup: ScheduleSetup,
  student: Enrollment,
  records: StudentRecords,
  range: DateRange,
  now: number,
): StudentDay[] {
  const timetable = buildTimetable(setup, range);
  const sessionsById = indexById(listStudentSessions(timetable, student));
  for (const checkIn of records.checkIns) {
    if (sessionsById.has(checkIn.sessionId) || !isWithinRange(checkIn.date, range)) continue;
    const session = findUnexpectedSession(checkIn, setup, timetable.lectureSessions);
    if (!session) continue;
    const state = session.state === 'scheduled' ? 'unscheduled' : session.state;
    sessionsById.set(session.id, { ...session, state });
  }

  const currentCheckIns = records.checkIns.map((checkIn) => applyExpiry(checkIn, now));
  const checkInsBySessionId = groupBy(currentCheckIns, (checkIn) => checkIn.sessionId);
  const excusedSessionIds = new Set(records.excusedAbsences.map((entry) => entry.sessionId));
  return sortBy([...sessionsById.values()], (session) => session.startsAt).map((session) => {
    const checkIns = checkInsBySessionId.get(session.id) ?? [];
    const isExcused = excusedSessionIds.has(session.id);
    const counted = checkIns.filter(({ status }) => status === 'closed' || status === 'verified');
    return {
      session,
      status: getDayStatus(session, { checkIns, isExcused }, setup.program.lateThresholdMin, now),
      checkInId: selectMainCheckIn(checkIns)?.id ?? null,
      durationMin: sumBy(counted, (checkIn) => checkIn.durationMin ?? 0),
    };
  });
}

export function calculateDayTotals(days: readonly StudentDay[], now: number): AttendanceTotals {
  const expectedDays = days.flatMap(({ session, status }) =>
    status === 'extra' || status === 'cancelled' || status === 'holiday'
      ? []
      : [{ session, status }],
  );
  return calculateAttendanceTotals(expectedDays, now);
}
