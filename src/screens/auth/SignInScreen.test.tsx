import { screen } from '@testing-library/react-native';

import { fakeAuth } from '@tests/phone/backend';
import { enterText, pressButton } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createTestProgram } from '@tests/support/testProgram';

import { TimeoutError } from '@/services/errors';

async function submitCredentials(email: string, password: string) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

test('shows a field error for a malformed email', async () => {
  await renderApp({ database: new InMemoryDatabase(), user: null });
  await submitCredentials('maya', 'password');
  expect(await screen.findByText('Enter an email address, like name@school.edu')).toBeVisible();
});

test('shows "No connection" when the device is offline', async () => {
  await renderApp({ database: new InMemoryDatabase(), user: null, settings: { isOffline: true } });
  await submitCredentials('maya@school.edu', 'password');
  expect(await screen.findByText(/^No connection/)).toBeVisible();
});

test('offers a retry after a sign-in timeout', async () => {
  fakeAuth.signInWithPassword.mockRejectedValueOnce(new TimeoutError('No result within 15000 ms'));
  await renderApp({ database: new InMemoryDatabase(), user: null });
  await submitCredentials('maya@school.edu', 'password');
  expect(await screen.findByText('This is taking too long. Try again.')).toBeVisible();
});

test('opens the tabs of a member who is already signed in', async () => {
  const database = new InMemoryDatabase();
  const { student } = await createTestProgram(database);
  await renderApp({ database, user: student });
  expect(await screen.findByRole('tab', { name: 'Logbook' })).toBeVisible();
});
