import { requireValidTimes } from '../attendance/sessionTimes';
import type { AdjustedTimes } from '../callables/review';
import { appendEvent, type Change, hasPendingCorrection } from '../checkIn/history';
import { setCheckInTimes } from '../checkIn/record';
import { RefusalError } from '../refusals/refusal';
import type { CheckIn } from '../schemas/checkIns';
import type { Decision } from '../schemas/evaluations';
import { createAlreadyDecidedError, getRecordDecision } from './targets';

/** Replaces both times, and keeps the previous ones in the history. */
export function replaceTimes(
  checkIn: CheckIn,
  change: Change,
  type: 'adjusted' | 'correction_approved',
  { inAt, outAt, reason }: AdjustedTimes,
): CheckIn {
  requireValidTimes({ inAt, outAt }, checkIn, change.occurredAt);
  const isUnchanged = inAt === checkIn.inAt && outAt === checkIn.outAt;
  const previousTimes = isUnchanged ? null : { inAt: checkIn.inAt, outAt: checkIn.outAt };
  const event = { ...change, type, note: reason, previousTimes };
  return { ...setCheckInTimes(checkIn, inAt, outAt), history: [...checkIn.history, event] };
}

/** Apply `closeIfExpired` to `checkIn` first. */
export function requireUndecidedCheckIn(checkIn: CheckIn): void {
  const { id, status, decidedBy } = checkIn;
  const decision = getRecordDecision(checkIn);
  if (hasPendingCorrection(checkIn)) {
    throw new RefusalError('correction_awaiting_review', `checkins/${id} has a pending correction`);
  }
  if (decision) throw createAlreadyDecidedError(id, decision, decidedBy?.name);
  if (status === 'open') {
    throw new RefusalError('student_still_checked_in', `checkins/${id} has status open`);
  }
}

export function setCheckInDecision(
  checkIn: CheckIn,
  change: Change,
  decision: Decision,
  comment: string,
): CheckIn {
  if (decision === 'verify' && checkIn.outAt === null) {
    throw new RefusalError('check_out_time_required', `checkins/${checkIn.id} has no outAt`);
  }
  const status = decision === 'verify' ? 'verified' : 'rejected';
  return {
    ...appendEvent(checkIn, change, status, comment),
    status,
    decidedBy: change.actor,
    decidedAt: change.occurredAt,
  };
}

export function reopenCheckIn(checkIn: CheckIn, change: Change, reason: string): CheckIn {
  return {
    ...appendEvent(checkIn, change, 'reopened', reason),
    status: 'closed',
    decidedBy: null,
    decidedAt: null,
  };
}
