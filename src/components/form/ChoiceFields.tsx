import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { WEEKDAY_LABELS, WEEKDAYS_FROM_MONDAY } from '@domain/time/format';

import { Chip, ChipGroup, type Option } from '../Chip';
import { Inline } from '../Layout';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Select } from './Select';

type ChoiceFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  options: readonly Option[];
};

/** One of many options. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  placeholder,
  ...labels
}: ChoiceFieldProps<Values, Output> & { placeholder?: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...labels} fieldRef={field.ref} errorText={fieldState.error?.message}>
      <Select
        label={labels.label}
        options={options}
        placeholder={placeholder}
        value={field.value}
        onChange={field.onChange}
        isInvalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}

/** One of a few options, all visible. */
export function ChipField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labels
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...labels} fieldRef={field.ref} errorText={fieldState.error?.message}>
      <ChipGroup
        wrap
        label={labels.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

/** Holds a list of weekdays, 0 (Sunday) to 6. */
export function WeekdayField<Values extends FieldValues, Output>({
  control,
  name,
  weekdays = WEEKDAYS_FROM_MONDAY,
  ...labels
}: FieldProps<Values, Output> & { weekdays?: readonly number[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const selected: number[] = field.value;
  function toggleWeekday(weekday: number): void {
    const others = selected.filter((candidate) => candidate !== weekday);
    field.onChange(selected.includes(weekday) ? others : [...others, weekday].sort());
  }
  return (
    <FieldFrame {...labels} fieldRef={field.ref} errorText={fieldState.error?.message}>
      <Inline wrap gap="none" style={{ columnGap: 6 }}>
        {weekdays.map((weekday) => (
          <Chip
            key={weekday}
            isCompact
            role="checkbox"
            label={WEEKDAY_LABELS[weekday] ?? ''}
            isSelected={selected.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}
