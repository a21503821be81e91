import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import type { CollectionName } from '@domain/data/collections';
import { parseDocument } from '@domain/data/serialization';

import { loadCachedAccount } from '@/offline/cachedAccount';
import { loadResults } from '@/offline/storedResults';
import { SYNC_OPERATIONS } from '@/offline/syncOperations';
import { createSyncStorage } from '@/offline/syncStorage';

import storedItems from '../fixtures/version1/asyncStorage.json';
import storedDocuments from '../fixtures/version1/firestore.json';
import { InMemoryDatabase } from '../support/InMemoryDatabase';
import { parseLocalTime } from '../support/testProgram';
import { notificationCenter, resetNotificationCenter } from './expoNotificationsMock';
import { renderApp } from './renderApp';

/* The fixtures are what release 1.0.0 stored. Never edit them: add a migration instead. */

const STUDENT = { id: 'student1', email: 'student1@lakeview.example' };

/** Replaces each `{ timestampValue }` of a fixture with the result of `convert`. */
function convertTimestamps(fields: object, convert: (instant: number) => unknown) {
  return JSON.parse(JSON.stringify(fields), (_name, value) =>
    value?.timestampValue ? convert(Date.parse(value.timestampValue)) : value,
  );
}

function parseStoredDocument(path: string) {
  const [collection, id] = path.split('/');
  const fields = convertTimestamps(storedDocuments[path], (instant) => ({
    toMillis: () => instant,
  }));
  return parseDocument(collection as CollectionName, id, fields);
}

function listStoredItems(keyPrefix: string) {
  return Object.entries(storedItems).filter(([key]) => key.startsWith(keyPrefix));
}

function openOffline(path: string) {
  return renderApp({
    database: new InMemoryDatabase(),
    user: STUDENT,
    path,
    now: parseLocalTime('2027-03-09 16:00'),
    settings: { isOffline: true },
  });
}

describe('Firestore', () => {
  const SUMMARY_PATH = 'monthlySummaries/student1_2027-01';

  test.each(Object.keys(storedDocuments).filter((path) => path !== SUMMARY_PATH))(
    '%s keeps every field',
    (path) => {
      expect(parseStoredDocument(path)).toMatchObject(
        convertTimestamps(storedDocuments[path], (instant) => instant),
      );
    },
  );

  test.each([
    ['checkIns', 'checkIn1'],
    ['excusedAbsences', 'student1_rotation1_2027-01-05'],
    ['evaluations', 'evaluation1'],
  ])('a monthly summary keeps every field of an entry in %s', (mapName, id) => {
    expect(parseStoredDocument(SUMMARY_PATH)[mapName][id]).toMatchObject(
      JSON.parse(storedDocuments[SUMMARY_PATH][mapName][id]),
    );
  });
});

describe('AsyncStorage', () => {
  beforeEach(() =>
    AsyncStorage.multiSet(
      Object.entries(storedItems).map(([key, value]) => [key, JSON.stringify(value)]),
    ),
  );

  test('the cached account loads', async () => {
    expect(await loadCachedAccount()).toEqual(STUDENT);
  });

  test('every cached result keeps every field', async () => {
    const results = await loadResults(STUDENT.id);
    expect(results.map(([, documents]) => documents)).toMatchObject(
      listStoredItems('wardmark/cache/').map(([, documents]) => documents),
    );
  });

  test.each(listStoredItems('wardmark/sync/').map(([, entry]) => entry))(
    'a $kind entry keeps every field',
    async (stored) => {
      const entries = await createSyncStorage(AsyncStorage, STUDENT.id).loadEntries();
      const entry = entries.find(({ id }) => id === stored.id);
      const operation = SYNC_OPERATIONS.find(({ kind }) => kind === stored.kind);
      const payload = operation?.payloadSchema.parse(entry?.payload);
      expect({ ...entry, payload }).toMatchObject(stored);
    },
  );

  test.each([
    ['', 'Check in again'],
    ['', /^Hours this term, 7\.5/],
    ['', /^Required skills, 0/],
    ['skills', /^IV insertion, Required · 1 of 2 verified/],
    ['wallet', /^BLS, .*Expires in 20 days/],
  ])('/%s opens offline with the label %s', async (path, label) => {
    await openOffline(path);
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  test('the SBAR form restores its unsaved input', async () => {
    await openOffline('sbar');
    expect(await screen.findByDisplayValue('Chest pain')).toBeOnTheScreen();
  });

  test('an expiry notice that has fired is not delivered again', async () => {
    resetNotificationCenter();
    await openOffline('');
    await waitFor(() => expect(notificationCenter.pending).not.toEqual([]));
    expect(notificationCenter.delivered).toEqual([]);
  });
});
