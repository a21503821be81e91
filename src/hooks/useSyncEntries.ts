import { useMemo, useSyncExternalStore } from 'react';

import { useSession } from '@/contexts/SessionContext';
import type { SyncEntry, SyncOperation } from '@/offline/syncEntry';

/** Oldest first: every unsent entry, and the most recent synced ones. */
export function useAllSyncEntries(): SyncEntry[] {
  const { syncQueue } = useSession();
  return useSyncExternalStore(syncQueue.subscribe, syncQueue.getEntries);
}

export function useSyncEntries<Payload>(operation: SyncOperation<Payload>): SyncEntry<Payload>[] {
  const entries = useAllSyncEntries();
  return useMemo(
    () =>
      entries
        .filter((entry) => entry.kind === operation.kind)
        .map((entry) => ({ ...entry, payload: operation.payloadSchema.parse(entry.payload) })),
    [entries, operation],
  );
}
