import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Session } from '@domain/schedule/sessions';
import { createTextSchema, TEXT_LIMITS } from '@domain/schemas/fields';

import { ChipGroup } from '@/components/Chip';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Input } from '@/components/form/Input';

const OTHER_REASON = 'Other';
const COMMON_REASONS: Record<Session['kind'], string[]> = {
  rotation: ['Sent to another unit', 'Weak signal'],
  lecture: ['Room changed', 'Weak signal'],
};
/** Leaves room for the chosen reason in front of the note. */
const NOTE_LIMIT = TEXT_LIMITS.reason - 50;

const reasonSchema = z
  .object({ choice: z.string().nullable(), note: createTextSchema(NOTE_LIMIT) })
  .refine(({ choice, note }) => note !== '' || (choice !== null && choice !== OTHER_REASON), {
    path: ['note'],
    message: 'Choose a reason, or describe what happened',
  });
type ReasonValues = z.infer<typeof reasonSchema>;

export function useReasonForm(): UseFormReturn<ReasonValues> {
  return useForm<ReasonValues>({
    resolver: zodResolver(reasonSchema),
    defaultValues: { choice: null, note: '' },
  });
}

export function formatFlagReason({ choice, note }: ReasonValues): string {
  return [choice === OTHER_REASON ? null : choice, note].filter(Boolean).join(': ');
}

interface ReasonFieldsProps {
  form: UseFormReturn<ReasonValues>;
  kind: Session['kind'];
}

export function ReasonFields({ form, kind }: ReasonFieldsProps): ReactElement {
  const { control } = form;
  const choice = useController({ control, name: 'choice', rules: { deps: 'note' } }).field;
  const { field, fieldState } = useController({ control, name: 'note' });
  const { ref, value, onChange, onBlur } = field;
  return (
    <FieldFrame label="Reason" errorText={fieldState.error?.message}>
      <ChipGroup
        wrap
        label="Common reasons"
        options={[...COMMON_REASONS[kind], OTHER_REASON].map((label) => ({ label, value: label }))}
        value={choice.value}
        onChange={choice.onChange}
      />
      <Input
        ref={ref}
        multiline
        label="Reason"
        placeholder="Add a few words about what happened"
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        style={{ minHeight: 84 }}
      />
    </FieldFrame>
  );
}
