import { createCurrentProgram, expect, getButton, getText, test } from '../fixtures';

test('a deactivated student loses access while the app is open', async ({ openApp }) => {
  const { coordinator, student } = await createCurrentProgram();
  const studentPage = await openApp({ user: student });
  await studentPage.getByRole('tab', { name: 'Logbook' }).waitFor();

  const page = await openApp({ user: coordinator, surface: 'website', path: 'people' });
  await getButton(page, /^Maya Reyes, Student/).click();
  await getButton(page, 'Deactivate member').click();
  await getButton(page, 'Deactivate').click();

  await expect(getText(studentPage, /access has ended/i)).toBeVisible();
});

test('an evaluator removed from a rotation loses its students', async ({ openApp }) => {
  const { coordinator, evaluator, rotation } = await createCurrentProgram();
  const evaluatorPage = await openApp({ user: evaluator, path: 'students' });
  await getText(evaluatorPage, 'Maya Reyes').waitFor();

  const path = `rotation-form?rotationId=${rotation.id}`;
  const page = await openApp({ user: coordinator, surface: 'website', path });
  await getButton(page, 'Remove Dana Okafor').click();
  await getButton(page, 'Save rotation').click();

  await expect(getText(evaluatorPage, 'Maya Reyes')).toBeHidden();
});
