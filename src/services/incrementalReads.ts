import { indexById } from '@domain/data/lists';
import type { QuerySpec } from '@domain/data/query';
import { MINUTE_MS } from '@domain/time/dates';

import { type Observer, subscribeToQuery } from './firestoreReads';

/** Only the server writes these. It never deletes one, and sets `changedAt` on every change. */
export type IncrementalCollection = 'skills' | 'studentSkills';

export interface IncrementalDocument {
  id: string;
  changedAt?: number;
}

/**
 * `changedAt` is the start of a request, which commits within the callable timeout of 60 s.
 * A change can therefore commit after one that has a later `changedAt`.
 */
const OVERLAP_MS = 2 * MINUTE_MS;

/** Null when `documents` is not a result of `subscribeToChanges`, so changes may be missing. */
function getCursor(documents: readonly IncrementalDocument[]): number | null {
  const instants = documents.flatMap(({ changedAt }) => changedAt ?? []);
  if (instants.length === 0 || instants.length < documents.length) return null;
  return Math.max(0, Math.max(...instants) - OVERLAP_MS);
}

/**
 * Publishes the whole result of `spec`, and reads only what has changed since `previous`.
 * `spec` filters only by fields that never change, so that no document leaves its result.
 */
export function subscribeToChanges(
  spec: QuerySpec<IncrementalCollection>,
  previous: readonly IncrementalDocument[],
  observer: Observer<IncrementalDocument[]>,
): () => void {
  const cursor = getCursor(previous);
  const baseDocuments = cursor === null ? [] : previous;
  const cursorFilters = cursor === null ? [] : [['changedAt', '>=', cursor] as const];
  return subscribeToQuery(
    { ...spec, where: [...spec.where, ...cursorFilters] },
    {
      next(documents) {
        const changes = documents.map((item) => ({ ...item, changedAt: item.changedAt ?? 0 }));
        observer.next([...indexById([...baseDocuments, ...changes]).values()]);
      },
      error: observer.error,
    },
  );
}
