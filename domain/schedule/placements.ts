import { removeDuplicates } from '../data/lists';
import type { User } from '../schemas/members';
import type { Rotation } from '../schemas/rotations';
import { type DateRange, intersectRanges, isWithinRange } from '../time/dates';

export type Enrollment = Pick<User, 'id' | 'cohortMemberships'>;

export function isCohortMemberOn(student: Enrollment, cohortId: string, date: string): boolean {
  return student.cohortMemberships.some(
    (membership) =>
      membership.cohortId === cohortId &&
      membership.startDate <= date &&
      (membership.endDate === null || date <= membership.endDate),
  );
}

/** The student's cohorts, without those that they left before `date`. */
export function listCohortIdsSince(student: Enrollment, date: string): string[] {
  const memberships = student.cohortMemberships.filter(({ endDate }) => (endDate ?? date) >= date);
  return removeDuplicates(memberships.map(({ cohortId }) => cohortId));
}

/**
 * The dates on which `student` can check in. A whole-cohort placement ends with the membership.
 * It does not start with it, because a membership's start bounds only the expected sessions.
 */
export function listPlacementRanges(rotation: Rotation, student: Enrollment): DateRange[] {
  const ranges = rotation.placements
    ? rotation.placements.filter((placement) => placement.studentId === student.id)
    : student.cohortMemberships
        .filter((membership) => membership.cohortId === rotation.cohortId)
        .map(({ endDate }) => ({
          startDate: rotation.startDate,
          endDate: endDate ?? rotation.endDate,
        }));
  return ranges.flatMap((range) => intersectRanges(range, rotation) ?? []);
}

export function isPlacedOn(rotation: Rotation, student: Enrollment, date: string): boolean {
  return listPlacementRanges(rotation, student).some((range) => isWithinRange(date, range));
}
