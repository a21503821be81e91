import { skipToken, useQueries } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { CollectionName, DocumentOf } from '@domain/data/collections';
import { removeDuplicates } from '@domain/data/lists';
import type { Filter, QuerySpec } from '@domain/data/query';

import { useSession } from '@/contexts/SessionContext';
import { getResultKey, type LiveResult, type LiveSource } from '@/offline/LiveCache';
import { subscribeToDocument, subscribeToQuery } from '@/services/firestoreReads';
import {
  type IncrementalCollection,
  type IncrementalDocument,
  subscribeToChanges,
} from '@/services/incrementalReads';

import { type Loadable, mapLoadable } from './loadable';

interface LiveOptions {
  /** Stores the result on the phone, so that it opens with no network. */
  isAvailableOffline?: boolean;
  /**
   * A stable name for a query whose filters change, such as by today's date or a page size.
   * The previous result then shows until the new one arrives, on a later launch too.
   */
  resultName?: string;
}

interface QueryOptions<C extends CollectionName> extends LiveOptions {
  /** A further filter that is no part of the result's name, so one result serves as it moves. */
  bound?: Filter<C>;
}

function createQuerySource<C extends CollectionName>(
  spec: QuerySpec<C>,
  { isAvailableOffline = false, resultName, bound }: QueryOptions<C>,
  index: number,
): LiveSource {
  const name = resultName && `${resultName}:${index}`;
  const getId = (query: QuerySpec<C>): string =>
    `${name ?? ''}${isAvailableOffline ? '+' : ''}${JSON.stringify(query)}`;
  const boundedSpec = bound ? { ...spec, where: [...spec.where, bound] } : spec;
  return {
    collection: spec.collection,
    id: getId(boundedSpec),
    resultName: name ?? getId(spec),
    isAvailableOffline,
    subscribe: (observer) => subscribeToQuery(boundedSpec, observer),
  };
}

function createDocumentSource(
  collection: CollectionName,
  documentId: string,
  { isAvailableOffline = false }: LiveOptions,
): LiveSource {
  const id = `${isAvailableOffline ? '+' : ''}${collection}:${documentId}`;
  return {
    collection,
    id,
    resultName: id,
    isAvailableOffline,
    subscribe: (observer) =>
      subscribeToDocument(collection, documentId, {
        next: (document) => observer.next(document ? [document] : []),
        error: observer.error,
      }),
  };
}

function combineResults(queries: { data?: LiveResult }[]): LiveResult {
  const results = queries.map((query) => query.data ?? {});
  const isLoaded = results.every((result) => result.documents);
  return {
    documents: isLoaded ? results.flatMap((result) => result.documents ?? []) : undefined,
    error: results.find((result) => result.error)?.error,
  };
}

/** Null sources are not known yet, so the result stays loading. */
function useLiveSources<T>(sources: LiveSource[] | null): Loadable<T[]> {
  const { cache } = useSession();
  const sourceIds = sources?.map((source) => source.id).join('\n');
  const acquireSources = useEffectEvent(() => sources?.map((source) => cache.acquire(source)));

  useEffect(() => {
    const releaseFunctions = acquireSources();
    return () => releaseFunctions?.forEach((release) => release());
  }, [cache, sourceIds]);

  const { documents, error } = useQueries({
    queries: (sources ?? []).map((source) => ({
      queryKey: getResultKey(source),
      queryFn: skipToken as unknown as () => LiveResult,
    })),
    combine: combineResults,
  });
  return {
    data: sources ? (documents as T[] | undefined) : undefined,
    error: error ?? null,
    retry: () => cache.retryFailedListeners(),
  };
}

/** The concatenated results of `specs`. The array keeps its identity until a document changes. */
export function useLiveQueries<C extends CollectionName>(
  specs: readonly QuerySpec<C>[] | null,
  options: QueryOptions<C> = {},
): Loadable<DocumentOf<C>[]> {
  return useLiveSources(
    specs && specs.map((spec, index) => createQuerySource(spec, options, index)),
  );
}

export function useLiveQuery<C extends CollectionName>(
  spec: QuerySpec<C> | null,
  options?: QueryOptions<C>,
): Loadable<DocumentOf<C>[]> {
  return useLiveQueries(spec && [spec], options);
}

/** The whole result of `spec`. Once it is cached, only the documents that change are read. */
export function useIncrementalQuery<C extends IncrementalCollection>(
  spec: QuerySpec<C>,
  options: LiveOptions,
): Loadable<DocumentOf<C>[]> {
  const subscribe: LiveSource['subscribe'] = (observer, cachedDocuments) =>
    subscribeToChanges(
      spec as QuerySpec<IncrementalCollection>,
      cachedDocuments as IncrementalDocument[],
      observer,
    );
  return useLiveSources([{ ...createQuerySource(spec, options, 0), subscribe }]);
}

/** Omits the ids that do not exist. */
export function useLiveDocuments<C extends CollectionName>(
  collection: C,
  ids: readonly string[] | null | undefined,
  options: LiveOptions = {},
): Loadable<DocumentOf<C>[]> {
  return useLiveSources(
    ids ? removeDuplicates(ids).map((id) => createDocumentSource(collection, id, options)) : null,
  );
}

/** `data` is null when the document does not exist, or when there is no `id`. */
export function useLiveDocument<C extends CollectionName>(
  collection: C,
  id: string | null | undefined,
  options?: LiveOptions,
): Loadable<DocumentOf<C> | null> {
  const documents = useLiveDocuments(collection, id ? [id] : [], options);
  return mapLoadable(documents, ([document]) => document ?? null);
}
