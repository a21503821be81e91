import { z } from 'zod';

import { isValidTimeZone } from '../time/zonedTime';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  documentSchema,
  idSchema,
  instantSchema,
  TEXT_LIMITS,
} from './fields';

export const disciplineSchema = z.enum(['nursing', 'dental', 'respiratory', 'imaging', 'pt', 'ot']);
export type Discipline = z.infer<typeof disciplineSchema>;

export const ageGroupSchema = z.enum(
  ['neonate', 'infant', 'child', 'adolescent', 'adult', 'older_adult', 'none'],
  'Choose an age group',
);
export type AgeGroup = z.infer<typeof ageGroupSchema>;

export const siteTypeSchema = z.enum(['clinical', 'lab', 'simulation', 'classroom']);
export type SiteType = z.infer<typeof siteTypeSchema>;

export const SITE_TYPE_LABELS: Record<SiteType, string> = {
  clinical: 'Clinical',
  lab: 'Lab',
  simulation: 'Simulation',
  classroom: 'Classroom',
};

export const timeZoneSchema = z.string().max(64).refine(isValidTimeZone, 'Choose a time zone');

const labelSchema = createRequiredTextSchema(TEXT_LIMITS.name, 'Enter a name');

/** The discipline's own words, singular and lower case, such as "preceptor". */
const programTermsSchema = z.object({
  evaluator: labelSchema,
  rotation: labelSchema,
  patient: labelSchema,
});
export type ProgramTerms = z.infer<typeof programTermsSchema>;

export const credentialTypeSchema = z.object({
  name: labelSchema,
  required: z.boolean(),
  validityMonths: z.number().int().min(1).max(240).nullable(),
});
export type CredentialType = z.infer<typeof credentialTypeSchema>;

export const MAX_HOLIDAYS = 500;
/** The limit of `activityTypes` and of `credentialTypes`. */
export const MAX_TYPE_COUNT = 50;

export const programSchema = documentSchema.extend({
  name: labelSchema,
  discipline: disciplineSchema,
  programTrack: z.string().max(TEXT_LIMITS.code).nullable(),
  timeZone: timeZoneSchema,
  terms: programTermsSchema,
  activityTypes: z.array(labelSchema).max(MAX_TYPE_COUNT),
  ageGroups: z.array(z.object({ value: ageGroupSchema, label: labelSchema })).max(7),
  credentialTypes: z.array(credentialTypeSchema).max(MAX_TYPE_COUNT),
  /** The default for a new cohort's `targetHours`. */
  targetHours: z.number().min(0).max(10_000).nullable(),
  holidays: z.array(dateSchema).max(MAX_HOLIDAYS),
  lateThresholdMin: z.number().int().min(0).max(240),
  simulationLimitPercent: z.number().min(0).max(100).nullable(),
  dailyHourLimit: z.number().min(1).max(24).nullable(),
  minElectiveSkills: z.number().int().min(0).max(500),
  allowsEvidencePhotos: z.boolean(),
  createdBy: idSchema,
  createdAt: instantSchema,
});
export type Program = z.infer<typeof programSchema>;

export const cohortSchema = documentSchema.extend({
  name: labelSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  targetHours: z.number().min(0).max(10_000).nullable(),
  archived: z.boolean(),
});
export type Cohort = z.infer<typeof cohortSchema>;

export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 500;

export const siteSchema = documentSchema.extend({
  name: labelSchema,
  type: siteTypeSchema,
  address: createTextSchema(TEXT_LIMITS.address),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  radiusM: z.number().int().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
  /** Overrides the program's time zone. */
  timeZone: timeZoneSchema.nullable(),
  archived: z.boolean(),
});
export type Site = z.infer<typeof siteSchema>;
