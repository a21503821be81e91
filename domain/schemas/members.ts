import { z } from 'zod';

import { dateSchema, documentSchema, idSchema, instantSchema } from './fields';

export const roleSchema = z.enum(['student', 'evaluator', 'coordinator']);
export type Role = z.infer<typeof roleSchema>;

export const ALL_ROLES: readonly Role[] = roleSchema.options;
export const EDUCATOR_ROLES: readonly Role[] = ['evaluator', 'coordinator'];

const cohortMembershipSchema = z.object({
  cohortId: idSchema,
  startDate: dateSchema,
  /** Inclusive. Null while the membership is current. */
  endDate: dateSchema.nullable(),
});
export type CohortMembership = z.infer<typeof cohortMembershipSchema>;

export const userSchema = documentSchema.extend({
  role: roleSchema,
  name: z.string(),
  email: z.string(),
  status: z.enum(['active', 'deactivated', 'deleted']),
  cohortId: idSchema.nullable(),
  cohortMemberships: z.array(cohortMembershipSchema),
  /** On an educator: the students who share a rotation. Rules grant access from this list. */
  studentIds: z.array(idSchema),
  /** On a student: the educators who share a rotation. */
  evaluatorIds: z.array(idSchema),
  /** On a student: the dates of placements that have an evaluator. Routes the review queue. */
  supervisedRanges: z.array(z.object({ startDate: dateSchema, endDate: dateSchema })).default([]),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

/** `id` is the invite code. */
export const inviteSchema = documentSchema.extend({
  role: roleSchema,
  cohortId: idSchema.nullable(),
  name: z.string().nullable(),
  email: z.string().nullable(),
  rotationIds: z.array(idSchema),
  /** A pending invite is expired once `expiresAt` has passed. */
  status: z.enum(['pending', 'used', 'revoked']),
  usedBy: idSchema.nullable(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

/** A fixed-window counter. `id` names the operation and the user. */
export const rateLimitSchema = z.object({
  id: idSchema,
  count: z.number().int(),
  windowStartedAt: instantSchema,
});
