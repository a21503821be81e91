import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { formatScheduleTimes } from '@domain/rotations/describeRotation';
import type { RotationFormValues } from '@domain/rotations/rotationForm';
import { isOvernight } from '@domain/schedule/sessions';
import type { Rotation } from '@domain/schemas/rotations';
import { countMinutesBetween } from '@domain/time/dates';
import { formatDate, formatDuration } from '@domain/time/format';

import { WeekdayField } from '@/components/form/ChoiceFields';
import { DateTimeField } from '@/components/form/DateTimeField';
import { SwitchField } from '@/components/form/Switch';
import { Grid } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useMember } from '@/contexts/MemberContext';
import { useToday } from '@/hooks/useNow';

import { FieldGroup } from './FieldGroup';

export function ScheduleFields({ stored }: { stored: Rotation | undefined }): ReactElement {
  const { terms, dailyHourLimit } = useMember().program;
  const today = useToday();
  const { control } = useFormContext<RotationFormValues>();
  const [isFlexible, chosenWeekdays, dailyStart, dailyEnd] = useWatch({
    control,
    name: ['isFlexible', 'weekdays', 'dailyStart', 'dailyEnd'],
  });
  const schedule = { weekdays: isFlexible ? [] : chosenWeekdays, dailyStart, dailyEnd };
  const shiftMin =
    countMinutesBetween(dailyStart, dailyEnd) + (isOvernight(schedule) ? 24 * 60 : 0);
  const isRescheduled =
    stored !== undefined &&
    (stored.weekdays.join() !== schedule.weekdays.join() ||
      stored.dailyStart !== dailyStart ||
      stored.dailyEnd !== dailyEnd);

  return (
    <FieldGroup title="Schedule">
      <Grid minColumnWidth={155}>
        <DateTimeField control={control} name="startDate" mode="date" label="Start date" />
        <DateTimeField control={control} name="endDate" mode="date" label="End date" />
      </Grid>
      {!isFlexible && <WeekdayField control={control} name="weekdays" label="Days" />}
      <SwitchField
        control={control}
        name="isFlexible"
        label="Flexible schedule"
        hint="Students earn hours on any day, and are never marked absent."
      />
      <Grid minColumnWidth={155}>
        <DateTimeField control={control} name="dailyStart" mode="time" label="Shift starts" />
        <DateTimeField control={control} name="dailyEnd" mode="time" label="Shift ends" />
      </Grid>
      {dailyStart && dailyEnd && isOvernight(schedule) ? (
        <Notice
          tone="accent"
          icon="moon"
          title="Overnight shift"
          message={`${formatScheduleTimes(schedule)}. Its hours count on the day it starts.`}
        />
      ) : null}
      {dailyHourLimit !== null && shiftMin > dailyHourLimit * 60 && (
        <Notice
          tone="warning"
          title={`Longer than your ${dailyHourLimit} h daily limit`}
          message={`Each student who works the full ${formatDuration(shiftMin)} will appear under Needs attention.`}
        />
      )}
      {isRescheduled && stored.startDate <= today && (
        <Notice
          tone="warning"
          title={`This change applies from its start, ${formatDate(stored.startDate, 'short')}`}
          message={`Past attendance follows the new days and times. To change them from a date, end this ${terms.rotation} and duplicate it.`}
        />
      )}
    </FieldGroup>
  );
}
