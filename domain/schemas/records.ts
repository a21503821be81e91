import { z } from 'zod';

import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  documentSchema,
  idSchema,
  instantSchema,
  studentDocumentSchema,
  TEXT_LIMITS,
} from './fields';
import { ageGroupSchema } from './program';

export const settingSchema = z.enum(['clinical', 'lab', 'simulation'], 'Choose a setting');
export type Setting = z.infer<typeof settingSchema>;

const MAX_LINKED_SKILLS = 20;

const notesSchema = createTextSchema(TEXT_LIMITS.notes);

const studentFormSchema = studentDocumentSchema.extend({
  date: dateSchema,
  /** The id of the sync queue entry that last wrote the document. */
  mutationId: idSchema,
  updatedAt: instantSchema,
  /** Null until the first submission. */
  submittedAt: instantSchema.nullable(),
});

/** A draft may leave `siteId`, `type` and `ageGroup` empty. */
export const activitySchema = studentFormSchema.extend({
  siteId: idSchema.nullable(),
  type: createTextSchema(TEXT_LIMITS.name),
  ageGroup: ageGroupSchema.nullable(),
  notes: notesSchema,
  skillIds: z.array(idSchema).max(MAX_LINKED_SKILLS, `Link up to ${MAX_LINKED_SKILLS} skills`),
  status: z.enum(['draft', 'submitted', 'verified', 'returned']),
});
export type Activity = z.infer<typeof activitySchema>;

export const attemptSchema = studentFormSchema.extend({
  skillId: idSchema,
  setting: settingSchema,
  notes: notesSchema,
  evidencePath: idSchema.nullable(),
  status: z.enum(['submitted', 'verified', 'returned']),
});
export type Attempt = z.infer<typeof attemptSchema>;

export const sbarSchema = studentFormSchema.extend({
  /** Null for "General SBAR". */
  assignmentId: idSchema.nullable(),
  assignmentTitle: createTextSchema(TEXT_LIMITS.title),
  situation: notesSchema,
  background: notesSchema,
  assessment: notesSchema,
  recommendation: notesSchema,
  status: z.enum(['draft', 'submitted', 'reviewed', 'returned']),
});
export type Sbar = z.infer<typeof sbarSchema>;

export const sbarAssignmentSchema = documentSchema.extend({
  title: createRequiredTextSchema(TEXT_LIMITS.title, 'Enter a title'),
  instructions: notesSchema,
  cohortId: idSchema,
  dueDate: dateSchema.nullable(),
  archived: z.boolean(),
});
export type SbarAssignment = z.infer<typeof sbarAssignmentSchema>;
