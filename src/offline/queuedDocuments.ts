import { groupBy } from '@domain/data/lists';

import type { SyncEntry, SyncOperation } from './syncEntry';

export interface QueuedDocument {
  id: string;
  /** The id of the sync entry that last wrote the document. */
  mutationId: string;
  updatedAt?: number;
}

/** The operations that change one collection. An entry's `subjectId` is the document's id. */
export interface QueuedChanges<T extends QueuedDocument, Payload> {
  save: SyncOperation<Payload>;
  getDocument: (payload: Payload) => Omit<T, 'mutationId'>;
  remove?: Pick<SyncOperation, 'kind'>;
}

interface SyncState<Payload> {
  status: SyncEntry['status'];
  refusalText: string | null;
  /** The payload of the unsent save that the item shows, for files that are only on the device. */
  unsentPayload: Payload | null;
}

/** `sync` is null when this device's queue did not write the version that is shown. */
export type WithSync<T, Payload = unknown> = T & { sync: SyncState<Payload> | null };

function resolveDocument<T extends QueuedDocument, Payload>(
  live: T | undefined,
  entries: readonly SyncEntry[],
  { save, getDocument }: QueuedChanges<T, Payload>,
  recentEntryIds: readonly string[],
): WithSync<T, Payload> | undefined {
  const entry = entries.at(-1);
  if (!entry) return live && { ...live, sync: null };
  const refusal = entries.find(({ status }) => status === 'refused')?.refusal;
  const status = refusal ? 'refused' : entry.status;
  const sync = { status, refusalText: refusal?.text ?? null, unsentPayload: null };

  if (status === 'synced') {
    if (live?.mutationId === entry.id) return { ...live, sync };
    const isLiveNewer = (live?.updatedAt ?? 0) > entry.createdAt;
    if (isLiveNewer || !recentEntryIds.includes(entry.id)) return live && { ...live, sync: null };
  }
  if (entry.kind !== save.kind) return refusal && live ? { ...live, sync } : undefined;

  const payload = save.payloadSchema.parse(entry.payload);
  const document = { ...getDocument(payload), mutationId: entry.id } as T;
  return { ...document, sync: { ...sync, unsentPayload: status === 'synced' ? null : payload } };
}

/**
 * Applies queued saves and deletes to `liveDocuments`, in no particular order. A synced entry
 * applies only while it is in `recentEntryIds` and the listener has not delivered its write.
 */
export function applyQueuedChanges<T extends QueuedDocument, Payload>(
  liveDocuments: readonly T[],
  entries: readonly SyncEntry[],
  changes: QueuedChanges<T, Payload>,
  recentEntryIds: readonly string[],
): WithSync<T, Payload>[] {
  const kinds = [changes.save.kind, changes.remove?.kind];
  const entriesById = groupBy(
    entries.filter((entry) => kinds.includes(entry.kind)),
    (entry) => entry.subjectId,
  );
  const liveById = new Map(liveDocuments.map((document) => [document.id, document]));
  return [...new Set([...liveById.keys(), ...entriesById.keys()])].flatMap(
    (id) =>
      resolveDocument(liveById.get(id), entriesById.get(id) ?? [], changes, recentEntryIds) ?? [],
  );
}
