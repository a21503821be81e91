import { type AgeGroup, type Program, SITE_TYPE_LABELS } from '../schemas/program';
import type { Setting } from '../schemas/records';
import { capitalizeFirst } from '../text';

export const SETTING_LABELS: Record<Setting, string> = SITE_TYPE_LABELS;

export const GENERAL_SBAR_TITLE = 'General SBAR';

export const SBAR_SECTIONS = [
  { name: 'situation', label: 'Situation', prompt: 'What is happening right now?' },
  { name: 'background', label: 'Background', prompt: 'What history and context matter?' },
  { name: 'assessment', label: 'Assessment', prompt: 'What do you think the problem is?' },
  { name: 'recommendation', label: 'Recommendation', prompt: 'What should happen next, and when?' },
] as const;

/** The program's label. A record can have an age group that the program has since removed. */
export function getAgeGroupLabel(program: Program, ageGroup: AgeGroup): string {
  const option = program.ageGroups.find(({ value }) => value === ageGroup);
  return option?.label ?? capitalizeFirst(ageGroup.replace('_', ' '));
}
