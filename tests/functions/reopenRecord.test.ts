import { buildAttempt, buildSbar } from '@dev/seed/factories';
import type { ReopenableType } from '@domain/callables/review';
import { reopenRecordHandler } from '@functions/handlers';

import { callHandler } from '../support/handlers';
import { buildShift, saveCheckIns, saveCorrectedCheckIn } from '../support/reviewScenario';
import { createTestProgram, saveDocuments, type TestProgram } from '../support/testProgram';
import {
  buildDecision,
  getMarchSummary,
  getStudentSkill,
  listProgramDocuments,
  NOW,
  submitAs,
} from './reviewSupport';
import { database, expectRefusal } from './support';

let testProgram: TestProgram;

beforeEach(async () => {
  testProgram = await createTestProgram(database);
});

function reopenTarget(targetType: ReopenableType, targetId: string) {
  const options = { database, caller: testProgram.coordinator, now: NOW };
  return callHandler(reopenRecordHandler, options, {
    targetType,
    targetId,
    reason: 'Wrong student',
  });
}

async function saveVerifiedAttempt() {
  const { student, skill, evaluator } = testProgram;
  const attempt = buildAttempt(student, { skillId: skill.id, date: '2027-03-09' });
  await saveDocuments(database, 'attempts', attempt);
  await submitAs(evaluator, buildDecision('attempt', attempt, { rating: 4 }));
  return attempt;
}

test('returns an attempt to the queue and recounts its skill', async () => {
  await saveVerifiedAttempt();
  const attempt = await saveVerifiedAttempt();
  await reopenTarget('attempt', attempt.id);
  expect(await database.get('attempts', attempt.id)).toMatchObject({ status: 'submitted' });
  expect(await getStudentSkill(testProgram)).toMatchObject({
    verifiedCount: 1,
    status: 'in_progress',
  });
});

test('marks the evaluation and its summary entry as reopened', async () => {
  await reopenTarget('attempt', (await saveVerifiedAttempt()).id);
  expect(await listProgramDocuments(testProgram, 'evaluations')).toMatchObject([
    { reopened: true },
  ]);
  expect(Object.values((await getMarchSummary(testProgram))?.evaluations ?? {})).toMatchObject([
    { reopened: true },
  ]);
});

test('appends the reason to the audit log', async () => {
  await reopenTarget('attempt', (await saveVerifiedAttempt()).id);
  expect(await listProgramDocuments(testProgram, 'auditEvents')).toContainEqual(
    expect.objectContaining({
      type: 'reopening',
      description: 'Reopened “IV insertion” for Maya Reyes: Wrong student',
    }),
  );
});

test('counts an attempt once when it is verified again', async () => {
  const attempt = await saveVerifiedAttempt();
  await reopenTarget('attempt', attempt.id);
  await submitAs(testProgram.evaluator, buildDecision('attempt', attempt, { rating: 3 }));
  expect(await getStudentSkill(testProgram)).toMatchObject({ verifiedCount: 1 });
});

test('returns a reviewed SBAR to the queue', async () => {
  const sbar = buildSbar(testProgram.student, { status: 'reviewed' });
  await saveDocuments(database, 'sbar', sbar);
  await reopenTarget('sbar', sbar.id);
  expect(await database.get('sbar', sbar.id)).toMatchObject({ status: 'submitted' });
});

test('stops a check-in from counting, and records why', async () => {
  const checkIn = buildShift(testProgram, '2027-03-09', { status: 'verified' });
  await saveCheckIns(database, checkIn);
  await reopenTarget('checkin', checkIn.id);
  expect(await database.get('checkins', checkIn.id)).toMatchObject({
    decidedBy: null,
    history: [{ type: 'reopened', note: 'Wrong student' }],
  });
  expect((await getMarchSummary(testProgram))?.checkIns[checkIn.id]?.status).toBe('closed');
});

test('marks the approval of a check-in’s correction as reopened', async () => {
  const checkIn = buildShift(testProgram, '2027-03-09', { status: 'auto_closed' });
  const correction = await saveCorrectedCheckIn(database, checkIn);
  await submitAs(testProgram.evaluator, buildDecision('correction', correction));
  await reopenTarget('checkin', checkIn.id);
  expect(await listProgramDocuments(testProgram, 'evaluations')).toMatchObject([
    { reopened: true },
  ]);
});

describe('refusals', () => {
  async function buildInput() {
    return { targetType: 'attempt', targetId: (await saveVerifiedAttempt()).id, reason: 'Mistake' };
  }

  test('refuses an evaluator', async () => {
    await expectRefusal(
      'wrong_role',
      reopenRecordHandler,
      { database, caller: testProgram.evaluator },
      await buildInput(),
    );
  });

  test('refuses another program’s coordinator', async () => {
    const { coordinator } = await createTestProgram(database);
    await expectRefusal(
      'not_found',
      reopenRecordHandler,
      { database, caller: coordinator },
      await buildInput(),
    );
  });

  test('refuses a blank reason', async () => {
    const input = { ...(await buildInput()), reason: ' ' };
    await expectRefusal(
      'invalid_input',
      reopenRecordHandler,
      { database, caller: testProgram.coordinator },
      input,
    );
  });

  test('refuses a record that is not verified', async () => {
    const input = await buildInput();
    await reopenTarget('attempt', input.targetId);
    await expectRefusal(
      'record_not_verified',
      reopenRecordHandler,
      { database, caller: testProgram.coordinator },
      input,
    );
  });
});
