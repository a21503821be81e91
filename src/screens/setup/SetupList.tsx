import type { ReactElement } from 'react';

import { addArticle, getPlural } from '@domain/text';

import { type Column, DataTable } from '@/components/DataTable';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Inline, Stack } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Row, type RowProps } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { Loadable } from '@/hooks/loadable';
import { useIsWide } from '@/hooks/useIsWide';

import { ListFilters, NoMatches } from './ListFilters';
import { applyListFilter, useListFilter } from './useListFilter';

type ItemRow = Pick<RowProps, 'title' | 'subtitle' | 'badge' | 'tone'> & { icon: IconName };

interface SetupListProps<T> {
  title: string;
  noun: string;
  items: Loadable<T[]>;
  /** The phone's row. Its text is also what the search matches. */
  getRow: (item: T) => ItemRow;
  /** The wide table's columns after the name. */
  columns: readonly Column<T>[];
  empty: { icon: IconName; message: string };
  /** Without an id, opens the form for a new item. */
  openForm: (id?: string) => void;
}

function NameCell({ icon, tone, title }: ItemRow): ReactElement {
  return (
    <Inline gap="md">
      <IconTile icon={icon} tone={tone} size={32} />
      <Text variant="row">{title}</Text>
    </Inline>
  );
}

/** A searchable screen of archivable items: rows on a phone, and a table on a wide window. */
export function SetupList<T extends { id: string; archived: boolean }>(
  props: SetupListProps<T>,
): ReactElement {
  const { title, noun, getRow, openForm } = props;
  const isWide = useIsWide();
  const filter = useListFilter();

  const addAction = { label: `Add ${addArticle(noun)}`, onPress: () => openForm() };
  const nameColumn: Column<T> = {
    title: 'Name',
    flex: 2.2,
    renderCell: (item) => <NameCell {...getRow(item)} />,
    getSortKey: (item) => getRow(item).title,
  };

  function getRowText(item: T): string {
    const row = getRow(item);
    return [row.title, row.subtitle, row.badge?.label].filter(Boolean).join(', ');
  }

  function renderList(items: T[]): ReactElement {
    const matches = applyListFilter(items, filter, getRowText);
    const header = items.length > 0 && (
      <ListFilters searchLabel={`Search ${getPlural(noun)}`} filter={filter} items={items} />
    );
    const empty = header ? (
      <NoMatches noun={noun} filter={filter} />
    ) : (
      <EmptyState {...props.empty} title={`Add your first ${noun}`} action={addAction} />
    );
    if (!isWide) {
      return (
        <RowList
          items={matches}
          getKey={({ id }) => id}
          header={header}
          empty={empty}
          renderRow={(item) => <Row {...getRow(item)} onPress={() => openForm(item.id)} />}
        />
      );
    }
    return (
      <Stack gap="lg">
        {header}
        {matches.length === 0 ? (
          empty
        ) : (
          <DataTable
            columns={[nameColumn, ...props.columns]}
            items={matches}
            getKey={({ id }) => id}
            getRowLabel={getRowText}
            onPressRow={({ id }) => openForm(id)}
          />
        )}
      </Stack>
    );
  }

  return (
    <Screen title={title} addAction={addAction} contentWidth="wide" scroll={isWide}>
      <Loaded padded={!isWide} loadable={props.items}>
        {renderList}
      </Loaded>
    </Screen>
  );
}
