import { screen } from '@testing-library/react-native';

import { TIME_ZONES } from '@domain/program/timeZones';
import { isValidTimeZone } from '@domain/time/zonedTime';
import { enterText, pressButton, pressControl } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';

async function enterDetails() {
  const database = new InMemoryDatabase();
  const app = await renderApp({ database, user: { id: 'rosa', email: 'rosa@lakeview.example' } });
  await pressButton(/^Create a program/);
  await enterText('Your name', 'Rosa Lind');
  await enterText('Program name', 'Lakeview');
  return { ...app, getProgram: () => database.find({ collection: 'programs', where: [] })[0] };
}

test('lists only time zones that the phone’s Intl polyfill knows', () => {
  expect(TIME_ZONES.filter(({ id }) => !isValidTimeZone(id))).toEqual([]);
});

test('creates a blank program with the chosen time zone, discipline and track', async () => {
  const { getProgram } = await enterDetails();
  await pressButton(/^Time zone/);
  await enterText('Search', 'toronto');
  await pressButton('Eastern Time, Toronto, Canada');
  await pressButton('Continue');
  await pressControl('radio', 'Occupational therapy');
  await pressControl('radio', 'OT assistant');
  await pressButton('Continue');
  await pressControl('radio', 'Start blank');
  await pressButton('Create program');

  expect(await screen.findByText('0 of 6')).toBeVisible();
  expect(screen.getByText('Place students with fieldwork educators')).toBeVisible();
  expect(getProgram()).toMatchObject({ timeZone: 'America/Toronto', programTrack: 'ota' });
});

test('returns to the previous step on Back, and keeps its input', async () => {
  await enterDetails();
  await pressButton('Continue');
  await screen.findByText('What do you teach?');
  await pressButton('Back');
  expect(await screen.findByDisplayValue('Lakeview')).toBeVisible();
});

test('selects the default track when the discipline changes', async () => {
  await enterDetails();
  await pressButton('Continue');
  await pressControl('radio', 'Practical nursing');
  await pressControl('radio', 'Dental hygiene and assisting');
  expect(await screen.findByRole('radio', { name: 'Dental hygiene' })).toBeChecked();
});

test('stays on the last step with an error while offline', async () => {
  const { updateSettings, getProgram } = await enterDetails();
  await pressButton('Continue');
  await screen.findByText('What do you teach?');
  await pressButton('Continue');
  await updateSettings({ isOffline: true });
  await pressButton('Create program');
  expect(await screen.findByText(/^No connection/)).toBeVisible();
  expect(getProgram()).toBeUndefined();
});
