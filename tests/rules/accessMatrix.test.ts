import { serverTimestamp } from 'firebase/firestore';

import { COLLECTION_SCHEMAS, type CollectionName } from '@domain/data/collections';

import { type CallerName, createCallers } from '../support/callers';
import { buildSampleDocuments, type SampleDocuments } from '../support/sampleDocuments';
import { database, deleteAs, isAllowed, queryAs, readAs, writeAs } from './support';

const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;
type Operation = (typeof OPERATIONS)[number];
type Access = Partial<Record<Operation, CallerName[]>>;

const OWNER: CallerName[] = ['student'];
const COORDINATOR: CallerName[] = ['coordinator'];
const PARTICIPANTS: CallerName[] = ['student', 'evaluator'];
const RECORD_READERS: CallerName[] = ['student', 'evaluator', 'coordinator'];
const MEMBERS: CallerName[] = [
  'student',
  'otherStudent',
  'evaluator',
  'unassignedEvaluator',
  'coordinator',
];

const SETUP: Access = { get: MEMBERS, list: MEMBERS, create: COORDINATOR, update: COORDINATOR };
const SERVER_RECORD: Access = { get: RECORD_READERS, list: COORDINATOR };
const COORDINATOR_ONLY: Access = { get: COORDINATOR, list: COORDINATOR };

/**
 * Who may do what; everyone else is denied. `list` is a query of the whole program, and `update`
 * rewrites the sample's own fields. The sample forms are submitted, so they are locked.
 */
const EXPECTED_ACCESS: Record<CollectionName, Access> = {
  activities: { get: RECORD_READERS, create: OWNER },
  attempts: { ...SERVER_RECORD, create: OWNER },
  auditEvents: COORDINATOR_ONLY,
  checkins: SERVER_RECORD,
  cohorts: SETUP,
  competencies: SETUP,
  corrections: SERVER_RECORD,
  credentials: { ...SERVER_RECORD, create: OWNER, update: OWNER, delete: OWNER },
  evaluations: SERVER_RECORD,
  excusedAbsences: SERVER_RECORD,
  invites: COORDINATOR_ONLY,
  lectures: SETUP,
  media: {},
  mediaChunks: {},
  messages: { get: PARTICIPANTS, list: PARTICIPANTS, create: PARTICIPANTS },
  monthlySummaries: SERVER_RECORD,
  openCheckIns: {},
  programs: { get: MEMBERS, update: COORDINATOR },
  rateLimits: {},
  reminders: { get: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  rotations: SERVER_RECORD,
  sbar: { get: RECORD_READERS, create: OWNER },
  sbarAssignments: SETUP,
  sites: SETUP,
  skills: { get: MEMBERS, list: MEMBERS },
  studentSkills: SERVER_RECORD,
  threadReads: { get: OWNER, create: OWNER, update: OWNER },
  threads: { get: PARTICIPANTS, create: PARTICIPANTS, update: PARTICIPANTS },
  users: { ...SERVER_RECORD, update: OWNER },
};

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

async function listAllowedCallers(operation: Operation, name: CollectionName) {
  const arrangeSample = () =>
    operation === 'create'
      ? database.runBatch((writer) =>
          writer.delete(name, samples[name].id, samples.messages.threadId),
        )
      : restoreSample(name);
  const allowedCallers: CallerName[] = [];
  await arrangeSample();
  for (const callerName of Object.keys(callers) as CallerName[]) {
    if (!(await isAllowed(sendRequest(operation, name, callerName)))) continue;
    allowedCallers.push(callerName);
    await arrangeSample();
  }
  await restoreSample(name);
  return allowedCallers;
}

const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

beforeAll(async () => {
  const result = await createCallers(database);
  callers = result.callers;
  samples = buildSampleDocuments(result.testProgram);
  await Promise.all(COLLECTION_NAMES.map(restoreSample));
});

describe.each(COLLECTION_NAMES)('%s', (name) => {
  test.each(OPERATIONS)('allows %s to exactly the expected callers', async (operation) => {
    expect(await listAllowedCallers(operation, name)).toEqual(
      EXPECTED_ACCESS[name][operation] ?? [],
    );
  });
});
