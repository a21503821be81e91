import { RefusalError } from '../refusals/refusal';
import type { CheckIn } from '../schemas/checkIns';
import { formatDateTime } from '../time/format';

/**
 * The exclusive end of the time that a check-in is known to occupy. A shift with no check-out
 * occupies only its first millisecond, so no two check-ins share an `inAt`.
 */
export function getOccupiedUntil({ kind, inAt, outAt, closesAt }: CheckIn): number {
  return Math.max(inAt + 1, outAt ?? (kind === 'lecture' ? closesAt : inAt));
}

function isOverlapping(checkIn: CheckIn, other: CheckIn, now: number): boolean {
  const isInProgress = other.outAt === null && now < other.closesAt;
  const otherEndsAt = isInProgress ? other.closesAt : getOccupiedUntil(other);
  return other.inAt < getOccupiedUntil(checkIn) && checkIn.inAt < otherEndsAt;
}

/** Check-ins may touch. One that is still in progress at `now` occupies the time to `closesAt`. */
export function requireNoOverlap(checkIn: CheckIn, others: readonly CheckIn[], now: number): void {
  const conflict = others.find(
    (other) =>
      other.id !== checkIn.id && other.status !== 'rejected' && isOverlapping(checkIn, other, now),
  );
  if (!conflict) return;
  throw new RefusalError('overlapping_check_in', `${checkIn.id} overlaps ${conflict.id}`, {
    name: conflict.sessionName,
    time: formatDateTime(conflict.inAt, conflict.timeZone),
  });
}

/** A lecture counts once per student. */
export function requireSingleLectureCheckIn(checkIn: CheckIn, others: readonly CheckIn[]): void {
  if (checkIn.kind !== 'lecture') return;
  const duplicate = others.find(
    ({ id, sessionId, status }) =>
      id !== checkIn.id && sessionId === checkIn.sessionId && status !== 'rejected',
  );
  if (!duplicate) return;
  throw new RefusalError('lecture_already_attended', `${duplicate.id} is for the same lecture`);
}
