import { screen } from '@testing-library/react-native';

import type { Settings } from '@dev/settings';
import { enterText, pressButton, pressControl } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createTestProgram } from '@tests/support/testProgram';

const POSITION = { lat: 40.7398, lng: -73.9754, accuracyM: 12, mocked: false };

async function openNewSite(settings: Partial<Settings> = {}) {
  const database = new InMemoryDatabase();
  const { coordinator } = await createTestProgram(database);
  const { device } = await renderApp({ database, user: coordinator, path: 'site-form', settings });
  await enterText('Name', 'Eastside Clinic');
  const findSite = () =>
    database.find({ collection: 'sites', where: [['name', '==', 'Eastside Clinic']] })[0];
  return { device, findSite };
}

test('saves the device’s position and the chosen radius', async () => {
  const { findSite } = await openNewSite({ position: POSITION });
  await pressButton('Use my location');
  await screen.findByDisplayValue('40.739800, -73.975400');
  await pressControl('radio', '250 m');
  await pressButton('Save site');
  await screen.findByText('Site saved');
  expect(findSite()).toMatchObject({ lat: 40.7398, lng: -73.9754, radiusM: 250, timeZone: null });
});

test('warns when the position’s accuracy exceeds the radius', async () => {
  await openNewSite({ position: { ...POSITION, accuracyM: 400 } });
  await pressButton('Use my location');
  expect(await screen.findByText('Your location is only accurate to 400 m')).toBeVisible();
});

test('explains a denied location permission', async () => {
  await openNewSite({ location: 'denied' });
  await pressButton('Use my location');
  expect(await screen.findByText(/isn’t allowed to use your location/)).toBeVisible();
});

test('fills the coordinates from an address', async () => {
  const { device } = await openNewSite();
  jest.spyOn(device.location, 'geocodeAddress').mockResolvedValue({ lat: 40.7398, lng: -73.9754 });
  await enterText('Address', '462 First Avenue, New York');
  await pressButton('Find address');
  expect(await screen.findByDisplayValue('40.739800, -73.975400')).toBeVisible();
});

test('reports an address that is not found', async () => {
  const { device } = await openNewSite();
  jest.spyOn(device.location, 'geocodeAddress').mockResolvedValue(null);
  await enterText('Address', 'First Avenue');
  await pressButton('Find address');
  expect(await screen.findByText(/^That address wasn’t found/)).toBeVisible();
});

test('asks before it saves coordinates that look swapped', async () => {
  const { findSite } = await openNewSite();
  await enterText('Coordinates or maps link', '-73.9754, 40.7398');
  await pressButton('Save site');
  expect(await screen.findByText('Save this location?')).toBeVisible();
  expect(findSite()).toBeUndefined();
});

test('shows the allowed range for a radius of 20 m', async () => {
  await openNewSite();
  await enterText('Radius in meters', '20');
  await pressButton('Save site');
  expect(await screen.findByText('Enter a whole number from 50 to 500')).toBeVisible();
});
