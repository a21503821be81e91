import type { ReactElement } from 'react';

import { countCompetencyProgress, type SkillItem } from '@domain/skills/skillItems';

import { Text } from '@/components/Text';

interface CompetencyProgressProps {
  items: SkillItem[];
  competencyId: string;
}

/** Renders nothing for a competency with no required skill. */
export function CompetencyProgress({
  items,
  competencyId,
}: CompetencyProgressProps): ReactElement | null {
  const { completedCount, requiredCount } = countCompetencyProgress(items, competencyId);
  if (requiredCount === 0) return null;
  return (
    <Text variant="label" color="primary" style={{ flexShrink: 0 }}>
      {`${completedCount} of ${requiredCount}`}
    </Text>
  );
}
