import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './DateTimeInputProps';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** Holds `YYYY-MM-DD` or `HH:mm`, or null when empty. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  ...labels
}: FieldProps<Values, Output> & Pick<DateTimeInputProps, 'mode'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...labels} fieldRef={field.ref} errorText={fieldState.error?.message}>
      <DateTimeInput
        mode={mode}
        label={labels.label}
        value={field.value}
        onChange={field.onChange}
        isClearable={labels.isOptional}
        isInvalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}
