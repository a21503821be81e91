import { z } from 'zod';

import { createRequiredTextSchema, idSchema, TEXT_LIMITS } from '../schemas/fields';
import { disciplineSchema, timeZoneSchema } from '../schemas/program';
import { skillSchema } from '../schemas/skills';
import { defineCallable, emptyResponseSchema } from './definition';

const MAX_REORDERED_SKILLS = 400;
const MAX_ORDER = 1_000_000;

export const createProgramCallable = defineCallable(
  'createProgram',
  z.object({
    displayName: createRequiredTextSchema(TEXT_LIMITS.name, 'Enter your name'),
    name: createRequiredTextSchema(TEXT_LIMITS.name, 'Enter the program’s name'),
    timeZone: timeZoneSchema,
    discipline: disciplineSchema,
    programTrack: z.string().max(TEXT_LIMITS.code).nullish(),
    shouldApplyTemplate: z.boolean().default(true),
    /** Repeating a request with the same id returns the program that it created. */
    requestId: idSchema.max(64).optional(),
  }),
  z.object({ programId: idSchema }),
);

export const saveSkillCallable = defineCallable(
  'saveSkill',
  skillSchema
    .omit({ programId: true, changedAt: true })
    .extend({ order: z.number().min(0).max(MAX_ORDER) }),
  emptyResponseSchema,
);

export const reorderSkillsCallable = defineCallable(
  'reorderSkills',
  /** Each skill's `order` becomes its index. */
  z.object({
    skillIds: z
      .array(idSchema)
      .max(MAX_REORDERED_SKILLS)
      .refine((ids) => new Set(ids).size === ids.length, 'skillIds must be unique'),
  }),
  emptyResponseSchema,
);

export const setCompetencyArchivedCallable = defineCallable(
  'setCompetencyArchived',
  z.object({ competencyId: idSchema, archived: z.boolean() }),
  emptyResponseSchema,
);
