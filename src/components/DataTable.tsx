import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { sortBy } from '@domain/data/lists';
import { formatNumber } from '@domain/text';

import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { RowDivider } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PAGE_SIZE = 30;

export interface Column<T> {
  title: string;
  /** The column's share of the width. Defaults to 1. */
  flex?: number;
  /** A string is shown as plain cell text. It cannot contain a control. */
  renderCell: (item: T) => ReactNode;
  /** Makes the column sortable. */
  getSortKey?: (item: T) => string | number;
}

interface DataTableProps<T> {
  columns: readonly Column<T>[];
  items: readonly T[];
  getKey: (item: T) => string;
  /** What a screen reader announces for the row: all of its cells, in words. */
  getRowLabel: (item: T) => string;
  onPressRow: (item: T) => unknown;
}

interface Sort {
  title: string;
  direction: 'asc' | 'desc';
}

interface HeaderCellProps<T> {
  column: Column<T>;
  sort: Sort | null;
  onSort: (sort: Sort) => void;
}

function HeaderCell<T>({ column, sort, onSort }: HeaderCellProps<T>): ReactElement {
  const styles = useStyles();
  const { title, flex = 1 } = column;
  const direction = sort?.title === title ? sort.direction : null;
  const style = [styles.headerCell, { flex }];
  const text = (
    <Text variant="badge" color={direction ? 'primary' : 'secondary'}>
      {title}
    </Text>
  );
  if (!column.getSortKey) return <View style={style}>{text}</View>;
  return (
    <Touchable
      label={`Sort by ${title}`}
      onPress={() => onSort({ title, direction: direction === 'asc' ? 'desc' : 'asc' })}
      style={style}
    >
      {text}
      {direction && (
        <Icon name={direction === 'asc' ? 'arrow-up' : 'arrow-down'} size={12} color="primary" />
      )}
    </Touchable>
  );
}

/** A sortable, paged table for wide windows. A phone shows the same items in a RowList. */
export function DataTable<T>({
  columns,
  items,
  getKey,
  getRowLabel,
  onPressRow,
}: DataTableProps<T>): ReactElement {
  const styles = useStyles();
  const [sort, setSort] = useState<Sort | null>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const getSortKey = columns.find((column) => column.title === sort?.title)?.getSortKey;
  const sortedItems = getSortKey ? sortBy(items, getSortKey, sort?.direction) : items;

  function renderCell({ title, flex = 1, renderCell: getContent }: Column<T>, item: T): ReactNode {
    const content = getContent(item);
    return (
      <View key={title} style={{ flex }}>
        {typeof content === 'string' ? <Text style={styles.cellText}>{content}</Text> : content}
      </View>
    );
  }

  return (
    <Card flush>
      <View style={styles.row}>
        {columns.map((column) => (
          <HeaderCell key={column.title} column={column} sort={sort} onSort={setSort} />
        ))}
      </View>
      {sortedItems.slice(0, visibleCount).map((item) => (
        <View key={getKey(item)}>
          <RowDivider />
          <Touchable
            label={getRowLabel(item)}
            onPress={() => onPressRow(item)}
            style={[styles.row, styles.bodyRow]}
          >
            {columns.map((column) => renderCell(column, item))}
          </Touchable>
        </View>
      ))}
      {items.length > visibleCount && (
        <Button
          variant="plain"
          label={`Show more (${formatNumber(items.length - visibleCount)} left)`}
          onPress={() => setVisibleCount(visibleCount + 3 * PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingHorizontal: 20 },
  bodyRow: { minHeight: 54, paddingVertical: SPACING.sm, outlineOffset: -3 },
  headerCell: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    outlineOffset: -3,
  },
  cellText: { fontSize: 14, lineHeight: 20 },
}));
