import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    // The outer row keeps the badge at its natural width inside a column.
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon name={icon} size={12} color={tone} />}
        <Text variant="badge" color={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A red count, hidden at zero. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const backgroundColor = useColors().solidDanger;
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor }]}>
      <Text variant="badge" color="onSolid" allowFontScaling={false} style={styles.countText}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
  count: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  countText: { fontSize: 11 },
});
