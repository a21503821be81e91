import { groupBy } from '../data/lists';
import type { Session } from '../schedule/sessions';
import type { CheckInEntry, ExcusedAbsenceEntry } from '../schemas/summaries';
import { MINUTE_MS } from '../time/dates';

/** `upcoming` has not started. `missing` is in progress with no check-in. */
export const ATTENDANCE_STATUSES = [
  'present',
  'late',
  'excused',
  'pending',
  'absent',
  'missing',
  'upcoming',
] as const;
type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

export interface AttendanceRecords {
  checkIns: readonly CheckInEntry[];
  excusedAbsences: readonly ExcusedAbsenceEntry[];
}

export interface SessionAttendance {
  session: Session;
  status: AttendanceStatus;
}

export interface AttendanceTotals {
  /** Includes `lateCount`. */
  presentCount: number;
  lateCount: number;
  absentCount: number;
  excusedCount: number;
  pendingCount: number;
  /** present ÷ (present + absent), or null for 0 ÷ 0. */
  attendanceRate: number | null;
}

export function countsAsPresent({ status, flagged }: CheckInEntry): boolean {
  return status === 'verified' || (!flagged && status !== 'rejected');
}

/** `checkIns` are one student's check-ins for `session`. */
export function getAttendanceStatus(
  session: Session,
  { checkIns, isExcused }: { checkIns: readonly CheckInEntry[]; isExcused: boolean },
  lateThresholdMin: number,
  now: number,
): AttendanceStatus {
  const arrivalTimes = checkIns.filter(countsAsPresent).map((checkIn) => checkIn.inAt);
  if (arrivalTimes.length > 0) {
    const delayMin = Math.floor((Math.min(...arrivalTimes) - session.startsAt) / MINUTE_MS);
    return delayMin > lateThresholdMin ? 'late' : 'present';
  }
  if (isExcused) return 'excused';
  if (checkIns.some((checkIn) => checkIn.status !== 'rejected')) return 'pending';
  if (now >= session.endsAt) return 'absent';
  return now >= session.startsAt ? 'missing' : 'upcoming';
}

export function listSessionAttendance(
  expectedSessions: readonly Session[],
  records: AttendanceRecords,
  lateThresholdMin: number,
  now: number,
): SessionAttendance[] {
  const checkInsBySessionId = groupBy(records.checkIns, (checkIn) => checkIn.sessionId);
  const excusedSessionIds = new Set(records.excusedAbsences.map((entry) => entry.sessionId));
  return expectedSessions.map((session) => {
    const checkIns = checkInsBySessionId.get(session.id) ?? [];
    const isExcused = excusedSessionIds.has(session.id);
    const status = getAttendanceStatus(session, { checkIns, isExcused }, lateThresholdMin, now);
    return { session, status };
  });
}

export function calculateAttendanceRate(presentCount: number, absentCount: number): number | null {
  const sessionCount = presentCount + absentCount;
  return sessionCount === 0 ? null : presentCount / sessionCount;
}

/** A session counts once it has ended. */
export function calculateAttendanceTotals(
  attendance: readonly SessionAttendance[],
  now: number,
): AttendanceTotals {
  const ended = attendance.filter(({ session }) => session.endsAt <= now);
  const countStatus = (status: AttendanceStatus): number =>
    ended.filter((item) => item.status === status).length;
  const lateCount = countStatus('late');
  const presentCount = countStatus('present') + lateCount;
  const absentCount = countStatus('absent');
  return {
    presentCount,
    lateCount,
    absentCount,
    excusedCount: countStatus('excused'),
    pendingCount: countStatus('pending'),
    attendanceRate: calculateAttendanceRate(presentCount, absentCount),
  };
}
