import { program, rotation, site } from '@tests/support/scheduleFixture';
import { parseLocalTime } from '@tests/support/testProgram';

import { getRotationSession } from '../schedule/sessions';
import { findTimesViolation, resolveSessionTimes } from './sessionTimes';

function getShift(dailyStart: string, dailyEnd: string) {
  return getRotationSession({ ...rotation, dailyStart, dailyEnd }, '2027-02-01', site, program);
}

test.each([
  ['a day shift', '08:00', '15:30', '2027-02-01 07:55', '2027-02-01 15:40'],
  ['a night shift', '19:00', '07:00', '2027-02-01 19:00', '2027-02-02 07:10'],
  ['an arrival after midnight', '19:00', '07:00', '2027-02-02 00:30', '2027-02-02 07:00'],
  ['an early arrival before midnight', '00:30', '08:00', '2027-01-31 23:50', '2027-02-01 08:00'],
  ['times after the shift', '08:00', '15:30', '2027-02-01 17:00', '2027-02-01 20:00'],
])('resolves the dates of %s', (_name, dailyStart, dailyEnd, expectedIn, expectedOut) => {
  const session = getShift(dailyStart, dailyEnd);
  expect(resolveSessionTimes(session, expectedIn.slice(11), expectedOut.slice(11))).toEqual({
    inAt: parseLocalTime(expectedIn),
    outAt: parseLocalTime(expectedOut),
  });
});

test.each([
  ['2027-02-01 06:00', '2027-02-01 22:00', null],
  ['2027-02-01 06:00', '2027-02-01 22:01', 'attendance_times_invalid'],
  ['2027-02-01 08:00', '2027-02-01 08:00', 'attendance_times_invalid'],
  ['2027-01-25 08:00', '2027-01-25 15:30', 'attendance_times_off_session'],
  ['2027-02-01 20:00', '2027-02-01 23:00', 'attendance_times_in_future'],
])('at 22:30, %s to %s has violation %s', (inText, outText, expected) => {
  const times = { inAt: parseLocalTime(inText), outAt: parseLocalTime(outText) };
  const now = parseLocalTime('2027-02-01 22:30');
  expect(findTimesViolation(times, getShift('08:00', '15:30'), now)).toBe(expected);
});
