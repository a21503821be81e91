import type { DocumentOf } from '@domain/data/collections';
import { isEditableStatus } from '@domain/records/editing';

import type { Loadable } from '@/hooks/loadable';
import { useCachedFallback } from '@/hooks/useCachedFallback';
import { useLiveDocuments } from '@/hooks/useLiveData';
import { useQueuedDocuments } from '@/hooks/useQueuedDocuments';
import type { QueuedChanges, WithSync } from '@/offline/queuedDocuments';

type RecordCollection = 'activities' | 'attempts' | 'sbar';
export type StudentRecord = DocumentOf<RecordCollection>;

export interface RecordState<T extends StudentRecord = StudentRecord, Payload = unknown> {
  /** The latest version, queued or stored. Null for a new record. */
  record: WithSync<T, Payload> | null;
  /** The version that the next save replaces: the stored one, if the queued one was refused. */
  previous: T | null;
  isEditable: boolean;
}

const NO_DOCUMENTS: never[] = [];

/** Has data at once for a new record, which has no `id`, and for one that is on the device. */
export function useRecord<C extends RecordCollection, Payload>(
  collection: C,
  id: string | undefined,
  changes: QueuedChanges<DocumentOf<C>, Payload>,
): Loadable<RecordState<DocumentOf<C>, Payload>> {
  const live = useLiveDocuments(collection, id ? [id] : []);
  const stored = useCachedFallback(live, collection, (document) => document.id === id);
  const queued = useQueuedDocuments({ ...stored, data: stored.data ?? NO_DOCUMENTS }, changes);
  const record = queued.data?.find((document) => document.id === id) ?? null;
  if (!record && stored.data === undefined) return { ...stored, data: undefined };

  const previous = record?.sync?.status === 'refused' ? (stored.data?.[0] ?? null) : record;
  const isEditable = isEditableStatus(previous?.status ?? null);
  return { ...stored, data: { record, previous, isEditable } };
}
