import { sortBy } from '../data/lists';
import type { Cohort, Site } from '../schemas/program';

interface Choice {
  value: string;
  label: string;
}

/** An archived item is listed only when it is `selectedId`. */
function listChoices(items: readonly (Cohort | Site)[], selectedId?: string | null): Choice[] {
  return items
    .filter(({ id, archived }) => !archived || id === selectedId)
    .map(({ id, name }) => ({ value: id, label: name }));
}

/** Newest first. */
export function listCohortOptions(
  cohorts: readonly Cohort[],
  selectedId?: string | null,
): Choice[] {
  return listChoices(
    sortBy(cohorts, ({ startDate }) => startDate, 'desc'),
    selectedId,
  );
}

/** In name order. */
export function listSiteOptions(sites: readonly Site[], selectedId?: string | null): Choice[] {
  return listChoices(
    sortBy(sites, ({ name }) => name),
    selectedId,
  );
}

/** The item to preselect: the only one that is not archived. */
export function findOnlyActive<T extends Cohort | Site>(items: readonly T[]): T | undefined {
  const activeItems = items.filter(({ archived }) => !archived);
  return activeItems.length === 1 ? activeItems[0] : undefined;
}
