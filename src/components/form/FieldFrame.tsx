import { type ReactElement, type ReactNode, useContext, useImperativeHandle, useRef } from 'react';
import type { Control, FieldPath, FieldValues, RefCallBack } from 'react-hook-form';
import type { View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';
import { createStylesHook } from '@/theme/useTheme';

import { Inline, Stack } from '../Layout';
import { Text } from '../Text';
import { FieldError } from './FieldError';
import { FormScrollerContext } from './FormScrollView';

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
  /** `field.ref` of a control without a text input. A failed submit then scrolls to it. */
  fieldRef?: RefCallBack;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  errorText,
  note = isOptional ? 'Optional' : undefined,
  fieldRef,
  children,
}: FieldFrameProps): ReactElement {
  const scroller = useContext(FormScrollerContext);
  const frameRef = useRef<View>(null);
  useImperativeHandle(fieldRef, () => ({
    focus: () => frameRef.current && scroller?.scrollToField(frameRef.current),
  }));
  return (
    <Stack ref={frameRef} collapsable={false} style={{ gap: 6 }}>
      <Inline wrap gap="xs" justify="space-between">
        <Text variant="label">{label}</Text>
        {note ? <Text variant="caption">{note}</Text> : null}
      </Inline>
      {children}
      {errorText ? <FieldError label={label} text={errorText} /> : null}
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
  invalidFocused: { boxShadow: `0 0 0 3px ${colors.tones.danger.border}` },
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
