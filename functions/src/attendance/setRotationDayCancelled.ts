import { setRotationDayCancelledCallable } from '@domain/callables/attendance';
import { RefusalError } from '@domain/refusals/refusal';
import { EDUCATOR_ROLES } from '@domain/schemas/members';
import { isWithinRange } from '@domain/time/dates';

import { appendAuditEvent } from '../core/audit';
import { defineHandler } from '../core/handler';
import { describeSession, loadManagedSession } from './managedSession';

export const setRotationDayCancelledHandler = defineHandler(
  setRotationDayCancelledCallable,
  EDUCATOR_ROLES,
  (context, { rotationId, date, isCancelled }) =>
    context.database.runTransaction(async (transaction) => {
      const { rotation, session } = await loadManagedSession(transaction, context.caller, {
        rotationId,
        date,
      });
      if (!rotation || !isWithinRange(date, rotation) || session.state === 'unscheduled') {
        throw new RefusalError('day_not_scheduled', `${session.id} is not a scheduled day`);
      }
      if (rotation.cancelledDates.includes(date) === isCancelled) return {};

      const otherDates = rotation.cancelledDates.filter((candidate) => candidate !== date);
      const cancelledDates = isCancelled ? [...otherDates, date].sort() : otherDates;
      transaction.update('rotations', rotationId, { cancelledDates });
      appendAuditEvent(transaction, context, {
        type: 'attendance',
        subjectId: null,
        targetId: rotationId,
        description: `${isCancelled ? 'Cancelled' : 'Restored'} ${describeSession(session)}`,
      });
      return {};
    }),
);
