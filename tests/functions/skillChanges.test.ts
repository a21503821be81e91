import { buildAttempt, createRandomId } from '@dev/seed/factories';
import { getStudentSkillId } from '@domain/schemas/skills';
import * as handlers from '@functions/handlers';

import { callHandler } from '../support/handlers';
import { createTestProgram, saveDocuments, type TestProgram } from '../support/testProgram';
import { database } from './support';

/* A phone reads only the skills and progress whose `changedAt` has advanced. */

const NOW = Date.parse('2027-03-10T18:00:00Z');
let testProgram: TestProgram;

beforeEach(async () => {
  testProgram = await createTestProgram(database);
});

function getOptions(role: 'student' | 'coordinator' = 'coordinator', now = NOW) {
  return { database, caller: testProgram[role], now };
}

function getSkill() {
  return database.get('skills', testProgram.skill.id);
}

function getProgress() {
  const { student, skill } = testProgram;
  return database.get('studentSkills', getStudentSkillId(student.id, skill.id));
}

async function verifyAttempt(now: number) {
  const attempt = buildAttempt(testProgram.student, { skillId: testProgram.skill.id });
  await saveDocuments(database, 'attempts', attempt);
  const target = { targetType: 'attempt', targetId: attempt.id } as const;
  await callHandler(handlers.submitEvaluationsHandler, getOptions('coordinator', now), {
    evaluations: [{ ...target, id: createRandomId(), decision: 'verify', rating: 3 }],
  });
  return target;
}

test('saveSkill sets changedAt on the skill and on recounted progress', async () => {
  await verifyAttempt(NOW - 1000);
  const input = { ...testProgram.skill, minAttempts: 1 };
  await callHandler(handlers.saveSkillHandler, getOptions(), input);
  expect([await getSkill(), await getProgress()]).toMatchObject([
    { changedAt: NOW },
    { changedAt: NOW },
  ]);
});

test('reorderSkills sets changedAt', async () => {
  const input = { skillIds: [testProgram.skill.id] };
  await callHandler(handlers.reorderSkillsHandler, getOptions(), input);
  expect(await getSkill()).toMatchObject({ changedAt: NOW });
});

test('setCompetencyArchived sets changedAt', async () => {
  const input = { competencyId: testProgram.competency.id, archived: true };
  await callHandler(handlers.setCompetencyArchivedHandler, getOptions(), input);
  expect(await getSkill()).toMatchObject({ changedAt: NOW });
});

test('setSkillOptIn sets changedAt', async () => {
  await saveDocuments(database, 'skills', { ...testProgram.skill, required: false });
  const input = { skillId: testProgram.skill.id, optedIn: true };
  await callHandler(handlers.setSkillOptInHandler, getOptions('student'), input);
  expect(await getProgress()).toMatchObject({ changedAt: NOW });
});

test('verifying an attempt sets changedAt', async () => {
  await verifyAttempt(NOW);
  expect(await getProgress()).toMatchObject({ changedAt: NOW });
});

test('reopening an attempt sets changedAt', async () => {
  const target = await verifyAttempt(NOW - 1000);
  await callHandler(handlers.reopenRecordHandler, getOptions(), { ...target, reason: 'Mistake' });
  expect(await getProgress()).toMatchObject({ changedAt: NOW });
});
