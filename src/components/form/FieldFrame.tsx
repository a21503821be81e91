import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { RADIUS, SPACING } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';
import { createStylesHook } from '@/theme/useTheme';

import { Inline, Stack } from '../Layout';
import { Text } from '../Text';

interface FieldLabels {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** The props of every field that is bound to react-hook-form. */
export interface FieldProps<Values extends FieldValues, Output> extends FieldLabels {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FieldFrameProps extends FieldLabels {
  errorText?: string;
  /** Shown opposite the label, such as a character count. */
  note?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  errorText,
  note = isOptional ? 'Optional' : undefined,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <Stack style={{ gap: 6 }}>
      <Inline justify="space-between">
        <Text variant="label">{label}</Text>
        {note ? <Text variant="caption">{note}</Text> : null}
      </Inline>
      {children}
      {errorText ? (
        <Text variant="secondary" color="danger" role="alert" aria-live="polite">
          {errorText}
        </Text>
      ) : null}
      {hint && !errorText ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}

export const useInputStyles = createStylesHook((colors) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.tones.primary.text,
    boxShadow: `0 0 0 3px ${colors.tones.primary.border}`,
  },
  invalid: { borderColor: colors.tones.danger.fill },
  text: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.md,
    fontFamily: TEXT_VARIANTS.input.fontFamily,
    fontSize: TEXT_VARIANTS.input.fontSize,
    color: colors.text,
    // The box around the input shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
