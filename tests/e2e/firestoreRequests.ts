import type { Request } from '@playwright/test';

import type { QuerySpec } from '@domain/data/query';

interface WireFilter {
  compositeFilter?: { filters: WireFilter[] };
  fieldFilter?: { field: { fieldPath: string }; op: string };
  unaryFilter?: { field: { fieldPath: string } };
}

interface WireQuery {
  from: { collectionId: string }[];
  where?: WireFilter;
  orderBy: { field: { fieldPath: string }; direction: string }[];
}

const OPERATORS: Record<string, string> = {
  EQUAL: '==',
  IN: 'in',
  ARRAY_CONTAINS: 'array-contains',
};

function convertFilter({ compositeFilter, fieldFilter, unaryFilter }: WireFilter = {}): unknown[] {
  if (compositeFilter) return compositeFilter.filters.flatMap(convertFilter);
  if (unaryFilter) return [[unaryFilter.field.fieldPath, '==', null]];
  if (!fieldFilter || fieldFilter.field.fieldPath === '__name__') return [];
  return [[fieldFilter.field.fieldPath, OPERATORS[fieldFilter.op] ?? '<', null]];
}

function convertQuery({ from, where, orderBy: [firstOrder] }: WireQuery) {
  const { fieldPath } = firstOrder.field;
  const direction = firstOrder.direction === 'DESCENDING' ? 'desc' : 'asc';
  const orderBy = fieldPath === '__name__' ? undefined : [fieldPath, direction];
  return { collection: from[0].collectionId, where: convertFilter(where), orderBy } as QuerySpec;
}

/** The shapes, without values, of the queries that a request of the Firestore SDK starts. */
export function listRequestedQueries(request: Request): QuerySpec[] {
  if (!request.url().includes('/Listen/channel')) return [];
  return [...new URLSearchParams(request.postData() ?? '')]
    .filter(([name]) => name.endsWith('___data__'))
    .flatMap(([, message]) => JSON.parse(message).addTarget?.query?.structuredQuery ?? [])
    .map(convertQuery);
}
