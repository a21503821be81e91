import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldError } from '@/components/form/FieldError';
import type { FieldProps } from '@/components/form/FieldFrame';
import { Input, type InputProps } from '@/components/form/Input';
import { Stack } from '@/components/Layout';

/** A text field in a list of similar ones. Only a screen reader announces its label. */
export function ListInput<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & InputProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Stack gap="xs">
      <Input
        {...inputProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
      />
      {fieldState.error?.message ? (
        <FieldError label={inputProps.label} text={fieldState.error.message} />
      ) : null}
    </Stack>
  );
}
