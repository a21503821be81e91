import { createLogin } from '@dev/adminClient';

import { createCurrentProgram, getButton, getField, getText, test } from '../e2e/fixtures';
import { signUpNewUser } from '../e2e/signUp';
import { captureScreen } from './capture';

test('sign-in screens', async ({ openApp }) => {
  const { student } = await createCurrentProgram();
  await createLogin(student);
  const page = await openApp();
  await captureScreen(page, 'auth/sign-in');
  await getField(page, 'Email').fill(student.email);
  await getField(page, 'Password').fill('incorrect');
  await getButton(page, 'Sign in').click();
  await getText(page, 'don’t match').waitFor();
  await captureScreen(page, 'auth/sign-in-error');
  await getButton(page, 'Forgot your password?').click();
  await captureScreen(page, 'auth/reset-password');
  await getButton(page, 'Back to sign in').click();
  await signUpNewUser(page);
  await captureScreen(page, 'auth/welcome');
});

test('website sign-in screens', async ({ openApp }) => {
  const { student } = await createCurrentProgram();
  await captureScreen(await openApp({ surface: 'website' }), 'auth/sign-in');
  const page = await openApp({ surface: 'website', user: student });
  await getText(page, 'Use Wardmark on your phone').waitFor();
  await captureScreen(page, 'auth/student-on-website');
});
