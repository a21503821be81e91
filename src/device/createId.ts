import { randomUUID } from 'expo-crypto';

/** Ids are generated on the device, so that repeating a request cannot create a second record. */
export function createId(): string {
  return randomUUID();
}
