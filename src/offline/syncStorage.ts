import { type SyncEntry, syncEntrySchema } from './syncEntry';

/** The AsyncStorage methods that the queue uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SyncStorage {
  loadEntries(): Promise<SyncEntry[]>;
  saveEntry(entry: SyncEntry): Promise<void>;
  removeEntry(id: string): Promise<void>;
}

/** Each entry has its own key, so that a failed write cannot damage another entry. */
export function createSyncStorage(storage: KeyValueStorage, userId: string): SyncStorage {
  const prefix = `wardmark/sync/v1/${userId}/`;
  return {
    async loadEntries() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const values = await Promise.all(keys.map((key) => storage.getItem(key)));
      return values
        .flatMap((value) => (value === null ? [] : [syncEntrySchema.parse(JSON.parse(value))]))
        .sort((left, right) => left.sequence - right.sequence);
    },
    saveEntry: (entry) => storage.setItem(prefix + entry.id, JSON.stringify(entry)),
    removeEntry: (id) => storage.removeItem(prefix + id),
  };
}
