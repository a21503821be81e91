import { closeIfExpired } from '../checkIn/record';
import { indexById, sortBy } from '../data/lists';
import type { Correction } from '../schemas/attendance';
import type { CheckIn } from '../schemas/checkIns';
import type { User } from '../schemas/members';
import type { Activity, Attempt, Sbar } from '../schemas/records';
import type { Rotation } from '../schemas/rotations';
import { canDecideAttendance, isFormQueuedFor } from './routing';
import { isAwaitingDecision, type ReviewTarget } from './targets';

/** The undecided records of an educator's students. `checkIns` includes open ones. */
export interface PendingRecords {
  checkIns: readonly CheckIn[];
  corrections: readonly Correction[];
  attempts: readonly Attempt[];
  activities: readonly Activity[];
  sbars: readonly Sbar[];
  cancelledLectures: readonly { id: string }[];
}

export interface QueueSources extends PendingRecords {
  members: readonly User[];
  rotations: readonly Rotation[];
}

export type QueueItem = ReviewTarget & { student: User };
export type CheckInItem = Extract<QueueItem, { type: 'checkin' }>;

export interface ReviewQueue {
  /** Opened one at a time, oldest first. */
  items: QueueItem[];
  /** Unflagged closed check-ins, which are verified in bulk. */
  bulkItems: Record<CheckIn['kind'], CheckInItem[]>;
  onSiteStudentIds: Set<string>;
}

export function getSubmittedAt(target: ReviewTarget): number {
  if (target.type === 'checkin') return target.record.outAt ?? target.record.inAt;
  if (target.type === 'correction') return target.record.submittedAt;
  return target.record.submittedAt ?? target.record.updatedAt;
}

export function listTargets(sources: PendingRecords, checkIns: readonly CheckIn[]): ReviewTarget[] {
  const correctedIds = new Set(sources.corrections.map((correction) => correction.checkInId));
  const cancelledIds = new Set(sources.cancelledLectures.map((lecture) => lecture.id));
  const decidableCheckIns = checkIns.filter(
    ({ id, sessionId }) => !correctedIds.has(id) && !cancelledIds.has(sessionId),
  );
  const targets: ReviewTarget[] = [
    ...decidableCheckIns.map((record) => ({ type: 'checkin' as const, record })),
    ...sources.corrections.map((record) => ({ type: 'correction' as const, record })),
    ...sources.attempts.map((record) => ({ type: 'attempt' as const, record })),
    ...sources.activities.map((record) => ({ type: 'activity' as const, record })),
    ...sources.sbars.map((record) => ({ type: 'sbar' as const, record })),
  ];
  return targets.filter((target) => isAwaitingDecision(target.record));
}

export function needsOwnReview(target: ReviewTarget): boolean {
  return target.type !== 'checkin' || target.record.flagged;
}

export function listBulkTargets<T extends ReviewTarget>(
  targets: readonly T[],
  kind: CheckIn['kind'],
): Extract<T, { type: 'checkin' }>[] {
  return targets
    .filter((target): target is Extract<T, { type: 'checkin' }> => target.type === 'checkin')
    .filter(({ record }) => record.kind === kind && record.status === 'closed' && !record.flagged);
}

export function buildReviewQueue(educator: User, sources: QueueSources, now: number): ReviewQueue {
  const membersById = indexById(sources.members);
  const rotationsById = indexById(sources.rotations);
  // A check-in that changes status can be in the results of two listeners for a moment.
  const checkIns = [...indexById(sources.checkIns).values()].map((item) =>
    closeIfExpired(item, now),
  );

  function isQueued({ type, record, student }: QueueItem): boolean {
    return type === 'checkin' || type === 'correction'
      ? canDecideAttendance(educator, rotationsById.get(record.rotationId ?? ''))
      : isFormQueuedFor(educator, sources.rotations, student, record.date);
  }

  const queuedItems = sortBy(listTargets(sources, checkIns), getSubmittedAt)
    .flatMap((target): QueueItem[] => {
      const student = membersById.get(target.record.studentId);
      return student ? [{ ...target, student }] : [];
    })
    .filter(isQueued);
  const openCheckIns = checkIns.filter((checkIn) => checkIn.status === 'open');
  return {
    items: queuedItems.filter(needsOwnReview),
    bulkItems: {
      rotation: listBulkTargets(queuedItems, 'rotation'),
      lecture: listBulkTargets(queuedItems, 'lecture'),
    },
    onSiteStudentIds: new Set(openCheckIns.map((checkIn) => checkIn.studentId)),
  };
}

/** The item after `currentId`, or the oldest other one when `currentId` is last or absent. */
export function findNextItem(items: readonly QueueItem[], currentId: string): QueueItem | null {
  const index = items.findIndex((item) => item.record.id === currentId);
  return items[index + 1] ?? items.find((item) => item.record.id !== currentId) ?? null;
}
