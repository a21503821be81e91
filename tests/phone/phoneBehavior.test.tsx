import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { InMemoryDatabase } from '../support/InMemoryDatabase';
import { createTestProgram } from '../support/testProgram';
import { enterText, pressButton, pressControl } from './interactions';
import { renderApp } from './renderApp';

const backListeners = jest.spyOn(BackHandler, 'addEventListener');

/** Calls the listener that the navigation container registered last, as Android's Back does. */
function pressAndroidBack() {
  return act(
    async () => void backListeners.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
  );
}

async function renderProgram(role: 'student' | 'coordinator', path: string) {
  const database = new InMemoryDatabase();
  const testProgram = await createTestProgram(database);
  return renderApp({ database, user: testProgram[role], path });
}

test('Back returns from the roster preview to the pasted rows', async () => {
  await renderProgram('coordinator', 'roster-import');
  await enterText('Or paste rows', 'Zoë Müller');
  await pressButton('Preview');
  await screen.findByText('1 person to invite');
  await pressAndroidBack();
  expect(await screen.findByLabelText('Or paste rows')).toHaveDisplayValue('Zoë Müller');
});

test('Back asks before it discards a form', async () => {
  await renderProgram('coordinator', 'roster-import');
  await enterText('Or paste rows', 'Zoë Müller');
  await pressAndroidBack();
  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('Back returns from another tab to Home', async () => {
  await renderProgram('student', '');
  await pressControl('tab', 'Skills');
  await pressAndroidBack();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('Restart opens Home after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { device, updateSettings } = await renderProgram('student', '');
  await screen.findByRole('tab', { name: 'Home' });
  const readClock = jest.spyOn(device.clock, 'now').mockReturnValue(NaN);
  await updateSettings({});
  await screen.findByText('Something went wrong');

  readClock.mockRestore();
  await pressButton('Restart');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
