import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Switch as NativeSwitch } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { Inline, Stack } from '../Layout';
import { Text } from '../Text';
import type { FieldProps } from './FieldFrame';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactElement {
  const colors = useColors();
  // react-native-web colors the thumb of a switch that is on from this separate prop.
  const thumbColors = { thumbColor: colors.onSolid, activeThumbColor: colors.onSolid };
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={(newValue) => void onChange(newValue)}
      disabled={disabled}
      trackColor={{ false: colors.inputBorder, true: colors.solidPrimary }}
      {...thumbColors}
    />
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <Inline gap="md" style={{ minHeight: MIN_TARGET_SIZE }}>
      <Stack grow gap="none">
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Stack>
      <Switch label={label} value={field.value} onChange={field.onChange} />
    </Inline>
  );
}
