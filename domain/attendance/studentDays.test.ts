import { buildCheckIn } from '@dev/seed/factories';
import {
  buildShiftCheckIn,
  classroom,
  cohort,
  getShift,
  lecture,
  lectureSession,
  program,
  rotation,
  site,
  student,
} from '@tests/support/scheduleFixture';
import { parseLocalTime } from '@tests/support/testProgram';

import type { ScheduleSetup } from '../schedule/timetable';
import type { CheckIn } from '../schemas/checkIns';
import { calculateDayTotals, listStudentDays } from './studentDays';

const enrollment = {
  ...student,
  cohortMemberships: [{ cohortId: cohort.id, startDate: '2027-03-08', endDate: null }],
};

interface Scenario extends Partial<ScheduleSetup> {
  time: string;
  checkIns?: CheckIn[];
  excusedDates?: string[];
}

function computeAttendance({ time, checkIns = [], excusedDates = [], ...changes }: Scenario) {
  const now = parseLocalTime(time);
  const setup = {
    program,
    sites: [site, classroom],
    rotations: [rotation],
    lectures: [],
    ...changes,
  };
  const excusedAbsences = excusedDates.map((date) => ({
    id: date,
    date,
    sessionId: getShift(date).id,
    cohortId: cohort.id,
  }));
  const range = { startDate: '2027-03-01', endDate: '2027-03-14' };
  const days = listStudentDays(setup, enrollment, { checkIns, excusedAbsences }, range, now);
  return { statuses: days.map((day) => day.status), totals: calculateDayTotals(days, now) };
}

const fourCheckIns = ['08', '09', '10', '11'].map((day) => buildShiftCheckIn(`2027-03-${day}`));

test('is 100% with 4 sessions ended and attended and a fifth in progress', () => {
  const { totals } = computeAttendance({ time: '2027-03-12 10:00', checkIns: fourCheckIns });
  expect(totals).toMatchObject({ presentCount: 4, absentCount: 0, attendanceRate: 1 });
});

test('is 80% with 7 sessions since enrollment: 1 cancelled, 1 excused, 4 attended, 1 missed', () => {
  const { statuses, totals } = computeAttendance({
    time: '2027-03-15 07:00',
    checkIns: fourCheckIns,
    rotations: [{ ...rotation, cancelledDates: ['2027-03-12'] }],
    excusedDates: ['2027-03-13'],
  });
  expect(statuses.slice(4)).toEqual(['cancelled', 'excused', 'absent']);
  expect(totals.attendanceRate).toBe(0.8);
});

test('has no rate before any session has ended', () => {
  expect(computeAttendance({ time: '2027-03-08 09:00' }).totals.attendanceRate).toBeNull();
});

test('leaves a flagged, undecided check-in out of the rate', () => {
  const checkIns = [buildShiftCheckIn('2027-03-08', { flags: ['out_of_radius'] })];
  const { totals } = computeAttendance({ time: '2027-03-08 20:00', checkIns });
  expect(totals).toMatchObject({ pendingCount: 1, attendanceRate: null });
});

test('lists a check-in on an unscheduled day as an extra day, outside the rate', () => {
  const { statuses, totals } = computeAttendance({
    time: '2027-03-15 07:00',
    rotations: [{ ...rotation, weekdays: [1] }],
    checkIns: [buildShiftCheckIn('2027-03-13')],
  });
  expect(statuses).toEqual(['absent', 'extra']);
  expect(totals.attendanceRate).toBe(0);
});

test('leaves an attended lecture out of the rate once it is cancelled', () => {
  const { statuses, totals } = computeAttendance({
    time: '2027-03-15 07:00',
    rotations: [],
    lectures: [{ ...lecture, cancelled: true }],
    checkIns: [buildCheckIn(student, lectureSession, classroom)],
  });
  expect(statuses).toEqual(['cancelled']);
  expect(totals.attendanceRate).toBeNull();
});
