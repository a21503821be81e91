import { cohort, lecture, program, rotation, site, student } from '@tests/support/scheduleFixture';

import type { Enrollment } from './placements';
import { buildTimetable, listExpectedSessions, type ScheduleSetup } from './timetable';

const WEEK = { startDate: '2027-03-08', endDate: '2027-03-14' };
const weekdayRotation = { ...rotation, weekdays: [1, 3, 5] };

function listExpectedDates(changes: Partial<ScheduleSetup>, enrollment: Enrollment = student) {
  const setup = { program, sites: [site], rotations: [weekdayRotation], lectures: [], ...changes };
  return listExpectedSessions(buildTimetable(setup, WEEK), enrollment).map(({ date }) => date);
}

test('null placements expect the whole cohort on the rotation’s weekdays', () => {
  expect(listExpectedDates({})).toEqual(['2027-03-08', '2027-03-10', '2027-03-12']);
});

test('a placement bounds the expected days', () => {
  const placements = [{ studentId: student.id, startDate: '2027-03-09', endDate: '2027-03-10' }];
  expect(listExpectedDates({ rotations: [{ ...weekdayRotation, placements }] })).toEqual([
    '2027-03-10',
  ]);
});

test('a student with no placement has no expected days', () => {
  expect(listExpectedDates({ rotations: [{ ...weekdayRotation, placements: [] }] })).toEqual([]);
});

test('a flexible schedule has no expected days', () => {
  expect(listExpectedDates({ rotations: [{ ...rotation, weekdays: [] }] })).toEqual([]);
});

test('a cancelled day is not expected', () => {
  const rotations = [{ ...weekdayRotation, cancelledDates: ['2027-03-10'] }];
  expect(listExpectedDates({ rotations })).toEqual(['2027-03-08', '2027-03-12']);
});

test('a holiday has no expected rotation day or lecture', () => {
  const holidays = ['2027-03-08', '2027-03-09'];
  expect(listExpectedDates({ program: { ...program, holidays }, lectures: [lecture] })).toEqual([
    '2027-03-10',
    '2027-03-12',
  ]);
});

test('a lecture is expected unless it is cancelled or for another cohort', () => {
  const lectures = [lecture, { ...lecture, cancelled: true }, { ...lecture, cohortId: 'other' }];
  expect(listExpectedDates({ rotations: [], lectures })).toEqual(['2027-03-09']);
});

test('the cohort membership bounds rotation days and lectures', () => {
  const cohortMemberships = [
    { cohortId: cohort.id, startDate: '2027-03-10', endDate: '2027-03-11' },
  ];
  expect(listExpectedDates({ lectures: [lecture] }, { ...student, cohortMemberships })).toEqual([
    '2027-03-10',
  ]);
});
