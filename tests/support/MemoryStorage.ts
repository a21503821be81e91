import type { KeyValueStorage } from '@/offline/syncStorage';

/** AsyncStorage in memory. It outlasts the queues that use it, as the device's storage does. */
export class MemoryStorage implements KeyValueStorage {
  private readonly items = new Map<string, string>();

  getAllKeys = async () => [...this.items.keys()];
  getItem = async (key: string) => this.items.get(key) ?? null;
  setItem = async (key: string, value: string) => void this.items.set(key, value);
  removeItem = async (key: string) => void this.items.delete(key);
}
