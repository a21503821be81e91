import type { ReactElement } from 'react';

import { getCompetencyTitle, type SkillItem } from '@domain/skills/skillItems';
import { formatCount } from '@domain/text';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider, Inline, Stack } from '@/components/Layout';
import { Loaded, NotFound } from '@/components/Loaded';
import { Hint } from '@/components/Notice';
import { ProgressRing } from '@/components/Progress';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { mapLoadable } from '@/hooks/loadable';
import { useAppNavigation, useRouteParams } from '@/navigation/params';

import { canChangeOptIn, OptInSwitch } from './OptInSwitch';
import { RefusedOptInNotices } from './RefusedOptInNotices';
import { SkillAttempts } from './SkillAttempts';
import { getRequirementLabel } from './SkillRow';
import { useSkillItems } from './useSkillItems';

function SkillOverview({ item }: { item: SkillItem }): ReactElement {
  const { skill, competency, verifiedCount, status } = item;
  const isComplete = status === 'complete';
  const remainingText = formatCount(skill.minAttempts - verifiedCount, 'verified attempt');
  return (
    <Card>
      <Inline gap="lg">
        <ProgressRing
          ratio={verifiedCount / skill.minAttempts}
          label={`${Math.min(verifiedCount, skill.minAttempts)}/${skill.minAttempts}`}
          tone={isComplete ? 'success' : 'primary'}
        />
        <Stack grow gap="none">
          <Text variant="section">{skill.title}</Text>
          <Text variant="secondary">{getCompetencyTitle(competency)}</Text>
          <Inline wrap style={{ marginTop: 8 }}>
            {isComplete && <Badge label="Complete" tone="success" />}
            <Badge label={getRequirementLabel(item)} />
            {skill.clinicalOnly && <Badge label="Clinical only" tone="info" />}
          </Inline>
        </Stack>
      </Inline>
      {!isComplete && !skill.archived && (
        <>
          <Divider />
          <Hint
            icon="ribbon"
            text={`${remainingText} to go${skill.clinicalOnly ? ', in a clinical setting' : ''}.`}
          />
        </>
      )}
    </Card>
  );
}

function OptInCard({ item }: { item: SkillItem }): ReactElement {
  return (
    <RowGroup>
      <Row
        title="Required for me"
        subtitle={
          canChangeOptIn(item)
            ? 'Counts this skill among your required skills'
            : 'Locked, because an attempt has been verified'
        }
        action={<OptInSwitch item={item} />}
      />
    </RowGroup>
  );
}

export function SkillDetailScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [{ skillId }] = useRouteParams<'SkillDetail'>();
  const loadable = mapLoadable(
    useSkillItems({ includesArchived: true }),
    (items) => items.find(({ skill }) => skill.id === skillId) ?? null,
  );
  const canLogAttempt = loadable.data?.skill.archived === false;
  return (
    <Screen
      title="Skill"
      footer={
        canLogAttempt && (
          <Button
            label="Log attempt"
            icon="add"
            onPress={() => navigation.navigate('AttemptForm', { skillId })}
          />
        )
      }
    >
      <Loaded loadable={loadable}>
        {(item) =>
          item ? (
            <>
              <SkillOverview item={item} />
              <RefusedOptInNotices skillId={item.skill.id} />
              {!item.skill.required && !item.skill.archived && <OptInCard item={item} />}
              <SectionHeader title="Attempts" />
              <SkillAttempts skill={item.skill} />
            </>
          ) : (
            <NotFound noun="skill" />
          )
        }
      </Loaded>
    </Screen>
  );
}
