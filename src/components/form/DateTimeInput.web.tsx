import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { TEXT_VARIANTS } from '@/theme/typography';
import { useColors, useIsDark } from '@/theme/useTheme';

import type { DateTimeInputProps } from './DateTimeInputProps';
import { useInputStyles } from './FieldFrame';

export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const styles = useInputStyles();
  const colors = useColors();
  const colorScheme = useIsDark() ? 'dark' : 'light';
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, props.isInvalid && styles.invalid]}>
      <input
        type={props.mode}
        aria-label={props.label}
        max={props.mode === 'date' ? '2099-12-31' : undefined}
        value={props.value ?? ''}
        onChange={(event) => props.onChange(event.target.value || null)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          height: 48,
          padding: 0,
          border: 'none',
          outline: 'none',
          background: 'none',
          colorScheme,
          color: props.value ? colors.text : colors.secondary,
          fontFamily: TEXT_VARIANTS.input.fontFamily,
          fontSize: TEXT_VARIANTS.input.fontSize,
        }}
      />
    </View>
  );
}
