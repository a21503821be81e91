import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { AgendaItem } from '@domain/checkIn/agenda';
import { listLocationFlags, requiresReason } from '@domain/checkIn/flags';
import { getOpensAt } from '@domain/checkIn/sessionRules';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { GeofenceDiagram } from '@/components/GeofenceDiagram';
import { Stack } from '@/components/Layout';
import { ErrorNotice, Hint } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useMember } from '@/contexts/MemberContext';
import { useAction } from '@/hooks/useAction';

import { CheckInActions } from './CheckInActions';
import { LocationStatus } from './LocationStatus';
import { formatFlagReason, ReasonFields, useReasonForm } from './ReasonFields';
import { SessionDetails } from './SessionDetails';
import { formatSwitchLabel } from './sessionText';
import type { CheckInSchedule } from './useCheckInSchedule';
import { useCurrentErrorText } from './useCurrentErrorText';
import { useLocationReading } from './useLocation';
import { useTaps } from './useTaps';

/** The diagram takes a share of the window, so that a small phone still shows the reason. */
const MAX_PHONE_HEIGHT = 900;

interface CheckInFormProps {
  schedule: CheckInSchedule;
  item: AgendaItem;
  /** The choice among several sessions. */
  header: ReactNode;
  /** Stays true after a queued check-in, while the screen closes. */
  onSubmittingChange: (isSubmitting: boolean) => void;
}

export function CheckInForm(props: CheckInFormProps): ReactElement {
  const { schedule, item, header, onSubmittingChange } = props;
  const { terms } = useMember().program;
  const { session, site } = item;
  const { openCheckIn, today, now } = schedule;
  const windowHeight = Math.min(useWindowDimensions().height, MAX_PHONE_HEIGHT);
  const reading = useLocationReading();
  const taps = useTaps(schedule);
  const form = useReasonForm();
  const { closeForm } = useDiscardGuard(form.formState.dirtyFields.note === true);
  const action = useAction(
    async (flagReason?: string) => {
      let isQueued = false;
      onSubmittingChange(true);
      try {
        isQueued = (await taps.checkIn(item, flagReason)) === 'queued';
      } finally {
        if (isQueued) closeForm();
        else onSubmittingChange(false);
      }
    },
    { worksOffline: true },
  );
  const errorText = useCurrentErrorText(action, session, now);

  const { result } = reading;
  const position = result?.status === 'located' ? result.position : null;
  const flags = position || result?.status === 'timeout' ? listLocationFlags(site, position) : [];
  const isOpen = session.kind === 'rotation' || now >= getOpensAt(session);
  const isReasonRequired = isOpen && requiresReason(flags);
  const diagramHeight = Math.round(windowHeight * (isReasonRequired ? 0.21 : 0.31));
  const defaultLabel = isReasonRequired ? 'Check in with reason' : 'Check in';

  const footer = (
    <>
      <ErrorNotice text={errorText} />
      <CheckInActions
        reading={reading}
        offersRetry={flags.length > 0}
        checkInButton={{
          label: openCheckIn ? formatSwitchLabel(openCheckIn, session) : defaultLabel,
          icon: isReasonRequired ? 'flag' : 'navigate',
          isLoading: action.isPending,
          onPress: isReasonRequired
            ? form.handleSubmit((values) => action.run(formatFlagReason(values)))
            : () => action.run(),
        }}
      />
    </>
  );

  return (
    <Screen title="Check in" footer={footer}>
      {header}
      <GeofenceDiagram site={site} position={position} height={diagramHeight} />
      <LocationStatus
        site={site}
        result={result}
        isOpen={isOpen}
        reviewer={session.kind === 'lecture' ? 'coordinator' : terms.evaluator}
      />
      {isReasonRequired && <ReasonFields form={form} kind={session.kind} />}
      <SessionDetails item={item} today={today} />
      <Stack align="center">
        <Hint icon="lock-closed" text="Your location is saved only when you check in or out." />
      </Stack>
    </Screen>
  );
}
