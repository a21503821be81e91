import { movePositionNorth } from '@dev/settings';
import {
  buildLectureSession,
  buildTap,
  checkInToLecture,
  checkInToShift,
  checkOut,
  matchRefusal,
  OVERNIGHT_TIMES,
} from '@tests/support/checkInFixtures';
import { site } from '@tests/support/scheduleFixture';
import { parseLocalTime } from '@tests/support/testProgram';

import { describeFlag } from './flagText';
import { closeIfExpired, setCheckInTimes } from './record';
import { requireNoConflict } from './taps';

const MORNING = '2027-03-09 08:00';
const MORNING_AT = parseLocalTime(MORNING);
const nearby = movePositionNorth(site, 30);
const open = checkInToShift(buildTap(MORNING));

describe('a check-in', () => {
  test.each([
    ['at the radius', { position: movePositionNorth(site, 100) }, []],
    ['1 m outside the radius', { position: movePositionNorth(site, 101) }, ['out_of_radius']],
    ['without a position', { position: null }, ['no_position']],
    ['with accuracyM 100', { position: { ...nearby, accuracyM: 100 } }, []],
    ['with accuracyM 101', { position: { ...nearby, accuracyM: 101 } }, ['low_accuracy']],
    ['with unknown accuracy', { position: { ...nearby, accuracyM: null } }, ['low_accuracy']],
    ['with negative accuracy', { position: { ...nearby, accuracyM: -1 } }, ['low_accuracy']],
    ['with a mocked position', { position: { ...nearby, mocked: true } }, ['mocked_location']],
    ['with sentAt 5 minutes behind', { sentAt: MORNING_AT - 300_000 }, []],
    ['with sentAt over 5 minutes behind', { sentAt: MORNING_AT - 300_001 }, ['clock_skew']],
    ['with sentAt over 5 minutes ahead', { sentAt: MORNING_AT + 300_001 }, ['clock_skew']],
    ['with occurredAt over 5 minutes ahead', { occurredAt: MORNING_AT + 300_001 }, ['clock_skew']],
    ['sent hours later', { sentAt: MORNING_AT + 9e6, receivedAt: MORNING_AT + 9e6 }, []],
  ])('%s has the expected flags', (_name, fields, flags) => {
    const checkIn = checkInToShift(buildTap(MORNING, fields), {}, 'Weak signal');
    expect(checkIn).toMatchObject({ flags, flagged: flags.length > 0 });
  });

  test('is refused outside the radius without a reason', () => {
    const tap = buildTap(MORNING, { position: movePositionNorth(site, 800) });
    expect(() => checkInToShift(tap)).toThrow(matchRefusal('out_of_radius', { distance: '800 m' }));
  });

  test('is refused without a position or a reason', () => {
    const tap = buildTap(MORNING, { position: null });
    expect(() => checkInToShift(tap)).toThrow(matchRefusal('no_position'));
  });

  test('drops the reason when nothing is flagged', () => {
    expect(checkInToShift(buildTap(MORNING), {}, 'Weak signal').flagReason).toBeNull();
  });

  test('explains clock skew with both times', () => {
    const checkIn = checkInToShift(buildTap(MORNING, { receivedAt: MORNING_AT + 3_600_000 }));
    expect(describeFlag('clock_skew', checkIn)).toContain(
      'Tue, Mar 9, 8:00 AM by the phone, and received Tue, Mar 9, 9:00 AM',
    );
  });
});

describe('a check-out', () => {
  test.each([
    ['2027-03-09 08:00', '2027-03-09 15:30', {}, 450, '2027-03-09'],
    ['2027-02-01 19:00', '2027-02-02 07:10', OVERNIGHT_TIMES, 730, '2027-02-01'],
    ['2027-03-13 19:00', '2027-03-14 07:00', OVERNIGHT_TIMES, 660, '2027-03-13'],
    ['2027-11-06 19:00', '2027-11-07 07:00', OVERNIGHT_TIMES, 780, '2027-11-06'],
    ['2027-03-09 06:00', '2027-03-09 22:00', {}, 960, '2027-03-09'],
  ])('from %s to %s has the elapsed duration', (inTime, outTime, rotation, durationMin, date) => {
    const closed = checkOut(checkInToShift(buildTap(inTime), rotation), outTime);
    expect(closed).toMatchObject({ status: 'closed', durationMin, date, flags: [] });
  });

  test('rounds the duration down to the minute', () => {
    expect(checkOut(open, MORNING, { occurredAt: MORNING_AT + 119_999 }).durationMin).toBe(1);
  });

  test('caps and flags a duration over 16 hours', () => {
    const closed = checkOut(checkInToShift(buildTap('2027-03-09 06:00')), '2027-03-09 22:01');
    expect(closed).toMatchObject({ durationMin: 960, flags: ['over_16_hours'], flagged: true });
  });

  test('loses the 16-hour flag when the times are shortened', () => {
    const closed = checkOut(checkInToShift(buildTap('2027-03-09 06:00')), '2027-03-09 23:00');
    const adjusted = setCheckInTimes(closed, MORNING_AT, MORNING_AT + 3_600_000);
    expect(adjusted).toMatchObject({ durationMin: 60, flags: [], flagged: false });
  });

  test.each([
    ['500 m outside the radius', movePositionNorth(site, 600), []],
    ['501 m outside the radius', movePositionNorth(site, 601), ['check_out_location_invalid']],
    ['without a position', null, ['check_out_location_invalid']],
  ])('%s has the expected flags', (_name, position, flags) => {
    expect(checkOut(open, '2027-03-09 15:30', { position }).flags).toEqual(flags);
  });

  test('of a lecture needs no position', () => {
    const lecture = checkInToLecture(buildTap('2027-03-09 09:00'));
    expect(checkOut(lecture, '2027-03-09 09:40', { position: null })).toMatchObject({
      durationMin: 40,
      flags: [],
    });
  });

  test('before its check-in is refused', () => {
    expect(() => checkOut(open, '2027-03-09 07:59')).toThrow(
      matchRefusal('check_out_before_check_in'),
    );
  });

  test('at closesAt is refused', () => {
    expect(() => checkOut(open, '2027-03-09 23:59')).toThrow(matchRefusal('check_in_auto_closed'));
  });

  test('stamped before closesAt replaces auto_closed', () => {
    const autoClosed = closeIfExpired(open, open.closesAt);
    expect(checkOut(autoClosed, '2027-03-09 15:30').status).toBe('closed');
  });

  test('stamped before the end of a lecture replaces the automatic outAt', () => {
    const lecture = checkInToLecture(buildTap('2027-03-09 09:00'));
    const ended = closeIfExpired(lecture, lecture.closesAt);
    expect(checkOut(ended, '2027-03-09 09:30').durationMin).toBe(30);
  });

  test('is refused once an evaluator has decided', () => {
    expect(() => checkOut({ ...open, status: 'rejected' }, '2027-03-09 15:30')).toThrow(
      matchRefusal('check_in_already_decided'),
    );
  });
});

describe('a new check-in', () => {
  const closed = checkOut(open, '2027-03-09 12:00');
  const checkInAt = (time: string) => ({ ...checkInToShift(buildTap(time)), id: 'new' });

  test('may touch an earlier one', () => {
    expect(() => requireNoConflict(checkInAt('2027-03-09 12:00'), [closed])).not.toThrow();
  });

  test('is refused inside an earlier one', () => {
    expect(() => requireNoConflict(checkInAt('2027-03-09 11:59'), [closed])).toThrow(
      matchRefusal('overlapping_check_in'),
    );
  });

  test('may overlap a rejected one', () => {
    const rejected = { ...closed, status: 'rejected' as const };
    expect(() => requireNoConflict(checkInAt('2027-03-09 10:00'), [rejected])).not.toThrow();
  });

  test('is refused while another is open', () => {
    expect(() => requireNoConflict(checkInAt('2027-03-09 16:00'), [open])).toThrow(
      matchRefusal('already_checked_in'),
    );
  });

  test('is refused for a lecture that was already attended', () => {
    const session = buildLectureSession('2027-03-09 09:00');
    const first = checkInToLecture(buildTap('2027-03-09 09:00'), session);
    const second = checkInToLecture(buildTap('2027-03-09 09:30'), session);
    expect(() => requireNoConflict(second, [checkOut(first, '2027-03-09 09:10')])).toThrow(
      matchRefusal('lecture_already_attended'),
    );
  });
});
