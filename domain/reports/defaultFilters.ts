import { sortBy } from '../data/lists';
import type { Cohort } from '../schemas/program';
import { addDays, type DateRange, isWithinRange } from '../time/dates';
import { MAX_REPORT_DAYS } from './reportSchema';

export function isCurrentCohort(cohort: Cohort, today: string): boolean {
  return !cohort.archived && isWithinRange(today, cohort);
}

/** The current cohort that started last; else the last one to have started; else the next one. */
export function findDefaultCohort(cohorts: readonly Cohort[], today: string): Cohort | undefined {
  const newestFirst = sortBy(cohorts, ({ startDate }) => startDate, 'desc');
  return (
    newestFirst.find((cohort) => isCurrentCohort(cohort, today)) ??
    newestFirst.find(({ archived, startDate }) => !archived && startDate <= today) ??
    newestFirst.filter(({ archived }) => !archived).at(-1) ??
    newestFirst[0]
  );
}

/** The cohort's dates, ending today while it is running, and cut to the longest report. */
export function getTermToDate(cohort: Cohort, today: string): DateRange {
  const endDate = isWithinRange(today, cohort) ? today : cohort.endDate;
  const earliestDate = addDays(endDate, 1 - MAX_REPORT_DAYS);
  return { startDate: cohort.startDate > earliestDate ? cohort.startDate : earliestDate, endDate };
}
