import { deleteAccountCallable } from '@domain/callables/account';

import { confirmPassword } from './auth';
import { commitWrites } from './firestoreWrites';
import { callFunction } from './functions';

const DELETE_TIMEOUT_MS = 60_000;

export function renameUser(userId: string, name: string): Promise<void> {
  return commitWrites((writer) => writer.update('users', userId, { name }));
}

export async function deleteAccount(password: string): Promise<void> {
  await confirmPassword(password);
  await callFunction(deleteAccountCallable, {}, DELETE_TIMEOUT_MS);
}
