import { z } from 'zod';

import { type Cohort, cohortSchema } from '../schemas/program';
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
