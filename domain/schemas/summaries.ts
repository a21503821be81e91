import { z } from 'zod';

import { excusedAbsenceSchema } from './attendance';
import { checkInSchema } from './checkIns';
import { evaluationSchema } from './evaluations';
import { studentDocumentSchema } from './fields';

/* Parsing a source record with its entry schema yields the entry. */

export const checkInEntrySchema = checkInSchema.pick({
  date: true,
  status: true,
  durationMin: true,
  siteType: true,
  sessionId: true,
  cohortId: true,
  kind: true,
  flagged: true,
  inAt: true,
  closesAt: true,
});
export type CheckInEntry = z.infer<typeof checkInEntrySchema>;

export const excusedAbsenceEntrySchema = excusedAbsenceSchema.pick({
  date: true,
  sessionId: true,
  cohortId: true,
});
export type ExcusedAbsenceEntry = z.infer<typeof excusedAbsenceEntrySchema>;

export const evaluationEntrySchema = evaluationSchema.pick({
  date: true,
  targetType: true,
  decision: true,
  rating: true,
  reopened: true,
  skillIds: true,
  setting: true,
  ageGroup: true,
  activityType: true,
});
export type EvaluationEntry = z.infer<typeof evaluationEntrySchema>;

/** `id` is `{studentId}_{YYYY-MM}`. Each map is keyed by the source record's id. */
export const monthlySummarySchema = studentDocumentSchema.extend({
  month: z.string(),
  checkIns: z.record(z.string(), checkInEntrySchema).default({}),
  excusedAbsences: z.record(z.string(), excusedAbsenceEntrySchema).default({}),
  evaluations: z.record(z.string(), evaluationEntrySchema).default({}),
});
export type MonthlySummary = z.infer<typeof monthlySummarySchema>;

export function getMonthlySummaryId(studentId: string, month: string): string {
  return `${studentId}_${month}`;
}
