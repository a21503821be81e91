import type { ReactElement } from 'react';

import type { SkillProgress } from '@domain/skills/progress';
import { formatCount, formatPercent } from '@domain/text';

import { Card } from '@/components/Card';
import { Divider, Inline, Stack } from '@/components/Layout';
import { ProgressBar, ProgressRing } from '@/components/Progress';
import { Text } from '@/components/Text';

interface SkillSummaryCardProps {
  progress: SkillProgress;
  waitingCount: number;
  chosenElectiveCount: number;
}

function getStatusText({ progress, waitingCount }: SkillSummaryCardProps): string {
  const { requiredCount, completedCount, inProgressCount } = progress;
  if (waitingCount > 0) {
    return `${formatCount(waitingCount, 'attempt')} ${waitingCount === 1 ? 'is' : 'are'} waiting for review`;
  }
  if (requiredCount === 0) return 'Choose the skills that you want to complete';
  if (completedCount === requiredCount) return 'Every required skill is complete';
  if (inProgressCount > 0) return `${formatCount(inProgressCount, 'skill')} in progress`;
  return 'Open a skill to log an attempt';
}

export function SkillSummaryCard(props: SkillSummaryCardProps): ReactElement {
  const { progress, chosenElectiveCount } = props;
  const { requiredCount, completedCount, requiredElectiveCount, completedElectiveCount } = progress;
  const ratio = requiredCount > 0 ? completedCount / requiredCount : null;
  const unchosenElectiveCount = requiredElectiveCount - chosenElectiveCount;
  const hasElectivesToChoose =
    unchosenElectiveCount > 0 && completedElectiveCount < requiredElectiveCount;
  return (
    <Card>
      <Inline gap="lg">
        <ProgressRing ratio={ratio ?? 0} label={formatPercent(ratio)} tone="success" />
        <Stack grow gap="none">
          <Text variant="section">{`${completedCount} of ${requiredCount} required`}</Text>
          <Text variant="secondary">{getStatusText(props)}</Text>
        </Stack>
      </Inline>
      {requiredElectiveCount > 0 && (
        <>
          <Divider />
          <Stack gap="sm">
            <Inline justify="space-between">
              <Text variant="label">Optional skills</Text>
              <Text variant="secondary">
                {`${completedElectiveCount} of ${requiredElectiveCount} complete`}
              </Text>
            </Inline>
            <ProgressBar ratio={completedElectiveCount / requiredElectiveCount} tone="accent" />
            {hasElectivesToChoose && (
              <Text variant="caption">
                {`Choose ${unchosenElectiveCount} more with “required for me”.`}
              </Text>
            )}
          </Stack>
        </>
      )}
    </Card>
  );
}
