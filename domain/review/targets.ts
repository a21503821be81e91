import { RefusalError } from '../refusals/refusal';
import type { Correction } from '../schemas/attendance';
import type { CheckIn } from '../schemas/checkIns';
import type { Decision } from '../schemas/evaluations';
import type { Activity, Attempt, Sbar } from '../schemas/records';
import { formatDate } from '../time/format';

export type FormTarget =
  | { type: 'activity'; record: Activity }
  | { type: 'attempt'; record: Attempt }
  | { type: 'sbar'; record: Sbar };

/** A record that an educator decides, with its type. */
export type ReviewTarget =
  FormTarget | { type: 'checkin'; record: CheckIn } | { type: 'correction'; record: Correction };

export const TARGET_COLLECTIONS = {
  activity: 'activities',
  attempt: 'attempts',
  sbar: 'sbar',
  checkin: 'checkins',
  correction: 'corrections',
} as const;

export function isReviewTargetType(value: string | undefined): value is ReviewTarget['type'] {
  return Object.keys(TARGET_COLLECTIONS).some((type) => type === value);
}

/** Null until an educator decides the record. Each record type has its own status names. */
export function getRecordDecision({ status }: ReviewTarget['record']): Decision | null {
  if (status === 'verified' || status === 'reviewed' || status === 'approved') return 'verify';
  return status === 'returned' || status === 'rejected' ? 'return' : null;
}

/** Apply `closeIfExpired` to a check-in first. */
export function isAwaitingDecision({ status }: ReviewTarget['record']): boolean {
  return status === 'submitted' || status === 'closed' || status === 'auto_closed';
}

export const DECISION_VERBS: Record<Decision, string> = { verify: 'verified', return: 'returned' };

export function createAlreadyDecidedError(
  recordId: string,
  decision: Decision,
  name = 'Someone',
): RefusalError {
  const verb = DECISION_VERBS[decision];
  return new RefusalError('already_decided', `${recordId} is already ${verb}`, { name, verb });
}

/** "Medical-Surgical I, Mar 9". */
export function getSessionTitle({ sessionName, date }: CheckIn | Correction): string {
  return `${sessionName}, ${formatDate(date, 'short')}`;
}
