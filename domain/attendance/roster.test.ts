import { buildCheckIn } from '@dev/seed/factories';
import {
  buildShiftCheckIn,
  buildStudent,
  classroom,
  lectureSession,
  program,
  rotation,
  site,
  student,
} from '@tests/support/scheduleFixture';
import { getInstantAt } from '@tests/support/testProgram';

import { getRotationSession } from '../schedule/sessions';
import type { CheckIn } from '../schemas/checkIns';
import type { User } from '../schemas/members';
import type { Rotation } from '../schemas/rotations';
import { buildRoster, listVerifiableCheckIns, sortByAttention } from './roster';
import { buildShiftRosters, countOnSite, listShifts } from './rotationDay';

const [an, jon, sam] = [buildStudent('An'), buildStudent('Jon'), buildStudent('Sam')];

function buildSources(members: User[], checkIns: CheckIn[]) {
  return { members, checkIns, excusedAbsences: [], lateThresholdMin: 10 };
}

describe('a lecture roster', () => {
  const checkIn = (owner: User, fields: Partial<CheckIn> = {}) =>
    buildCheckIn(owner, lectureSession, classroom, { status: 'open', ...fields });
  const listEntries = (members: User[], checkIns: CheckIn[], time: string) =>
    buildRoster(lectureSession, null, buildSources(members, checkIns), getInstantAt(time));

  test('orders flagged, late and missing students before present ones', () => {
    const checkIns = [
      checkIn(an),
      checkIn(jon, { inAt: getInstantAt('16:48') }),
      checkIn(sam, { flags: ['low_accuracy'] }),
    ];
    const entries = sortByAttention(listEntries([an, jon, student, sam], checkIns, '17:00'));
    expect(entries.map((entry) => `${entry.student.name} ${entry.status}`)).toEqual([
      'Sam pending',
      'Jon late',
      'Maya Reyes missing',
      'An present',
    ]);
  });

  test('lists someone outside the cohort only if they checked in', () => {
    const members = [an, jon].map((member) => ({ ...member, cohortMemberships: [] }));
    const entries = listEntries(members, [checkIn(jon)], '17:00');
    expect(entries.map((entry) => entry.student.name)).toEqual(['Jon']);
  });

  test('verifies in bulk only the unflagged check-ins that arrived promptly', () => {
    const checkIns = [
      checkIn(an),
      checkIn(jon, { flags: ['low_accuracy'] }),
      checkIn(sam, { receivedAt: getInstantAt('17:00') }),
    ];
    const verifiable = listVerifiableCheckIns(listEntries([an, jon, sam], checkIns, '17:30'));
    expect(verifiable.map(({ studentId }) => studentId)).toEqual([an.id]);
  });
});

describe('the shifts of a day', () => {
  function countAt(time: string, shown: Rotation, checkIns: CheckIn[]) {
    const shifts = listShifts({ program, sites: [site], rotations: [shown] }, '2027-03-09', true);
    const rosters = buildShiftRosters(
      shifts,
      buildSources([student, jon], checkIns),
      getInstantAt(time),
    );
    return countOnSite(
      rosters.flatMap((roster) => roster.entries),
      getInstantAt(time),
    );
  }

  test('count a student who is still on last night’s shift', () => {
    const nights = { ...rotation, weekdays: [1], dailyStart: '19:00', dailyEnd: '07:00' };
    const session = getRotationSession(nights, '2027-03-08', site, program);
    const checkIns = [buildCheckIn(student, session, site, { status: 'open' })];
    expect(countAt('03:00', nights, checkIns)).toMatchObject({
      onSiteCount: 1,
      dueCount: 2,
      missingCount: 1,
    });
  });

  test('count only those who came on a flexible schedule', () => {
    const checkIns = [buildShiftCheckIn('2027-03-09', { status: 'open' })];
    expect(countAt('10:00', { ...rotation, weekdays: [] }, checkIns)).toMatchObject({
      onSiteCount: 1,
      dueCount: 1,
    });
  });

  test('count nobody as missing on a cancelled day', () => {
    const cancelled = { ...rotation, cancelledDates: ['2027-03-09'] };
    expect(countAt('10:00', cancelled, [])).toMatchObject({ dueCount: 0, missingCount: 0 });
  });
});
