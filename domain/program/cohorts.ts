import { z } from 'zod';

import { type Cohort, cohortSchema } from '../schemas/program';
import { countDaysBetween, type DateRange } from '../time/dates';
import { createRangeSchema, createUniqueNameSchema } from './formFields';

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

export type CohortPhase = 'upcoming' | 'current' | 'ended';

export function getCohortPhase({ startDate, endDate }: DateRange, today: string): CohortPhase {
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'ended' : 'current';
}

/** The week that `date` falls in, counting the start date's as 1. */
export function getWeekNumber({ startDate }: DateRange, date: string): number {
  return Math.floor(countDaysBetween(startDate, date) / 7) + 1;
}
