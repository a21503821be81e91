import {
  getOccupiedUntil,
  requireNoOverlap,
  requireSingleLectureCheckIn,
} from '@domain/checkIn/overlap';
import type { Filter } from '@domain/data/query';
import { type CheckIn, checkInStatusSchema } from '@domain/schemas/checkIns';

import type { Reader, Transaction, Writer } from '../core/database';
import { writeCheckIn } from '../core/summarizedWrites';

/*
 * Every transaction that sets a student's times reads and writes openCheckIns/{studentId}, so
 * those transactions run one after another. That lock is what keeps `listNeighbors` valid until
 * the commit, so its queries run outside the transaction. Inside one they would lock index
 * ranges, and a class that checks in at once would contend for them.
 */

interface CheckInLock {
  /** The student's latest open check-in. It may have been closed since. */
  openCheckInId: string | null;
}

const UNREJECTED_STATUSES = checkInStatusSchema.exclude(['rejected']).options;

export async function acquireCheckInLock(
  transaction: Transaction,
  studentId: string,
): Promise<CheckInLock> {
  const lock = await transaction.get('openCheckIns', studentId);
  return { openCheckInId: lock?.checkInId ?? null };
}

/**
 * The stored check-ins that can conflict with `checkIn`, in at most three reads. Check-ins never
 * overlap, so only the last one that starts before `checkIn` ends can overlap it. That query asks
 * for two, because one may be `checkIn` itself.
 */
export async function listNeighbors(reader: Reader, checkIn: CheckIn): Promise<CheckIn[]> {
  const filters: Filter<'checkins'>[] = [
    ['studentId', '==', checkIn.studentId],
    ['status', 'in', UNREJECTED_STATUSES],
  ];
  const [preceding, sameLecture] = await Promise.all([
    reader.list({
      collection: 'checkins',
      where: [...filters, ['inAt', '<', getOccupiedUntil(checkIn)]],
      orderBy: ['inAt', 'desc'],
      limit: 2,
    }),
    checkIn.kind === 'lecture'
      ? reader.list({
          collection: 'checkins',
          where: [...filters, ['sessionId', '==', checkIn.sessionId]],
          limit: 1,
        })
      : [],
  ]);
  return [...preceding, ...sameLecture];
}

/** Locks the student's times, and refuses an overlap or a second check-in to one lecture. */
export async function lockCheckInTimes(
  transaction: Transaction,
  checkIn: CheckIn,
  now: number,
  database: Reader,
): Promise<CheckInLock> {
  const lock = await acquireCheckInLock(transaction, checkIn.studentId);
  const neighbors = await listNeighbors(database, checkIn);
  requireSingleLectureCheckIn(checkIn, neighbors);
  requireNoOverlap(checkIn, neighbors, now);
  return lock;
}

/** Replaces `writeCheckIn` in a transaction that holds the lock. */
export function writeLockedCheckIn(writer: Writer, lock: CheckInLock, checkIn: CheckIn): void {
  const { id, programId, studentId, status } = checkIn;
  const otherOpenId = lock.openCheckInId === id ? null : lock.openCheckInId;
  const checkInId = status === 'open' ? id : otherOpenId;
  writer.set('openCheckIns', { id: studentId, programId, studentId, checkInId });
  writeCheckIn(writer, checkIn);
}
