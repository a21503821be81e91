import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  type AttendanceTimes,
  resolveEditedTimes,
  type SessionPeriod,
} from '@domain/attendance/sessionTimes';
import { createTimesFormSchema, type TimesFormValues } from '@domain/attendance/timesForm';
import type { AdjustedTimes } from '@domain/callables/review';
import { getLocalTime } from '@domain/time/zonedTime';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { useDevice } from '@/contexts/DeviceContext';
import { ReasonField } from '@/screens/attendance/ReasonField';
import { TimesFields } from '@/screens/attendance/TimesFields';

const COMMON_REASONS = ['Forgot to check out', 'Arrived later', 'Left earlier'];

export interface TimeAdjustment {
  fields: ReactElement;
  isDirty: boolean;
  /** Validates the fields. Resolves to null when they are invalid. */
  submit: () => Promise<{ adjustedTimes?: AdjustedTimes } | null>;
}

/** The fields for verifying with other times. They are required when `times` has no check-out. */
export function useTimeAdjustment(session: SessionPeriod, times: AttendanceTimes): TimeAdjustment {
  const { clock } = useDevice();
  const [isRequested, setIsRequested] = useState(false);
  const isRequired = times.outAt === null;
  const isOpen = isRequired || isRequested;

  const { control, handleSubmit, formState } = useForm<TimesFormValues>({
    resolver: zodResolver(
      createTimesFormSchema(session, { isCheckOutRequired: true, getNow: clock.now }),
    ),
    defaultValues: {
      inTime: getLocalTime(times.inAt, session.timeZone),
      outTime: times.outAt === null ? null : getLocalTime(times.outAt, session.timeZone),
      reason: '',
    },
  });

  async function submitTimes(): ReturnType<TimeAdjustment['submit']> {
    if (!isOpen) return {};
    let adjustedTimes: AdjustedTimes | undefined;
    await handleSubmit(({ inTime, outTime, reason }) => {
      const { inAt, outAt } = resolveEditedTimes(session, times.inAt, inTime, outTime);
      if (outAt !== null) adjustedTimes = { inAt, outAt, reason };
    })();
    return adjustedTimes ? { adjustedTimes } : null;
  }

  const fields = isOpen ? (
    <Card>
      <SectionHeader
        title={isRequired ? 'Enter the times to verify' : 'Adjust times'}
        link={isRequired ? undefined : { label: 'Cancel', onPress: () => setIsRequested(false) }}
      />
      <TimesFields control={control} session={session} storedInAt={times.inAt} />
      <ReasonField control={control} name="reason" label="Reason" suggestions={COMMON_REASONS} />
    </Card>
  ) : (
    <Button
      variant="tinted"
      size="small"
      icon="create"
      label="Adjust times"
      onPress={() => setIsRequested(true)}
    />
  );
  return { fields, isDirty: isOpen && formState.isDirty, submit: submitTimes };
}
