import { closeCheckInCallable } from '@domain/callables/checkIn';
import { applyCheckOutTap } from '@domain/checkIn/taps';

import { defineHandler } from '../core/handler';
import { lockCheckInTimes, writeLockedCheckIn } from './checkInLock';
import { requireOwnCheckIn } from './ownCheckIn';

export const closeCheckInHandler = defineHandler(
  closeCheckInCallable,
  ['student'],
  ({ database, caller, now }, { checkInId, position = null, occurredAt, sentAt }) =>
    database.runTransaction(async (transaction) => {
      const stored = await requireOwnCheckIn(transaction, caller, checkInId);
      const site = await transaction.get('sites', stored.siteId);
      const tap = { position, occurredAt, sentAt, receivedAt: now };
      const closed = applyCheckOutTap(stored, site, tap);
      if (closed === stored) return {};

      const lock = await lockCheckInTimes(transaction, closed, now, database);
      writeLockedCheckIn(transaction, lock, closed);
      return {};
    }),
);
