import { readFileSync } from 'node:fs';

import { serverTimestamp } from 'firebase/firestore';

import type { CollectionName } from '@domain/data/collections';
import type { User } from '@domain/schemas/members';

import { type CallerName, createCallers } from '../support/callers';
import { buildSampleDocuments, type SampleDocuments } from '../support/sampleDocuments';
import { saveDocuments } from '../support/testProgram';
import { COLLECTION_NAMES, EXPECTED_ACCESS, type Operation, OPERATIONS } from './expectedAccess';
import { database, deleteAs, isAllowed, queryAs, readAs, writeAs } from './support';

let callers: Awaited<ReturnType<typeof createCallers>>['callers'];
let samples: SampleDocuments;

function restoreSample(name: CollectionName) {
  return database.runBatch((writer) => writer.set(name, samples[name]));
}

/** Chat documents name their sender and carry the server's time. */
function buildWrite(name: CollectionName, callerId = 'nobody') {
  const changes: Partial<Record<CollectionName, object>> = {
    threads: { lastSenderId: callerId, lastMessageAt: serverTimestamp() },
    messages: { senderId: callerId, sentAt: serverTimestamp() },
  };
  return { ...samples[name], ...changes[name] };
}

function sendRequest(operation: Operation, name: CollectionName, callerName: CallerName) {
  const caller = callers[callerName];
  const { threadId, programId } = samples.messages;
  if (operation === 'get') return readAs(caller, name, samples[name]);
  if (operation === 'delete') return deleteAs(caller, name, samples[name]);
  if (operation !== 'list') return writeAs(caller, name, buildWrite(name, caller?.id));
  return queryAs(caller, {
    collection: name as 'sites',
    threadId,
    where: [['programId', '==', programId]],
  });
}

async function listAllowedCallers(
  operation: Operation,
  name: CollectionName,
  callerNames = Object.keys(callers) as CallerName[],
) {
  const arrangeSample = () =>
    operation === 'create'
      ? database.runBatch((writer) =>
          writer.delete(name, samples[name].id, samples.messages.threadId),
        )
      : restoreSample(name);
  const allowedCallers: CallerName[] = [];
  await arrangeSample();
  for (const callerName of callerNames) {
    if (!(await isAllowed(sendRequest(operation, name, callerName)))) continue;
    allowedCallers.push(callerName);
    await arrangeSample();
  }
  await restoreSample(name);
  return allowedCallers;
}

async function arrangePrograms() {
  const result = await createCallers(database);
  callers = result.callers;
  samples = buildSampleDocuments(result.testProgram);
  await Promise.all(COLLECTION_NAMES.map(restoreSample));
}

beforeAll(arrangePrograms);

describe.each(COLLECTION_NAMES)('%s', (name) => {
  test.each(OPERATIONS)('allows %s to exactly the expected callers', async (operation) => {
    expect(await listAllowedCallers(operation, name)).toEqual(
      EXPECTED_ACCESS[name][operation] ?? [],
    );
  });
});

test('the rules match no collection that the matrix lacks', () => {
  const matches = readFileSync('firestore.rules', 'utf8').matchAll(/match \/(\w+)\/\{\w+\} /g);
  const unlistedNames = [...matches].map(([, name]) => name).filter((name) => !(name in samples));
  expect(unlistedNames).toEqual([]);
});

describe('a member who loses access', () => {
  /** What the member can still do, of what the matrix allows them. */
  async function listRemainingAccess(callerName: CallerName, changes: Partial<User>) {
    const member = callers[callerName] as User;
    const remainingAccess: string[] = [];
    samples.users = callerName === 'student' ? { ...member, ...changes } : samples.users;
    await saveDocuments(database, 'users', { ...member, ...changes });
    for (const name of COLLECTION_NAMES) {
      for (const operation of OPERATIONS) {
        if (!EXPECTED_ACCESS[name][operation]?.includes(callerName)) continue;
        const allowedCallers = await listAllowedCallers(operation, name, [callerName]);
        if (allowedCallers.length > 0) remainingAccess.push(`${operation} ${name}`);
      }
    }
    return remainingAccess;
  }

  beforeEach(arrangePrograms);

  test('can read only their own user document as a deactivated student', async () => {
    expect(await listRemainingAccess('student', { status: 'deactivated' })).toEqual(['get users']);
  });

  test('can do nothing as a deactivated evaluator', async () => {
    expect(await listRemainingAccess('evaluator', { status: 'deactivated' })).toEqual([]);
  });

  test('keeps only the setup and the chat history as an unassigned evaluator', async () => {
    samples.users = { ...samples.users, evaluatorIds: [] };
    samples.rotations = { ...samples.rotations, evaluatorIds: [] };
    const remainingAccess = await listRemainingAccess('evaluator', { studentIds: [] });
    const isGrantedToMembers = (access: string) => {
      const [operation, name] = access.split(' ') as [Operation, CollectionName];
      return EXPECTED_ACCESS[name][operation]?.includes('unassignedEvaluator');
    };
    expect(remainingAccess.filter((access) => !isGrantedToMembers(access))).toEqual([
      'get messages',
      'list messages',
      'get threads',
    ]);
  });
});
