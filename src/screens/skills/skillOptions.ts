import { getCompetencyTitle, type SkillItem } from '@domain/skills/skillItems';

import type { PickerOption } from '@/components/form/PickerSheet';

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
