import type { User } from '../schemas/members';
import type { Cohort } from '../schemas/program';
import type { CheckInEntry } from '../schemas/summaries';
import { isWithinRange } from '../time/dates';

/** The student's cohort, or their last one once they have left it. */
export function getTermCohortId(student: User): string | null {
  return student.cohortId ?? student.cohortMemberships.at(-1)?.cohortId ?? null;
}

/** "This term": the check-ins of the cohort's rotations and lectures, within the cohort's dates. */
export function filterTermCheckIns<T extends CheckInEntry>(
  checkIns: readonly T[],
  cohort: Cohort | null,
): T[] {
  if (!cohort) return [];
  return checkIns.filter(
    ({ cohortId, date }) => cohortId === cohort.id && isWithinRange(date, cohort),
  );
}
