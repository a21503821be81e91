import { z } from 'zod';

import { type Competency, competencySchema, type Skill, skillSchema } from '../schemas/skills';
import { formatCount } from '../text';
import { createRangeSchema, createUniqueNameSchema } from './formFields';

export type CompetencyFields = Pick<Competency, 'code' | 'title' | 'referenceCode'>;
type SkillRules = Pick<Skill, 'required' | 'minAttempts' | 'clinicalOnly'>;

export function createCompetencyFormSchema(
  takenCodes: readonly string[],
): z.ZodType<CompetencyFields, CompetencyFields> {
  const { code, title, referenceCode } = competencySchema.shape;
  return z.object({
    code: createUniqueNameSchema(code, takenCodes, 'Another competency has this code'),
    title,
    referenceCode,
  });
}

export const skillFormSchema = skillSchema
  .pick({ competencyId: true, title: true, required: true, clinicalOnly: true })
  .extend({ minAttempts: createRangeSchema(skillSchema.shape.minAttempts) });

/** The `order` that sorts after all of `items`. */
export function getNextOrder(items: readonly { order: number }[]): number {
  return Math.max(-1, ...items.map(({ order }) => order)) + 1;
}

/** "7 skills · 5 required". */
export function formatSkillCounts(skills: readonly SkillRules[]): string {
  if (skills.length === 0) return 'No skills yet';
  const requiredCount = skills.filter(({ required }) => required).length;
  if (requiredCount === 0) return formatCount(skills.length, 'optional skill');
  return `${formatCount(skills.length, 'skill')} · ${requiredCount} required`;
}

/** "Required · 3 attempts · Clinical only". */
export function formatSkillRules({ required, minAttempts, clinicalOnly }: SkillRules): string {
  const parts = [required ? 'Required' : 'Optional', formatCount(minAttempts, 'attempt')];
  return [...parts, ...(clinicalOnly ? ['Clinical only'] : [])].join(' · ');
}
