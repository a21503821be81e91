import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader announces. */
  label: string;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  /** Makes it an anchor on the website. `onPress` still does the navigating. */
  href?: string;
}

/** A browser user expects Space to activate these. react-native-web does that only for buttons. */
const SPACE_KEY_ROLES = ['checkbox', 'radio', 'tab'];

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  function handleKeyDown(event: { key: string; preventDefault(): void }): void {
    if (event.key !== ' ' || props.disabled || !SPACE_KEY_ROLES.includes(role)) return;
    event.preventDefault();
    onPress();
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={(event) => {
        if (props.href) event.preventDefault();
        onPress();
      }}
      {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
      {...props}
    />
  );
}
