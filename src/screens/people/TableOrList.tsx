import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { type Column, DataTable } from '@/components/DataTable';
import { Row, type RowProps } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { useContentStyle } from '@/components/ScreenFrame';
import { useIsWide } from '@/hooks/useIsWide';
import { SPACING } from '@/theme/metrics';

interface TableOrListProps<T> {
  items: readonly T[];
  columns: readonly Column<T>[];
  /** The phone's row. Its text also labels the table's row. */
  getRow: (item: T) => RowProps;
  onPressItem: (item: T) => void;
  header: ReactNode;
  footer?: ReactNode;
  empty: ReactElement;
}

/** A table on a wide window, and a virtualized list on a phone. Use `<Screen scroll={false}>`. */
export function TableOrList<T extends { id: string }>(props: TableOrListProps<T>): ReactElement {
  const { items, columns, getRow, onPressItem, header, footer, empty } = props;
  const contentStyle = useContentStyle();
  if (!useIsWide()) {
    return (
      <RowList
        {...{ items, header, footer, empty }}
        getKey={({ id }) => id}
        renderRow={(item) => <Row {...getRow(item)} onPress={() => onPressItem(item)} />}
      />
    );
  }

  function getRowLabel(item: T): string {
    const { title, subtitle, badge } = getRow(item);
    return [title, subtitle, badge?.label].filter(Boolean).join(', ');
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, { gap: SPACING.md }]}
    >
      {header}
      {items.length === 0 ? (
        empty
      ) : (
        <DataTable
          {...{ items, columns, getRowLabel }}
          getKey={({ id }) => id}
          onPressRow={onPressItem}
        />
      )}
      {footer}
    </ScrollView>
  );
}
