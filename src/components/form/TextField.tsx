import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { formatNumber } from '@domain/text';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Input, type InputProps } from './Input';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'label'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  characterLimit,
  ...inputProps
}: TextFieldProps<Values, Output> & {
  /** Shows a count. Longer text stays in the field, and the schema reports it. */
  characterLimit?: number;
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const text: string = value ?? '';
  const count =
    characterLimit && text.length > 0
      ? `${formatNumber(text.length)} / ${formatNumber(characterLimit)}`
      : undefined;
  return (
    <FieldFrame {...{ label, hint, isOptional }} note={count} errorText={fieldState.error?.message}>
      <Input
        ref={ref}
        label={label}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        accessibilityHint={fieldState.error?.message ?? hint}
        {...inputProps}
      />
    </FieldFrame>
  );
}

function parseNumber(text: string): number | null {
  if (text.trim() === '') return null;
  // A comma before three digits separates thousands. Any other comma is a decimal comma.
  return Number(text.replace(/,(?=\d{3}(\D|$))/g, '').replace(',', '.'));
}

/** Holds a number, null when empty, or NaN for other text, which the schema reports. */
export function NumberField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { control, name, label, hint, isOptional, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [typedText, setTypedText] = useState('');
  const isTypedTextCurrent = Object.is(parseNumber(typedText), value);
  return (
    <FieldFrame {...{ label, hint, isOptional }} errorText={fieldState.error?.message}>
      <Input
        ref={ref}
        label={label}
        inputMode="decimal"
        value={isTypedTextCurrent ? typedText : String(value ?? '')}
        onChangeText={(text) => {
          setTypedText(text);
          onChange(parseNumber(text));
        }}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        accessibilityHint={fieldState.error?.message ?? hint}
        {...inputProps}
      />
    </FieldFrame>
  );
}
