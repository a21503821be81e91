import type { ReactElement } from 'react';

import { getPlural } from '@domain/text';

import { ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { SearchInput } from '@/components/form/Input';
import { Inline, Stack } from '@/components/Layout';
import { useScreenFrame } from '@/components/ScreenFrame';
import { useIsWide } from '@/hooks/useIsWide';

import type { ListFilter } from './useListFilter';

const WIDE_SEARCH_WIDTH = 360;

interface ListFiltersProps {
  searchLabel: string;
  filter: ListFilter;
  items: readonly { archived: boolean }[];
}

/** A search box, and a choice of active or archived items once any is archived. */
export function ListFilters({ searchLabel, filter, items }: ListFiltersProps): ReactElement {
  const { isPane } = useScreenFrame();
  const isInline = useIsWide() && !isPane;
  const archivedCount = items.filter(({ archived }) => archived).length;
  const searchInput = (
    <SearchInput label={searchLabel} value={filter.searchText} onChange={filter.setSearchText} />
  );
  const statusChips = (archivedCount > 0 || filter.status === 'archived') && (
    <ChipGroup
      wrap
      label="Status"
      value={filter.status}
      onChange={filter.setStatus}
      options={[
        { value: 'active', label: `Active ${items.length - archivedCount}` },
        { value: 'archived', label: `Archived ${archivedCount}` },
      ]}
    />
  );
  if (!isInline) {
    return (
      <Stack>
        {searchInput}
        {statusChips}
      </Stack>
    );
  }
  return (
    <Inline gap="lg">
      <Stack style={{ width: WIDE_SEARCH_WIDTH }}>{searchInput}</Stack>
      {statusChips}
    </Inline>
  );
}

/** The empty state of a list that has items, none of which passes `filter`. */
export function NoMatches({ noun, filter }: { noun: string; filter: ListFilter }): ReactElement {
  if (filter.searchText.trim()) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={`No ${getPlural(noun)} match`}
        message="Check the spelling, or try fewer words."
        action={{ label: 'Show all', onPress: () => filter.setSearchText('') }}
      />
    );
  }
  const otherStatus = filter.status === 'active' ? 'archived' : 'active';
  return (
    <EmptyState
      icon="archive"
      tone="neutral"
      title={`No ${filter.status} ${getPlural(noun)}`}
      message={`All of your ${getPlural(noun)} are ${otherStatus}.`}
      action={{ label: `Show ${otherStatus}`, onPress: () => filter.setStatus(otherStatus) }}
    />
  );
}
