import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { Button } from '../Button';
import type { Option } from '../Chip';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useIsLargeText } from '../useIsLargeText';
import { useInputStyles } from './FieldFrame';

interface SelectProps {
  label: string;
  options: readonly Option[];
  value: string | null;
  onChange: (value: string) => void;
  placeholder?: string;
  /** `pill` is the compact form for a row of filters. */
  shape?: 'field' | 'pill';
  isInvalid?: boolean;
}

/** The platform's own picker: a wheel on iOS, a dialog on Android, a menu in a browser. */
export function Select(props: SelectProps): ReactElement {
  const { label, options, value, onChange, placeholder = 'Choose', shape = 'field' } = props;
  const inputStyles = useInputStyles();
  const colors = useColors();
  const [isActive, setIsActive] = useState(false);
  const selected = options.find((option) => option.value === value);
  const isLargeText = useIsLargeText();
  const isIos = Platform.OS === 'ios';

  const picker = (
    <Picker
      // On a phone the picker drops `aria-label`, and on the web it drops `accessibilityLabel`.
      {...(Platform.OS === 'web' ? { 'aria-label': label } : { accessibilityLabel: label })}
      prompt={label}
      selectedValue={selected?.value ?? ''}
      onValueChange={(newValue) => {
        if (options.some((option) => option.value === newValue)) onChange(newValue);
      }}
      onFocus={() => setIsActive(true)}
      onBlur={() => setIsActive(false)}
      itemStyle={{ color: colors.text }}
      style={isIos ? undefined : styles.overlay}
    >
      {!selected && <Picker.Item value="" label={placeholder} />}
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
  const boxStyle = [
    inputStyles.box,
    shape === 'pill' && styles.pill,
    isActive && inputStyles.focused,
    props.isInvalid && inputStyles.invalid,
  ];
  const content = (
    <>
      <Text
        aria-hidden
        variant={shape === 'pill' ? 'secondary' : 'input'}
        weight={shape === 'pill' ? 'medium' : 'regular'}
        color={selected ? 'text' : 'secondary'}
        numberOfLines={isLargeText ? undefined : 1}
        style={styles.text}
      >
        {selected?.label ?? placeholder}
      </Text>
      <Icon name="chevron-down" size={16} color="secondary" />
    </>
  );

  if (!isIos) {
    return (
      <View style={boxStyle}>
        {content}
        {picker}
      </View>
    );
  }
  function openSheet(): void {
    Keyboard.dismiss();
    setIsActive(true);
  }
  const closeSheet = (): void => setIsActive(false);
  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={selected?.label ?? placeholder}
        onPress={openSheet}
        style={boxStyle}
      >
        {content}
      </Touchable>
      {isActive && (
        <Sheet
          title={label}
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          {picker}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', borderRadius: RADIUS.pill },
  text: { flexGrow: 1, paddingVertical: SPACING.xs },
  // The invisible picker covers the box, so that a press opens the platform's own menu.
  overlay: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
});
