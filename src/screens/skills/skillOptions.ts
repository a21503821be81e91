import { SETTING_LABELS } from '@domain/records/labels';
import { settingSchema } from '@domain/schemas/records';
import { getCompetencyTitle, type SkillFilter, type SkillItem } from '@domain/skills/skillItems';

import type { Option } from '@/components/Chip';
import type { PickerOption } from '@/components/form/PickerSheet';

export const SKILL_FILTER_OPTIONS: Option<SkillFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'to_do', label: 'To do' },
  { value: 'complete', label: 'Complete' },
  { value: 'optional', label: 'Optional' },
];

/** An archived skill is an option only while it is selected. */
export function listSkillOptions(
  items: readonly SkillItem[],
  selectedIds: readonly string[],
): PickerOption[] {
  return items
    .filter(({ skill }) => !skill.archived || selectedIds.includes(skill.id))
    .map(({ skill, competency, status }) => ({
      value: skill.id,
      label: skill.title,
      subtitle: getCompetencyTitle(competency),
      badge: status === 'complete' ? { label: 'Complete', tone: 'success' } : undefined,
    }));
}

export const SETTING_OPTIONS = settingSchema.options.map((value) => ({
  value,
  label: SETTING_LABELS[value],
}));
