import { FirebaseError } from 'firebase/app';
import { z } from 'zod';

import { RefusalError, refusalSchema } from '@domain/refusals/refusal';

import { NetworkError, TimeoutError } from './errors';

/** A callable reports a network failure as `functions/internal`. */
const NETWORK_CODES = [
  'unavailable',
  'functions/internal',
  'functions/unavailable',
  'auth/network-request-failed',
];

const refusalDetailsSchema = z.object({ details: refusalSchema });

/** Converts a Firebase error to the app's own error types. */
export function convertFirebaseError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;
  const refusal = refusalDetailsSchema.safeParse(error).data?.details;
  if (refusal) return new RefusalError(refusal.reason, error.message, refusal.parameters);
  if (error.code === 'permission-denied') {
    return new RefusalError('permission_denied', error.message);
  }
  if (error.code.endsWith('deadline-exceeded')) return new TimeoutError(error.message);
  return NETWORK_CODES.includes(error.code) ? new NetworkError(error.message) : error;
}

export function rethrowFirebaseError(error: unknown): never {
  throw convertFirebaseError(error);
}
