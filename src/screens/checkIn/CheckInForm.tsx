import type { ReactElement, ReactNode } from 'react';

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
import { useLocationReading } from './useLocation';
import { useTaps } from './useTaps';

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

  const { result } = reading;
  const position = result?.status === 'located' ? result.position : null;
  const flags = position || result?.status === 'timeout' ? listLocationFlags(site, position) : [];
  const isOpen = session.kind === 'rotation' || now >= getOpensAt(session);
  const isReasonRequired = isOpen && requiresReason(flags);
  const defaultLabel = isReasonRequired ? 'Check in with reason' : 'Check in';

  const footer = (
    <>
      <ErrorNotice text={action.errorText} />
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
      <GeofenceDiagram site={site} position={position} height={isReasonRequired ? 180 : 260} />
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
