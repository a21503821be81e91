import { isExpired } from '@domain/attendance/expiry';
import { closeIfExpired } from '@domain/checkIn/record';
import { splitIntoChunks } from '@domain/data/query';

import type { Database } from '../core/database';
import { acquireCheckInLock, writeLockedCheckIn } from './checkInLock';

const PAGE_SIZE = 500;
const MAX_CONCURRENT_TRANSACTIONS = 25;

/** Reads the check-in again, because a check-out may have arrived since the query. */
function closeExpiredCheckIn(database: Database, checkInId: string, now: number): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const checkIn = await transaction.get('checkins', checkInId);
    if (!checkIn || !isExpired(checkIn, now)) return false;
    const lock = await acquireCheckInLock(transaction, checkIn.studentId);
    writeLockedCheckIn(transaction, lock, closeIfExpired(checkIn, now));
    return true;
  });
}

/** Closes every program's open check-ins whose `closesAt` has passed. Returns their count. */
export async function closeExpiredCheckIns(database: Database, now: number): Promise<number> {
  let closedCount = 0;
  let hasMore = true;
  while (hasMore) {
    const page = await database.list({
      collection: 'checkins',
      where: [
        ['status', '==', 'open'],
        ['closesAt', '<=', now],
      ],
      orderBy: ['closesAt', 'asc'],
      limit: PAGE_SIZE,
    });
    for (const chunk of splitIntoChunks(page, MAX_CONCURRENT_TRANSACTIONS)) {
      const results = await Promise.all(
        chunk.map(({ id }) => closeExpiredCheckIn(database, id, now)),
      );
      closedCount += results.filter(Boolean).length;
    }
    hasMore = page.length === PAGE_SIZE;
  }
  return closedCount;
}
