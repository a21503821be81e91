import {
  buildActivity,
  buildAttempt,
  buildCheckIn,
  buildLecture,
  buildSbar,
} from '@dev/seed/factories';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { buildCorrection, buildShift } from '@tests/support/reviewScenario';
import { createTestProgram, parseLocalTime, type TestProgram } from '@tests/support/testProgram';

import { getLectureSession } from '../schedule/sessions';
import type { CheckIn } from '../schemas/checkIns';
import type { User } from '../schemas/members';
import { buildReviewQueue, findNextItem, type QueueSources } from './queue';

const NOW = parseLocalTime('2027-03-10 12:00');
let testProgram: TestProgram;

beforeEach(async () => {
  testProgram = await createTestProgram(new InMemoryDatabase());
});

function buildQueue(sources: Partial<QueueSources>, educator: User = testProgram.evaluator) {
  const { student, rotation } = testProgram;
  const empty = {
    checkIns: [],
    corrections: [],
    attempts: [],
    activities: [],
    sbars: [],
    cancelledLectures: [],
  };
  return buildReviewQueue(
    educator,
    { ...empty, members: [student], rotations: [rotation], ...sources },
    NOW,
  );
}

function buildLectureCheckIn(fields: Partial<CheckIn> = {}) {
  const { cohort, classroom, program, student } = testProgram;
  const lecture = buildLecture(cohort, {
    siteId: classroom.id,
    startsAt: parseLocalTime('2027-03-09 09:00'),
  });
  return buildCheckIn(student, getLectureSession(lecture, classroom, program), classroom, fields);
}

describe('buildReviewQueue', () => {
  test('orders items of every type oldest first', () => {
    const { student, skill, site } = testProgram;
    const { items } = buildQueue({
      checkIns: [buildShift(testProgram, '2027-03-08', { flags: ['low_accuracy'] })],
      attempts: [
        buildAttempt(student, {
          skillId: skill.id,
          submittedAt: parseLocalTime('2027-03-09 10:00'),
        }),
      ],
      activities: [
        buildActivity(student, {
          siteId: site.id,
          submittedAt: parseLocalTime('2027-03-07 10:00'),
        }),
      ],
      sbars: [buildSbar(student, { submittedAt: parseLocalTime('2027-03-08 10:00') })],
    });
    expect(items.map(({ type }) => type)).toEqual(['activity', 'sbar', 'checkin', 'attempt']);
  });

  test('puts an unflagged closed shift only in the bulk list', () => {
    const queue = buildQueue({ checkIns: [buildShift(testProgram, '2027-03-08')] });
    expect([queue.items.length, queue.bulkItems.rotation.length]).toEqual([0, 1]);
  });

  test('lists a check-in with a pending correction once, as the correction', () => {
    const checkIn = buildShift(testProgram, '2027-03-08', { flags: ['out_of_radius'] });
    const { items } = buildQueue({ checkIns: [checkIn], corrections: [buildCorrection(checkIn)] });
    expect(items.map(({ type }) => type)).toEqual(['correction']);
  });

  test('omits a flagged check-in that is still open, and counts its student as on site', () => {
    const checkIn = buildShift(testProgram, '2027-03-10', {
      status: 'open',
      flags: ['no_position'],
    });
    const queue = buildQueue({ checkIns: [checkIn] });
    expect([queue.items.length, queue.onSiteStudentIds.size]).toEqual([0, 1]);
  });

  test('lists a flagged open check-in once it has expired', () => {
    const checkIn = buildShift(testProgram, '2027-03-08', {
      status: 'open',
      flags: ['no_position'],
    });
    expect(buildQueue({ checkIns: [checkIn] }).items).toMatchObject([
      { record: { status: 'auto_closed' } },
    ]);
  });

  test('omits an unflagged shift with no check-out', () => {
    const queue = buildQueue({
      checkIns: [buildShift(testProgram, '2027-03-08', { status: 'open' })],
    });
    expect([queue.items.length, queue.bulkItems.rotation.length]).toEqual([0, 0]);
  });

  test('omits a check-in of a rotation that the evaluator is not on', () => {
    const checkIn = buildShift(testProgram, '2027-03-08', { rotationId: 'other' });
    expect(buildQueue({ checkIns: [checkIn] }).bulkItems.rotation).toEqual([]);
  });

  test('gives an expired lecture check-in to the coordinator and not to the evaluator', () => {
    const sources = { checkIns: [buildLectureCheckIn({ status: 'open' })] };
    expect(buildQueue(sources, testProgram.coordinator).bulkItems.lecture).toMatchObject([
      { record: { durationMin: 60 } },
    ]);
    expect(buildQueue(sources).bulkItems.lecture).toEqual([]);
  });

  test('omits the check-ins of a cancelled lecture', () => {
    const checkIn = buildLectureCheckIn();
    const sources = { checkIns: [checkIn], cancelledLectures: [{ id: checkIn.sessionId }] };
    expect(buildQueue(sources, testProgram.coordinator).bulkItems.lecture).toEqual([]);
  });

  test.each([
    ['the evaluator’s placement covers', '2027-01-31', 1],
    ['only another evaluator’s placement covers', '2027-02-01', 0],
    ['no placement covers', '2027-03-01', 1],
  ])('routes a form whose date %s', (_, date, expectedCount) => {
    const { student, rotation } = testProgram;
    const january = { startDate: '2027-01-01', endDate: '2027-01-31' };
    const february = { startDate: '2027-02-01', endDate: '2027-02-28' };
    const { items } = buildQueue({
      sbars: [buildSbar(student, { date })],
      members: [{ ...student, supervisedRanges: [january, february] }],
      rotations: [{ ...rotation, placements: [{ studentId: student.id, ...january }] }],
    });
    expect(items).toHaveLength(expectedCount);
  });
});

describe('findNextItem', () => {
  test.each([
    [['a', 'b', 'c'], 'b', 'c'],
    [['a', 'b', 'c'], 'c', 'a'],
    [['a', 'c'], 'b', 'a'],
    [['a'], 'a', undefined],
  ])('in %j after %s finds %s', (ids, currentId, expectedId) => {
    const { items } = buildQueue({
      sbars: ids.map((id) => buildSbar(testProgram.student, { id })),
    });
    expect(findNextItem(items, currentId)?.record.id).toBe(expectedId);
  });
});
