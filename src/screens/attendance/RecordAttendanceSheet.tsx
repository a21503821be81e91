import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { getSessionKey, resolveSessionTimes } from '@domain/attendance/sessionTimes';
import { createTimesFormSchema, type TimesFormValues } from '@domain/attendance/timesForm';
import { recordAttendanceCallable } from '@domain/callables/attendance';
import { getFirstName } from '@domain/text';
import { getLocalTime } from '@domain/time/zonedTime';

import { Hint } from '@/components/Notice';
import { useShowToast } from '@/components/ToastProvider';
import { useDevice } from '@/contexts/DeviceContext';
import { createId } from '@/device/createId';
import { useAction } from '@/hooks/useAction';
import { callFunction } from '@/services/functions';

import { ReasonField } from './ReasonField';
import { SessionFormSheet, type StudentSessionProps } from './SessionFormSheet';
import { TimesFields } from './TimesFields';

const COMMON_REASONS = ['Phone not working', 'Forgot to check in', 'No signal'];

export function RecordAttendanceSheet(props: StudentSessionProps): ReactElement {
  const { student, session, onClose } = props;
  const { clock } = useDevice();
  const showToast = useShowToast();
  const [checkInId] = useState(createId);
  const [openedAt] = useState(clock.now);
  const hasEnded = session.endsAt <= openedAt;
  const { control, handleSubmit, formState } = useForm<TimesFormValues>({
    resolver: zodResolver(
      createTimesFormSchema(session, { isCheckOutRequired: hasEnded, getNow: clock.now }),
    ),
    defaultValues: {
      inTime: getLocalTime(Math.min(session.startsAt, openedAt), session.timeZone),
      outTime: hasEnded ? getLocalTime(session.endsAt, session.timeZone) : null,
      reason: '',
    },
  });
  const hasCheckOut = useWatch({ control, name: 'outTime' }) !== null;

  const record = useAction(async ({ inTime, outTime, reason }: TimesFormValues) => {
    await callFunction(recordAttendanceCallable, {
      checkInId,
      studentId: student.id,
      session: getSessionKey(session),
      ...resolveSessionTimes(session, inTime, outTime),
      reason,
    });
    showToast({ message: `Attendance recorded for ${getFirstName(student.name)}` });
    onClose();
  });

  return (
    <SessionFormSheet
      {...props}
      title="Record attendance"
      isDirty={formState.isDirty}
      errorText={record.errorText}
      submitButton={{
        label: 'Save attendance',
        isLoading: record.isPending,
        onPress: handleSubmit((values) => record.run(values)),
      }}
    >
      <TimesFields control={control} session={session} isCheckOutOptional={!hasEnded} />
      <ReasonField control={control} name="reason" label="Reason" suggestions={COMMON_REASONS} />
      <Hint
        icon="information-circle-outline"
        text={
          hasCheckOut || hasEnded
            ? 'It’s saved as verified, and shows that you recorded it.'
            : 'With no check-out, the student stays checked in and is verified afterward.'
        }
      />
    </SessionFormSheet>
  );
}
