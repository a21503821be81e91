import { doc, runTransaction, serverTimestamp, writeBatch } from 'firebase/firestore';

import { type CollectionName, type DocumentOf, getDocumentPath } from '@domain/data/collections';
import type { FieldName } from '@domain/data/query';
import { serializeDocument, serializeFields } from '@domain/data/serialization';

import { enforceTimeout } from './errors';
import { getFirebase } from './firebase';
import { rethrowFirebaseError } from './firebaseErrors';

interface BatchWriter {
  /** The server replaces each of `serverTimeFields` with its own time. */
  set<C extends CollectionName>(
    collection: C,
    document: DocumentOf<C>,
    serverTimeFields?: FieldName<C>[],
  ): void;
  update<C extends CollectionName>(collection: C, id: string, fields: Partial<DocumentOf<C>>): void;
}

type QueuedCollection = 'activities' | 'attempts' | 'sbar' | 'credentials' | 'reminders';

/**
 * Commits atomically. Rejects with RefusalError or NetworkError. Without a timeout, it stays
 * pending through a network failure while the SDK retries.
 */
export async function commitWrites(
  addWrites: (writer: BatchWriter) => void,
  { hasTimeout = true } = {},
): Promise<void> {
  const { firestore } = getFirebase();
  const batch = writeBatch(firestore);
  addWrites({
    set(collection, document, serverTimeFields = []) {
      const fields = serializeDocument(collection, document);
      for (const name of serverTimeFields) fields[name] = serverTimestamp();
      batch.set(doc(firestore, getDocumentPath(collection, document)), fields);
    },
    update(collection, id, fields) {
      batch.update(doc(firestore, collection, id), serializeFields(fields));
    },
  });
  const commit = batch.commit().catch(rethrowFirebaseError);
  await (hasTimeout ? enforceTimeout(commit) : commit);
}

/** For the sync queue: does nothing if `document.mutationId` has already been applied. */
export async function setDocumentOnce<C extends QueuedCollection>(
  collection: C,
  document: DocumentOf<C>,
): Promise<void> {
  const { firestore } = getFirebase();
  const reference = doc(firestore, getDocumentPath(collection, document));
  const fields = serializeDocument(collection, document);
  await runTransaction(firestore, async (transaction) => {
    const stored = await transaction.get(reference);
    if (stored.get('mutationId') !== fields.mutationId) transaction.set(reference, fields);
  }).catch(rethrowFirebaseError);
}

/** For the sync queue: does nothing if the document has already been deleted. */
export async function deleteDocumentOnce(collection: QueuedCollection, id: string): Promise<void> {
  const { firestore } = getFirebase();
  const reference = doc(firestore, collection, id);
  await runTransaction(firestore, async (transaction) => {
    if ((await transaction.get(reference)).exists()) transaction.delete(reference);
  }).catch(rethrowFirebaseError);
}
