import {
  type AttendanceRecords,
  type AttendanceTotals,
  calculateAttendanceTotals,
  listSessionAttendance,
  type SessionAttendance,
} from '../attendance/attendanceStatus';
import { applyExpiry } from '../attendance/expiry';
import { calculateHourTotals, type HourTotals } from '../attendance/hours';
import { sumBy } from '../data/lists';
import type { Enrollment } from '../schedule/placements';
import { buildTimetable, listExpectedSessions } from '../schedule/timetable';
import type { CheckInEntry } from '../schemas/summaries';
import { type DateRange, isWithinRange, MINUTE_MS } from '../time/dates';
import type { CohortSchedule } from './studentRecords';

export const MIN_PACE_PERCENT = 85;

/** One student's hours and attendance in one cohort. */
export interface Participation {
  figures: HourTotals & AttendanceTotals & { scheduledMinutes: number };
  attendance: SessionAttendance[];
  /** As of now, and without those of cancelled lectures. */
  checkIns: CheckInEntry[];
}

export function isBehindPace(figures: Participation['figures']): boolean {
  const { verifiedMinutes, pendingMinutes, scheduledMinutes } = figures;
  return 100 * (verifiedMinutes + pendingMinutes) < MIN_PACE_PERCENT * scheduledMinutes;
}

export function getCancelledLectureIds({
  lectures,
}: Pick<CohortSchedule, 'lectures'>): Set<string> {
  return new Set(lectures.filter((lecture) => lecture.cancelled).map((lecture) => lecture.id));
}

/** Builds the cohort's timetable once, and returns the function that applies it to a student. */
export function createParticipationCalculator(
  schedule: CohortSchedule,
  range: DateRange,
  now: number,
): (student: Enrollment, records: AttendanceRecords) => Participation {
  const { cohort, program, sites } = schedule;
  const timetable = buildTimetable(schedule, range);
  const cancelledLectureIds = getCancelledLectureIds(schedule);
  // Classroom time never enters `verifiedMinutes`, so it is not expected of a student either.
  const classroomIds = new Set(
    sites.filter(({ type }) => type === 'classroom').map(({ id }) => id),
  );

  return (student, { checkIns: allCheckIns, excusedAbsences }) => {
    const checkIns = allCheckIns
      .filter(({ cohortId, date }) => cohortId === cohort.id && isWithinRange(date, range))
      .filter(({ sessionId }) => !cancelledLectureIds.has(sessionId))
      .map((checkIn) => applyExpiry(checkIn, now));
    const endedSessions = listExpectedSessions(timetable, student).filter(
      ({ endsAt }) => endsAt <= now,
    );
    const attendance = listSessionAttendance(
      endedSessions,
      { checkIns, excusedAbsences },
      program.lateThresholdMin,
      now,
    );
    const shifts = endedSessions.filter(
      ({ kind, siteId }) => kind === 'rotation' && !classroomIds.has(siteId),
    );
    const figures = {
      ...calculateHourTotals(checkIns, cancelledLectureIds, now),
      ...calculateAttendanceTotals(attendance, now),
      scheduledMinutes: sumBy(shifts, ({ startsAt, endsAt }) => (endsAt - startsAt) / MINUTE_MS),
    };
    return { figures, attendance, checkIns };
  };
}
