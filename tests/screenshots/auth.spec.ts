import { createLogin } from '@dev/adminClient';

import {
  createCurrentProgram,
  database,
  getButton,
  getField,
  getText,
  test,
} from '../e2e/fixtures';
import { signUpNewUser } from '../e2e/signUp';
import { saveDocuments } from '../support/testProgram';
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
  await getField(page, 'Email').fill(student.email);
  await getButton(page, 'Send reset link').click();
  await getText(page, 'Check your inbox').waitFor();
  await captureScreen(page, 'auth/reset-password-sent');
  await getButton(page, 'Back to sign in').click();
  await getButton(page, 'Create an account').click();
  await captureScreen(page, 'auth/sign-up');
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'auth/sign-up-error');
  await getButton(page, 'I already have an account').click();
  await signUpNewUser(page);
  await captureScreen(page, 'auth/welcome');
});

test('a deactivated member', async ({ openApp }) => {
  const { student } = await createCurrentProgram();
  await saveDocuments(database, 'users', { ...student, status: 'deactivated' });
  const page = await openApp({ user: student });
  await getText(page, 'Your access has ended').waitFor();
  await captureScreen(page, 'auth/access-ended');
});

test('website sign-in screens', async ({ openApp }) => {
  const { student } = await createCurrentProgram();
  await captureScreen(await openApp({ surface: 'website' }), 'auth/sign-in');
  const page = await openApp({ surface: 'website', user: student });
  await getText(page, 'Use Wardmark on your phone').waitFor();
  await captureScreen(page, 'auth/student-on-website');
});

test('the crash screen', async ({ openApp }) => {
  const { student } = await createCurrentProgram();
  const page = await openApp({
    user: student,
    preparePage: (newPage) => newPage.route('**/SignedInApp-*.js', (route) => route.abort()),
  });
  await getButton(page, 'Restart').waitFor();
  await captureScreen(page, 'auth/crash');
});
