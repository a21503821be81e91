import { z } from 'zod';

import { type Cohort, cohortSchema } from '../schemas/program';
import { addDays, countDaysBetween, type DateRange } from '../time/dates';
import { createRangeSchema, createUniqueNameSchema } from './formFields';

const MIN_DEFAULT_WEEK_COUNT = 16;
const FULL_TIME_WEEKLY_HOURS = 40;

type CohortFields = Omit<Cohort, 'id' | 'programId' | 'archived'>;

export function createCohortFormSchema(
  takenNames: readonly string[],
): z.ZodType<CohortFields, CohortFields> {
  const { name, startDate, endDate, targetHours } = cohortSchema.shape;
  return z
    .object({
      name: createUniqueNameSchema(name, takenNames, 'Another cohort has this name'),
      startDate,
      endDate,
      targetHours: createRangeSchema(targetHours.unwrap()).nullable(),
    })
    .refine((cohort) => cohort.startDate <= cohort.endDate, {
      path: ['endDate'],
      message: 'Choose a date on or after the start date',
    });
}

/** One semester, or as many weeks as `targetHours` takes at full time. */
export function getDefaultEndDate(startDate: string, targetHours: number | null): string {
  const fullTimeWeekCount = Math.ceil((targetHours ?? 0) / FULL_TIME_WEEKLY_HOURS);
  return addDays(startDate, 7 * Math.max(MIN_DEFAULT_WEEK_COUNT, fullTimeWeekCount) - 1);
}

/** Rounded to the hour. Null with no target, or while the range is incomplete or reversed. */
export function calculateWeeklyHours(range: DateRange, targetHours: number | null): number | null {
  const weekCount = (countDaysBetween(range.startDate, range.endDate) + 1) / 7;
  return targetHours && weekCount > 0 ? Math.round(targetHours / weekCount) : null;
}
