import { parseLocalTime, TEST_TIME_ZONE } from '@tests/support/testProgram';

import { findDayCheckIn } from './defaults';

const NOW = parseLocalTime('2027-03-09 09:00');

function buildShift(inTime: string, outTime: string | null) {
  const inAt = parseLocalTime(inTime);
  return {
    kind: 'rotation',
    status: outTime ? 'closed' : 'open',
    inAt,
    outAt: outTime ? parseLocalTime(outTime) : null,
    closesAt: parseLocalTime(`${inTime.slice(0, 10)} 23:59`),
    timeZone: TEST_TIME_ZONE,
  } as const;
}

test('returns an overnight shift that ended today', () => {
  const shift = buildShift('2027-03-08 19:00', '2027-03-09 07:00');
  expect(findDayCheckIn([shift], NOW)).toBe(shift);
});

test('returns the latest of two shifts', () => {
  const open = buildShift('2027-03-09 08:00', null);
  expect(findDayCheckIn([open, buildShift('2027-03-09 05:00', '2027-03-09 07:00')], NOW)).toBe(
    open,
  );
});

test.each([
  ['a shift that ended yesterday', buildShift('2027-03-08 08:00', '2027-03-08 15:00')],
  ['an open shift after its closesAt', buildShift('2027-03-08 08:00', null)],
  ['a lecture', { ...buildShift('2027-03-09 08:00', null), kind: 'lecture' } as const],
])('ignores %s', (_, checkIn) => {
  expect(findDayCheckIn([checkIn], NOW)).toBeNull();
});
