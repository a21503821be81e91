import { fireEvent, screen } from '@testing-library/react-native';

import type { Settings } from '@dev/settings';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createTestProgram } from '@tests/support/testProgram';

const POSITION = { lat: 40.7398, lng: -73.9754, accuracyM: 12, mocked: false };

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function openNewSite(settings: Partial<Settings> = {}) {
  const database = new InMemoryDatabase();
  const { coordinator } = await createTestProgram(database);
  const { device } = await renderApp({ database, user: coordinator, path: 'site-form', settings });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Eastside Clinic');
  const findSite = () =>
    database.find({ collection: 'sites', where: [['name', '==', 'Eastside Clinic']] })[0];
  return { device, findSite };
}

test('saves the device’s position and the chosen radius', async () => {
  const { findSite } = await openNewSite({ position: POSITION });
  pressButton('Use my location');
  await screen.findByDisplayValue('40.739800, -73.975400');
  fireEvent.press(screen.getByRole('radio', { name: '250 m' }));
  pressButton('Save site');
  await screen.findByText('Site saved');
  expect(findSite()).toMatchObject({ lat: 40.7398, lng: -73.9754, radiusM: 250, timeZone: null });
});

test('warns when the position’s accuracy exceeds the radius', async () => {
  await openNewSite({ position: { ...POSITION, accuracyM: 400 } });
  pressButton('Use my location');
  expect(await screen.findByText('Your location is only accurate to 400 m')).toBeVisible();
});

test('explains a denied location permission', async () => {
  await openNewSite({ location: 'denied' });
  pressButton('Use my location');
  expect(await screen.findByText(/isn’t allowed to use your location/)).toBeVisible();
});

test('fills the coordinates from an address', async () => {
  const { device } = await openNewSite();
  jest.spyOn(device.location, 'geocodeAddress').mockResolvedValue({ lat: 40.7398, lng: -73.9754 });
  enterText('Address', '462 First Avenue, New York');
  pressButton('Find address');
  expect(await screen.findByDisplayValue('40.739800, -73.975400')).toBeVisible();
});

test('reports an address that is not found', async () => {
  const { device } = await openNewSite();
  jest.spyOn(device.location, 'geocodeAddress').mockResolvedValue(null);
  enterText('Address', 'First Avenue');
  pressButton('Find address');
  expect(await screen.findByText(/^That address wasn’t found/)).toBeVisible();
});

test('asks before it saves coordinates that look swapped', async () => {
  const { findSite } = await openNewSite();
  enterText('Coordinates or maps link', '-73.9754, 40.7398');
  pressButton('Save site');
  expect(await screen.findByText('Save this location?')).toBeVisible();
  expect(findSite()).toBeUndefined();
});

test('shows the allowed range for a radius of 20 m', async () => {
  await openNewSite();
  enterText('Radius in meters', '20');
  pressButton('Save site');
  expect(await screen.findByText('Enter a whole number from 50 to 500')).toBeVisible();
});
