import { isPlacedOn } from '../schedule/placements';
import type { User } from '../schemas/members';
import type { Rotation } from '../schemas/rotations';
import { isWithinRange } from '../time/dates';

/**
 * Whether `educator` can decide a check-in or a correction of `rotation`.
 * A lecture has no rotation, so only a coordinator decides its check-ins.
 */
export function canDecideAttendance(
  educator: User,
  rotation: Rotation | null | undefined,
): boolean {
  return educator.role === 'coordinator' || (rotation?.evaluatorIds.includes(educator.id) ?? false);
}

/**
 * Whether a form of `date` is in the queue of `educator`: it goes to the evaluators whose placement
 * covers the date or, if there are none, to all the student's evaluators.
 */
export function isFormQueuedFor(
  educator: User,
  rotations: readonly Rotation[],
  student: User,
  date: string,
): boolean {
  if (educator.role === 'coordinator') return true;
  const isOwnPlacement = rotations.some(
    (rotation) =>
      rotation.evaluatorIds.includes(educator.id) && isPlacedOn(rotation, student, date),
  );
  return isOwnPlacement || !student.supervisedRanges.some((range) => isWithinRange(date, range));
}
