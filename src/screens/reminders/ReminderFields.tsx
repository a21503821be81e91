import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import {
  listReminderFirings,
  listReminderWeekdays,
  type ReminderContext,
} from '@domain/reminders/firings';
import { formatFiring } from '@domain/reminders/labels';
import {
  getReminderFormValues,
  reminderFormSchema,
  type ReminderFormValues,
} from '@domain/reminders/reminderForm';
import type { Rotation } from '@domain/schemas/rotations';
import { capitalizeFirst } from '@domain/text';
import { formatDuration, formatTimeOfDay } from '@domain/time/format';

import { ChipGroup } from '@/components/Chip';
import { WeekdayField } from '@/components/form/ChoiceFields';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Select } from '@/components/form/Select';
import { NumberField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { useMember } from '@/contexts/MemberContext';
import { useNow } from '@/hooks/useNow';

const LEAD_OPTIONS = [15, 30, 60, 120].map((minutes) => ({
  value: String(minutes),
  label: formatDuration(minutes),
}));

const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface ReminderFieldsProps {
  form: UseFormReturn<ReminderFormValues>;
  rotation: Rotation;
  rotationChoices: readonly Rotation[];
  context: ReminderContext;
}

function FiringPreview({ form, context }: ReminderFieldsProps): ReactElement | null {
  const now = useNow();
  const settings = reminderFormSchema.safeParse(useWatch({ control: form.control })).data;
  if (!settings) return null;
  const [next] = listReminderFirings(settings, context, now, 1);
  if (!next) return <Notice tone="warning" title="You have no upcoming shifts on these days." />;
  return <Notice icon="alarm" title={formatFiring(next, now)} message="The next time it rings" />;
}

export function ReminderFields(props: ReminderFieldsProps): ReactElement {
  const { form, rotation, rotationChoices } = props;
  const { control, setValue } = form;
  const { terms } = useMember().program;
  const [time, leadMin] = useWatch({ control, name: ['time', 'leadMin'] });
  const rotationLabel = capitalizeFirst(terms.rotation);

  function selectRotation(rotationId: string): void {
    const selected = rotationChoices.find(({ id }) => id === rotationId);
    if (!selected) return;
    form.reset({ ...getReminderFormValues(selected), leadMin }, { keepDefaultValues: true });
  }

  return (
    <>
      <FieldFrame label={rotationLabel}>
        <Select
          label={rotationLabel}
          options={rotationChoices.map(({ id, name }) => ({ value: id, label: name }))}
          value={rotation.id}
          onChange={selectRotation}
        />
      </FieldFrame>
      <WeekdayField
        control={control}
        name="weekdays"
        label="Days"
        weekdays={listReminderWeekdays(rotation)}
      />
      <DateTimeField
        control={control}
        name="time"
        label="Time"
        mode="time"
        hint={
          time === rotation.dailyStart
            ? 'The start of your shift. If the start changes, the reminder follows it.'
            : `Your own time. The shift starts at ${formatTimeOfDay(rotation.dailyStart)}.`
        }
      />
      <NumberField control={control} name="leadMin" label="Minutes before" inputMode="numeric" />
      <ChipGroup
        wrap
        label="Common choices"
        options={LEAD_OPTIONS}
        value={String(leadMin)}
        onChange={(minutes) => setValue('leadMin', Number(minutes), SET_OPTIONS)}
      />
      <FiringPreview {...props} />
    </>
  );
}
