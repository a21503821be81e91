import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useContentStyle } from '@/components/ScreenFrame';
import { TabList, type TabsProps } from '@/components/TabList';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useIsWide } from '@/hooks/useIsWide';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

/** Underlined tabs below a screen's header, for more sections than a SegmentedControl holds. */
export function SectionTabs(props: TabsProps<string>): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const isLargeText = useIsLargeText();
  const contentStyle = useContentStyle();
  return (
    <View style={[styles.bar, !isWide && styles.phoneBar]}>
      <View style={isWide && [contentStyle, styles.wideContent]}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.scrollerContent}
        >
          <TabList
            {...props}
            style={styles.tabs}
            tabStyle={[styles.tab, isLargeText && { paddingHorizontal: SPACING.md }]}
            renderTab={({ label }, isSelected) => (
              <>
                <Text variant="label" color={isSelected ? 'primary' : 'secondary'}>
                  {label}
                </Text>
                {isSelected && <View style={styles.underline} />}
              </>
            )}
          />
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
