import { z } from 'zod';

import { dateSchema } from '../schemas/fields';
import {
  activitySchema,
  attemptSchema,
  sbarAssignmentSchema,
  sbarSchema,
  settingSchema,
} from '../schemas/records';
import { SBAR_SECTIONS } from './labels';

/* `isSubmission` is false while saving a draft, which may leave required fields empty. */

type FormSchema<Values> = z.ZodType<Values, Values>;

function createPastDateSchema(latestDate: string): typeof dateSchema {
  return dateSchema.refine((date) => date <= latestDate, 'Choose today or an earlier date');
}

const activityFieldsSchema = activitySchema
  .pick({ date: true, siteId: true, type: true, ageGroup: true, notes: true, skillIds: true })
  .extend({ isSubmission: z.boolean() });
export type ActivityValues = z.infer<typeof activityFieldsSchema>;

const REQUIRED_ACTIVITY_FIELDS = [
  { name: 'siteId', message: 'Choose a site' },
  { name: 'type', message: 'Choose an activity type' },
  { name: 'ageGroup', message: 'Choose an age group' },
] as const;

export function createActivityFormSchema(latestDate: string): FormSchema<ActivityValues> {
  return activityFieldsSchema
    .extend({ date: createPastDateSchema(latestDate) })
    .superRefine((values, context) => {
      for (const { name, message } of REQUIRED_ACTIVITY_FIELDS) {
        if (values.isSubmission && !values[name]) {
          context.addIssue({ code: 'custom', path: [name], message });
        }
      }
    });
}

const attemptFieldsSchema = attemptSchema.pick({ date: true, notes: true }).extend({
  skillId: z.string().min(1, 'Choose a skill'),
  setting: settingSchema.nullable().pipe(settingSchema),
});

export function createAttemptFieldsSchema(latestDate: string): typeof attemptFieldsSchema {
  return attemptFieldsSchema.extend({ date: createPastDateSchema(latestDate) });
}

/** Has no length limits, so that text over a limit is restored too. */
export const sbarInputSchema = z.object({
  assignmentId: sbarSchema.shape.assignmentId,
  situation: z.string(),
  background: z.string(),
  assessment: z.string(),
  recommendation: z.string(),
  isSubmission: z.boolean(),
});
export type SbarValues = z.infer<typeof sbarInputSchema>;

export const sbarFormSchema: FormSchema<SbarValues> = sbarSchema
  .pick({
    assignmentId: true,
    situation: true,
    background: true,
    assessment: true,
    recommendation: true,
  })
  .extend({ isSubmission: z.boolean() })
  .superRefine((values, context) => {
    for (const { name } of SBAR_SECTIONS) {
      if (values.isSubmission && values[name] === '') {
        context.addIssue({ code: 'custom', path: [name], message: `Enter the ${name}` });
      }
    }
  });

export const sbarAssignmentFormSchema = sbarAssignmentSchema
  .pick({ title: true, instructions: true, dueDate: true })
  .extend({ cohortId: z.string().min(1, 'Choose a cohort') });
