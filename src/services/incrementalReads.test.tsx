import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildAttempt, buildSkill, createRandomId } from '@dev/seed/factories';
import { HOUR_MS } from '@domain/time/dates';
import { saveSkillHandler, submitEvaluationsHandler } from '@functions/handlers';
import { countLaunchReads } from '@tests/phone/launchReads';
import { renderApp } from '@tests/phone/renderApp';
import { callHandler } from '@tests/support/handlers';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createTestProgram, saveDocuments, type TestProgram } from '@tests/support/testProgram';

const CHANGED_AT = Date.parse('2027-01-04T12:00:00Z');
let database: InMemoryDatabase;
let testProgram: TestProgram;

/** The program has 3 required skills with no `changedAt`, and the phone has stored them. */
beforeEach(async () => {
  database = new InMemoryDatabase();
  testProgram = await createTestProgram(database);
  const { competency, student } = testProgram;
  await saveDocuments(database, 'skills', buildSkill(competency), buildSkill(competency));
  await countLaunchReads(database, student);
});

function addSkill(now: number) {
  const { competency, coordinator } = testProgram;
  const options = { database, caller: coordinator, now };
  return callHandler(saveSkillHandler, options, buildSkill(competency));
}

async function expectRequiredSkills(text: string, { isOffline = false } = {}) {
  const app = await renderApp({
    database,
    user: testProgram.student,
    path: 'skills',
    settings: { isOffline },
  });
  await screen.findByText(`${text} required`);
  app.unmount();
}

test('reads only the skills that changed since the last launch', async () => {
  await addSkill(CHANGED_AT);
  await addSkill(CHANGED_AT + HOUR_MS);

  expect(await countLaunchReads(database, testProgram.student)).toMatchObject({ skills: 2 });
});

test('stores the changed skills together with the unchanged ones', async () => {
  await addSkill(CHANGED_AT);
  await countLaunchReads(database, testProgram.student);

  await expectRequiredSkills('0 of 4', { isOffline: true });
});

test('reads a change that committed after one with a later changedAt', async () => {
  await addSkill(CHANGED_AT);
  await countLaunchReads(database, testProgram.student);

  await addSkill(CHANGED_AT - 60_000);

  await expectRequiredSkills('0 of 5');
});

test('reads a change to progress that the phone has stored', async () => {
  const { student, evaluator, skill } = testProgram;
  for (const now of [CHANGED_AT, CHANGED_AT + HOUR_MS]) {
    await countLaunchReads(database, student);
    const attempt = buildAttempt(student, { skillId: skill.id });
    await saveDocuments(database, 'attempts', attempt);
    const target = { id: createRandomId(), targetType: 'attempt', targetId: attempt.id } as const;
    await callHandler(
      submitEvaluationsHandler,
      { database, caller: evaluator, now },
      { evaluations: [{ ...target, decision: 'verify', rating: 3 }] },
    );
  }

  await expectRequiredSkills('1 of 3');
});

test('reads every skill when the stored result has no changedAt', async () => {
  const [key] = (await AsyncStorage.getAllKeys()).filter((name) => name.includes('/skills/'));
  await AsyncStorage.setItem(key, JSON.stringify([testProgram.skill]));

  await expectRequiredSkills('0 of 3');
});
