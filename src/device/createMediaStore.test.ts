import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';

import { backend } from '@tests/phone/backend';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createJpeg } from '@tests/support/jpeg';
import { createTestProgram } from '@tests/support/testProgram';

import { clearLocalMedia } from '@/offline/attachments';

import { createMediaStore } from './createMediaStore';

/* expo-file-system's own Jest mock is an in-memory file system. The callables are the real ones. */

const JPEG = createJpeg();

function writePickedFile(contentBase64 = JPEG) {
  const file = new File(Paths.cache, 'picked');
  file.create({ overwrite: true });
  file.write(contentBase64, { encoding: 'base64' });
  return file.uri;
}

function purgeSystemCache() {
  Paths.cache.list().forEach((entry) => entry.delete());
}

function setOffline() {
  backend.isReachable = () => false;
}

async function readFile(path: string) {
  return new File(await createMediaStore().getUrl(path)).base64();
}

beforeEach(async () => {
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
  backend.database = new InMemoryDatabase();
  backend.account = (await createTestProgram(backend.database)).student;
  backend.isReachable = () => true;
});

test('getUrl downloads a file that has no local copy', async () => {
  const path = await createMediaStore().put(writePickedFile(), 'image/jpeg');
  purgeSystemCache();
  expect(await readFile(path)).toBe(JPEG);
});

test('put refuses a content type other than JPEG and PDF', async () => {
  const result = createMediaStore().put(writePickedFile(), 'text/plain');
  await expect(result).rejects.toMatchObject({ reason: 'file_type_unsupported' });
});

test('a staged file survives a purge of the cache, clearCache and a failed upload', async () => {
  const store = createMediaStore();
  const path = await store.stage(writePickedFile(), 'image/jpeg');
  setOffline();
  await expect(store.upload(path)).rejects.toThrow('offline');
  purgeSystemCache();
  await store.clearCache();
  expect(await readFile(path)).toBe(JPEG);
});

test('upload removes the staged copy, and then needs no network when repeated', async () => {
  const store = createMediaStore();
  const path = await store.stage(writePickedFile(), 'image/jpeg');
  await store.upload(path);
  setOffline();
  await store.upload(path);
  expect(new Directory(Paths.document, 'staged-media').list()).toEqual([]);
});

test('upload reports progress after each chunk', async () => {
  const store = createMediaStore();
  const pdf = btoa('%PDF-'.padEnd(400_000));
  const path = await store.stage(writePickedFile(pdf), 'application/pdf');
  const ratios: (number | null)[] = [];
  store.subscribeToProgress(() => ratios.push(store.getUploadProgress(path)));
  await store.upload(path);
  expect(ratios).toEqual([0, 0.5, 1, null]);
});

test('keepOffline makes a file readable with no network after a purge of the cache', async () => {
  const store = createMediaStore();
  const path = await store.put(writePickedFile(), 'image/jpeg');
  await store.keepOffline(['missing-jpg', path]);
  purgeSystemCache();
  setOffline();
  expect(await readFile(path)).toBe(JPEG);
});

test('clearCache leaves no readable copy', async () => {
  const store = createMediaStore();
  const path = await store.put(writePickedFile(), 'image/jpeg');
  await store.keepOffline([path]);
  await store.clearCache();
  setOffline();
  await expect(readFile(path)).rejects.toThrow('offline');
});

test('remove deletes the stored file and its copies', async () => {
  const store = createMediaStore();
  const path = await store.put(writePickedFile(), 'image/jpeg');
  await store.remove(path);
  await expect(readFile(path)).rejects.toMatchObject({ reason: 'not_found' });
});

test('sign-out keeps only the staged file that a stored entry names', async () => {
  const store = createMediaStore();
  const unsentPath = await store.stage(writePickedFile(), 'image/jpeg');
  await store.stage(writePickedFile(), 'image/jpeg');
  await AsyncStorage.setItem('entry', JSON.stringify({ payload: { filePaths: [unsentPath] } }));
  await clearLocalMedia(store);
  const stagedFiles = new Directory(Paths.document, 'staged-media').list();
  expect(stagedFiles.map((file) => file.name)).toEqual([`${unsentPath}.jpg`]);
});
