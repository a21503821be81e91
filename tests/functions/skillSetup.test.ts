import { buildAttempt, buildCompetency, buildSkill, createRandomId } from '@dev/seed/factories';
import type { Setting } from '@domain/schemas/records';
import { getStudentSkillId, type Skill } from '@domain/schemas/skills';
import {
  reorderSkillsHandler,
  saveSkillHandler,
  setCompetencyArchivedHandler,
} from '@functions/program/handlers';
import { submitEvaluationsHandler } from '@functions/review/handlers';

import { callHandler } from '../support/handlers';
import { createTestProgram, saveDocuments, type TestProgram } from '../support/testProgram';
import { database, expectRefusal } from './support';

let program: TestProgram;
let otherProgram: TestProgram;

beforeAll(async () => {
  otherProgram = await createTestProgram(database);
});

beforeEach(async () => {
  program = await createTestProgram(database);
});

function getOptions(role: 'coordinator' | 'evaluator' | 'student' = 'coordinator') {
  return { database, caller: program[role] };
}

function saveSkill(fields: Partial<Skill>) {
  return callHandler(saveSkillHandler, getOptions(), { ...program.skill, ...fields });
}

async function submitAttempt(setting: Setting) {
  const attempt = buildAttempt(program.student, { skillId: program.skill.id, setting });
  await saveDocuments(database, 'attempts', attempt);
  return attempt.id;
}

function verifyAttempt(targetId: string) {
  return callHandler(submitEvaluationsHandler, getOptions('evaluator'), {
    evaluations: [
      { id: createRandomId(), targetType: 'attempt', targetId, decision: 'verify', rating: 3 },
    ],
  });
}

async function addVerifiedAttempts(...settings: Setting[]) {
  for (const setting of settings) await verifyAttempt(await submitAttempt(setting));
}

function getProgress() {
  return database.get('studentSkills', getStudentSkillId(program.student.id, program.skill.id));
}

describe('saveSkill', () => {
  test('creates a skill in the caller’s program, whatever programId the request has', async () => {
    const id = createRandomId();
    await saveSkill({ id, title: ' Ostomy care ', programId: otherProgram.program.id });
    expect(await database.get('skills', id)).toMatchObject({
      programId: program.program.id,
      title: 'Ostomy care',
    });
  });

  test('completes a skill with 2 verified attempts when minAttempts goes from 3 to 2', async () => {
    await saveSkill({ minAttempts: 3 });
    await addVerifiedAttempts('clinical', 'lab');
    await saveSkill({ minAttempts: 2 });
    expect(await getProgress()).toMatchObject({ verifiedCount: 2, status: 'complete' });
  });

  test('reopens a complete skill when minAttempts rises', async () => {
    await addVerifiedAttempts('clinical', 'lab');
    await saveSkill({ minAttempts: 3 });
    expect(await getProgress()).toMatchObject({ verifiedCount: 2, status: 'in_progress' });
  });

  test('stops counting lab attempts when clinicalOnly becomes true', async () => {
    await addVerifiedAttempts('clinical', 'lab');
    await saveSkill({ clinicalOnly: true });
    expect(await getProgress()).toMatchObject({ verifiedCount: 1, status: 'in_progress' });
  });

  test('counts only verified lab attempts when clinicalOnly becomes false', async () => {
    await saveSkill({ clinicalOnly: true });
    await addVerifiedAttempts('lab');
    await submitAttempt('lab');
    await saveSkill({ clinicalOnly: false });
    expect(await getProgress()).toMatchObject({ verifiedCount: 1, status: 'in_progress' });
  });

  test('agrees with a verification that runs at the same time', async () => {
    await saveSkill({ minAttempts: 3 });
    await addVerifiedAttempts('clinical');
    const attemptId = await submitAttempt('clinical');
    await Promise.all([verifyAttempt(attemptId), saveSkill({ minAttempts: 2 })]);
    expect(await getProgress()).toMatchObject({ verifiedCount: 2, status: 'complete' });
  });

  test('recounts 600 students in one request', async () => {
    const { programId, id: skillId } = program.skill;
    const attempts = Array.from({ length: 600 }, () =>
      buildAttempt({ id: createRandomId(), programId }, { skillId, status: 'verified' }),
    );
    await saveDocuments(database, 'attempts', ...attempts);
    await saveSkill({ minAttempts: 1 });
    const completeRecords = await database.list({
      collection: 'studentSkills',
      where: [
        ['skillId', '==', skillId],
        ['status', '==', 'complete'],
      ],
    });
    expect(completeRecords).toHaveLength(600);
  });

  test('reads only the caller, competency and skill when only the title changes', async () => {
    await addVerifiedAttempts('clinical');
    const { readCount } = database.usage;
    await saveSkill({ title: 'Peripheral IV insertion' });
    expect(database.usage.readCount - readCount).toBe(3);
  });

  test('refuses an active skill in an archived competency', async () => {
    await saveDocuments(database, 'competencies', { ...program.competency, archived: true });
    await expectRefusal('competency_archived', saveSkillHandler, getOptions(), program.skill);
  });

  test('refuses the id of another program’s skill', async () => {
    const request = { ...program.skill, id: otherProgram.skill.id };
    await expectRefusal('not_found', saveSkillHandler, getOptions(), request);
  });

  test('refuses another program’s competency', async () => {
    const request = { ...program.skill, competencyId: otherProgram.competency.id };
    await expectRefusal('not_found', saveSkillHandler, getOptions(), request);
  });

  test('refuses an evaluator', async () => {
    await expectRefusal('wrong_role', saveSkillHandler, getOptions('evaluator'), program.skill);
  });

  test.each([{ minAttempts: 0 }, { minAttempts: 1.5 }, { title: '' }])(
    'refuses %j',
    async (fields) => {
      await expectRefusal('invalid_input', saveSkillHandler, getOptions(), {
        ...program.skill,
        ...fields,
      });
    },
  );
});

describe('reorderSkills', () => {
  test('sets each order to the skill’s index', async () => {
    const lastSkill = buildSkill(program.competency, { order: 5 });
    await saveDocuments(database, 'skills', lastSkill);
    const skillIds = [lastSkill.id, program.skill.id];
    await callHandler(reorderSkillsHandler, getOptions(), { skillIds });
    expect(await database.getAll('skills', skillIds)).toMatchObject([{ order: 0 }, { order: 1 }]);
  });

  test('refuses a list with another program’s skill', async () => {
    const skillIds = [program.skill.id, otherProgram.skill.id];
    await expectRefusal('not_found', reorderSkillsHandler, getOptions(), { skillIds });
  });

  test('refuses a duplicate id', async () => {
    const skillIds = [program.skill.id, program.skill.id];
    await expectRefusal('invalid_input', reorderSkillsHandler, getOptions(), { skillIds });
  });

  test('refuses a student', async () => {
    const skillIds = [program.skill.id];
    await expectRefusal('wrong_role', reorderSkillsHandler, getOptions('student'), { skillIds });
  });
});

describe('setCompetencyArchived', () => {
  function setArchived(archived: boolean) {
    const request = { competencyId: program.competency.id, archived };
    return callHandler(setCompetencyArchivedHandler, getOptions(), request);
  }

  test('archives the competency and only its own skills', async () => {
    const otherSkill = buildSkill(buildCompetency({ programId: program.program.id }));
    await saveDocuments(database, 'skills', otherSkill);
    await setArchived(true);
    expect(await database.get('competencies', program.competency.id)).toMatchObject({
      archived: true,
    });
    expect(await database.getAll('skills', [program.skill.id, otherSkill.id])).toMatchObject([
      { archived: true },
      { archived: false },
    ]);
  });

  test('restores the skills with their progress', async () => {
    await addVerifiedAttempts('clinical');
    await setArchived(true);
    await setArchived(false);
    expect(await database.get('skills', program.skill.id)).toMatchObject({ archived: false });
    expect(await getProgress()).toMatchObject({ verifiedCount: 1 });
  });

  test('refuses another program’s competency', async () => {
    const request = { competencyId: otherProgram.competency.id, archived: true };
    await expectRefusal('not_found', setCompetencyArchivedHandler, getOptions(), request);
  });

  test('refuses an evaluator', async () => {
    const request = { competencyId: program.competency.id, archived: true };
    await expectRefusal(
      'wrong_role',
      setCompetencyArchivedHandler,
      getOptions('evaluator'),
      request,
    );
  });

  test('refuses a request without archived', async () => {
    const request = { competencyId: program.competency.id };
    await expectRefusal('invalid_input', setCompetencyArchivedHandler, getOptions(), request);
  });
});
