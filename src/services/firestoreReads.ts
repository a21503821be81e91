import {
  collection,
  disableNetwork,
  doc,
  documentId,
  type DocumentSnapshot,
  enableNetwork,
  limit,
  onSnapshot,
  orderBy,
  type Query,
  query,
  type QueryConstraint,
  type QuerySnapshot,
  type SnapshotMetadata,
  where,
} from 'firebase/firestore';

import { type CollectionName, type DocumentOf, getCollectionPath } from '@domain/data/collections';
import { indexById } from '@domain/data/lists';
import type { QuerySpec } from '@domain/data/query';
import { parseDocument, serializeValue } from '@domain/data/serialization';

import { getFirebase } from './firebase';
import { convertFirebaseError } from './firebaseErrors';

export interface Observer<T> {
  next: (value: T) => void;
  error: (error: unknown) => void;
}

function buildQuery<C extends CollectionName>(spec: QuerySpec<C>): Query {
  const constraints: QueryConstraint[] = spec.where.map(([field, operator, value]) =>
    where(field === 'id' ? documentId() : field, operator, serializeValue(field, value)),
  );
  if (spec.orderBy) constraints.push(orderBy(...spec.orderBy));
  if (spec.limit !== undefined) constraints.push(limit(spec.limit));
  const path = getCollectionPath(spec.collection, spec.threadId);
  return query(collection(getFirebase().firestore, path), ...constraints);
}

function parseSnapshot<C extends CollectionName>(
  collectionName: C,
  snapshot: DocumentSnapshot,
): DocumentOf<C> | null {
  const fields = snapshot.data({ serverTimestamps: 'estimate' });
  return fields ? parseDocument(collectionName, snapshot.id, fields) : null;
}

/** Null for a malformed document, so that one student's bad write cannot block an educator's list. */
function parseValidSnapshot<C extends CollectionName>(
  collectionName: C,
  snapshot: DocumentSnapshot,
): DocumentOf<C> | null {
  try {
    return parseSnapshot(collectionName, snapshot);
  } catch (error) {
    console.error(`${snapshot.ref.path} does not match its schema`, error);
    return null;
  }
}

/**
 * Ignores snapshots until one comes from the server. Offline, the SDK's empty cache reports an
 * empty query or a missing document, which must not replace what the device has stored.
 */
function createSnapshotObserver<Snapshot extends { metadata: SnapshotMetadata }, T>(
  observer: Observer<T>,
  parse: (snapshot: Snapshot) => T,
): Observer<Snapshot> {
  let hasServerSnapshot = false;
  return {
    next(snapshot) {
      hasServerSnapshot ||= !snapshot.metadata.fromCache;
      if (!hasServerSnapshot) return;
      try {
        observer.next(parse(snapshot));
      } catch (error) {
        observer.error(error);
      }
    },
    error: (error) => observer.error(convertFirebaseError(error)),
  };
}

/** Parses only the documents that changed since the previous snapshot. */
function createIncrementalParser<C extends CollectionName>(
  collectionName: C,
): (snapshot: QuerySnapshot) => DocumentOf<C>[] {
  let documentsById = new Map<string, DocumentOf<C>>();
  return (snapshot) => {
    snapshot.docChanges().forEach((change) => documentsById.delete(change.doc.id));
    const documents = snapshot.docs.flatMap(
      (stored) => documentsById.get(stored.id) ?? parseValidSnapshot(collectionName, stored) ?? [],
    ) as DocumentOf<C>[];
    documentsById = indexById(documents);
    return documents;
  };
}

export function subscribeToQuery<C extends CollectionName>(
  spec: QuerySpec<C>,
  observer: Observer<DocumentOf<C>[]>,
): () => void {
  return onSnapshot(
    buildQuery(spec),
    { includeMetadataChanges: true },
    createSnapshotObserver(observer, createIncrementalParser(spec.collection)),
  );
}

export function subscribeToDocument<C extends CollectionName>(
  collectionName: C,
  id: string,
  observer: Observer<DocumentOf<C> | null>,
): () => void {
  return onSnapshot(
    doc(getFirebase().firestore, collectionName, id),
    { includeMetadataChanges: true },
    createSnapshotObserver(observer, (snapshot) => parseSnapshot(collectionName, snapshot)),
  );
}

export function disconnectFirestore(): Promise<void> {
  return disableNetwork(getFirebase().firestore);
}

/** Resets the SDK's reconnect backoff, which otherwise reaches 60 s. */
export async function reconnectFirestore(): Promise<void> {
  await Promise.all([disconnectFirestore(), enableNetwork(getFirebase().firestore)]);
}
