import { z } from 'zod';

import {
  checkInTapSchema,
  checkOutTapSchema,
  closeCheckInCallable,
  createCheckInCallable,
} from '@domain/callables/checkIn';
import type { Tap } from '@domain/checkIn/taps';
import { type CheckIn, checkInSchema } from '@domain/schemas/checkIns';

import { callFunction } from '@/services/functions';

import { defineSyncOperation, type SyncOperation } from '../syncEntry';
import type { SyncQueue } from '../SyncQueue';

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

type DeviceTap = Pick<Tap, 'position' | 'occurredAt'>;

export function enqueueCheckIn(
  syncQueue: SyncQueue,
  preview: CheckIn,
  { position, occurredAt }: DeviceTap,
): Promise<void> {
  const { id, rotationId, lectureId, flagReason, sessionName } = preview;
  return syncQueue.enqueue(
    checkInOperation,
    { tap: { checkInId: id, rotationId, lectureId, position, occurredAt, flagReason }, preview },
    { subjectId: id, title: `Check in · ${sessionName}` },
  );
}

/** Replaces a refused check-out of the same check-in, which would block this one. */
export function enqueueCheckOut(
  syncQueue: SyncQueue,
  preview: CheckIn,
  { position, occurredAt }: DeviceTap,
): Promise<void> {
  const { id, sessionName } = preview;
  const refused = syncQueue
    .getEntries()
    .find(({ subjectId, status }) => subjectId === id && status === 'refused');
  return syncQueue.enqueue(
    checkOutOperation,
    { tap: { checkInId: id, position, occurredAt }, preview },
    { subjectId: id, title: `Check out · ${sessionName}` },
    { replacesRefused: refused?.kind === checkOutOperation.kind },
  );
}
