import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { Account } from '@/services/auth';

const STORAGE_KEY = 'wardmark/account/v1';

const accountSchema = z.object({ id: z.string(), email: z.string() });

export async function loadCachedAccount(): Promise<Account | null> {
  const value = await AsyncStorage.getItem(STORAGE_KEY);
  return value === null ? null : accountSchema.parse(JSON.parse(value));
}

export function saveCachedAccount(account: Account | null): Promise<void> {
  return account
    ? AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(account))
    : AsyncStorage.removeItem(STORAGE_KEY);
}
