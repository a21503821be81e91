import { z } from 'zod';

import { refusalSchema } from '../refusals/refusal';
import { decisionSchema, ratingSchema, targetTypeSchema } from '../schemas/evaluations';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  TEXT_LIMITS,
} from '../schemas/fields';
import { settingSchema } from '../schemas/records';
import { defineCallable, emptyResponseSchema } from './definition';

export const MAX_EVALUATIONS_PER_REQUEST = 50;

const reviewReasonSchema = createRequiredTextSchema(TEXT_LIMITS.reason, 'Give a reason');

const adjustedTimesSchema = z.object({
  inAt: instantSchema,
  outAt: instantSchema,
  reason: reviewReasonSchema,
});
export type AdjustedTimes = z.infer<typeof adjustedTimesSchema>;

/** A skill that the educator watched, with nothing submitted by the student. */
export const observationSchema = z.object({
  studentId: idSchema,
  skillId: idSchema,
  date: dateSchema,
  setting: settingSchema,
});
export type Observation = z.infer<typeof observationSchema>;

const evaluationFieldsSchema = z.object({
  /** Generated on the device. A repeated id is reported as saved, and changes nothing. */
  id: idSchema,
  rating: ratingSchema.nullable().default(null),
  comment: createTextSchema(TEXT_LIMITS.notes).default(''),
});

const decisionInputSchema = evaluationFieldsSchema
  .extend({
    targetType: targetTypeSchema.exclude(['general']),
    targetId: idSchema,
    decision: decisionSchema,
    adjustedTimes: adjustedTimesSchema.optional(),
    /** Creates the attempt `targetId`, already verified. */
    observation: observationSchema.optional(),
  })
  .refine(
    ({ adjustedTimes, targetType, decision }) =>
      !adjustedTimes || (decision === 'verify' && ['checkin', 'correction'].includes(targetType)),
    'adjustedTimes requires decision verify and targetType checkin or correction',
  )
  .refine(
    ({ observation, targetType, decision }) =>
      !observation || (decision === 'verify' && targetType === 'attempt'),
    'observation requires decision verify and targetType attempt',
  );
export type DecisionInput = z.infer<typeof decisionInputSchema>;

const generalFeedbackInputSchema = evaluationFieldsSchema.extend({
  targetType: z.literal('general'),
  studentId: idSchema,
});

const evaluationInputSchema = z.discriminatedUnion('targetType', [
  decisionInputSchema,
  generalFeedbackInputSchema,
]);
export type EvaluationInput = z.infer<typeof evaluationInputSchema>;
/** An EvaluationInput before the defaults of `rating` and `comment` apply. */
export type EvaluationRequest = z.input<typeof evaluationInputSchema>;

const evaluationResultSchema = z.object({
  id: idSchema,
  /** Null when the evaluation is saved. */
  refusal: refusalSchema.nullable(),
});
export type EvaluationResult = z.infer<typeof evaluationResultSchema>;

/** `results` is in the order of `evaluations`. A refused item does not affect the others. */
export const submitEvaluationsCallable = defineCallable(
  'submitEvaluations',
  z.object({ evaluations: z.array(evaluationInputSchema).min(1).max(MAX_EVALUATIONS_PER_REQUEST) }),
  z.object({ results: z.array(evaluationResultSchema) }),
);

const reopenableTypeSchema = targetTypeSchema.exclude(['general', 'correction']);
export type ReopenableType = z.infer<typeof reopenableTypeSchema>;

export const reopenRecordCallable = defineCallable(
  'reopenRecord',
  z.object({ targetType: reopenableTypeSchema, targetId: idSchema, reason: reviewReasonSchema }),
  emptyResponseSchema,
);
