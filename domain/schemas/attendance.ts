import { z } from 'zod';

import { positionSchema } from './checkIns';
import {
  actorSchema,
  createRequiredTextSchema,
  dateSchema,
  documentSchema,
  idSchema,
  instantSchema,
  studentDocumentSchema,
  TEXT_LIMITS,
} from './fields';

export const lectureSchema = documentSchema.extend({
  title: createRequiredTextSchema(TEXT_LIMITS.title, 'Enter a title'),
  cohortId: idSchema,
  siteId: idSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
  cancelled: z.boolean(),
  seriesId: idSchema.nullable(),
});
export type Lecture = z.infer<typeof lectureSchema>;

export const correctionSchema = studentDocumentSchema.extend({
  /** Null for a queued tap that the server refused, which has no check-in. */
  checkInId: idSchema.nullable(),
  rotationId: idSchema.nullable(),
  lectureId: idSchema.nullable(),
  sessionName: z.string(),
  siteName: z.string(),
  date: dateSchema,
  timeZone: z.string(),
  proposedInAt: instantSchema,
  proposedOutAt: instantSchema,
  position: positionSchema.nullable(),
  reason: z.string(),
  status: z.enum(['submitted', 'approved', 'returned']),
  decidedBy: actorSchema.nullable(),
  submittedAt: instantSchema,
});
export type Correction = z.infer<typeof correctionSchema>;

/** `id` is `{studentId}_{sessionId}`. */
export const excusedAbsenceSchema = studentDocumentSchema.extend({
  cohortId: idSchema,
  sessionId: idSchema,
  date: dateSchema,
  reason: z.string(),
  excusedBy: actorSchema,
  createdAt: instantSchema,
});
export type ExcusedAbsence = z.infer<typeof excusedAbsenceSchema>;
