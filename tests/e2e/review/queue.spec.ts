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

test('an evaluator verifies a week of a group’s shifts in two taps', async ({ openApp }) => {
  const testProgram = await createCurrentProgram();
  const students = [
    testProgram.student,
    ...(await addStudents(database, testProgram, ['Lena Kim', 'Sam Bell'])),
  ];
  const dates = [-5, -4, -3, -2, -1].map(getDateFromToday);
  await saveCheckIns(
    database,
    ...students.flatMap((student) =>
      dates.map((date) => buildShift({ ...testProgram, student }, date)),
    ),
  );
  const page = await openApp({ user: testProgram.evaluator });

  await getButton(page, 'Review and verify').click();
  await getButton(page, 'Verify 15 shifts').click();

  await expect(getText(page, 'All caught up')).toBeVisible();
  await page.getByRole('tab', { name: 'Students' }).click();
  await expect(getButton(page, 'Sam Bell, 37.5 h verified')).toBeVisible();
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
