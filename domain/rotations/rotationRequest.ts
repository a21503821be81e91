import { z } from 'zod';

import { idSchema } from '../schemas/fields';
import { placementSchema, rotationSchema } from '../schemas/rotations';
import { countDaysBetween, type DateRange } from '../time/dates';

export const ROTATION_LIMITS = { evaluatorCount: 50, studentCount: 1000, dayCount: 731 } as const;

export const rotationDetailsSchema = rotationSchema.pick({
  name: true,
  cohortId: true,
  siteId: true,
  startDate: true,
  endDate: true,
  weekdays: true,
  dailyStart: true,
  dailyEnd: true,
});

export function addDateRangeIssues(range: DateRange, context: z.RefinementCtx): void {
  const dayCount = countDaysBetween(range.startDate, range.endDate);
  const path = ['endDate'];
  if (dayCount < 0) {
    context.addIssue({ code: 'custom', path, message: 'Choose a date on or after the start' });
  } else if (dayCount > ROTATION_LIMITS.dayCount) {
    context.addIssue({
      code: 'custom',
      path,
      message: 'Choose a date within 2 years of the start',
    });
  }
}

export const rotationRequestSchema = rotationDetailsSchema
  .extend({
    id: idSchema,
    evaluatorIds: z.array(idSchema).max(ROTATION_LIMITS.evaluatorCount),
    /** Null places the whole cohort. */
    placements: z
      .array(placementSchema.superRefine(addDateRangeIssues))
      .max(ROTATION_LIMITS.studentCount)
      .nullable()
      .default(null),
    /** The pending students and evaluators to place. Omit it to leave them as they are. */
    inviteCodes: z.array(idSchema).max(ROTATION_LIMITS.studentCount).optional(),
    /** Omit it to leave it as it is. */
    archived: z.boolean().optional(),
  })
  .superRefine(addDateRangeIssues);
export type RotationRequest = z.output<typeof rotationRequestSchema>;
