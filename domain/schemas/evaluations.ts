import { z } from 'zod';

import {
  actorSchema,
  dateSchema,
  documentSchema,
  idSchema,
  instantSchema,
  studentDocumentSchema,
} from './fields';
import { ageGroupSchema } from './program';
import { settingSchema } from './records';

export const ratingSchema = z.literal([1, 2, 3, 4], 'Choose a rating');
export type Rating = z.infer<typeof ratingSchema>;

export const RATING_LABELS: Record<Rating, string> = {
  1: 'Unsafe',
  2: 'Needs improvement',
  3: 'Competent',
  4: 'Proficient',
};

export const targetTypeSchema = z.enum([
  'activity',
  'attempt',
  'sbar',
  'checkin',
  'correction',
  'general',
]);
export type TargetType = z.infer<typeof targetTypeSchema>;

export const decisionSchema = z.enum(['verify', 'return']);
export type Decision = z.infer<typeof decisionSchema>;

export const evaluationSchema = studentDocumentSchema.extend({
  targetType: targetTypeSchema,
  targetId: idSchema.nullable(),
  targetTitle: z.string(),
  evaluatorId: idSchema,
  evaluatorName: z.string(),
  decision: decisionSchema.nullable(),
  rating: ratingSchema.nullable(),
  comment: z.string(),
  /** True when there is a rating or a comment. Otherwise the evaluation is only history. */
  isFeedback: z.boolean(),
  /** True once a coordinator has reopened the target. Reports ignore it. */
  reopened: z.boolean(),
  /** The target's date, and the target's fields that reports group by. */
  date: dateSchema,
  skillIds: z.array(idSchema),
  setting: settingSchema.nullable(),
  ageGroup: ageGroupSchema.nullable(),
  activityType: z.string().nullable(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type Evaluation = z.infer<typeof evaluationSchema>;

export const auditEventSchema = documentSchema.extend({
  type: z.enum(['decision', 'correction', 'attendance', 'reopening', 'member_change', 'export']),
  actor: actorSchema,
  /** The member whom the event concerns. */
  subjectId: idSchema.nullable(),
  targetId: idSchema.nullable(),
  /** One sentence for the coordinator. */
  description: z.string(),
  createdAt: instantSchema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;
