import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { Stack } from './Layout';
import { RowDivider } from './Row';
import { useContentStyle } from './ScreenFrame';
import { SectionHeader } from './SectionHeader';

interface RowListProps<T> {
  items: readonly T[];
  getKey: (item: T) => string;
  renderRow: (item: T) => ReactElement;
  /** Adjacent items with the same title form one card under that title. */
  getSectionTitle?: (item: T) => string;
  renderSectionTrailing?: (firstItem: T) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  onEndReached?: () => void;
}

/** A virtualized list of rows in cards. It scrolls by itself: use `<Screen scroll={false}>`. */
export function RowList<T>({
  items,
  getKey,
  renderRow,
  getSectionTitle,
  renderSectionTrailing,
  header,
  footer,
  empty,
  onEndReached,
}: RowListProps<T>): ReactElement {
  const styles = useStyles();

  function isSameSection(item: T, neighbor: T | undefined): boolean {
    return neighbor !== undefined && getSectionTitle?.(item) === getSectionTitle?.(neighbor);
  }

  function renderItem({ item, index }: { item: T; index: number }): ReactElement {
    const isFirst = !isSameSection(item, items[index - 1]);
    const isLast = !isSameSection(item, items[index + 1]);
    return (
      <>
        {isFirst && getSectionTitle && (
          <View style={styles.header}>
            <SectionHeader title={getSectionTitle(item)} trailing={renderSectionTrailing?.(item)} />
          </View>
        )}
        <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
          {!isFirst && <RowDivider />}
          {renderRow(item)}
        </View>
      </>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      initialNumToRender={15}
      windowSize={7}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListFooterComponent={footer ? <Stack>{footer}</Stack> : null}
      ListEmptyComponent={empty ? <View style={styles.header}>{empty}</View> : null}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useContentStyle()}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { marginBottom: SPACING.md },
  item: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: SPACING.md,
  },
}));
