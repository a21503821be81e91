import { buildActivity, buildAttempt, buildSbar, createRandomId } from '@dev/seed/factories';
import type { Observation } from '@domain/callables/review';
import type { Attempt } from '@domain/schemas/records';
import { submitEvaluationsHandler } from '@functions/handlers';

import { createTestProgram, saveDocuments, type TestProgram } from '../support/testProgram';
import {
  buildDecision,
  expectItemRefusal,
  getMarchSummary,
  getStudentSkill,
  listProgramDocuments,
  submitAs,
} from './reviewSupport';
import { database, expectRefusal } from './support';

const COMPETENT = { rating: 3 } as const;
let testProgram: TestProgram;

beforeEach(async () => {
  testProgram = await createTestProgram(database);
});

async function saveAttempt(fields: Partial<Attempt> = {}) {
  const { student, skill } = testProgram;
  const attempt = buildAttempt(student, { skillId: skill.id, date: '2027-03-09', ...fields });
  await saveDocuments(database, 'attempts', attempt);
  return attempt;
}

describe('deciding a form', () => {
  test('writes the attempt, evaluation, count, summary entry and audit event', async () => {
    const attempt = await saveAttempt();
    const evaluation = buildDecision('attempt', attempt, COMPETENT);
    expect(await submitAs(testProgram.evaluator, evaluation)).toEqual([null]);

    expect(await database.get('attempts', attempt.id)).toMatchObject({ status: 'verified' });
    expect(await database.get('evaluations', evaluation.id)).toMatchObject({
      targetTitle: 'IV insertion',
      evaluatorName: 'Dana Okafor',
      isFeedback: true,
      readAt: null,
    });
    expect(await getStudentSkill(testProgram)).toMatchObject({
      verifiedCount: 1,
      status: 'in_progress',
    });
    expect((await getMarchSummary(testProgram))?.evaluations[evaluation.id]).toMatchObject({
      rating: 3,
      setting: 'clinical',
    });
    expect(await listProgramDocuments(testProgram, 'auditEvents')).toMatchObject([
      { type: 'decision', description: 'Verified “IV insertion” for Maya Reyes.' },
    ]);
  });

  test('completes the skill when two attempts are verified at once', async () => {
    const attempts = [await saveAttempt(), await saveAttempt()];
    await Promise.all(
      attempts.map((attempt) =>
        submitAs(testProgram.evaluator, buildDecision('attempt', attempt, COMPETENT)),
      ),
    );
    expect(await getStudentSkill(testProgram)).toMatchObject({
      verifiedCount: 2,
      status: 'complete',
    });
  });

  test('does not count a lab attempt toward a clinicalOnly skill', async () => {
    await saveDocuments(database, 'skills', { ...testProgram.skill, clinicalOnly: true });
    const attempt = await saveAttempt({ setting: 'lab' });
    await submitAs(testProgram.evaluator, buildDecision('attempt', attempt, COMPETENT));
    expect(await getStudentSkill(testProgram)).toBeNull();
  });

  test('returns an attempt without counting it', async () => {
    const attempt = await saveAttempt();
    const fields = { decision: 'return', rating: 2, comment: 'Anchor the vein.' } as const;
    await submitAs(testProgram.evaluator, buildDecision('attempt', attempt, fields));
    expect(await database.get('attempts', attempt.id)).toMatchObject({ status: 'returned' });
    expect(await getStudentSkill(testProgram)).toBeNull();
  });

  test('marks a verified SBAR as reviewed', async () => {
    const sbar = buildSbar(testProgram.student);
    await saveDocuments(database, 'sbar', sbar);
    await submitAs(testProgram.coordinator, buildDecision('sbar', sbar, COMPETENT));
    expect(await database.get('sbar', sbar.id)).toMatchObject({ status: 'reviewed' });
  });

  test('records an activity’s linked skill as evidence, not as an attempt', async () => {
    const { student, site, skill, evaluator } = testProgram;
    const activity = buildActivity(student, { siteId: site.id, skillIds: [skill.id] });
    await saveDocuments(database, 'activities', activity);
    await submitAs(evaluator, buildDecision('activity', activity, COMPETENT));
    expect(await listProgramDocuments(testProgram, 'evaluations')).toMatchObject([
      { skillIds: [skill.id], ageGroup: 'adult', activityType: 'Medical-surgical' },
    ]);
    expect(await getStudentSkill(testProgram)).toBeNull();
  });
});

describe('repeated and concurrent decisions', () => {
  test('counts a repeated request once', async () => {
    const evaluation = buildDecision('attempt', await saveAttempt(), COMPETENT);
    await submitAs(testProgram.evaluator, evaluation);
    expect(await submitAs(testProgram.evaluator, evaluation)).toEqual([null]);
    expect(await getStudentSkill(testProgram)).toMatchObject({ verifiedCount: 1 });
    expect(await listProgramDocuments(testProgram, 'auditEvents')).toHaveLength(1);
  });

  test('counts two simultaneous decisions once, and tells the second who decided', async () => {
    const attempt = await saveAttempt();
    const results = await Promise.all(
      [testProgram.evaluator, testProgram.coordinator].map((caller) =>
        submitAs(caller, buildDecision('attempt', attempt, COMPETENT)),
      ),
    );
    const evaluations = await listProgramDocuments(testProgram, 'evaluations');
    expect(evaluations).toHaveLength(1);
    expect(results.flat().filter(Boolean)).toEqual([
      {
        reason: 'already_decided',
        parameters: { name: evaluations[0]?.evaluatorName, verb: 'verified' },
      },
    ]);
    expect(await getStudentSkill(testProgram)).toMatchObject({ verifiedCount: 1 });
  });

  test('refuses the id of another evaluation', async () => {
    const evaluation = buildDecision('attempt', await saveAttempt(), COMPETENT);
    await submitAs(testProgram.evaluator, evaluation);
    const reused = buildDecision('attempt', await saveAttempt(), {
      ...COMPETENT,
      id: evaluation.id,
    });
    await expectItemRefusal('invalid_input', testProgram.evaluator, reused);
  });
});

describe('refusals', () => {
  test('refuses a student', async () => {
    const evaluations = [buildDecision('attempt', await saveAttempt(), COMPETENT)];
    await expectRefusal(
      'wrong_role',
      submitEvaluationsHandler,
      { database, caller: testProgram.student },
      { evaluations },
    );
  });

  test.each([
    ['a rating of 5', { rating: 5 }, 1],
    ['a comment of 2,001 characters', { comment: 'a'.repeat(2001) }, 1],
    ['adjustedTimes on an attempt', { adjustedTimes: { inAt: 1, outAt: 2, reason: 'Late' } }, 1],
    ['51 evaluations', {}, 51],
  ])('refuses %s', async (_, fields, itemCount) => {
    const evaluations = Array(itemCount).fill({
      ...buildDecision('attempt', { id: 'attempt' }),
      ...fields,
    });
    await expectRefusal(
      'invalid_input',
      submitEvaluationsHandler,
      { database, caller: testProgram.evaluator },
      { evaluations },
    );
  });

  test('refuses an unassigned evaluator', async () => {
    const evaluation = buildDecision('attempt', await saveAttempt(), COMPETENT);
    await expectItemRefusal('student_not_assigned', testProgram.unassignedEvaluator, evaluation);
  });

  test('refuses another program’s coordinator', async () => {
    const { coordinator } = await createTestProgram(database);
    await expectItemRefusal(
      'not_found',
      coordinator,
      buildDecision('attempt', await saveAttempt(), COMPETENT),
    );
  });

  test('refuses to verify an attempt rated 2', async () => {
    const evaluation = buildDecision('attempt', await saveAttempt(), { rating: 2 });
    await expectItemRefusal('rating_below_competent', testProgram.evaluator, evaluation);
  });

  test('refuses a draft', async () => {
    const sbar = buildSbar(testProgram.student, { status: 'draft' });
    await saveDocuments(database, 'sbar', sbar);
    await expectItemRefusal(
      'not_awaiting_review',
      testProgram.evaluator,
      buildDecision('sbar', sbar, COMPETENT),
    );
  });
});

describe('with nothing submitted', () => {
  function buildSignOff(fields: Partial<Observation> = {}, target = { id: createRandomId() }) {
    const { student, skill } = testProgram;
    const observation: Observation = {
      studentId: student.id,
      skillId: skill.id,
      date: '2027-03-10',
      setting: 'lab',
      ...fields,
    };
    return buildDecision('attempt', target, { ...COMPETENT, observation });
  }

  test('a sign-off creates a verified attempt and counts it', async () => {
    const target = { id: createRandomId() };
    await submitAs(testProgram.evaluator, buildSignOff({}, target));
    expect(await database.get('attempts', target.id)).toMatchObject({
      status: 'verified',
      setting: 'lab',
    });
    expect(await getStudentSkill(testProgram)).toMatchObject({ verifiedCount: 1 });
  });

  test('a sign-off for several students refuses only the unassigned one', async () => {
    const unassigned = buildSignOff({ studentId: testProgram.otherStudent.id });
    expect(await submitAs(testProgram.evaluator, unassigned, buildSignOff())).toMatchObject([
      { reason: 'student_not_assigned' },
      null,
    ]);
  });

  test('a sign-off cannot be dated tomorrow', async () => {
    await expectItemRefusal(
      'observation_in_future',
      testProgram.evaluator,
      buildSignOff({ date: '2027-03-11' }),
    );
  });

  test('a sign-off cannot replace an existing attempt', async () => {
    await expectItemRefusal(
      'invalid_input',
      testProgram.evaluator,
      buildSignOff({}, await saveAttempt()),
    );
  });

  test('a sign-off cannot be for an archived skill', async () => {
    await saveDocuments(database, 'skills', { ...testProgram.skill, archived: true });
    await expectItemRefusal('observed_skill_archived', testProgram.evaluator, buildSignOff());
  });

  test('general feedback has no target or decision, and is dated today', async () => {
    const { evaluator, student } = testProgram;
    await submitAs(evaluator, {
      id: createRandomId(),
      targetType: 'general',
      studentId: student.id,
      comment: 'Calm with patients.',
    });
    expect(await listProgramDocuments(testProgram, 'evaluations')).toMatchObject([
      { targetId: null, decision: null, date: '2027-03-10', isFeedback: true },
    ]);
  });

  test('general feedback cannot be for an educator', async () => {
    const { coordinator, evaluator } = testProgram;
    await expectItemRefusal('not_found', coordinator, {
      id: createRandomId(),
      targetType: 'general',
      studentId: evaluator.id,
      comment: 'Thanks.',
    });
  });
});
