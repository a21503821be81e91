import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { TabList, type TabsProps } from './TabList';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

/** Switches between two to four views of one screen. */
export function SegmentedControl<T extends string>(props: TabsProps<T>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <TabList
      {...props}
      style={styles.track}
      tabStyle={[styles.target, { flexBasis: isLargeText ? 'auto' : 0 }]}
      renderTab={({ label }, isSelected) => (
        <View style={[styles.segment, isSelected && styles.selected]}>
          <Text variant="label" align="center" color={isSelected ? 'primary' : 'neutral'}>
            {label}
          </Text>
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: colors.tones.neutral.tint,
    borderWidth: 1,
    borderColor: colors.border,
  },
  target: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, padding: 3, borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: 9,
  },
  selected: { backgroundColor: colors.card, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
