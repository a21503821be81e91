import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { COLLECTION_SCHEMAS, type CollectionName } from '@domain/data/collections';

/* The last result of each query that must open offline, one AsyncStorage key per query. */

const KEY_PREFIX = 'wardmark/cache/v1/';

/** The collection, then a name that is the same on every launch. */
export type StoredResultKey = readonly [CollectionName, string];

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export function saveResult(
  userId: string,
  key: StoredResultKey,
  documents: readonly unknown[],
): Promise<void> {
  return AsyncStorage.setItem(`${KEY_PREFIX}${userId}/${key.join('/')}`, JSON.stringify(documents));
}

/** Omits a result that no longer matches its schema. Its listener replaces it. */
export async function loadResults(userId: string): Promise<[StoredResultKey, unknown[]][]> {
  const prefix = `${KEY_PREFIX}${userId}/`;
  const storedItems = await AsyncStorage.multiGet(await listKeys(prefix));
  return storedItems.flatMap(([storageKey, value]) => {
    const [collection, ...nameParts] = storageKey.slice(prefix.length).split('/');
    const key = [collection as CollectionName, nameParts.join('/')] as const;
    const result = z.array(COLLECTION_SCHEMAS[key[0]]).safeParse(JSON.parse(value ?? 'null'));
    return result.success ? [[key, result.data] as [StoredResultKey, unknown[]]] : [];
  });
}

export async function clearResults(): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(KEY_PREFIX));
}
