import { z } from 'zod';

import { programSchema } from '../schemas/program';
import { competencySchema, skillSchema } from '../schemas/skills';

/** The ids of the tracks that include an item. Absent means every track. */
const trackIdsSchema = z.array(z.string()).min(1).optional();

const trackSchema = z.strictObject({
  id: z.string(),
  label: z.string(),
  ...programSchema.pick({ targetHours: true, terms: true, activityTypes: true }).shape,
});
export type Track = z.infer<typeof trackSchema>;

const templateSkillSchema = z.strictObject({
  ...skillSchema.pick({ title: true, required: true, minAttempts: true }).shape,
  clinicalOnly: z.boolean().default(false),
  tracks: trackIdsSchema,
});

const templateCompetencySchema = z.strictObject({
  ...competencySchema.pick({ code: true, title: true }).shape,
  tracks: trackIdsSchema,
  skills: z.array(templateSkillSchema).min(1),
});
export type TemplateCompetency = z.infer<typeof templateCompetencySchema>;

/** The format of each JSON file in this directory. */
export const templateFileSchema = z.strictObject({
  /** The first track is the default. */
  tracks: z.tuple([trackSchema], trackSchema),
  ...programSchema.pick({
    ageGroups: true,
    credentialTypes: true,
    simulationLimitPercent: true,
    dailyHourLimit: true,
    minElectiveSkills: true,
  }).shape,
  competencies: z.array(templateCompetencySchema),
});
export type TemplateFile = z.infer<typeof templateFileSchema>;
