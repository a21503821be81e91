import { parseLocalTime, TEST_TIME_ZONE } from '@tests/support/testProgram';

import type { CheckInEntry } from '../schemas/summaries';
import { hasCheckInOn } from './presence';

const NIGHT_SHIFT: CheckInEntry = {
  date: '2027-02-01',
  status: 'closed',
  durationMin: 720,
  siteType: 'clinical',
  sessionId: 'session',
  cohortId: 'cohort',
  kind: 'rotation',
  flagged: false,
  inAt: parseLocalTime('2027-02-01 19:00'),
  closesAt: parseLocalTime('2027-02-02 23:59'),
};

test.each([
  ['2027-02-01', true],
  ['2027-02-02', true],
  ['2027-02-03', false],
])('a night shift of 1 February covers %s: %s', (date, expected) => {
  expect(hasCheckInOn([NIGHT_SHIFT], date, TEST_TIME_ZONE)).toBe(expected);
});

test.each([{ status: 'rejected' }, { siteType: 'classroom' }] as const)(
  'ignores a check-in with %j',
  (fields) => {
    expect(hasCheckInOn([{ ...NIGHT_SHIFT, ...fields }], '2027-02-01', TEST_TIME_ZONE)).toBe(false);
  },
);
