import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  query,
  runTransaction,
  setDoc,
  setLogLevel,
  where,
} from 'firebase/firestore';

import { getEmulatorDatabase } from '@dev/adminClient';
import { EMULATOR_PORTS } from '@dev/emulators';
import { createRandomId } from '@dev/seed/factories';
import { type CollectionName, getCollectionPath, getDocumentPath } from '@domain/data/collections';
import type { QuerySpec } from '@domain/data/query';
import { serializeFields } from '@domain/data/serialization';

const projectId = `demo-${createRandomId()}`;
const clients = new Map<string | null, Firestore>();
let environment: RulesTestEnvironment;

/** Bypasses the rules, to arrange a test. Each test arranges its own program or documents. */
export const database = getEmulatorDatabase(projectId);

beforeAll(async () => {
  setLogLevel('silent');
  const rules = readFileSync('firestore.rules', 'utf8');
  const firestore = { rules, host: '127.0.0.1', port: EMULATOR_PORTS.firestore };
  environment = await initializeTestEnvironment({ projectId, firestore });
});

afterAll(async () => {
  await environment.clearFirestore();
  await environment.cleanup();
});

export type Caller = { id: string } | null;

export function getClient(caller: Caller) {
  const id = caller?.id ?? null;
  if (!clients.has(id)) {
    const context = id
      ? environment.authenticatedContext(id)
      : environment.unauthenticatedContext();
    clients.set(id, context.firestore() as unknown as Firestore);
  }
  return clients.get(id) as Firestore;
}

export function getReference(caller: Caller, name: CollectionName, document: { id: string }) {
  return doc(getClient(caller), getDocumentPath(name, document as never));
}

export function readAs(caller: Caller, name: CollectionName, document: { id: string }) {
  return getDoc(getReference(caller, name, document));
}

/** Skips the client's own validation, so that only the rules judge the fields. */
export function writeAs<T extends { id: string }>(
  caller: Caller,
  name: CollectionName,
  document: T,
) {
  return setDoc(getReference(caller, name, document), serializeFields(document));
}

/** As `writeAs`, but not through the client's one write stream, so that many can run at once. */
export function commitAs<T extends { id: string }>(
  caller: Caller,
  name: CollectionName,
  documents: T[],
) {
  return runTransaction(getClient(caller), async (transaction) => {
    for (const document of documents) {
      transaction.set(getReference(caller, name, document), serializeFields(document));
    }
  });
}

export function deleteAs(caller: Caller, name: CollectionName, document: { id: string }) {
  return deleteDoc(getReference(caller, name, document));
}

export function queryAs<C extends CollectionName>(caller: Caller, spec: QuerySpec<C>) {
  const source = collection(getClient(caller), getCollectionPath(spec.collection, spec.threadId));
  return getDocs(query(source, ...spec.where.map((filter) => where(...filter))));
}

/** Rejects on any error other than `permission-denied`. */
export function isAllowed(request: Promise<unknown>) {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

export async function expectAllowed(request: Promise<unknown>) {
  expect(await isAllowed(request)).toBe(true);
}

export async function expectPermissionDenied(request: Promise<unknown>) {
  await expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}
