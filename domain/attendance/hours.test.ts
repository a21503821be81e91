import { buildCheckIn } from '@dev/seed/factories';
import {
  buildShiftCheckIn,
  classroom,
  cohort,
  lectureSession,
  site,
  student,
} from '@tests/support/scheduleFixture';
import { parseLocalTime } from '@tests/support/testProgram';

import type { CheckIn } from '../schemas/checkIns';
import { formatHours } from '../time/format';
import { calculateHourTotals } from './hours';
import { filterTermCheckIns } from './term';

const DATE = '2027-03-09';

function calculateTotals(checkIns: CheckIn[], cancelledLectureIds: string[] = []) {
  const now = parseLocalTime('2027-04-01 12:00');
  return calculateHourTotals(checkIns, new Set(cancelledLectureIds), now);
}

test('three shifts of 440 minutes are 22.0 h', () => {
  const shift = buildShiftCheckIn(DATE, { status: 'verified', durationMin: 440 });
  expect(formatHours(calculateTotals([shift, shift, shift]).verifiedMinutes)).toBe('22.0');
});

test('counts closed check-ins as pending, and rejected or auto-closed ones not at all', () => {
  const statuses = ['verified', 'closed', 'rejected', 'auto_closed', 'open'] as const;
  const checkIns = statuses.map((status) => buildShiftCheckIn(DATE, { status }));
  expect(calculateTotals(checkIns)).toMatchObject({ verifiedMinutes: 450, pendingMinutes: 450 });
});

test('reports classroom time apart from verifiedMinutes', () => {
  const totals = calculateTotals([
    buildShiftCheckIn(DATE, { status: 'verified', siteType: 'lab' }),
    buildCheckIn(student, lectureSession, classroom, { status: 'verified' }),
  ]);
  expect(totals.verifiedMinutes).toBe(450);
  expect(totals.verifiedMinutesBySiteType).toMatchObject({ lab: 450, classroom: 60 });
});

test('closes an open lecture check-in at its end, however late the scheduled function runs', () => {
  const checkIn = buildCheckIn(student, lectureSession, site, { status: 'open' });
  expect(calculateTotals([checkIn]).pendingMinutes).toBe(60);
});

test('leaves out a cancelled lecture', () => {
  const checkIn = buildCheckIn(student, lectureSession, site, { status: 'verified' });
  expect(calculateTotals([checkIn], [lectureSession.id]).verifiedMinutes).toBe(0);
});

test('the term is the cohort’s own check-ins, from its first date through its last', () => {
  const checkIns = [
    ...['2026-12-31', '2027-01-01', '2027-12-31', '2028-01-01'].map((date) =>
      buildShiftCheckIn(date),
    ),
    buildShiftCheckIn(DATE, { cohortId: 'other' }),
  ];
  expect(filterTermCheckIns(checkIns, cohort).map(({ date }) => date)).toEqual([
    '2027-01-01',
    '2027-12-31',
  ]);
});
