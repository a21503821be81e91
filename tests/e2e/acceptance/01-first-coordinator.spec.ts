import { expect, getButton, getText, test } from '../fixtures';
import { createProgram } from '../program/steps';
import { signUpNewUser } from '../signUp';

test('a new account creates a nursing program and sees the checklist with zero sites', async ({
  openApp,
}) => {
  const page = await openApp();
  await signUpNewUser(page);

  await createProgram(page, { name: 'Lakeview BSN', discipline: 'Nursing' });

  await expect(getText(page, 'Nursing · Eastern Time')).toBeVisible();
  await expect(getText(page, 'Add your first site')).toBeVisible();
  await expect(getText(page, '1 of 6')).toBeVisible();
  await expect(getButton(page, 'Sites, 0 sites')).toBeVisible();
  await expect(getButton(page, 'Competencies and skills, 54 skills added')).toBeVisible();
});
