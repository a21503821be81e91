import { z } from 'zod';

import {
  checkInTapSchema,
  checkOutTapSchema,
  closeCheckInCallable,
  createCheckInCallable,
} from '@domain/callables/checkIn';
import { checkInSchema } from '@domain/schemas/checkIns';

import { callFunction } from '@/services/functions';

import { defineSyncOperation, type SyncOperation } from '../syncEntry';

/*
 * `preview` is the check-in as the app computed it after the tap. Screens show it until the
 * server's record arrives, and it is never sent. Both entries' `subjectId` is the check-in's id.
 * `sentAt` is the system time, not the injected clock, because the server measures skew from it.
 */

export const checkInOperation = defineSyncOperation({
  kind: 'checkIn',
  payloadSchema: z.object({ tap: checkInTapSchema, preview: checkInSchema }),
  send: ({ tap }) => callFunction(createCheckInCallable, { ...tap, sentAt: Date.now() }),
});

export const checkOutOperation = defineSyncOperation({
  kind: 'checkOut',
  payloadSchema: z.object({ tap: checkOutTapSchema, preview: checkInSchema }),
  send: ({ tap }) => callFunction(closeCheckInCallable, { ...tap, sentAt: Date.now() }),
});

export const CHECK_IN_OPERATIONS: SyncOperation[] = [checkInOperation, checkOutOperation];
