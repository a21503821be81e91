import { sortBy } from '../data/lists';
import type { Cohort } from '../schemas/program';

/** Newest first. An archived cohort is listed only when it is `selectedId`. */
export function listCohortOptions(
  cohorts: readonly Cohort[],
  selectedId?: string | null,
): { value: string; label: string }[] {
  const choices = cohorts.filter(({ id, archived }) => !archived || id === selectedId);
  return sortBy(choices, ({ startDate }) => startDate, 'desc').map(({ id, name }) => ({
    value: id,
    label: name,
  }));
}

/** The cohort to preselect, when there is only one to choose. */
export function findOnlyCohort(cohorts: readonly Cohort[]): Cohort | undefined {
  const choices = cohorts.filter(({ archived }) => !archived);
  return choices.length === 1 ? choices[0] : undefined;
}
