import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { calculateElapsedMin } from '@domain/attendance/expiry';
import { resolveEditedTimes, type SessionPeriod } from '@domain/attendance/sessionTimes';
import type { TimesFormValues } from '@domain/attendance/timesForm';
import { formatDateTime, formatDuration } from '@domain/time/format';

import { DateTimeField } from '@/components/form/DateTimeField';
import { Grid } from '@/components/Layout';
import { Hint } from '@/components/Notice';

interface TimesFieldsProps {
  control: Control<TimesFormValues>;
  session: SessionPeriod;
  /** The check-in time being edited, whose seconds count toward the duration. */
  storedInAt?: number;
  isCheckOutOptional?: boolean;
}

export function TimesFields(props: TimesFieldsProps): ReactElement {
  const { control, session, storedInAt = session.startsAt, isCheckOutOptional } = props;
  const [inTime, outTime] = useWatch({ control, name: ['inTime', 'outTime'] });
  const times = inTime ? resolveEditedTimes(session, storedInAt, inTime, outTime) : null;
  return (
    <>
      <Grid minColumnWidth={isCheckOutOptional ? 170 : 135}>
        <DateTimeField control={control} name="inTime" mode="time" label="Check-in" />
        <DateTimeField
          control={control}
          name="outTime"
          mode="time"
          label="Check-out"
          isOptional={isCheckOutOptional}
        />
      </Grid>
      {times?.outAt ? (
        <Hint
          icon="time-outline"
          text={`${formatDuration(calculateElapsedMin(times.inAt, times.outAt))}, ending ${formatDateTime(times.outAt, session.timeZone)}`}
        />
      ) : null}
    </>
  );
}
