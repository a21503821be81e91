import { type ReactElement, type ReactNode } from 'react';

import type { Attempt } from '@domain/schemas/records';
import {
  countCompetencyProgress,
  getCompetencyTitle,
  type SkillItem,
} from '@domain/skills/skillItems';

import { RowList } from '@/components/RowList';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/params';
import type { WithSync } from '@/offline/queuedDocuments';

import { canChangeOptIn, OptInSwitch } from './OptInSwitch';
import { SkillRow } from './SkillRow';

interface SkillListProps {
  items: SkillItem[];
  /** The items that match the search and the filter. */
  visibleItems: SkillItem[];
  attempts: WithSync<Attempt>[];
  header: ReactNode;
  empty: ReactElement;
}

function getDetailText(item: SkillItem, attempts: WithSync<Attempt>[]): string | undefined {
  const ownAttempts = attempts.filter(({ skillId }) => skillId === item.skill.id);
  if (ownAttempts.some(({ sync }) => sync?.status === 'refused')) return 'attempt not saved';
  if (item.status === 'complete') return undefined;
  if (ownAttempts.some(({ status }) => status === 'returned')) return 'attempt returned';
  if (item.verifiedCount > 0) return undefined;
  if (ownAttempts.some(({ status }) => status === 'submitted')) return 'waiting for review';
  return canChangeOptIn(item) ? 'required for me' : undefined;
}

export function SkillList({
  items,
  visibleItems,
  attempts,
  header,
  empty,
}: SkillListProps): ReactElement {
  const navigation = useAppNavigation();

  function renderCompetencyProgress({ competency }: SkillItem): ReactNode {
    const { completedCount, requiredCount } = countCompetencyProgress(items, competency.id);
    if (requiredCount === 0) return null;
    return (
      <Text variant="label" color="primary" style={{ flexShrink: 0 }}>
        {`${completedCount} of ${requiredCount}`}
      </Text>
    );
  }

  return (
    <RowList
      items={visibleItems}
      getKey={({ skill }) => skill.id}
      getSectionTitle={({ competency }) => getCompetencyTitle(competency)}
      renderSectionTrailing={renderCompetencyProgress}
      header={header}
      empty={empty}
      renderRow={(item) => (
        <SkillRow
          item={item}
          detailText={getDetailText(item, attempts)}
          action={canChangeOptIn(item) && <OptInSwitch item={item} />}
          onPress={() => navigation.navigate('SkillDetail', { skillId: item.skill.id })}
        />
      )}
    />
  );
}
