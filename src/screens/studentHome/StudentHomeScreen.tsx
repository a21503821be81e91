import type { ReactElement } from 'react';

import { getPlural } from '@domain/text';

import { EmptyState } from '@/components/EmptyState';
import { Grid, Stack } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { useMember } from '@/contexts/MemberContext';
import { RADIUS } from '@/theme/metrics';

import { ChatButton } from '../chat/ChatButton';
import { type CheckInSchedule, useCheckInSchedule } from '../checkIn/useCheckInSchedule';
import { FeedbackButton } from '../feedback/FeedbackButton';
import { LatestFeedbackCard } from '../feedback/LatestFeedbackCard';
import { FormShortcuts } from '../logbook/FormShortcuts';
import { RequiredSkillsCard } from '../skills/RequiredSkillsCard';
import { AutoClosedNotices } from './AutoClosedNotices';
import { CheckInSection, findFeaturedItem } from './CheckInSection';
import { FinishedCheckIns } from './FinishedCheckIns';
import { Greeting } from './Greeting';
import { HoursCard } from './HoursCard';
import { OnboardingSteps } from './OnboardingSteps';
import { UpcomingSessions } from './UpcomingSessions';

function HomeSkeleton(): ReactElement {
  return (
    <Stack>
      <SkeletonBlock width="35%" height={14} />
      <SkeletonBlock width="65%" height={24} />
      <SkeletonBlock height={204} radius={RADIUS.hero} />
      <Skeleton rowCount={3} />
    </Stack>
  );
}

function NoSessionState({ hasRotation }: { hasRotation: boolean }): ReactElement {
  const { rotation } = useMember().program.terms;
  return (
    <EmptyState
      icon="calendar"
      title={hasRotation ? 'Nothing scheduled' : `No ${rotation} assigned yet`}
      message={`Your ${getPlural(rotation)} and lectures will appear here when your coordinator adds them.`}
    />
  );
}

function HomeContent({ schedule }: { schedule: CheckInSchedule }): ReactElement {
  const { openCheckIn, hasRotation, checkIns } = schedule;
  const item = findFeaturedItem(schedule);
  const hasHeroCard = openCheckIn !== null || item !== undefined;

  if (!hasHeroCard && !hasRotation && checkIns.length === 0) {
    return (
      <>
        <Greeting schedule={schedule} isNewStudent />
        <NoSessionState hasRotation={false} />
        <LatestFeedbackCard />
        <OnboardingSteps />
      </>
    );
  }
  return (
    <>
      {!openCheckIn && <Greeting schedule={schedule} />}
      <CheckInSection schedule={schedule} item={item} />
      {!hasHeroCard && <NoSessionState hasRotation={hasRotation} />}
      <AutoClosedNotices schedule={schedule} />
      <FinishedCheckIns schedule={schedule} />
      {openCheckIn && <FormShortcuts />}
      <Grid minColumnWidth={130}>
        <HoursCard />
        <RequiredSkillsCard />
      </Grid>
      {!openCheckIn && hasRotation && <FormShortcuts />}
      <LatestFeedbackCard />
      <UpcomingSessions
        schedule={schedule}
        featuredSessionId={openCheckIn ? undefined : item?.session.id}
      />
    </>
  );
}

export function StudentHomeScreen(): ReactElement {
  const schedule = useCheckInSchedule();
  const actions = (
    <>
      <FeedbackButton />
      <ChatButton />
    </>
  );
  return (
    <Screen title="Home" showsWordmark actions={actions}>
      <Loaded loadable={schedule} skeleton={<HomeSkeleton />}>
        {(data) => <HomeContent schedule={data} />}
      </Loaded>
    </Screen>
  );
}
