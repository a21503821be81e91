import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { TEXT_LIMITS } from '@domain/schemas/fields';

import { ChipGroup } from '@/components/Chip';
import type { FieldProps } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';

/** Free text, with common reasons that fill it in one tap. */
export function ReasonField<Values extends FieldValues, Output>({
  suggestions,
  ...props
}: FieldProps<Values, Output> & { suggestions: readonly string[] }): ReactElement {
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <>
      <TextField
        {...props}
        multiline
        characterLimit={TEXT_LIMITS.reason}
        placeholder="Write a reason, or choose one below"
        style={{ minHeight: 72 }}
      />
      <ChipGroup
        wrap
        label="Common reasons"
        options={suggestions.map((text) => ({ value: text, label: text }))}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
