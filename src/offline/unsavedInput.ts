import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/* A form's unsaved input, one AsyncStorage key per user and form. */

function getKey(userId: string, formName: string): string {
  return `wardmark/typing/v1/${userId}/${formName}`;
}

export function saveUnsavedInput(userId: string, formName: string, values: object): Promise<void> {
  return AsyncStorage.setItem(getKey(userId, formName), JSON.stringify(values));
}

/** Null when nothing is stored, or when the stored values no longer match `schema`. */
export async function loadUnsavedInput<Values>(
  userId: string,
  formName: string,
  schema: z.ZodType<Values>,
): Promise<Values | null> {
  const value = await AsyncStorage.getItem(getKey(userId, formName));
  return schema.safeParse(JSON.parse(value ?? 'null')).data ?? null;
}

export function removeUnsavedInput(userId: string, formName: string): Promise<void> {
  return AsyncStorage.removeItem(getKey(userId, formName));
}
