import { fireEvent, screen } from '@testing-library/react-native';

import { TIME_ZONES } from '@domain/program/timeZones';
import { isValidTimeZone } from '@domain/time/zonedTime';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function enterDetails() {
  const database = new InMemoryDatabase();
  const app = await renderApp({ database, user: { id: 'rosa', email: 'rosa@lakeview.example' } });
  await pressControl(/^Create a program/);
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Rosa Lind');
  fireEvent.changeText(screen.getByLabelText('Program name'), 'Lakeview');
  return { ...app, getProgram: () => database.find({ collection: 'programs', where: [] })[0] };
}

test('lists only time zones that the phone’s Intl polyfill knows', () => {
  expect(TIME_ZONES.filter(({ id }) => !isValidTimeZone(id))).toEqual([]);
});

test('creates a blank program with the chosen time zone, discipline and track', async () => {
  const { getProgram } = await enterDetails();
  await pressControl(/^Time zone/);
  fireEvent.changeText(await screen.findByLabelText('Search'), 'toronto');
  await pressControl('Eastern Time, Toronto, Canada');
  await pressControl('Continue');
  await pressControl('Occupational therapy', 'radio');
  await pressControl('OT assistant', 'radio');
  await pressControl('Continue');
  await pressControl('Start blank', 'radio');
  await pressControl('Create program');

  expect(await screen.findByText('0 of 6')).toBeVisible();
  expect(screen.getByText('Place students with fieldwork educators')).toBeVisible();
  expect(getProgram()).toMatchObject({ timeZone: 'America/Toronto', programTrack: 'ota' });
});

test('returns to the previous step on Back, and keeps its input', async () => {
  await enterDetails();
  await pressControl('Continue');
  await screen.findByText('What do you teach?');
  await pressControl('Back');
  expect(await screen.findByDisplayValue('Lakeview')).toBeVisible();
});

test('selects the default track when the discipline changes', async () => {
  await enterDetails();
  await pressControl('Continue');
  await pressControl('Practical nursing', 'radio');
  await pressControl('Dental hygiene and assisting', 'radio');
  expect(await screen.findByRole('radio', { name: 'Dental hygiene' })).toBeChecked();
});

test('stays on the last step with an error while offline', async () => {
  const { updateSettings, getProgram } = await enterDetails();
  await pressControl('Continue');
  await screen.findByText('What do you teach?');
  await pressControl('Continue');
  await updateSettings({ isOffline: true });
  await pressControl('Create program');
  expect(await screen.findByText(/^No connection/)).toBeVisible();
  expect(getProgram()).toBeUndefined();
});
