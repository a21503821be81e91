import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { findTimeZone, getTimeZoneLabel, TIME_ZONES } from '@domain/program/timeZones';

import { FieldFrame, type FieldProps, useInputStyles } from '@/components/form/FieldFrame';
import { type PickerOption, PickerSheet } from '@/components/form/PickerSheet';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const NULL_VALUE = '';

function listOptions(timeZone: string | null, nullLabel: string | undefined): PickerOption[] {
  const selectedValue = timeZone === null ? NULL_VALUE : findTimeZone(timeZone)?.id;
  const options: PickerOption[] = [
    ...(nullLabel ? [{ value: NULL_VALUE, label: nullLabel }] : []),
    ...TIME_ZONES.map(({ id, name, city, country }) => ({
      value: id,
      label: name,
      subtitle: city === country ? city : `${city}, ${country}`,
    })),
  ];
  return options.map((option) =>
    option.value === selectedValue
      ? { ...option, badge: { label: 'Selected', tone: 'primary' } }
      : option,
  );
}

/** Holds an IANA time zone. With `nullLabel`, it also offers null under that label. */
export function TimeZoneField<Values extends FieldValues, Output>({
  control,
  name,
  nullLabel,
  ...labels
}: FieldProps<Values, Output> & { nullLabel?: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const styles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = field.value ? getTimeZoneLabel(field.value) : nullLabel;

  function selectOption(value: string): void {
    field.onChange(value === NULL_VALUE ? null : value);
    setIsOpen(false);
  }

  return (
    <FieldFrame {...labels} fieldRef={field.ref} errorText={fieldState.error?.message}>
      <Touchable
        label={`${labels.label}, ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={[styles.box, fieldState.invalid && styles.invalid]}
      >
        <Text variant="input" style={{ flexGrow: 1 }}>
          {valueText}
        </Text>
        <Icon name="chevron-down" size={16} color="secondary" />
      </Touchable>
      {isOpen && (
        <PickerSheet
          title={labels.label}
          options={listOptions(field.value, nullLabel)}
          onPressOption={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
