import {
  buildLectureSession,
  buildRotationContext,
  buildTap,
  checkInToShift,
  matchRefusal,
  OVERNIGHT_TIMES,
} from '@tests/support/checkInFixtures';
import { cohort, site, student } from '@tests/support/scheduleFixture';
import { parseLocalTime } from '@tests/support/testProgram';

import { calculateClosesAt } from './record';
import { requireLectureAccess, requireLectureWindow, requireShift } from './sessionRules';

describe('a rotation tap', () => {
  test.each([
    ['2027-03-09 02:00', {}, '2027-03-09'],
    ['2027-03-09 22:00', {}, '2027-03-09'],
    ['2027-03-10 00:30', OVERNIGHT_TIMES, '2027-03-09'],
    ['2027-03-10 07:00', OVERNIGHT_TIMES, '2027-03-09'],
    ['2027-03-10 07:01', OVERNIGHT_TIMES, '2027-03-10'],
    ['2027-03-09 22:29', { dailyStart: '00:30' }, '2027-03-09'],
    ['2027-03-09 22:30', { dailyStart: '00:30' }, '2027-03-10'],
    ['2027-03-10 07:00', { dailyEnd: '08:00' }, '2027-03-10'],
    ['2027-03-10 07:00', { dailyEnd: '08:00', weekdays: [2] }, '2027-03-09'],
  ])('at %s with %j belongs to the shift of %s', (time, rotation, expectedDate) => {
    const shift = requireShift(buildRotationContext(rotation), parseLocalTime(time));
    expect(shift.date).toBe(expectedDate);
  });

  test('after midnight joins the last overnight shift of the placement', () => {
    const context = buildRotationContext({ ...OVERNIGHT_TIMES, endDate: '2027-03-09' });
    expect(requireShift(context, parseLocalTime('2027-03-10 01:00')).date).toBe('2027-03-09');
  });

  test('on an unscheduled day is an extra day', () => {
    expect(checkInToShift(buildTap('2027-03-09 08:00'), { weekdays: [1] }).isExtraDay).toBe(true);
  });

  test.each([
    ['after the placement', { endDate: '2027-03-08' }],
    ['with no placement', { placements: [] }],
    ['on an archived rotation', { archived: true }],
  ])('%s is refused', (_name, rotation) => {
    expect(() => checkInToShift(buildTap('2027-03-09 08:00'), rotation)).toThrow(
      matchRefusal('outside_placement'),
    );
  });

  test.each([
    ['2027-03-09 08:00', {}, '2027-03-09 23:59'],
    ['2027-02-01 19:00', OVERNIGHT_TIMES, '2027-02-02 23:59'],
    ['2027-03-09 23:59', {}, '2027-03-10 23:59'],
  ])('at %s with %j has closesAt %s', (time, rotation, expected) => {
    expect(checkInToShift(buildTap(time), rotation).closesAt).toBe(parseLocalTime(expected));
  });

  test('takes its date and closesAt from the time zone of the site', () => {
    const context = {
      ...buildRotationContext(),
      site: { ...site, timeZone: 'America/Los_Angeles' },
    };
    const occurredAt = parseLocalTime('2027-03-10 01:00');
    const shift = requireShift(context, occurredAt);
    expect(shift.date).toBe('2027-03-09');
    expect(calculateClosesAt(shift, occurredAt)).toBe(Date.parse('2027-03-10T07:59:00Z'));
  });
});

describe('a lecture tap', () => {
  const session = buildLectureSession('2027-03-09 16:30');

  test.each(['2027-03-09 16:15', '2027-03-09 17:30'])('at %s is inside the window', (time) => {
    expect(() => requireLectureWindow(session, parseLocalTime(time))).not.toThrow();
  });

  test.each([
    ['2027-03-09 16:14', 'lecture_not_open', 'at 4:15 PM'],
    ['2027-03-08 16:30', 'lecture_not_open', 'on Tue, Mar 9, 4:15 PM'],
    ['2027-03-09 17:31', 'lecture_ended', '5:30 PM'],
  ])('at %s is refused as %s', (tapTime, reason, time) => {
    expect(() => requireLectureWindow(session, parseLocalTime(tapTime))).toThrow(
      matchRefusal(reason, { time }),
    );
  });

  test('is refused after the membership has ended', () => {
    const membership = { cohortId: cohort.id, startDate: '2027-01-01', endDate: '2027-03-08' };
    expect(() =>
      requireLectureAccess(session, { ...student, cohortMemberships: [membership] }),
    ).toThrow(matchRefusal('outside_cohort'));
  });

  test('is refused for a cancelled lecture', () => {
    expect(() => requireLectureAccess({ ...session, state: 'cancelled' }, student)).toThrow(
      matchRefusal('lecture_cancelled'),
    );
  });
});
