import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { type Colors, LIGHT_COLORS } from '@/theme/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'tinted'
  | 'plain'
  | 'danger'
  | 'dangerPlain'
  | 'onPrimaryHero'
  | 'onSuccessHero';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  size?: 'large' | 'small';
  /** Shares the width of an `<Inline wrap>`. With large text it takes a whole line. */
  grow?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, when the same label repeats in a list. */
  accessibilityLabel?: string;
}

function getVariantStyles(colors: Colors): Record<ButtonVariant, ViewStyle & { color: string }> {
  const { tones, onSolid } = colors;
  return {
    primary: { backgroundColor: colors.solidPrimary, color: onSolid },
    secondary: {
      backgroundColor: colors.card,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      color: colors.text,
    },
    tinted: { backgroundColor: tones.primary.tint, color: tones.primary.text },
    plain: { paddingHorizontal: SPACING.xs, color: tones.primary.text },
    danger: { backgroundColor: colors.solidDanger, color: onSolid },
    dangerPlain: { paddingHorizontal: SPACING.xs, color: tones.danger.text },
    onPrimaryHero: { backgroundColor: onSolid, color: LIGHT_COLORS.tones.primary.text },
    onSuccessHero: { backgroundColor: onSolid, color: LIGHT_COLORS.tones.success.text },
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  size = 'large',
  grow,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { color, ...variantStyle } = getVariantStyles(useColors())[variant];
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => isLoading || onPress()}
      disabled={disabled}
      aria-busy={isLoading}
      style={[
        styles.button,
        size === 'small' && styles.small,
        variantStyle,
        grow && [styles.grow, { flexBasis: isLargeText ? '100%' : 0 }],
        disabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={color} />}
      {icon && !isLoading && <Ionicons aria-hidden name={icon} size={18} color={color} />}
      <Text variant={size === 'small' ? 'label' : 'button'} align="center" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  small: { minHeight: MIN_TARGET_SIZE, gap: 6 },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
