import { buildShiftCheckIn, getShift } from '@tests/support/scheduleFixture';
import { getInstantAt } from '@tests/support/testProgram';

import type { CheckIn } from '../schemas/checkIns';
import { getAttendanceStatus } from './attendanceStatus';

const DATE = '2027-03-09';

function getStatus(checkIns: Partial<CheckIn>[], { isExcused = false, time = '20:00' } = {}) {
  const records = {
    checkIns: checkIns.map((fields) => buildShiftCheckIn(DATE, fields)),
    isExcused,
  };
  return getAttendanceStatus(getShift(DATE), records, 10, getInstantAt(time));
}

test.each<[string, string, Partial<CheckIn>]>([
  ['present', 'unflagged and undecided', {}],
  ['present', 'auto-closed and unflagged', { status: 'auto_closed' }],
  ['present', 'flagged and verified', { flags: ['low_accuracy'], status: 'verified' }],
  ['present', 'exactly lateThresholdMin after the start', { inAt: getInstantAt('08:10') }],
  ['late', 'more than lateThresholdMin after the start', { inAt: getInstantAt('08:11') }],
  ['pending', 'flagged and undecided', { flags: ['low_accuracy'] }],
  ['absent', 'rejected', { status: 'rejected' }],
])('is %s with a check-in that is %s', (expected, _description, fields) => {
  expect(getStatus([fields])).toBe(expected);
});

test('judges lateness by the first of several check-ins', () => {
  expect(getStatus([{ inAt: getInstantAt('12:30') }, {}])).toBe('present');
});

test('an excuse replaces an absence, but not a presence', () => {
  expect(getStatus([], { isExcused: true })).toBe('excused');
  expect(getStatus([{}], { isExcused: true })).toBe('present');
});

test.each([
  ['07:59', 'upcoming'],
  ['08:00', 'missing'],
  ['15:30', 'absent'],
])('with no check-in at %s, is %s', (time, expected) => {
  expect(getStatus([], { time })).toBe(expected);
});
