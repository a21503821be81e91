import type { ReactElement } from 'react';

import {
  type BlockingStep,
  listRemainingSteps,
  SETUP_STEPS,
  type SetupProgress,
  type SetupStep,
} from '@domain/program/setupProgress';
import { formatCount } from '@domain/text';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { Grid, Stack } from '@/components/Layout';
import { Row, RowGroup } from '@/components/Row';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';
import type { Loadable } from '@/hooks/loadable';
import { useIsWide } from '@/hooks/useIsWide';
import { useCohorts, useSites, useSkills } from '@/hooks/useProgramData';
import { useAppNavigation } from '@/navigation/params';

import { ReviewQueueSummary } from '../review/ReviewQueueSummary';
import { getHeroTexts, getStepContents } from './stepContent';

interface SetupChecklistProps {
  progress: SetupProgress;
  nextStep: BlockingStep;
}

function formatActiveCount(
  { data }: Loadable<{ archived: boolean }[]>,
  noun: string,
): string | undefined {
  return data && `${formatCount(data.filter(({ archived }) => !archived).length, noun)} added`;
}

function NextStepCard({ progress, nextStep }: SetupChecklistProps): ReactElement {
  const { terms } = useMember().program;
  const navigation = useAppNavigation();
  const { headline, reason } = getHeroTexts(terms)[nextStep];
  const { actionLabel, formRoute } = getStepContents(terms)[nextStep];
  const doneCount = SETUP_STEPS.length - listRemainingSteps(progress).length;
  return (
    <HeroCard overline="Set up your program" pillLabel={`${doneCount} of ${SETUP_STEPS.length}`}>
      <Stack gap="xs">
        <Text variant="heading" color="onSolid" role="heading" aria-level={2}>
          {headline}
        </Text>
        <Text variant="secondary" color="onSolid">
          {reason}
        </Text>
      </Stack>
      <Button
        label={actionLabel}
        icon="add"
        variant="onPrimaryHero"
        onPress={() => navigation.navigate(formRoute)}
      />
    </HeroCard>
  );
}

function StepList({ progress, nextStep }: SetupChecklistProps): ReactElement {
  const contents = getStepContents(useMember().program.terms);
  const navigation = useAppNavigation();
  const doneSummaries: Partial<Record<SetupStep, string>> = {
    skills: formatActiveCount(useSkills(), 'skill'),
    sites: formatActiveCount(useSites(), 'site'),
    cohorts: formatActiveCount(useCohorts(), 'cohort'),
    invites: 'People invited',
    rotations: 'On the schedule',
    lectures: 'On the schedule',
  };
  return (
    <RowGroup>
      {SETUP_STEPS.map((step) => {
        const { icon, title, summary, listRoute } = contents[step];
        const isDone = progress[step];
        const pendingTone = step === nextStep ? 'primary' : 'neutral';
        return (
          <Row
            key={step}
            icon={isDone ? 'checkmark' : icon}
            tone={isDone ? 'success' : pendingTone}
            title={title}
            subtitle={isDone ? (doneSummaries[step] ?? 'Added') : summary}
            onPress={() => navigation.navigate(listRoute)}
          />
        );
      })}
    </RowGroup>
  );
}

export function SetupChecklist(props: SetupChecklistProps): ReactElement {
  const isWide = useIsWide();
  return (
    <Grid minColumnWidth={300} maxColumnCount={isWide ? 2 : 1}>
      <Stack>
        <NextStepCard {...props} />
        {isWide && <ReviewQueueSummary />}
      </Stack>
      <Stack>
        <StepList {...props} />
        {!isWide && <ReviewQueueSummary />}
      </Stack>
    </Grid>
  );
}
