import { type ReactElement, type ReactNode } from 'react';

import type { Attempt } from '@domain/schemas/records';
import { getCompetencyTitle, type SkillItem } from '@domain/skills/skillItems';

import { RowList } from '@/components/RowList';
import { useAppNavigation } from '@/navigation/params';
import type { WithSync } from '@/offline/queuedDocuments';

import { CompetencyProgress } from './CompetencyProgress';
import { canChangeOptIn, OptInSwitch } from './OptInSwitch';
import { SkillRow } from './SkillRow';
import { useRefusedOptIns } from './useSkillItems';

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
  return canChangeOptIn(item) && !item.optedIn ? 'not required for me' : undefined;
}

export function SkillList({
  items,
  visibleItems,
  attempts,
  header,
  empty,
}: SkillListProps): ReactElement {
  const navigation = useAppNavigation();
  const refusedSkillIds = useRefusedOptIns().map(({ subjectId }) => subjectId);

  return (
    <RowList
      items={visibleItems}
      getKey={({ skill }) => skill.id}
      getSectionTitle={({ competency }) => getCompetencyTitle(competency)}
      renderSectionTrailing={({ competency }) => (
        <CompetencyProgress items={items} competencyId={competency.id} />
      )}
      header={header}
      empty={empty}
      renderRow={(item) => (
        <SkillRow
          item={item}
          detailText={
            refusedSkillIds.includes(item.skill.id)
              ? 'change not saved'
              : getDetailText(item, attempts)
          }
          action={canChangeOptIn(item) && <OptInSwitch item={item} />}
          onPress={() => navigation.navigate('SkillDetail', { skillId: item.skill.id })}
        />
      )}
    />
  );
}
