import { useState } from 'react';

import { filterBySearch } from '@domain/text';

import { useRouteParams } from '@/navigation/params';

type ListStatus = 'active' | 'archived';

export interface ListFilter {
  status: ListStatus;
  setStatus: (status: ListStatus) => void;
  searchText: string;
  setSearchText: (searchText: string) => void;
}

/** Keeps the status in the route's `status` param, so that it survives a reload. */
export function useListFilter(): ListFilter {
  const [params, setParams] = useRouteParams<'Sites' | 'Cohorts' | 'Competencies'>();
  const [searchText, setSearchText] = useState('');
  return {
    status: params.status === 'archived' ? 'archived' : 'active',
    setStatus: (status) => setParams({ status: status === 'archived' ? status : undefined }),
    searchText,
    setSearchText,
  };
}

export function applyListFilter<T extends { archived: boolean }>(
  items: readonly T[],
  { status, searchText }: ListFilter,
  getSearchText: (item: T) => string,
): T[] {
  const itemsWithStatus = items.filter(({ archived }) => archived === (status === 'archived'));
  return filterBySearch(itemsWithStatus, searchText, getSearchText);
}
