import { z } from 'zod';

import { createRandomId } from '@dev/seed/factories';
import { RefusalError } from '@domain/refusals/refusal';
import { MemoryStorage } from '@tests/support/MemoryStorage';

import type { DeviceServices } from '@/device/deviceServices';
import { NetworkError } from '@/services/errors';

import { defineSyncOperation, type SyncOperation } from './syncEntry';
import { SyncQueue } from './SyncQueue';
import { createSyncStorage } from './syncStorage';

const send = jest.fn();
const operation = defineSyncOperation({ kind: 'note', payloadSchema: z.string(), send });
const refusal = new RefusalError('lecture_cancelled', 'Refused by the test');

let storage: MemoryStorage;
let isConnected: boolean;
let signedInUserId: string | null;

beforeEach(() => {
  jest.useFakeTimers();
  send.mockReset();
  storage = new MemoryStorage();
  isConnected = true;
  signedInUserId = 'maya';
});
afterEach(() => jest.useRealTimers());

async function startQueue(userId = 'maya', operations: SyncOperation[] = [operation]) {
  const queue = await SyncQueue.load({
    userId,
    storage: createSyncStorage(storage, userId),
    operations,
    device: {
      clock: { now: Date.now },
      network: { isConnected: () => isConnected },
    } as DeviceServices,
    createId: createRandomId,
    getSignedInUserId: async () => signedInUserId,
  });
  await queue.start();
  return queue;
}

async function enqueueNote(queue: SyncQueue, text: string, subjectId = text, options = {}) {
  await queue.enqueue(operation, text, { subjectId, title: text }, options);
  await jest.advanceTimersByTimeAsync(0);
}

function listStatuses(queue: SyncQueue) {
  return queue.getEntries().map(({ payload, status }) => `${payload}:${status}`);
}

test('stores an entry without waiting for the send', async () => {
  send.mockReturnValue(new Promise(() => undefined));
  const queue = await startQueue();

  await enqueueNote(queue, 'a');

  expect(listStatuses(queue)).toEqual(['a:pending']);
  expect(await storage.getAllKeys()).toHaveLength(1);
});

test('rejects and shows nothing when the device cannot store the entry', async () => {
  const queue = await startQueue();
  storage.setItem = () => Promise.reject(new Error('Disk full'));

  await expect(enqueueNote(queue, 'a')).rejects.toThrow('Disk full');
  expect(listStatuses(queue)).toEqual([]);
});

test('sends offline entries in order after a restart', async () => {
  isConnected = false;
  const queue = await startQueue();
  for (const text of ['c', 'a', 'b']) await enqueueNote(queue, text);
  queue.stop();
  isConnected = true;

  await startQueue();

  expect(send.mock.calls.map(([text]) => text)).toEqual(['c', 'a', 'b']);
});

test('sends one entry at a time', async () => {
  send.mockReturnValue(new Promise(() => undefined));
  const queue = await startQueue();

  await enqueueNote(queue, 'a');
  await enqueueNote(queue, 'b');

  expect(send).toHaveBeenCalledTimes(1);
});

test('retries a network error with a backoff that stops growing at 60 s', async () => {
  const sendTimes: number[] = [];
  send.mockImplementation(async () => {
    sendTimes.push(Date.now());
    throw new NetworkError('No route');
  });
  await enqueueNote(await startQueue(), 'a');

  await jest.advanceTimersByTimeAsync(183_000);

  const offsets = sendTimes.map((time) => (time - Math.min(...sendTimes)) / 1000);
  expect(offsets).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('retries an unauthenticated refusal, which can be transient', async () => {
  send.mockRejectedValueOnce(new RefusalError('unauthenticated', 'No ID token'));
  const queue = await startQueue();
  await enqueueNote(queue, 'a');

  await jest.advanceTimersByTimeAsync(1000);

  expect(listStatuses(queue)).toEqual(['a:synced']);
});

test('never sends while another user is signed in', async () => {
  const queue = await startQueue();
  signedInUserId = 'jon';

  await enqueueNote(queue, 'a');

  expect(send).not.toHaveBeenCalled();
  expect(listStatuses(await startQueue('jon'))).toEqual([]);
});

test('keeps an entry pending when its refusal arrives after a sign-out', async () => {
  send.mockImplementation(async () => {
    signedInUserId = null;
    throw refusal;
  });
  const queue = await startQueue();

  await enqueueNote(queue, 'a');

  expect(listStatuses(queue)).toEqual(['a:pending']);
});

test('refuses an entry of an unknown kind, so that it blocks no other subject', async () => {
  const queue = await startQueue('maya', []);

  await enqueueNote(queue, 'a');

  expect(queue.getEntries()).toMatchObject([{ refusal: { reason: 'unreadable' } }]);
});

test('keeps only the 30 most recent synced entries', async () => {
  const queue = await startQueue();

  for (let index = 0; index < 32; index += 1) await enqueueNote(queue, `note${index}`);

  expect(queue.getEntries()[0]?.payload).toBe('note2');
  expect(await storage.getAllKeys()).toHaveLength(30);
});

describe('a refused entry', () => {
  let queue: SyncQueue;

  beforeEach(async () => {
    send.mockRejectedValueOnce(refusal);
    queue = await startQueue();
    await enqueueNote(queue, 'a1', 'a');
    await enqueueNote(queue, 'a2', 'a');
    await enqueueNote(queue, 'b');
  });

  test('keeps its reason, and blocks only its own subject', () => {
    expect(listStatuses(queue)).toEqual(['a1:refused', 'a2:pending', 'b:synced']);
    expect(queue.getEntries()[0]?.refusal?.text).toBe('This lecture was cancelled.');
  });

  test('unblocks its subject on a successful retry', async () => {
    await queue.retry(queue.getEntries()[0]?.id ?? '');
    await queue.flush();

    expect(listStatuses(queue)).toEqual(['a1:synced', 'a2:synced', 'b:synced']);
  });

  test('is discarded with the entries that it blocks', async () => {
    await queue.discardRefused('a');

    expect(listStatuses(await startQueue())).toEqual(['b:synced']);
  });

  test('is replaced by an entry with replacesRefused', async () => {
    await enqueueNote(queue, 'a3', 'a', { replacesRefused: true });

    expect(listStatuses(queue)).toEqual(['b:synced', 'a3:synced']);
  });
});
