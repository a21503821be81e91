import { z } from 'zod';

import { observationSchema } from '../callables/review';
import { getRefusalText } from '../refusals/refusal';
import { decisionSchema, ratingSchema, type TargetType } from '../schemas/evaluations';
import { createTextSchema, dateSchema, idSchema, TEXT_LIMITS } from '../schemas/fields';
import { type Assessment, listRatingViolations } from './ratingRules';

const feedbackFieldsSchema = z.object({
  rating: ratingSchema.nullable(),
  comment: createTextSchema(TEXT_LIMITS.notes),
});
export type FeedbackValues = z.infer<typeof feedbackFieldsSchema>;

const decisionFieldsSchema = feedbackFieldsSchema.extend({ decision: decisionSchema });
export type DecisionValues = z.infer<typeof decisionFieldsSchema>;

const signOffFieldsSchema = observationSchema.pick({ date: true, setting: true }).extend({
  studentIds: z.array(idSchema).min(1, 'Choose at least one student'),
  skillId: z.string().min(1, 'Choose a skill'),
  rating: z.literal([3, 4], getRefusalText('rating_required')),
  comment: feedbackFieldsSchema.shape.comment,
});
export type SignOffValues = z.infer<typeof signOffFieldsSchema>;

function addRatingIssues(assessment: Assessment, context: z.RefinementCtx): void {
  for (const { field, reason } of listRatingViolations(assessment)) {
    context.addIssue({ code: 'custom', path: [field], message: getRefusalText(reason) });
  }
}

export const feedbackFormSchema = feedbackFieldsSchema.superRefine((values, context) =>
  addRatingIssues({ ...values, targetType: 'general', decision: null }, context),
);

export function createDecisionFormSchema(targetType: TargetType): typeof decisionFieldsSchema {
  return decisionFieldsSchema.superRefine((values, context) =>
    addRatingIssues({ ...values, targetType }, context),
  );
}

export function createSignOffFormSchema(today: string): typeof signOffFieldsSchema {
  return signOffFieldsSchema.extend({
    date: dateSchema.refine((date) => date <= today, getRefusalText('observation_in_future')),
  });
}
