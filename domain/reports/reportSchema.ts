import { z } from 'zod';

import { ratingSchema } from '../schemas/evaluations';
import { dateSchema, idSchema, instantSchema } from '../schemas/fields';
import { siteTypeSchema } from '../schemas/program';
import { countDaysBetween, type DateRange } from '../time/dates';

/** Four years, both ends included. */
export const MAX_REPORT_DAYS = 1461;

const dateRangeFields = { startDate: dateSchema, endDate: dateSchema };

function checkDateRange({ startDate, endDate }: DateRange, context: z.RefinementCtx): void {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const addIssue = (message: string): void =>
    context.addIssue({ code: 'custom', path: ['endDate'], message });
  if (dayCount < 1) addIssue('Choose a date on or after the first day');
  if (dayCount > MAX_REPORT_DAYS) addIssue('A report covers four years at most');
}

export const reportRangeSchema = z.object(dateRangeFields).superRefine(checkDateRange);

export const reportFiltersSchema = z
  .object({ cohortId: idSchema, ...dateRangeFields, competencyId: idSchema.optional() })
  .superRefine(checkDateRange);
export type ReportFilters = z.infer<typeof reportFiltersSchema>;

const countSchema = z.number().int();

/** The figures that one student and the whole cohort both have. */
const figuresSchema = z.object({
  verifiedMinutes: countSchema,
  pendingMinutes: countSchema,
  verifiedMinutesBySiteType: z.record(siteTypeSchema, countSchema),
  /** Rotation time scheduled so far. */
  scheduledMinutes: countSchema,
  presentCount: countSchema,
  lateCount: countSchema,
  absentCount: countSchema,
  excusedCount: countSchema,
  pendingCount: countSchema,
  attendanceRate: z.number().nullable(),
  completedSkillCount: countSchema,
  requiredSkillCount: countSchema,
});
export type ReportFigures = z.infer<typeof figuresSchema>;

const studentRowSchema = figuresSchema.extend({
  studentId: idSchema,
  name: z.string(),
  email: z.string(),
  /** `left` has moved to another cohort or been deactivated, and is not judged on pace. */
  status: z.enum(['on_track', 'behind_pace', 'left']),
});
export type StudentRow = z.infer<typeof studentRowSchema>;

const competencyEvidenceSchema = z.object({
  competencyId: idSchema,
  code: z.string(),
  title: z.string(),
  referenceCode: z.string(),
  completedSkillCount: countSchema,
  requiredSkillCount: countSchema,
  attemptCount: countSchema,
  activityCount: countSchema,
  averageRating: z.number().nullable(),
});
export type CompetencyEvidence = z.infer<typeof competencyEvidenceSchema>;

const labeledCountsSchema = z.array(z.object({ label: z.string(), count: countSchema }));
export type LabeledCounts = z.infer<typeof labeledCountsSchema>;

export const reportSchema = z.object({
  generatedAt: instantSchema,
  targetHours: z.number().nullable(),
  totals: figuresSchema,
  /** In name order. */
  students: z.array(studentRowSchema),
  attendanceTrend: z.object({
    weeksPerPeriod: countSchema,
    periods: z.array(z.object({ startDate: dateSchema, attendanceRate: z.number().nullable() })),
  }),
  competencies: z.array(competencyEvidenceSchema),
  ratings: z.array(z.object({ rating: ratingSchema, count: countSchema })),
  activitiesByAgeGroup: labeledCountsSchema,
  activitiesByType: labeledCountsSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const skillsMatrixSchema = z.object({
  skills: z.array(
    z.object({
      skillId: idSchema,
      title: z.string(),
      competencyCode: z.string(),
      required: z.boolean(),
      minAttempts: countSchema,
    }),
  ),
  /** `verifiedCounts` has one value for each of `skills`, in the same order. */
  students: z.array(
    z.object({ studentId: idSchema, name: z.string(), verifiedCounts: z.array(countSchema) }),
  ),
});
export type SkillsMatrix = z.infer<typeof skillsMatrixSchema>;
