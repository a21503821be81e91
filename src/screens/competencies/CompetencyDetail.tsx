import { type ReactElement, useState } from 'react';

import { formatSkillCounts } from '@domain/program/curriculum';
import type { Competency, Skill } from '@domain/schemas/skills';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FallbackScreen } from '@/components/FallbackScreen';
import { Inline, Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAppNavigation, useRouteParams } from '@/navigation/params';
import { reorderSkills } from '@/services/programSetup';

import { CompetencyCode } from './CompetencyCode';
import { ReorderSheet } from './ReorderSheet';
import { SkillSetupRow } from './SkillSetupRow';
import { useCurriculum } from './useCurriculum';

interface SummaryProps {
  competency: Competency;
  activeSkills: Skill[];
}

function CompetencySummary({ competency, activeSkills }: SummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const { id, code, referenceCode, archived } = competency;
  return (
    <>
      <Card>
        <Inline gap="md">
          <CompetencyCode code={code} />
          <Stack grow gap="none">
            <Text variant="label">{archived ? 'Archived' : formatSkillCounts(activeSkills)}</Text>
            <Text variant="secondary">
              {referenceCode ? `Reference ${referenceCode}` : 'No reference code'}
            </Text>
          </Stack>
          <Button
            label="Edit"
            accessibilityLabel="Edit competency"
            variant="tinted"
            size="small"
            onPress={() => navigation.navigate('CompetencyForm', { competencyId: id })}
          />
        </Inline>
      </Card>
      {archived && (
        <Notice
          tone="neutral"
          icon="archive"
          title="Students don’t see it. Edit it to restore it."
        />
      )}
    </>
  );
}

export function CompetencyDetail({ competencyId }: { competencyId: string }): ReactElement {
  const navigation = useAppNavigation();
  const curriculum = useCurriculum();
  const [isReordering, setIsReordering] = useState(false);
  const competency = curriculum.data?.competencies.find(({ id }) => id === competencyId);
  if (!curriculum.data || !competency) {
    return <FallbackScreen title="Competency" loadable={curriculum} noun="competency" />;
  }

  const skills = curriculum.data.skills.filter((skill) => skill.competencyId === competencyId);
  const activeSkills = skills.filter(({ archived }) => !archived);
  const addAction = competency.archived
    ? undefined
    : { label: 'Add a skill', onPress: () => navigation.navigate('SkillForm', { competencyId }) };
  return (
    <Screen title={competency.title} addAction={addAction} scroll={false}>
      <RowList
        items={[...activeSkills, ...skills.filter(({ archived }) => archived)]}
        getKey={({ id }) => id}
        renderRow={(skill) => <SkillSetupRow skill={skill} />}
        getSectionTitle={({ archived }) => (archived ? 'Archived skills' : 'Skills')}
        renderSectionTrailing={({ archived }) =>
          !archived &&
          activeSkills.length > 1 && (
            <Stack style={{ marginVertical: -12 }}>
              <Button
                label="Reorder"
                accessibilityLabel="Reorder skills"
                variant="plain"
                size="small"
                onPress={() => setIsReordering(true)}
              />
            </Stack>
          )
        }
        header={<CompetencySummary competency={competency} activeSkills={activeSkills} />}
        empty={
          <EmptyState
            icon="ribbon"
            title="Add the first skill"
            message="Students log attempts at a skill until enough of them are verified."
            action={addAction}
          />
        }
      />
      {isReordering && (
        <ReorderSheet
          title="Reorder skills"
          items={activeSkills}
          onSave={reorderSkills}
          onClose={() => setIsReordering(false)}
        />
      )}
    </Screen>
  );
}

export function CompetencyScreen(): ReactElement {
  const [{ competencyId }] = useRouteParams<'Competency'>();
  return <CompetencyDetail competencyId={competencyId} />;
}
