import { buildAttempt, buildCredential } from '@dev/seed/factories';
import { parseDocument } from '@domain/data/serialization';
import { splitBase64 } from '@domain/media/chunks';
import { DAY_MS } from '@domain/time/dates';
import type { Database } from '@functions/core/database';
import { deleteExpiredUploads } from '@functions/media/deleteExpiredUploads';
import { downloadMediaHandler, uploadMediaHandler } from '@functions/media/handlers';
import { deleteMediaDocuments } from '@functions/media/mediaDocuments';

import { callHandler } from '../support/handlers';
import { InMemoryDatabase } from '../support/InMemoryDatabase';
import { createJpeg } from '../support/jpeg';
import { createMeteredDatabase } from '../support/meteredDatabase';
import { buildSampleDocuments } from '../support/sampleDocuments';
import { createTestProgram, saveDocuments, type TestProgram } from '../support/testProgram';
import { database } from './support';

const STARTED_AT = Date.parse('2027-03-01T12:00:00Z');
const EXPIRES_AT = STARTED_AT + 7 * DAY_MS;
const BYTE_COUNT = 300_001;
const PHOTO = createJpeg({ byteCount: BYTE_COUNT });

let testProgram: TestProgram;
let path: string;

beforeEach(async () => {
  testProgram = await createTestProgram(database);
  path = `${database.createId()}-jpg`;
});

async function uploadChunks(chunkIndexes: number[], threadId?: string) {
  const options = { database, caller: testProgram.student, now: STARTED_AT };
  for (const chunkIndex of chunkIndexes) {
    const contentBase64 = splitBase64(PHOTO)[chunkIndex];
    const input = { path, threadId, byteCount: BYTE_COUNT, chunkIndex, contentBase64 };
    await callHandler(uploadMediaHandler, options, input);
  }
}

async function isDownloadable() {
  const options = { database, caller: testProgram.student };
  return (await callHandler(downloadMediaHandler, options, { path })).contentBase64 === PHOTO;
}

test('deletes an incomplete upload after 7 days', async () => {
  await uploadChunks([0]);
  await deleteExpiredUploads(database, EXPIRES_AT);
  expect(await database.get('media', path)).toBeNull();
  expect(await database.get('mediaChunks', `${path}_0`)).toBeNull();
});

test('keeps an incomplete upload before 7 days', async () => {
  await uploadChunks([0]);
  await deleteExpiredUploads(database, EXPIRES_AT - 1);
  await uploadChunks([1]);
  expect(await isDownloadable()).toBe(true);
});

test('keeps a complete file', async () => {
  await uploadChunks([0, 1, 0]);
  await deleteExpiredUploads(database, EXPIRES_AT);
  expect(await isDownloadable()).toBe(true);
});

test('keeps an upload whose last chunk arrives after the query', async () => {
  await uploadChunks([0]);
  const runTransaction: Database['runTransaction'] = async (operation) => {
    await uploadChunks([1]);
    return database.runTransaction(operation);
  };
  await deleteExpiredUploads({ ...database, runTransaction }, EXPIRES_AT);
  expect(await isDownloadable()).toBe(true);
});

test('accepts a deleted upload again from its first chunk', async () => {
  await uploadChunks([0]);
  await deleteExpiredUploads(database, EXPIRES_AT);
  await uploadChunks([0, 1]);
  expect(await isDownloadable()).toBe(true);
});

test.each(['attempts', 'credentials', 'messages'] as const)(
  'keeps an incomplete upload that a document in %s references',
  async (collection) => {
    const { student, skill } = testProgram;
    const { messages } = buildSampleDocuments(testProgram);
    const references = {
      attempts: buildAttempt(student, { skillId: skill.id, evidencePath: path }),
      credentials: buildCredential(student, { filePaths: [path] }),
      messages: { ...messages, imagePath: path },
    };
    await uploadChunks([0], collection === 'messages' ? messages.threadId : undefined);
    await saveDocuments(database, collection, references[collection]);
    await deleteExpiredUploads(database, EXPIRES_AT);
    expect(await database.get('media', path)).toMatchObject({ expiresAt: null });
  },
);

test('reads a file that is stored without expiresAt as one to keep', () => {
  const { expiresAt: _expiresAt, ...media } = buildSampleDocuments(testProgram).media;
  expect(parseDocument('media', path, media).expiresAt).toBeNull();
});

// The emulator does not count deleted documents toward a commit's 10 MiB, and production does.
test('deletes a 10 MB file in commits of at most 20 chunks', async () => {
  const store = createMeteredDatabase(new InMemoryDatabase());
  const cumulativeWriteCounts: number[] = [];
  const runTransaction: Database['runTransaction'] = (operation) =>
    store
      .runTransaction(operation)
      .finally(() => cumulativeWriteCounts.push(store.usage.writeCount));
  const media = { ...buildSampleDocuments(testProgram).media, chunkCount: 35 };
  await deleteMediaDocuments({ ...store, runTransaction }, media);
  expect(cumulativeWriteCounts).toEqual([15, 36]);
});
