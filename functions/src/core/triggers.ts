import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  type CallableFunction,
  type CallableOptions,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';

import { RefusalError, type RefusalReason } from '@domain/refusals/refusal';

import type { Database } from './database';
import { createFirestoreDatabase } from './firestoreDatabase';
import type { Handler } from './handler';

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  not_a_member: 'permission-denied',
  member_deactivated: 'permission-denied',
  wrong_role: 'permission-denied',
  student_not_assigned: 'permission-denied',
  not_found: 'not-found',
  invalid_input: 'invalid-argument',
  rate_limited: 'resource-exhausted',
};

export function getDatabase(): Database {
  return createFirestoreDatabase(getFirestore(getApps()[0] ?? initializeApp()));
}

export function createCallable(
  handler: Handler,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<unknown>> {
  return onCall(options, async ({ auth, data }) => {
    const account = auth && {
      id: auth.uid,
      email: auth.token.email ?? '',
      authenticatedAt: auth.token.auth_time * 1000,
    };
    const context = {
      database: getDatabase(),
      account: account ?? null,
      now: Date.now(),
      deleteLogin: (userId: string) => getAuth().deleteUser(userId),
    };
    try {
      return await handler.run(context, data);
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      const { reason, message, parameters } = error;
      const code = ERROR_CODES[reason] ?? 'failed-precondition';
      throw new HttpsError(code, message, { reason, parameters });
    }
  });
}
