import { buildCohort, buildRotation } from '@dev/seed/factories';

import { isDoubleBooked } from './doubleBooking';

/** Monday 1 March to Sunday 14 March. */
const RANGE = { startDate: '2027-03-01', endDate: '2027-03-14' };

function createBooking(weekdays: number[], dailyStart: string, dailyEnd: string) {
  const cohort = buildCohort({ programId: 'program', ...RANGE });
  const rotation = buildRotation(cohort, { siteId: 'site', weekdays, dailyStart, dailyEnd });
  return { personId: 'student', rotation, range: RANGE };
}

const MONDAY_DAY = { weekdays: [1], dailyStart: '07:00', dailyEnd: '15:00' };

test.each([
  ['overlapping shifts', createBooking([1], '14:00', '22:00'), true],
  ['shifts that touch', createBooking([1], '15:00', '23:00'), false],
  ['different weekdays', createBooking([2], '07:00', '15:00'), false],
  ['a night that runs into the morning', createBooking([0], '19:00', '07:30'), true],
  ['a night that ends as the day starts', createBooking([0], '19:00', '07:00'), false],
  ['a flexible schedule', createBooking([], '07:00', '15:00'), false],
])('isDoubleBooked for %s', (_title, booking, expected) => {
  expect(isDoubleBooked(MONDAY_DAY, RANGE, booking)).toBe(expected);
});

test('ignores shared dates that contain no shared weekday', () => {
  const range = { startDate: '2027-03-09', endDate: '2027-04-30' };
  expect(isDoubleBooked(MONDAY_DAY, range, createBooking([1], '07:00', '15:00'))).toBe(false);
});

test('finds the last night of one block against the first morning of the next', () => {
  const range = { startDate: '2027-03-15', endDate: '2027-04-30' };
  expect(isDoubleBooked(MONDAY_DAY, range, createBooking([0], '20:00', '08:00'))).toBe(true);
});
