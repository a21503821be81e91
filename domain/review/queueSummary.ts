import { isExpired } from '../attendance/expiry';
import { closeIfExpired } from '../checkIn/record';
import { indexById } from '../data/lists';
import type { CheckIn } from '../schemas/checkIns';
import { listBulkTargets, listTargets, needsOwnReview, type PendingRecords } from './queue';
import type { ReviewTarget } from './targets';

/** A summary reads at most this many records of each kind, however long the queue is. */
export const SUMMARY_RECORD_LIMIT = 50;

export interface TargetSample<T = ReviewTarget> {
  targets: T[];
  /** Whether the queue may hold more than `targets`. */
  isPartial: boolean;
}

export interface QueueSummary {
  items: TargetSample;
  bulkItems: Record<CheckIn['kind'], TargetSample<{ record: CheckIn }>>;
}

function isAtLimit(records: readonly unknown[]): boolean {
  return records.length >= SUMMARY_RECORD_LIMIT;
}

/** A coordinator's queue, from queries that `SUMMARY_RECORD_LIMIT` limits. */
export function summarizeQueue(records: PendingRecords, now: number): QueueSummary {
  const stored = [...indexById(records.checkIns).values()];
  const checkIns = stored.map((checkIn) => closeIfExpired(checkIn, now));
  const targets = listTargets(records, checkIns);
  const flagged = stored.filter((checkIn) => checkIn.flagged && checkIn.status !== 'open');
  const expired = stored.filter((checkIn) => isExpired(checkIn, now));
  const { corrections, attempts, activities, sbars } = records;

  function getBulkSample(kind: CheckIn['kind']): TargetSample<{ record: CheckIn }> {
    const closed = stored.filter(
      (checkIn) => checkIn.kind === kind && checkIn.status === 'closed' && !checkIn.flagged,
    );
    return {
      targets: listBulkTargets(targets, kind),
      isPartial: isAtLimit(closed) || isAtLimit(expired),
    };
  }

  return {
    items: {
      targets: targets.filter(needsOwnReview),
      isPartial: [flagged, expired, corrections, attempts, activities, sbars].some(isAtLimit),
    },
    bulkItems: { rotation: getBulkSample('rotation'), lecture: getBulkSample('lecture') },
  };
}
