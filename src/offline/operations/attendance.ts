import { correctionRequestSchema, requestCorrectionCallable } from '@domain/callables/attendance';

import { callFunction } from '@/services/functions';

import { defineSyncOperation, type SyncOperation } from '../syncEntry';

export const requestCorrectionOperation = defineSyncOperation({
  kind: 'requestCorrection',
  payloadSchema: correctionRequestSchema,
  send: (request) => callFunction(requestCorrectionCallable, request),
});

export const ATTENDANCE_OPERATIONS: SyncOperation[] = [requestCorrectionOperation];

/** A correction has its own subject, so that a refused tap for its check-in cannot block it. */
export function getCorrectionSubjectId(checkInId: string): string {
  return `correction_${checkInId}`;
}
