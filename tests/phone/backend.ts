import type { CallableDefinition } from '@domain/callables/definition';
import type { QuerySpec } from '@domain/data/query';
import type { Handler } from '@functions/core/handler';

import type { Account } from '@/services/auth';
import { NetworkError } from '@/services/errors';
import type * as FirestoreReads from '@/services/firestoreReads';
import type * as FirestoreWrites from '@/services/firestoreWrites';

import { callHandler } from '../support/handlers';
import { InMemoryDatabase } from '../support/InMemoryDatabase';

/* Replaces the Firebase services in screen tests. Callables run the real handlers. */

export const backend = {
  database: new InMemoryDatabase(),
  account: null as Account | null,
  accountListeners: new Set<(account: Account | null) => void>(),
  getNow: () => Date.now(),
  isReachable: () => true,
};

export function setBackendAccount(account: Account | null) {
  backend.account = account;
  backend.accountListeners.forEach((listener) => listener(account));
}

function requireNetwork() {
  if (!backend.isReachable()) throw new NetworkError('The test backend is offline');
}

const snapshotPublishers = new Set<() => void>();

function subscribeToQuery(spec: QuerySpec, next: (documents: never[]) => void) {
  const { database } = backend;
  const publishSnapshot = () => backend.isReachable() && next(database.find(spec) as never[]);
  const unsubscribe = database.subscribe(publishSnapshot);
  snapshotPublishers.add(publishSnapshot);
  publishSnapshot();
  return () => {
    unsubscribe();
    snapshotPublishers.delete(publishSnapshot);
  };
}

export const fakeFirestoreReads: typeof FirestoreReads = {
  subscribeToQuery: (spec, observer) => subscribeToQuery(spec as QuerySpec, observer.next),
  subscribeToDocument: (collection, id, observer) =>
    subscribeToQuery({ collection, where: [['id', '==', id]] }, ([document]) =>
      observer.next(document ?? null),
    ),

  disconnectFirestore: async () => undefined,
  reconnectFirestore: async () => snapshotPublishers.forEach((publish) => publish()),
};

const commitWrites: typeof backend.database.runBatch = async (addWrites) => {
  requireNetwork();
  await backend.database.runBatch(addWrites);
};

export const fakeFirestoreWrites: typeof FirestoreWrites = {
  commitWrites,
  setDocumentOnce: (collection, document) =>
    commitWrites((writer) => writer.set(collection, document)),
  deleteDocumentOnce: (collection, id) => commitWrites((writer) => writer.delete(collection, id)),
};

export const fakeFunctions = {
  async callFunction(definition: CallableDefinition, input: unknown) {
    requireNetwork();
    const handlers = Object.values(
      jest.requireActual<Record<string, Handler>>('@functions/handlers'),
    );
    const handler = handlers.find((candidate) => candidate.definition?.name === definition.name);
    if (!handler)
      throw new Error(`functions/src/handlers.ts exports no ${definition.name} handler`);
    const options = { database: backend.database, caller: backend.account, now: backend.getNow() };
    return callHandler(handler, options, input);
  },
};

export const fakeAuth = {
  subscribeToAccount(listener: (account: Account | null) => void) {
    backend.accountListeners.add(listener);
    listener(backend.account);
    return () => backend.accountListeners.delete(listener);
  },
  getSignedInUserId: async () => backend.account?.id ?? null,
  signOutAccount: async () => setBackendAccount(null),
  signInWithPassword: jest.fn(),
  createAccount: jest.fn(),
  requestPasswordReset: jest.fn(),
  confirmPassword: jest.fn(),
  changePassword: jest.fn(),
};
