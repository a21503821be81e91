import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { Option } from '@/components/Chip';
import { useContentStyle } from '@/components/ScreenFrame';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsWide } from '@/hooks/useIsWide';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

interface SectionTabsProps {
  options: readonly Option[];
  value: string;
  onChange: (value: string) => void;
}

/** Underlined tabs below a screen's header, for more sections than a SegmentedControl holds. */
export function SectionTabs({ options, value, onChange }: SectionTabsProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const contentStyle = useContentStyle();
  return (
    <View style={[styles.bar, !isWide && styles.phoneBar]}>
      <View style={isWide && [contentStyle, styles.wideContent]}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.scrollerContent}
        >
          <View role="tablist" style={styles.tabs}>
            {options.map((option) => {
              const isSelected = option.value === value;
              return (
                <Touchable
                  key={option.value}
                  role="tab"
                  label={option.label}
                  aria-selected={isSelected}
                  onPress={() => onChange(option.value)}
                  style={styles.tab}
                >
                  <Text variant="label" color={isSelected ? 'primary' : 'secondary'}>
                    {option.label}
                  </Text>
                  {isSelected && <View style={styles.underline} />}
                </Touchable>
              );
            })}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  phoneBar: { backgroundColor: colors.card, paddingHorizontal: SPACING.xs },
  wideContent: { paddingTop: SPACING.sm, paddingBottom: 0 },
  scrollerContent: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    outlineOffset: -3,
  },
  underline: {
    position: 'absolute',
    left: SPACING.xs,
    right: SPACING.xs,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.tones.primary.text,
  },
}));
