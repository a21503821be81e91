import { z } from 'zod';

import {
  createRequiredTextSchema,
  createTextSchema,
  documentSchema,
  idSchema,
  instantSchema,
  studentDocumentSchema,
  TEXT_LIMITS,
} from './fields';

export const competencySchema = documentSchema.extend({
  code: createRequiredTextSchema(TEXT_LIMITS.code, 'Enter a short code'),
  title: createRequiredTextSchema(TEXT_LIMITS.title, 'Enter a title'),
  /** The program's own mapping to its accreditor's standard. */
  referenceCode: createTextSchema(TEXT_LIMITS.code),
  order: z.number(),
  archived: z.boolean(),
});
export type Competency = z.infer<typeof competencySchema>;

/** Set by every change, so that a phone reads only what it lacks. Absent until the first one. */
const changedAtSchema = instantSchema.optional();

export const skillSchema = documentSchema.extend({
  competencyId: idSchema,
  title: createRequiredTextSchema(TEXT_LIMITS.title, 'Enter a title'),
  required: z.boolean(),
  minAttempts: z.number().int().min(1).max(100),
  clinicalOnly: z.boolean(),
  order: z.number(),
  archived: z.boolean(),
  changedAt: changedAtSchema,
});
export type Skill = z.infer<typeof skillSchema>;

export const studentSkillSchema = studentDocumentSchema.extend({
  skillId: idSchema,
  optedIn: z.boolean(),
  verifiedCount: z.number().int().min(0),
  status: z.enum(['not_started', 'in_progress', 'complete']),
  changedAt: changedAtSchema,
});
export type StudentSkill = z.infer<typeof studentSkillSchema>;

export function getStudentSkillId(studentId: string, skillId: string): string {
  return `${studentId}_${skillId}`;
}
