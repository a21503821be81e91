import { closeCheckInCallable } from '@domain/callables/checkIn';
import { applyCheckOutTap } from '@domain/checkIn/taps';
import { RefusalError } from '@domain/refusals/refusal';

import { defineHandler } from '../core/handler';
import { lockCheckInTimes, writeLockedCheckIn } from './checkInLock';
import { findOwnCheckIn } from './findOwnCheckIn';

export const closeCheckInHandler = defineHandler(
  closeCheckInCallable,
  ['student'],
  ({ database, caller, now }, { checkInId, position = null, occurredAt, sentAt }) =>
    database.runTransaction(async (transaction) => {
      const stored = await findOwnCheckIn(transaction, caller, checkInId);
      if (!stored) throw new RefusalError('not_found', `checkins/${checkInId} does not exist`);
      const site = await transaction.get('sites', stored.siteId);
      const tap = { position, occurredAt, sentAt, receivedAt: now };
      const closed = applyCheckOutTap(stored, site, tap);
      if (closed === stored) return {};

      const lock = await lockCheckInTimes(transaction, closed, now, database);
      writeLockedCheckIn(transaction, lock, closed);
      return {};
    }),
);
