import { sortBy } from '@domain/data/lists';
import { findDefaultCohort, getTermToDate } from '@domain/reports/defaultFilters';
import { type ReportFilters, reportRangeSchema } from '@domain/reports/reportSchema';
import type { Cohort } from '@domain/schemas/program';
import type { Competency } from '@domain/schemas/skills';

import { combineLoadables, type Loadable, mapLoadable } from '@/hooks/loadable';
import { useToday } from '@/hooks/useNow';
import { useCohorts, useCompetencies } from '@/hooks/useProgramData';
import { useRouteParams } from '@/navigation/params';

export interface ReportSelection {
  filters: ReportFilters;
  cohort: Cohort;
  cohorts: Cohort[];
  competencies: Competency[];
  /** An undefined value returns that filter to its default. */
  setFilters: (changes: Partial<ReportFilters>) => void;
}

/**
 * The filters in the route's params. One that is missing or out of date takes its default.
 * `data` is null when the program has no cohort.
 */
export function useReportSelection(): Loadable<ReportSelection | null> {
  const [params, setFilters] = useRouteParams<'Reports' | 'SkillsMatrix'>();
  const today = useToday();
  const setup = combineLoadables({ cohorts: useCohorts(), competencies: useCompetencies() });

  return mapLoadable(setup, ({ cohorts, competencies }) => {
    const cohort =
      cohorts.find(({ id }) => id === params.cohortId) ?? findDefaultCohort(cohorts, today);
    if (!cohort) return null;
    const range = reportRangeSchema.safeParse(params).data ?? getTermToDate(cohort, today);
    const competencyId = competencies.find(({ id }) => id === params.competencyId)?.id;
    return {
      filters: { cohortId: cohort.id, ...range, competencyId },
      cohort,
      cohorts: sortBy(cohorts, ({ startDate }) => startDate, 'desc'),
      competencies: sortBy(
        competencies.filter(({ id, archived }) => !archived || id === competencyId),
        ({ order }) => order,
      ),
      setFilters,
    };
  });
}
