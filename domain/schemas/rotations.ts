import { z } from 'zod';

import {
  createRequiredTextSchema,
  dateSchema,
  documentSchema,
  idSchema,
  TEXT_LIMITS,
  timeSchema,
  weekdaysSchema,
} from './fields';

export const placementSchema = z.object({
  studentId: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
});
export type Placement = z.infer<typeof placementSchema>;

export const rotationSchema = documentSchema.extend({
  name: createRequiredTextSchema(TEXT_LIMITS.name, 'Enter a name'),
  cohortId: idSchema,
  siteId: idSchema,
  evaluatorIds: z.array(idSchema),
  /** Null places the whole cohort. */
  placements: z.array(placementSchema).nullable(),
  /** Everyone who is or was placed, so that a student can still read their history. */
  studentIds: z.array(idSchema),
  startDate: dateSchema,
  endDate: dateSchema,
  /** Empty is a flexible schedule, which has no expected days. */
  weekdays: weekdaysSchema,
  dailyStart: timeSchema,
  /** At or before `dailyStart` for an overnight shift. */
  dailyEnd: timeSchema,
  cancelledDates: z.array(dateSchema),
  archived: z.boolean(),
});
export type Rotation = z.infer<typeof rotationSchema>;
