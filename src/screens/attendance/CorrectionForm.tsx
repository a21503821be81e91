import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { resolveEditedTimes } from '@domain/attendance/sessionTimes';
import { createTimesFormSchema, type TimesFormValues } from '@domain/attendance/timesForm';
import { formatDate, formatTime, formatTimeRange } from '@domain/time/format';
import { getLocalTime } from '@domain/time/zonedTime';

import { ActionButton } from '@/components/ActionButton';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Hint, Notice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SITE_TYPE_STYLES } from '@/components/siteTypeStyles';
import { useShowToast } from '@/components/ToastProvider';
import { useDevice } from '@/contexts/DeviceContext';
import { useMember } from '@/contexts/MemberContext';
import { useSession } from '@/contexts/SessionContext';
import { createId } from '@/device/createId';
import { useAction } from '@/hooks/useAction';
import { useSyncEntries } from '@/hooks/useSyncEntries';
import { requestCorrectionOperation } from '@/offline/operations/attendance';

import { CORRECTION_TITLE_PREFIX, type CorrectionSubject } from './correctionSubject';
import { ReasonField } from './ReasonField';
import { TimesFields } from './TimesFields';

const COMMON_REASONS = ['Forgot to check out', 'Forgot to check in', 'Phone not working'];

export function CorrectionForm({ subject }: { subject: CorrectionSubject }): ReactElement {
  const { subjectId, session, sessionName, inAt, outAt, refusedTapId, refusalText } = subject;
  const { timeZone } = session;
  const { terms } = useMember().program;
  const { syncQueue } = useSession();
  const { clock, network } = useDevice();
  const showToast = useShowToast();
  const [correctionId] = useState(createId);
  const refusedRequest = useSyncEntries(requestCorrectionOperation).find(
    (entry) => entry.subjectId === subjectId && entry.status === 'refused',
  )?.payload;
  const { control, handleSubmit, formState } = useForm<TimesFormValues>({
    resolver: zodResolver(
      createTimesFormSchema(session, { isCheckOutRequired: true, getNow: clock.now }),
    ),
    defaultValues: {
      inTime: getLocalTime(refusedRequest?.proposedInAt ?? inAt, timeZone),
      outTime: getLocalTime(refusedRequest?.proposedOutAt ?? outAt ?? session.endsAt, timeZone),
      reason: refusedRequest?.reason ?? '',
    },
  });
  const { closeForm } = useDiscardGuard(formState.isDirty);

  const submit = useAction(
    async ({ inTime, outTime, reason }: TimesFormValues) => {
      const times = resolveEditedTimes(session, inAt, inTime, outTime);
      if (times.outAt === null) throw new Error('outTime is required by the form schema');
      await syncQueue.enqueue(
        requestCorrectionOperation,
        {
          correctionId,
          target: subject.target,
          proposedInAt: times.inAt,
          proposedOutAt: times.outAt,
          reason,
        },
        { subjectId, title: CORRECTION_TITLE_PREFIX + sessionName },
        { replacesRefused: true },
      );
      // The request now holds the refused tap's times, so its entry can be discarded.
      if (refusedTapId) await syncQueue.discardRefused(refusedTapId);
      showToast({
        message: network.isConnected() ? 'Correction requested' : 'Saved on this phone',
      });
      closeForm();
    },
    { worksOffline: true },
  );

  const recordedText =
    outAt === null
      ? `In at ${formatTime(inAt, timeZone)}, no check-out`
      : formatTimeRange(inAt, outAt, timeZone);
  const reviewer = subject.kind === 'lecture' ? 'coordinator' : terms.evaluator;
  return (
    <Screen
      title="Request a correction"
      footer={
        <ActionButton
          action={submit}
          label="Send request"
          icon="send"

          onPress={handleSubmit((values) => submit.run(values))}
        />
      }
    >
      <RowGroup>
        <Row
          {...SITE_TYPE_STYLES[subject.siteType]}
          title={sessionName}
          subtitle={`${formatDate(session.date)} · ${recordedText}`}
        />
      </RowGroup>
      {refusalText !== null && (
        <Notice tone="warning" title="This wasn’t saved" message={refusalText} />
      )}
      <TimesFields control={control} session={session} storedInAt={inAt} />
      <ReasonField control={control} name="reason" label="Reason" suggestions={COMMON_REASONS} />
      <Hint
        icon="information-circle-outline"
        text={`Enter the times that you were really there. They count once your ${reviewer} approves them.`}
      />
    </Screen>
  );
}
