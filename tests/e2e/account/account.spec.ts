import type { Page } from '@playwright/test';

import { createLogin } from '@dev/adminClient';
import { DEMO_PASSWORD } from '@dev/logins';

import { createCurrentProgram, expect, getButton, getField, getText, test } from '../fixtures';

async function submitCredentials(page: Page, email: string, password: string) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

test('a user stays signed in after a restart', async ({ openApp }) => {
  const { student } = await createCurrentProgram();
  await createLogin(student);
  const page = await openApp();
  await submitCredentials(page, student.email, DEMO_PASSWORD);
  await page.getByRole('tab', { name: 'Home' }).waitFor();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('wrong credentials show an inline error', async ({ openApp }) => {
  const page = await openApp();
  await submitCredentials(page, 'nobody@lakeview.example', 'incorrect');
  await expect(getText(page, 'That email and password don’t match')).toBeVisible();
});

test('a password reset confirms without revealing whether the account exists', async ({
  openApp,
}) => {
  const page = await openApp();
  await getButton(page, 'Forgot your password?').click();
  await getField(page, 'Email').fill('nobody@lakeview.example');
  await getButton(page, 'Send reset link').click();
  await expect(getText(page, 'Check your inbox')).toBeVisible();
});

test('a user changes their name', async ({ openApp }) => {
  const { student } = await createCurrentProgram();
  const page = await openApp({ user: student, path: 'you' });
  await getButton(page, 'Change name').click();
  await getField(page, 'Full name').fill('Maya Reyes-Cole');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Maya Reyes-Cole')).toBeVisible();
});

test('a user signs in with a changed password', async ({ openApp }) => {
  const { evaluator } = await createCurrentProgram();
  const page = await openApp({ user: evaluator, path: 'you' });
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(DEMO_PASSWORD);
  await getField(page, 'New password').fill('another-password');
  await getButton(page, 'Save password').click();
  await getText(page, 'Password changed').waitFor();
  await getButton(page, 'Sign out').click();

  await submitCredentials(page, evaluator.email, 'another-password');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a deleted account cannot sign in', async ({ openApp }) => {
  const { student } = await createCurrentProgram();
  const page = await openApp({ user: student, path: 'you' });
  await getButton(page, 'Delete account').click();
  await getField(page, 'Password').fill(DEMO_PASSWORD);
  await getButton(page, 'Delete my account').click();
  await getText(page, 'Welcome back').waitFor();

  await submitCredentials(page, student.email, DEMO_PASSWORD);

  await expect(getText(page, 'That email and password don’t match')).toBeVisible();
});
