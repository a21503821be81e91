import { QueryClient } from '@tanstack/react-query';

import type { CollectionName } from '@domain/data/collections';

import type { Observer } from '@/services/firestoreReads';

import { loadResults, saveResult, type StoredResultKey } from './storedResults';

/** Keeps a listener attached while the user moves between screens that share it. */
const DETACH_DELAY_MS = 30_000;

/** One Firestore listener. A single document is a list of zero or one. */
export interface LiveSource {
  collection: CollectionName;
  /** Identifies the listener. */
  id: string;
  /** Identifies the result in the cache. Sources that share it replace each other's result. */
  resultName: string;
  isAvailableOffline: boolean;
  /** `cachedDocuments` is the result that the cache holds, or empty. */
  subscribe(observer: Observer<unknown[]>, cachedDocuments: unknown[]): () => void;
}

export interface LiveResult {
  documents?: unknown[];
  error?: unknown;
}

interface Listener {
  source: LiveSource;
  userCount: number;
  unsubscribe: (() => void) | null;
  detachTimer?: ReturnType<typeof setTimeout>;
}

export function getResultKey({ collection, resultName }: LiveSource): StoredResultKey {
  return [collection, resultName];
}

/** One user's server state: TanStack Query, fed by shared Firestore listeners. */
export class LiveCache {
  readonly queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, retry: false, networkMode: 'always' } },
  });
  private readonly listeners = new Map<string, Listener>();
  private readonly savedResults = new Map<string, unknown[] | undefined>();
  private readonly userId: string;
  private readonly shouldStoreResults: boolean;

  constructor(userId: string, shouldStoreResults: boolean) {
    this.userId = userId;
    this.shouldStoreResults = shouldStoreResults;
  }

  async restore(): Promise<void> {
    if (!this.shouldStoreResults) return;
    for (const [key, documents] of await loadResults(this.userId)) {
      this.queryClient.setQueryData<LiveResult>(key, { documents });
    }
  }

  /** Attaches the source's listener if needed. Returns the function that releases it. */
  acquire(source: LiveSource): () => void {
    const listener = this.listeners.get(source.id) ?? { source, userCount: 0, unsubscribe: null };
    this.listeners.set(source.id, listener);
    clearTimeout(listener.detachTimer);
    listener.userCount += 1;
    if (!listener.unsubscribe) this.attach(listener);
    return () => {
      listener.userCount -= 1;
      const isDisposed = this.listeners.get(source.id) !== listener;
      if (listener.userCount > 0 || isDisposed) return;
      // A named result may already belong to a newer source, which this one must not overwrite.
      if (source.resultName !== source.id) return this.detach(listener);
      listener.detachTimer = setTimeout(() => this.detach(listener), DETACH_DELAY_MS);
    };
  }

  /** Firestore never resumes a listener that has failed. */
  retryFailedListeners(): void {
    for (const listener of this.listeners.values()) {
      if (!listener.unsubscribe) this.attach(listener);
    }
  }

  dispose(): void {
    for (const listener of this.listeners.values()) this.detach(listener);
    this.queryClient.clear();
  }

  private attach(listener: Listener): void {
    const key = getResultKey(listener.source);
    const cachedDocuments = this.queryClient.getQueryData<LiveResult>(key)?.documents;
    this.queryClient.setQueryData<LiveResult>(key, { documents: cachedDocuments });
    const observer: Observer<unknown[]> = {
      next: (documents) => this.publish(listener.source, documents),
      error: (error) => {
        listener.unsubscribe?.();
        listener.unsubscribe = null;
        this.queryClient.setQueryData<LiveResult>(key, { error });
      },
    };
    listener.unsubscribe = listener.source.subscribe(observer, cachedDocuments ?? []);
  }

  private detach(listener: Listener): void {
    clearTimeout(listener.detachTimer);
    listener.unsubscribe?.();
    this.listeners.delete(listener.source.id);
  }

  private publish(source: LiveSource, newDocuments: unknown[]): void {
    const key = getResultKey(source);
    // Structural sharing returns the previous array when nothing changed.
    const result = this.queryClient.setQueryData<LiveResult>(key, { documents: newDocuments });
    if (!this.shouldStoreResults || !source.isAvailableOffline) return;
    if (this.savedResults.get(source.id) === result?.documents) return;
    this.savedResults.set(source.id, result?.documents);
    saveResult(this.userId, key, newDocuments).catch((error: unknown) =>
      console.warn(`Cannot store the result of ${key.join('/')}`, error),
    );
  }
}
