import { sortBy } from '@domain/data/lists';
import { RefusalError } from '@domain/refusals/refusal';

import type { DeviceServices } from '@/device/deviceServices';
import { getErrorText, UserFacingError } from '@/services/errors';

import type { SyncEntry, SyncOperation } from './syncEntry';
import type { SyncStorage } from './syncStorage';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const MAX_SYNCED_ENTRIES = 30;

/** Retrying an entry from another app version would block every later entry. */
const UNREADABLE_ENTRY_REFUSAL = {
  reason: 'unreadable',
  text: 'This version of Wardmark can’t send this entry. Update the app and try again.',
};

interface SyncQueueOptions {
  userId: string;
  storage: SyncStorage;
  operations: readonly SyncOperation[];
  device: DeviceServices;
  createId: () => string;
  getSignedInUserId: () => Promise<string | null>;
}

function getRefusal(error: unknown): SyncEntry['refusal'] {
  if (error instanceof UserFacingError) return { reason: 'device', text: error.message };
  if (!(error instanceof RefusalError)) return null;
  const isTransient = error.reason === 'unauthenticated' || error.reason === 'rate_limited';
  return isTransient ? null : { reason: error.reason, text: getErrorText(error) };
}

/** One user's check-ins and forms: stored first, then sent in order, one at a time. */
export class SyncQueue {
  private readonly options: SyncQueueOptions;
  private readonly listeners = new Set<() => void>();
  private entries: SyncEntry[] = [];
  private lastSequence = 0;
  private isRunning = false;
  private activeFlush: Promise<void> = Promise.resolve();
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  private constructor(options: SyncQueueOptions) {
    this.options = options;
  }

  static async load(options: SyncQueueOptions): Promise<SyncQueue> {
    const queue = new SyncQueue(options);
    queue.entries = await options.storage.loadEntries();
    queue.lastSequence = queue.entries.at(-1)?.sequence ?? 0;
    return queue;
  }

  /** Oldest first. The array is replaced on every change. */
  getEntries = (): SyncEntry[] => this.entries;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  start(): Promise<void> {
    this.isRunning = true;
    return this.flush();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  /**
   * Resolves once the entry is on the device. It never waits for the network. `replacesRefused`
   * discards the subject's refused entry, but only after the new entry is stored.
   */
  async enqueue<Payload>(
    operation: SyncOperation<Payload>,
    payload: Payload,
    description: Pick<SyncEntry, 'subjectId' | 'title'>,
    { replacesRefused = false } = {},
  ): Promise<void> {
    const replaced = replacesRefused ? this.listBlockedEntries(description.subjectId) : [];
    const entry: SyncEntry = {
      ...description,
      id: this.options.createId(),
      sequence: ++this.lastSequence,
      kind: operation.kind,
      payload: operation.payloadSchema.parse(payload),
      createdAt: this.options.device.clock.now(),
      status: 'pending',
      syncedAt: null,
      refusal: null,
    };
    await this.options.storage.saveEntry(entry);
    await this.replaceEntries(replaced, [entry]);
    void this.flush();
  }

  /** Sends a refused entry again. */
  async retry(entryId: string): Promise<void> {
    if (!this.entries.some(({ id, status }) => id === entryId && status === 'refused')) return;
    await this.updateEntry(entryId, { status: 'pending', refusal: null });
    void this.flush();
  }

  /** Removes a subject's refused entry and the entries that it blocks. */
  discardRefused(subjectId: string): Promise<void> {
    return this.replaceEntries(this.listBlockedEntries(subjectId), []);
  }

  /** Resolves when no entry can be sent, or after a failure that will be retried. */
  flush(): Promise<void> {
    this.activeFlush = this.activeFlush.then(() =>
      this.sendPendingEntries().catch(() => this.scheduleRetry()),
    );
    return this.activeFlush;
  }

  private async sendPendingEntries(): Promise<void> {
    clearTimeout(this.retryTimer);
    for (let entry = this.findNextEntry(); entry; entry = this.findNextEntry()) {
      if (!(await this.isOwnerSignedIn()) || !this.options.device.network.isConnected()) return;
      await this.sendEntry(entry);
      this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
    }
    const synced = this.entries.filter((entry) => entry.status === 'synced');
    if (synced.length > MAX_SYNCED_ENTRIES) {
      await this.replaceEntries(synced.slice(0, -MAX_SYNCED_ENTRIES), []);
    }
  }

  private async isOwnerSignedIn(): Promise<boolean> {
    return (await this.options.getSignedInUserId()) === this.options.userId && this.isRunning;
  }

  /** The subject's unsent entries if one of them is refused, and otherwise none. */
  private listBlockedEntries(subjectId: string): SyncEntry[] {
    const unsent = this.entries.filter(
      (entry) => entry.subjectId === subjectId && entry.status !== 'synced',
    );
    return unsent.some((entry) => entry.status === 'refused') ? unsent : [];
  }

  private findNextEntry(): SyncEntry | undefined {
    const refused = this.entries.filter((entry) => entry.status === 'refused');
    const blockedSubjectIds = new Set(refused.map((entry) => entry.subjectId));
    return this.entries.find(
      (entry) => entry.status === 'pending' && !blockedSubjectIds.has(entry.subjectId),
    );
  }

  private async sendEntry({ id, kind, payload }: SyncEntry): Promise<void> {
    const { operations, device } = this.options;
    const operation = operations.find((candidate) => candidate.kind === kind);
    const parsed = operation?.payloadSchema.safeParse(payload);
    if (!operation || !parsed?.success) {
      return this.updateEntry(id, { status: 'refused', refusal: UNREADABLE_ENTRY_REFUSAL });
    }
    try {
      await operation.send(parsed.data, {
        entryId: id,
        device,
      });
    } catch (error) {
      const refusal = getRefusal(error);
      // A refusal that arrives after a sign-out says nothing about the entry.
      if (!refusal || !(await this.isOwnerSignedIn())) throw error;
      return this.updateEntry(id, { status: 'refused', refusal });
    }
    await this.updateEntry(id, { status: 'synced', syncedAt: device.clock.now() });
  }

  private scheduleRetry(): void {
    if (!this.isRunning) return;
    this.retryTimer = setTimeout(() => void this.flush(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private async updateEntry(id: string, changes: Partial<SyncEntry>): Promise<void> {
    const current = this.entries.find((entry) => entry.id === id);
    if (!current) return;
    const updated = { ...current, ...changes };
    await this.options.storage.saveEntry(updated);
    this.setEntries(this.entries.map((entry) => (entry.id === id ? updated : entry)));
  }

  /** Listeners see one change. `added` must already be stored. */
  private async replaceEntries(removed: SyncEntry[], added: SyncEntry[]): Promise<void> {
    const removedIds = removed.map((entry) => entry.id);
    await Promise.all(removedIds.map((id) => this.options.storage.removeEntry(id)));
    const remaining = this.entries.filter((entry) => !removedIds.includes(entry.id));
    this.setEntries(sortBy([...remaining, ...added], (entry) => entry.sequence));
  }

  private setEntries(entries: SyncEntry[]): void {
    this.entries = entries;
    this.listeners.forEach((listener) => listener());
  }
}
