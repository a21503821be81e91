import { createCheckInCallable } from '@domain/callables/checkIn';
import { closeAtDeviceTime } from '@domain/checkIn/record';
import {
  requireLectureAccess,
  requireLectureWindow,
  requireShift,
} from '@domain/checkIn/sessionRules';
import { applyCheckInTap, requireNoConflict } from '@domain/checkIn/taps';
import type { User } from '@domain/schemas/members';

import type { Reader } from '../core/database';
import { defineHandler } from '../core/handler';
import { writeCheckIn } from '../core/summarizedWrites';
import { acquireCheckInLock, listNeighbors, writeLockedCheckIn } from './checkInLock';
import { type LoadedSession, loadLectureSession, loadRotation } from './loadSession';
import { findOwnCheckIn } from './ownCheckIn';

interface TapTarget {
  rotationId?: string | null;
  lectureId?: string | null;
  occurredAt: number;
}

async function loadTappedSession(
  reader: Reader,
  student: User,
  { rotationId, lectureId, occurredAt }: TapTarget,
): Promise<LoadedSession> {
  if (rotationId) {
    const setup = await loadRotation(reader, student, rotationId);
    return { ...setup, session: requireShift({ ...setup, student }, occurredAt) };
  }
  // The request schema requires `lectureId` when there is no `rotationId`.
  const loaded = await loadLectureSession(reader, student, lectureId as string);
  requireLectureAccess(loaded.session, student);
  requireLectureWindow(loaded.session, occurredAt);
  return loaded;
}

export const createCheckInHandler = defineHandler(
  createCheckInCallable,
  ['student'],
  ({ database, caller, now }, input) =>
    database.runTransaction(async (transaction) => {
      const { checkInId, position = null, occurredAt, sentAt, flagReason } = input;
      const lock = await acquireCheckInLock(transaction, caller.id);
      const isReplay = (await findOwnCheckIn(transaction, caller, checkInId)) !== null;
      if (isReplay) return {};

      const { session, site } = await loadTappedSession(transaction, caller, input);
      const checkIn = applyCheckInTap(
        { id: checkInId, student: caller, session, site },
        { position, occurredAt, sentAt, receivedAt: now },
        flagReason ?? '',
      );
      const stored = lock.openCheckInId
        ? await transaction.get('checkins', lock.openCheckInId)
        : null;
      const previous = stored && closeAtDeviceTime(stored, occurredAt);
      const neighbors = await listNeighbors(database, checkIn);
      requireNoConflict(checkIn, previous ? [previous, ...neighbors] : neighbors);

      if (previous && previous !== stored) writeCheckIn(transaction, previous);
      writeLockedCheckIn(transaction, lock, checkIn);
      return {};
    }),
);
