import type { CollectionName, DocumentOf } from '@domain/data/collections';
import { indexById, sortBy } from '@domain/data/lists';

import { useSession } from '@/contexts/SessionContext';
import type { LiveResult } from '@/offline/LiveCache';

import type { Loadable } from './loadable';

/**
 * Until `live` has loaded, has the matching documents of other queries' cached results, if any.
 * An item of a list that is available offline then opens offline, with no stored result of its own.
 */
export function useCachedFallback<C extends CollectionName>(
  live: Loadable<DocumentOf<C>[]>,
  collection: C,
  isMatch: (document: DocumentOf<C>) => boolean,
): Loadable<DocumentOf<C>[]> {
  const { queryClient } = useSession().cache;
  if (live.data !== undefined || live.error) return live;
  const queries = queryClient.getQueryCache().findAll({ queryKey: [collection] });
  const documents = sortBy(queries, ({ state }) => state.dataUpdatedAt).flatMap(
    ({ state }) => ((state.data as LiveResult | undefined)?.documents ?? []) as DocumentOf<C>[],
  );
  // The most recent result's copy of a document replaces the others.
  const matches = [...indexById(documents).values()].filter(isMatch);
  return matches.length > 0 ? { ...live, data: matches } : live;
}
