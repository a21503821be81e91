import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<T extends string = string> {
  value: T;
  label: string;
}

interface ChipProps {
  label: string;
  isSelected?: boolean;
  onPress: () => unknown;
  icon?: IconName;
  role?: 'radio' | 'checkbox' | 'button';
  /** Narrower, so that seven fit on one line of a phone. */
  isCompact?: boolean;
}

export function Chip({
  label,
  isSelected = false,
  onPress,
  icon,
  role = 'button',
  isCompact,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'neutral';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isCompact && styles.compact, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="secondary" weight={isSelected ? 'semibold' : 'medium'} color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<T extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
  /** Wraps onto more lines. By default the chips scroll sideways to the screen's edges. */
  wrap?: boolean;
}

export function ChipGroup<T extends string>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChipGroupProps<T>): ReactElement {
  const styles = useStyles();
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.group, wrap && styles.wrapped]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    outlineOffset: -2,
  },
  chip: {
    minHeight: 34,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 13,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  compact: { paddingHorizontal: 6 },
  selected: { borderColor: colors.tones.primary.text, backgroundColor: colors.tones.primary.tint },
  group: { flexDirection: 'row', columnGap: SPACING.sm },
  wrapped: { flexWrap: 'wrap', marginVertical: -SPACING.xs },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.xs,
  },
  scrollerContent: { paddingHorizontal: SPACING.lg },
}));
