import { buildSkill } from '@dev/seed/factories';
import { getStudentSkillId, type Skill } from '@domain/schemas/skills';
import { setSkillOptInHandler } from '@functions/records/handlers';

import { callHandler } from '../support/handlers';
import { createTestProgram, saveDocuments } from '../support/testProgram';
import { database, expectRefusal } from './support';

async function createElective(fields: Partial<Skill> = {}) {
  const testProgram = await createTestProgram(database);
  const { student, competency } = testProgram;
  const elective = buildSkill(competency, { required: false, ...fields });
  await saveDocuments(database, 'skills', elective);
  const skillId = elective.id;
  const id = getStudentSkillId(student.id, skillId);
  return {
    ...testProgram,
    skillId,
    options: { database, caller: student },
    getRecord: () => database.get('studentSkills', id),
    saveVerifiedRecord: (optedIn: boolean) =>
      saveDocuments(database, 'studentSkills', {
        id,
        programId: student.programId,
        studentId: student.id,
        skillId,
        optedIn,
        verifiedCount: 1,
        status: 'in_progress',
      }),
  };
}

test('opts in to an optional skill', async () => {
  const { options, skillId, getRecord } = await createElective();
  await callHandler(setSkillOptInHandler, options, { skillId, optedIn: true });
  expect(await getRecord()).toMatchObject({
    optedIn: true,
    verifiedCount: 0,
    status: 'not_started',
  });
});

test('opts out while verifiedCount is 0', async () => {
  const { options, skillId, getRecord } = await createElective();
  await callHandler(setSkillOptInHandler, options, { skillId, optedIn: true });
  await callHandler(setSkillOptInHandler, options, { skillId, optedIn: false });
  expect(await getRecord()).toMatchObject({ optedIn: false });
});

test.each([true, false])('refuses optedIn %s after a verified attempt', async (optedIn) => {
  const { options, skillId, saveVerifiedRecord } = await createElective();
  await saveVerifiedRecord(!optedIn);
  await expectRefusal('opt_in_locked', setSkillOptInHandler, options, { skillId, optedIn });
});

test('accepts a repeated request after a verified attempt, and keeps the count', async () => {
  const { options, skillId, saveVerifiedRecord, getRecord } = await createElective();
  await saveVerifiedRecord(true);
  await callHandler(setSkillOptInHandler, options, { skillId, optedIn: true });
  expect(await getRecord()).toMatchObject({ verifiedCount: 1, status: 'in_progress' });
});

test('refuses to opt out of a required skill', async () => {
  const { options, skill } = await createElective();
  const input = { skillId: skill.id, optedIn: false };
  await expectRefusal('opt_in_skill_required', setSkillOptInHandler, options, input);
});

test('refuses an archived skill', async () => {
  const { options, skillId } = await createElective({ archived: true });
  const input = { skillId, optedIn: true };
  await expectRefusal('opt_in_skill_archived', setSkillOptInHandler, options, input);
});

test('refuses an evaluator', async () => {
  const { evaluator, skillId } = await createElective();
  const options = { database, caller: evaluator };
  await expectRefusal('wrong_role', setSkillOptInHandler, options, { skillId, optedIn: true });
});

test('refuses another program’s skill', async () => {
  const [{ options }, { skillId }] = await Promise.all([createElective(), createElective()]);
  await expectRefusal('not_found', setSkillOptInHandler, options, { skillId, optedIn: true });
});

test('refuses malformed input', async () => {
  const { options, skillId } = await createElective();
  await expectRefusal('invalid_input', setSkillOptInHandler, options, { skillId, optedIn: 'yes' });
});
