import { buildCheckIn, buildLecture } from '@dev/seed/factories';
import { movePositionNorth } from '@dev/settings';
import { hasPendingCorrection } from '@domain/checkIn/history';
import { getLectureSession } from '@domain/schedule/sessions';
import type { CheckIn } from '@domain/schemas/checkIns';

import {
  buildCorrection,
  buildShift,
  saveCheckIns,
  saveCorrectedCheckIn,
} from '../support/reviewScenario';
import {
  createTestProgram,
  parseLocalTime,
  saveDocuments,
  type TestProgram,
} from '../support/testProgram';
import {
  buildDecision,
  expectItemRefusal,
  getMarchSummary,
  listProgramDocuments,
  submitAs,
} from './reviewSupport';
import { database } from './support';

const RETURN = { decision: 'return', comment: 'You weren’t on the unit.' } as const;
let testProgram: TestProgram;

beforeEach(async () => {
  testProgram = await createTestProgram(database);
});

async function saveShift(fields: Partial<CheckIn> = {}, date = '2027-03-09') {
  const checkIn = buildShift(testProgram, date, fields);
  await saveCheckIns(database, checkIn);
  return checkIn;
}

/** A check-in to a 16:00 to 17:00 lecture on 9 March. */
async function saveLectureCheckIn(fields: Partial<CheckIn> = {}) {
  const { cohort, classroom, program, student } = testProgram;
  const lecture = buildLecture(cohort, {
    siteId: classroom.id,
    startsAt: parseLocalTime('2027-03-09 16:00'),
  });
  const checkIn = buildCheckIn(
    student,
    getLectureSession(lecture, classroom, program),
    classroom,
    fields,
  );
  await saveCheckIns(database, checkIn);
  return checkIn;
}

function buildAdjustment(outTime: string) {
  const [inAt, outAt] = [parseLocalTime('2027-03-09 08:00'), parseLocalTime(outTime)];
  return { adjustedTimes: { inAt, outAt, reason: 'Left earlier' } };
}

describe('deciding a check-in', () => {
  test('verifies the record and its summary entry, as history and not feedback', async () => {
    const checkIn = await saveShift();
    await submitAs(testProgram.evaluator, buildDecision('checkin', checkIn));
    expect(await database.get('checkins', checkIn.id)).toMatchObject({
      status: 'verified',
      decidedBy: { name: 'Dana Okafor' },
      history: [{ type: 'verified' }],
    });
    expect((await getMarchSummary(testProgram))?.checkIns[checkIn.id]).toMatchObject({
      status: 'verified',
      durationMin: 450,
    });
    expect(await listProgramDocuments(testProgram, 'evaluations')).toMatchObject([
      { isFeedback: false },
    ]);
  });

  test('rejects a returned check-in', async () => {
    const checkIn = await saveShift({ flags: ['out_of_radius'] });
    await submitAs(testProgram.evaluator, buildDecision('checkin', checkIn, RETURN));
    expect(await database.get('checkins', checkIn.id)).toMatchObject({ status: 'rejected' });
  });

  test('reports each item of a bulk request in order', async () => {
    const checkIns = [
      await saveShift({}, '2027-03-07'),
      await saveShift(
        { status: 'verified', decidedBy: { id: 'rosa', name: 'Rosa Lind' } },
        '2027-03-08',
      ),
      await saveShift(),
      await saveShift({ status: 'open' }, '2027-03-10'),
    ];
    expect(
      await submitAs(
        testProgram.evaluator,
        ...checkIns.map((checkIn) => buildDecision('checkin', checkIn)),
      ),
    ).toEqual([
      null,
      { reason: 'already_decided', parameters: { name: 'Rosa Lind', verb: 'verified' } },
      null,
      { reason: 'student_still_checked_in', parameters: {} },
    ]);
  });

  test('verifies an expired lecture check-in that is still stored as open', async () => {
    const checkIn = await saveLectureCheckIn({ status: 'open' });
    await submitAs(testProgram.coordinator, buildDecision('checkin', checkIn));
    expect(await database.get('checkins', checkIn.id)).toMatchObject({
      status: 'verified',
      durationMin: 60,
    });
  });

  test('refuses to verify an expired shift without times', async () => {
    const checkIn = await saveShift({ status: 'open' });
    await expectItemRefusal(
      'check_out_time_required',
      testProgram.evaluator,
      buildDecision('checkin', checkIn),
    );
  });

  test('refuses an evaluator for a lecture', async () => {
    await expectItemRefusal(
      'not_session_evaluator',
      testProgram.evaluator,
      buildDecision('checkin', await saveLectureCheckIn()),
    );
  });

  test('refuses the student’s evaluator from another rotation', async () => {
    await saveDocuments(database, 'rotations', { ...testProgram.rotation, evaluatorIds: [] });
    await expectItemRefusal(
      'not_session_evaluator',
      testProgram.evaluator,
      buildDecision('checkin', await saveShift()),
    );
  });

  test('refuses a check-in that has a pending correction', async () => {
    const checkIn = buildShift(testProgram, '2027-03-09');
    await saveCorrectedCheckIn(database, checkIn);
    await expectItemRefusal(
      'correction_awaiting_review',
      testProgram.evaluator,
      buildDecision('checkin', checkIn),
    );
  });
});

describe('adjusting times', () => {
  test('replaces the duration, and keeps the reason and the previous times', async () => {
    const checkIn = await saveShift();
    await submitAs(
      testProgram.evaluator,
      buildDecision('checkin', checkIn, buildAdjustment('2027-03-09 14:00')),
    );
    expect(await database.get('checkins', checkIn.id)).toMatchObject({
      durationMin: 360,
      history: [
        {
          type: 'adjusted',
          note: 'Left earlier',
          previousTimes: { outAt: parseLocalTime('2027-03-09 15:30') },
        },
        { type: 'verified' },
      ],
    });
  });

  test('verifies a shift that has no check-out', async () => {
    const checkIn = await saveShift({ status: 'auto_closed' });
    await submitAs(
      testProgram.evaluator,
      buildDecision('checkin', checkIn, buildAdjustment('2027-03-09 15:30')),
    );
    expect(await database.get('checkins', checkIn.id)).toMatchObject({
      status: 'verified',
      durationMin: 450,
    });
  });

  test.each([
    ['2027-03-09 07:00', 'attendance_times_invalid'],
    ['2027-03-10 00:01', 'attendance_times_invalid'],
    ['2027-03-09 16:01', 'overlapping_check_in'],
  ] as const)('refuses a check-out at %s with %s', async (outTime, reason) => {
    await saveLectureCheckIn();
    await expectItemRefusal(
      reason,
      testProgram.evaluator,
      buildDecision('checkin', await saveShift(), buildAdjustment(outTime)),
    );
  });
});

describe('deciding a correction', () => {
  test.each(['auto_closed', 'rejected'] as const)(
    'approval verifies a check-in that is %s',
    async (status) => {
      const checkIn = buildShift(testProgram, '2027-03-09', { status });
      const correction = await saveCorrectedCheckIn(database, checkIn, {
        proposedOutAt: parseLocalTime('2027-03-09 15:00'),
      });
      await submitAs(testProgram.evaluator, buildDecision('correction', correction));
      expect(await database.get('checkins', checkIn.id)).toMatchObject({
        status: 'verified',
        durationMin: 420,
      });
      expect(await database.get('corrections', correction.id)).toMatchObject({
        status: 'approved',
      });
    },
  );

  test('approval creates the check-in of a refused tap', async () => {
    const position = movePositionNorth(testProgram.site, 40);
    const correction = buildCorrection(buildShift(testProgram, '2027-03-09'), {
      checkInId: null,
      position,
    });
    await saveDocuments(database, 'corrections', correction);
    await submitAs(testProgram.evaluator, buildDecision('correction', correction));
    const checkIns = await listProgramDocuments(testProgram, 'checkins');
    expect(checkIns).toMatchObject([{ status: 'verified', durationMin: 450, distanceM: 40 }]);
    expect(await database.get('corrections', correction.id)).toMatchObject({
      checkInId: checkIns[0]?.id,
    });
  });

  test('approval uses adjusted times in place of the proposed ones', async () => {
    const checkIn = buildShift(testProgram, '2027-03-09', { status: 'auto_closed' });
    const correction = await saveCorrectedCheckIn(database, checkIn);
    await submitAs(
      testProgram.evaluator,
      buildDecision('correction', correction, buildAdjustment('2027-03-09 12:00')),
    );
    expect(await database.get('checkins', checkIn.id)).toMatchObject({ durationMin: 240 });
  });

  test('approval is refused when the proposed times overlap another check-in', async () => {
    await saveLectureCheckIn();
    const correction = await saveCorrectedCheckIn(database, buildShift(testProgram, '2027-03-09'), {
      proposedOutAt: parseLocalTime('2027-03-09 18:00'),
    });
    await expectItemRefusal(
      'overlapping_check_in',
      testProgram.evaluator,
      buildDecision('correction', correction),
    );
  });

  test('a return leaves the check-in’s status, and ends the pending correction', async () => {
    const checkIn = buildShift(testProgram, '2027-03-09', { status: 'auto_closed' });
    const correction = await saveCorrectedCheckIn(database, checkIn);
    await submitAs(testProgram.evaluator, buildDecision('correction', correction, RETURN));
    const stored = await database.get('checkins', checkIn.id);
    expect(stored && [stored.status, hasPendingCorrection(stored)]).toEqual(['auto_closed', false]);
    expect(await database.get('corrections', correction.id)).toMatchObject({ status: 'returned' });
  });

  test('a second decision is refused', async () => {
    const correction = await saveCorrectedCheckIn(database, buildShift(testProgram, '2027-03-09'));
    await submitAs(testProgram.evaluator, buildDecision('correction', correction, RETURN));
    await expectItemRefusal(
      'already_decided',
      testProgram.coordinator,
      buildDecision('correction', correction),
    );
  });
});
