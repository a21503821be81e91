import type { ReactElement } from 'react';

import { listRemainingSteps, type SetupProgress } from '@domain/program/setupProgress';

import { Inline, Stack } from '@/components/Layout';
import { Row, RowGroup } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/contexts/MemberContext';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppNavigation } from '@/navigation/params';

import { TodaySummary } from '../attendance/TodaySummary';
import { NeedsAttention } from '../reports/NeedsAttention';
import { ReviewQueueSummary } from '../review/ReviewQueueSummary';
import { CurrentCohorts } from './CurrentCohorts';
import { getStepContents } from './stepContent';
import { TermFigures } from './TermFigures';

function RemainingSteps({ progress }: { progress: SetupProgress }): ReactElement | null {
  const contents = getStepContents(useMember().program.terms);
  const navigation = useAppNavigation();
  const steps = listRemainingSteps(progress).map((step) => contents[step]);
  if (steps.length === 0) return null;
  return (
    <>
      <SectionHeader title="When you’re ready" />
      <RowGroup>
        {steps.map(({ icon, actionLabel, summary, formRoute }) => (
          <Row
            key={formRoute}
            icon={icon}
            tone="neutral"
            title={actionLabel}
            subtitle={summary}
            onPress={() => navigation.navigate(formRoute)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function DayOverview({ progress }: { progress: SetupProgress }): ReactElement {
  const isWide = useIsWide();
  const review = (
    <>
      <SectionHeader title="To review" />
      <ReviewQueueSummary />
    </>
  );
  const cohortsAndSteps = (
    <>
      <SectionHeader title="Cohorts" />
      <CurrentCohorts />
      <RemainingSteps progress={progress} />
    </>
  );
  if (!isWide) {
    return (
      <>
        <TodaySummary isFeatured />
        {review}
        <NeedsAttention />
        {cohortsAndSteps}
      </>
    );
  }
  return (
    <Stack gap="lg">
      <TermFigures />
      <Inline gap="xl" align="flex-start">
        <Stack grow style={{ flex: 3 }}>
          <TodaySummary />
          <NeedsAttention />
        </Stack>
        <Stack grow style={{ flex: 2 }}>
          {review}
          {cohortsAndSteps}
        </Stack>
      </Inline>
    </Stack>
  );
}
