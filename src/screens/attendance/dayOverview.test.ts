import type { RosterEntry } from '@domain/attendance/roster';
import type { ShiftRoster } from '@domain/attendance/rotationDay';

import { getDayOverview } from './dayOverview';

const NOW = 100;

function buildRoster(status: RosterEntry['status'], startsAt: number, endsAt: number) {
  const session = { state: 'scheduled', startsAt, endsAt };
  return {
    entries: [{ status, session, checkIns: [], mainCheckIn: null }],
  } as unknown as ShiftRoster;
}

test('separates an absence from an ended shift from a student who is missing now', () => {
  const rosters = [buildRoster('absent', 0, 50), buildRoster('missing', 60, 200)];
  expect(getDayOverview(rosters, NOW)).toMatchObject({
    headline: '0 of 1 student on site now',
    detail: '1 missing · 1 absent earlier',
  });
});

test('says absent when every shift has ended', () => {
  expect(getDayOverview([buildRoster('absent', 0, 50)], NOW).detail).toBe('1 absent');
});
