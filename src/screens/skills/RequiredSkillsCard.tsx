import type { ReactElement } from 'react';

import type { SkillProgress } from '@domain/skills/progress';

import { StatCard } from '@/components/StatCard';
import { openTab, useAppNavigation } from '@/navigation/params';

import { useSkillProgress } from './useSkillItems';

function getCaption({ requiredCount, completedCount, inProgressCount }: SkillProgress): string {
  if (requiredCount === 0) return 'None required yet';
  if (completedCount === requiredCount) return 'All complete';
  if (inProgressCount > 0) return `${inProgressCount} in progress`;
  return `${requiredCount - completedCount} to go`;
}

export function RequiredSkillsCard(): ReactElement {
  const navigation = useAppNavigation();
  const progress = useSkillProgress().data;
  return (
    <StatCard
      title="Required skills"
      value={progress ? String(progress.completedCount) : '–'}
      suffix={progress && `of ${progress.requiredCount}`}
      caption={progress ? getCaption(progress) : 'Not loaded yet'}
      ratio={progress ? progress.completedCount / progress.requiredCount : 0}
      tone="success"
      onPress={() => openTab(navigation, 'Skills')}
    />
  );
}
