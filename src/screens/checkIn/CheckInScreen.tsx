import { type ReactElement, useState } from 'react';

import type { AgendaItem } from '@domain/checkIn/agenda';

import { ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { FallbackScreen } from '@/components/FallbackScreen';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useAppNavigation, useRouteParams } from '@/navigation/params';

import { CheckInForm } from './CheckInForm';
import { getCheckInParams } from './getCheckInParams';
import { OpenCheckInCard } from './OpenCheckInCard';
import { type CheckInSchedule, useCheckInSchedule } from './useCheckInSchedule';
import { useTaps } from './useTaps';

function getTargetId({ session }: AgendaItem): string {
  return session.rotationId ?? session.id;
}

/** Today's sessions, and a later lecture if it is the one requested. */
function listChoices(schedule: CheckInSchedule, requestedId: string | undefined): AgendaItem[] {
  const { available, upcoming } = schedule;
  if (available.some((item) => getTargetId(item) === requestedId)) return available;
  return [...upcoming.filter(({ session }) => session.lectureId === requestedId), ...available];
}

function NoSessionState(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="calendar"
      title="Nothing to check in to right now"
      message="Your schedule shows when your next shift or lecture starts."
      action={{ label: 'See your schedule', onPress: () => navigation.navigate('Schedule') }}
    />
  );
}

function CheckInContent({ schedule }: { schedule: CheckInSchedule }): ReactElement {
  const [{ rotationId, lectureId }, setParams] = useRouteParams<'CheckIn'>();
  const taps = useTaps(schedule);
  // The form keeps the state at the tap, so that it does not change as the screen closes.
  const [submittedSchedule, setSubmittedSchedule] = useState<CheckInSchedule | null>(null);
  const { openCheckIn } = submittedSchedule ?? schedule;
  const requestedId = rotationId ?? lectureId;
  const choices = listChoices(submittedSchedule ?? schedule, requestedId);
  const requested = choices.find((choice) => getTargetId(choice) === requestedId);
  const item = requested ?? (openCheckIn ? undefined : choices[0]);

  function selectChoice(targetId: string): void {
    const selected = choices.find((choice) => getTargetId(choice) === targetId);
    if (selected) setParams(getCheckInParams(selected.session));
  }

  const shownSessionId = item?.session.id ?? openCheckIn?.sessionId;
  const chips = choices.some(({ session }) => session.id !== shownSessionId) && (
    <ChipGroup
      label="Check in to"
      options={choices.map((choice) => ({
        value: getTargetId(choice),
        label: choice.session.name,
      }))}
      value={item ? getTargetId(item) : null}
      onChange={selectChoice}
    />
  );

  if (!item || item.session.id === openCheckIn?.sessionId) {
    return (
      <Screen title="Check in">
        {chips}
        {openCheckIn ? <OpenCheckInCard checkIn={openCheckIn} taps={taps} /> : <NoSessionState />}
      </Screen>
    );
  }
  const header = (
    <>
      {requestedId && !requested && (
        <Notice title="That session isn’t open for check-in. This one is on today." />
      )}
      {chips}
    </>
  );
  return (
    <CheckInForm
      schedule={submittedSchedule ?? schedule}
      item={item}
      header={header}
      onSubmittingChange={(isSubmitting) => setSubmittedSchedule(isSubmitting ? schedule : null)}
    />
  );
}

export function CheckInScreen(): ReactElement {
  const schedule = useCheckInSchedule();
  if (schedule.data) return <CheckInContent schedule={schedule.data} />;
  return <FallbackScreen title="Check in" loadable={schedule} />;
}
