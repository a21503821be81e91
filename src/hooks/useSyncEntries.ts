import { useMemo, useSyncExternalStore } from 'react';

import { useSession } from '@/contexts/SessionContext';
import type { SyncEntry, SyncOperation } from '@/offline/syncEntry';

/** Oldest first: every unsent entry, and the most recent synced ones. */
export function useAllSyncEntries(): SyncEntry[] {
  const { syncQueue } = useSession();
  return useSyncExternalStore(syncQueue.subscribe, syncQueue.getEntries);
}

/** The pending and refused entries, oldest first. */
export function useUnsentEntries(): SyncEntry[] {
  return useAllSyncEntries().filter(({ status }) => status !== 'synced');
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
