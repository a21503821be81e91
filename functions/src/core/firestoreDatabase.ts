import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldPath,
  FieldValue,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  COLLECTION_SCHEMAS,
  type CollectionName,
  type DocumentOf,
  getCollectionPath,
  getDocumentPath,
} from '@domain/data/collections';
import { removeDuplicates } from '@domain/data/lists';
import { MAX_WRITES_PER_COMMIT, type QuerySpec, splitIntoChunks } from '@domain/data/query';
import {
  deserializeFields,
  serializeDocument,
  serializeFields,
  serializeValue,
} from '@domain/data/serialization';
import { deserializeSummaryLists, summaryListsSchema } from '@domain/data/summaryLists';

import type { Database, Reader, Writer } from './database';

const MAX_TRANSACTION_ATTEMPTS = 10;

interface SnapshotSource {
  getAll(...references: DocumentReference[]): Promise<DocumentSnapshot[]>;
  get(query: Query): Promise<QuerySnapshot>;
}

/** The write methods that a batch and a transaction share. */
interface WriteTarget {
  set(reference: DocumentReference, fields: object, options: { merge: boolean }): unknown;
  update(reference: DocumentReference, fields: object): unknown;
  delete(reference: DocumentReference): unknown;
}
type Write = (target: WriteTarget) => void;

function buildQuery<C extends CollectionName>(firestore: Firestore, spec: QuerySpec<C>): Query {
  let query: Query = firestore.collection(getCollectionPath(spec.collection, spec.threadId));
  for (const [field, operator, value] of spec.where) {
    const fieldPath = field === 'id' ? FieldPath.documentId() : field;
    query = query.where(fieldPath, operator, serializeValue(field, value));
  }
  if (spec.orderBy) query = query.orderBy(...spec.orderBy);
  return spec.limit === undefined ? query : query.limit(spec.limit);
}

/** Compiled on first use, so that a cold start pays only for the collections that it reads. */
const compiledSchemas: Partial<Record<CollectionName, z.ZodType>> = {};
let compiledSummaryListsSchema: typeof summaryListsSchema | undefined;

function parseSnapshot<C extends CollectionName>(
  collection: C,
  snapshot: DocumentSnapshot,
): DocumentOf<C> {
  const schema = (compiledSchemas[collection] ??= z.compile(COLLECTION_SCHEMAS[collection]));
  return schema.parse(deserializeFields(snapshot.id, snapshot.data() ?? {})) as DocumentOf<C>;
}

function createReader(firestore: Firestore, source: SnapshotSource): Reader {
  const getAll: Reader['getAll'] = async (collection, ids) => {
    if (ids.length === 0) return [];
    const references = removeDuplicates(ids).map((id) => firestore.collection(collection).doc(id));
    const snapshots = await source.getAll(...references);
    return snapshots.filter(({ exists }) => exists).map((item) => parseSnapshot(collection, item));
  };
  return {
    getAll,
    get: async (collection, id) => (await getAll(collection, [id]))[0] ?? null,
    async list(spec) {
      const { docs } = await source.get(buildQuery(firestore, spec));
      return docs.map((snapshot) => parseSnapshot(spec.collection, snapshot));
    },
  };
}

function replaceUndefinedWithDelete(fields: object): object {
  const entries = Object.entries(fields).map(([name, value]: [string, unknown]) => {
    if (value === undefined) return [name, FieldValue.delete()];
    const isMap = Object.prototype.toString.call(value) === '[object Object]';
    return [name, isMap ? replaceUndefinedWithDelete(value as object) : value];
  });
  return Object.fromEntries(entries);
}

function createWriter(firestore: Firestore, addWrite: (write: Write) => void): Writer {
  return {
    set(collection, document) {
      const reference = firestore.doc(getDocumentPath(collection, document));
      const fields = serializeDocument(collection, document);
      addWrite((target) => target.set(reference, fields, { merge: false }));
    },
    update(collection, id, fields) {
      const reference = firestore.collection(collection).doc(id);
      addWrite((target) => target.update(reference, serializeFields(fields)));
    },
    merge(collection, id, fields) {
      const reference = firestore.collection(collection).doc(id);
      const storedFields = replaceUndefinedWithDelete(serializeFields(fields));
      addWrite((target) => target.set(reference, storedFields, { merge: true }));
    },
    addToArrays(collection, id, fields) {
      const reference = firestore.collection(collection).doc(id);
      const unions = Object.entries(fields).map(([name, values]) => [
        name,
        FieldValue.arrayUnion(...values),
      ]);
      addWrite((target) => target.update(reference, Object.fromEntries(unions)));
    },
    delete(collection, id, threadId) {
      const reference = firestore.collection(getCollectionPath(collection, threadId)).doc(id);
      addWrite((target) => target.delete(reference));
    },
  };
}

export function createFirestoreDatabase(firestore: Firestore): Database {
  return {
    ...createReader(firestore, {
      getAll: (...references) => firestore.getAll(...references),
      get: (query) => query.get(),
    }),
    async *streamSummaries(spec) {
      compiledSummaryListsSchema ??= z.compile(summaryListsSchema);
      // The SDK types this stream of snapshots as a stream of bytes.
      const snapshots = buildQuery(firestore, spec).stream() as AsyncIterable<unknown>;
      for await (const snapshot of snapshots) {
        const storedFields = (snapshot as QueryDocumentSnapshot).data();
        yield compiledSummaryListsSchema.parse(deserializeSummaryLists(storedFields));
      }
    },
    createId: () => firestore.collection('programs').doc().id,
    runTransaction: (operation) =>
      firestore.runTransaction(
        (transaction) =>
          operation({
            ...createReader(firestore, transaction),
            ...createWriter(firestore, (write) => write(transaction)),
          }),
        { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
      ),
    async runBatch(operation) {
      const writes: Write[] = [];
      operation(createWriter(firestore, (write) => writes.push(write)));
      for (const chunk of splitIntoChunks(writes, MAX_WRITES_PER_COMMIT)) {
        const batch: WriteBatch = firestore.batch();
        chunk.forEach((write) => write(batch));
        await batch.commit();
      }
    },
  };
}
