import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { buildCredential } from '@dev/seed/factories';
import type { Settings } from '@dev/settings';
import type { Credential } from '@domain/schemas/wallet';
import { enterText, pressButton, pressControl } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createJpeg } from '@tests/support/jpeg';
import {
  createTestProgram,
  parseLocalTime,
  saveDocuments,
  type TestProgram,
} from '@tests/support/testProgram';

import { CameraPermissionError } from '@/device/FilePicker';
import { readBase64 } from '@/device/localFiles';

const filePicker = { pickImage: jest.fn(), pickDocument: jest.fn(), readBase64 };

let database: InMemoryDatabase;
let fixture: TestProgram;

beforeEach(async () => {
  database = new InMemoryDatabase();
  fixture = await createTestProgram(database);
  filePicker.pickImage.mockResolvedValue(writePickedFile(createJpeg(), 'image/jpeg'));
});

function writePickedFile(contentBase64: string, contentType: string, byteCount = 6) {
  const file = new File(Paths.cache, database.createId());
  file.write(contentBase64, { encoding: 'base64' });
  return { uri: file.uri, name: 'card', contentType, byteCount };
}

function openWallet(settings: Partial<Settings> = {}) {
  const now = parseLocalTime('2027-03-09 12:00');
  const user = fixture.student;
  return renderApp({ database, user, path: 'wallet', now, settings, device: { filePicker } });
}

function saveCredential(fields: Partial<Credential>) {
  return saveDocuments(database, 'credentials', buildCredential(fixture.student, fields));
}

function listStored<C extends 'credentials' | 'media'>(collection: C) {
  return database.find({ collection, where: [] });
}

async function addCardWithPhoto() {
  await pressButton(/^BLS, Required/);
  await pressButton('Take photo: Front');
  await screen.findByRole('button', { name: 'Remove photo: Front' });
  await pressButton('Add to wallet');
}

test('shows expiry badges and the missing required credential', async () => {
  await saveCredential({ expiresOn: '2027-03-29' });
  await saveCredential({ type: 'Site badge', expiresOn: '2027-02-28' });
  await openWallet();
  expect(await screen.findByText('Expires in 20 days')).toBeVisible();
  expect(screen.getByText('Expired Feb 28')).toBeVisible();
  expect(screen.getByRole('button', { name: /^TB screening, Required/ })).toBeVisible();
  expect(screen.getByText('3 credentials need attention')).toBeVisible();
});

test('counts a credential that expires soon as current', async () => {
  await saveCredential({ expiresOn: '2027-03-29' });
  await openWallet();
  expect(await screen.findByText('1 of 2 required is current')).toBeVisible();
});

test('requires a type', async () => {
  await openWallet();
  await pressButton('Add credential');
  await pressButton('Add to wallet');
  expect(await screen.findByText('Choose a type')).toBeVisible();
});

test.each([
  ['a PDF over 10 MB', btoa('%PDF-1'), 10_485_761, /larger than 10 MB/],
  ['another type named as a PDF', btoa('PK1234'), 6, /isn’t a PDF/],
])('refuses %s and keeps the form filled', async (_name, content, byteCount, message) => {
  filePicker.pickDocument.mockResolvedValue(writePickedFile(content, 'application/pdf', byteCount));
  await openWallet();
  await pressButton(/^BLS, Required/);
  await enterText('Issuer', 'Red Cross');
  await pressControl('tab', 'PDF');
  await pressButton('Choose PDF: Document');
  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByDisplayValue('Red Cross')).toBeVisible();
});

test('offers Settings when the camera is denied', async () => {
  filePicker.pickImage.mockRejectedValue(new CameraPermissionError());
  await openWallet();
  await pressButton(/^BLS, Required/);
  await pressButton('Take photo: Front');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('keeps a card whose upload failed, and saves it on a retry', async () => {
  const { updateSettings } = await openWallet({ media: 'failing' });
  await addCardWithPhoto();
  await pressButton('BLS, No expiry, Not saved');
  await updateSettings({ media: 'real' });
  await pressButton('Try again');
  await screen.findByText('Synced');
  expect(listStored('credentials')).toMatchObject([{ filePaths: [listStored('media')[0]?.id] }]);
});

test('deletes the stored file of a photo that an edit removes', async () => {
  await openWallet();
  await addCardWithPhoto();
  await pressButton('BLS, No expiry');
  expect(listStored('media')).toHaveLength(1);
  await pressButton('Edit');
  await pressButton('Remove photo: Front');
  await pressButton('Save changes');
  await waitFor(() => expect(listStored('media')).toEqual([]));
});

test('opens a photo in the full-screen viewer', async () => {
  await openWallet();
  await addCardWithPhoto();
  await pressButton('BLS, No expiry');
  await pressButton('Front of BLS, view full screen');
  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

test('offers a retry for a photo that does not load', async () => {
  await saveCredential({ filePaths: ['missing-jpg'] });
  await openWallet();
  await pressButton(/^BLS, Heart association/);
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});

test('requires a new expiry date for a renewal', async () => {
  await saveCredential({ expiresOn: '2027-03-29' });
  await openWallet();
  await pressButton(/^BLS, Heart association/);
  await pressButton('Renew');
  await pressButton('Save renewal');
  expect(await screen.findByText('Choose the new expiry date')).toBeVisible();
});

test('deletes a credential after a confirmation', async () => {
  await saveCredential({});
  await openWallet();
  await pressButton(/^BLS, Heart association/);
  await pressButton('Delete credential');
  await pressButton('Delete');
  await waitFor(() => expect(listStored('credentials')).toEqual([]));
});
