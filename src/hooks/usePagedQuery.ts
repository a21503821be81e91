import { useState } from 'react';

import type { CollectionName, DocumentOf } from '@domain/data/collections';
import type { QuerySpec } from '@domain/data/query';

import type { Loadable } from './loadable';
import { useLiveQuery } from './useLiveData';

const DEFAULT_PAGE_SIZE = 30;

interface PagedResult<T> extends Loadable<T[]> {
  hasMore: boolean;
  loadMore: () => void;
}

/** A live query whose limit grows by one page at a time. `spec` needs an `orderBy`. */
export function usePagedQuery<C extends CollectionName>(
  spec: QuerySpec<C>,
  { pageSize = DEFAULT_PAGE_SIZE, isAvailableOffline = false } = {},
): PagedResult<DocumentOf<C>> {
  const [limit, setLimit] = useState(pageSize);
  const result = useLiveQuery(
    { ...spec, limit },
    { isAvailableOffline, resultName: `paged${JSON.stringify(spec)}` },
  );
  const hasMore = (result.data?.length ?? 0) >= limit;
  return { ...result, hasMore, loadMore: () => setLimit(hasMore ? limit + pageSize : limit) };
}
