import { useMemo, useSyncExternalStore } from 'react';

import { DAY_MS } from '@domain/time/dates';

import { useDevice } from '@/contexts/DeviceContext';
import {
  applyQueuedChanges,
  type QueuedChanges,
  type QueuedDocument,
  type WithSync,
} from '@/offline/queuedDocuments';

import type { Loadable } from './loadable';
import { useIsConnected } from './useIsConnected';
import { useAllSyncEntries } from './useSyncEntries';

/** The time that a connected listener gets to deliver a write that the server has accepted. */
const LISTENER_LATENCY_MS = 10_000;

/** The synced entries that the live data may not include yet. */
export function useRecentEntryIds(): string[] {
  const { clock } = useDevice();
  const entries = useAllSyncEntries();
  // Offline, the cached result can predate an entry that synced while no listener was attached.
  const maxAgeMs = useIsConnected() ? LISTENER_LATENCY_MS : DAY_MS;
  const joinedIds = useSyncExternalStore(clock.subscribe, () =>
    entries
      .filter(({ syncedAt }) => syncedAt !== null && Math.abs(clock.now() - syncedAt) < maxAgeMs)
      .map((entry) => entry.id)
      .join(),
  );
  return useMemo(() => joinedIds.split(','), [joinedIds]);
}

/**
 * `live` with the queued saves and deletes of its collection applied, unsorted and unfiltered.
 * Until `live` has loaded, it has the queued documents alone. `changes` must be a constant.
 */
export function useQueuedDocuments<T extends QueuedDocument, Payload>(
  live: Loadable<T[]>,
  changes: QueuedChanges<T, Payload>,
): Loadable<WithSync<T, Payload>[]> {
  const entries = useAllSyncEntries();
  const recentEntryIds = useRecentEntryIds();
  const documents = useMemo(
    () => applyQueuedChanges(live.data ?? [], entries, changes, recentEntryIds),
    [live.data, entries, changes, recentEntryIds],
  );
  const isLoaded = live.data !== undefined || (!live.error && documents.length > 0);
  return { data: isLoaded ? documents : undefined, error: live.error, retry: live.retry };
}
