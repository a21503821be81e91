import { buildAttempt, buildSbar } from '@dev/seed/factories';

import { addStudents, buildShift, saveCheckIns } from '../../support/reviewScenario';
import { getDateFromToday, saveDocuments } from '../../support/testProgram';
import { expectCheckIns } from '../checkIn/support';
import {
  createCurrentProgram,
  database,
  expect,
  getButton,
  getField,
  getText,
  test,
} from '../fixtures';

test('an evaluator with 75 students sees every item and verifies every shift in two taps', async ({
  openApp,
}) => {
  const testProgram = await createCurrentProgram();
  const names = Array.from({ length: 74 }, (_, index) => `Student ${index + 1}`);
  const students = [testProgram.student, ...(await addStudents(database, testProgram, names))];
  await saveDocuments(database, 'sbar', ...students.map((student) => buildSbar(student)));
  await saveCheckIns(
    database,
    ...students.map((student) => buildShift({ ...testProgram, student }, getDateFromToday(-1))),
  );
  const page = await openApp({ user: testProgram.evaluator });
  await expect(getText(page, '75 items to review')).toBeVisible();

  await getButton(page, 'Review and verify').click();
  await getButton(page, 'Verify 75 shifts').click();

  await expect(getText(page, '75 shifts verified')).toBeVisible();
  await expect(getText(page, 'ready to verify')).toBeHidden();
});

test('an evaluator verifies a flagged check-in with adjusted times', async ({ openApp }) => {
  const testProgram = await createCurrentProgram();
  const { student, evaluator } = testProgram;
  await saveCheckIns(
    database,
    buildShift(testProgram, getDateFromToday(-1), { flags: ['out_of_radius'], distanceM: 800 }),
  );
  const page = await openApp({ user: evaluator });

  await getButton(page, /^Check-in 800 m from site/).click();
  await getButton(page, 'Adjust times').click();
  await getField(page, 'Check-out').fill('14:00');
  await page.getByRole('radio', { name: 'Left earlier' }).click();
  await getButton(page, 'Verify').click();

  await expect(getText(page, 'All caught up')).toBeVisible();
  await expectCheckIns(student, [{ status: 'verified', durationMin: 360 }]);
});

test('the website keeps the selected item across a reload, and asks before leaving a comment', async ({
  openApp,
}) => {
  const { student, coordinator, skill } = await createCurrentProgram();
  await saveDocuments(
    database,
    'attempts',
    buildAttempt(student, { skillId: skill.id, submittedAt: 1 }),
  );
  await saveDocuments(database, 'sbar', buildSbar(student, { submittedAt: 2 }));
  const page = await openApp({ user: coordinator, surface: 'website', path: 'review' });

  await getField(page, 'Comments').fill('Unsent');
  await getButton(page, /^General SBAR/).click();
  await getButton(page, 'Discard').click();
  await expect(page).toHaveURL(/targetType=sbar/);
  await page.reload();
  await expect(getText(page, 'Evaluate · 2 of 2')).toBeVisible();

  await page.getByRole('radio', { name: '4 Proficient' }).click();
  await getButton(page, 'Verify').click();
  await expect(getText(page, 'Evaluate · 1 of 1')).toBeVisible();
});
