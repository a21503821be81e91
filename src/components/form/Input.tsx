import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme/typography';
import { useColors } from '@/theme/useTheme';

import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { useInputStyles } from './FieldFrame';
import { FormScrollerContext } from './FormScrollView';

/** Longer text scrolls inside the box, which keeps the caret above the keyboard. */
const MULTILINE_STYLE = { minHeight: 104, maxHeight: 200, lineHeight: 22 };

export interface InputProps extends TextInputProps {
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A text box without a visible label. Forms use TextField. */
export function Input({
  label,
  icon,
  trailing,
  isInvalid,
  style,
  ref,
  ...props
}: InputProps): ReactElement {
  const styles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const scroller = useContext(FormScrollerContext);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        isFocused && isInvalid && styles.invalidFocused,
      ]}
    >
      {icon && <Icon name={icon} size={18} color="secondary" />}
      <TextInput
        ref={inputRef}
        aria-label={label}
        cursorColor={colors.tones.primary.text}
        selectionHandleColor={colors.tones.primary.text}
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        style={[styles.text, props.multiline && MULTILINE_STYLE, style]}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          scroller?.setFocusedInput(inputRef.current);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          scroller?.setFocusedInput(null);
          props.onBlur?.(event);
        }}
      />
      {trailing ? <View style={{ marginRight: -10 }}>{trailing}</View> : null}
    </View>
  );
}

interface SearchInputProps {
  /** Also the placeholder, such as "Search sites". */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchInput({ label, value, onChange, autoFocus }: SearchInputProps): ReactElement {
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      size={18}
      color="secondary"
      onPress={() => onChange('')}
    />
  );
  return (
    <Input
      label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value ? clearButton : null}
    />
  );
}
