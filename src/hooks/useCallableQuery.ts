import { type QueryClient, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import type { CallableDefinition } from '@domain/callables/definition';

import { callFunction } from '@/services/functions';

import type { Loadable } from './loadable';
import { useIsConnected } from './useIsConnected';

const ROOT_KEY = 'callable';

interface CallableResult<T> extends Loadable<T> {
  refetchIfStale: () => void;
}

/** Marks every result stale. Each is read again only when its screen next asks for it. */
export function invalidateCallableResults(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [ROOT_KEY], refetchType: 'none' });
}

/**
 * Reads through a callable on mount and on reconnect, unless the cached result is newer than
 * `maxAgeMs` and than the user's last action. `retry` always reads again. Null `input` waits.
 */
export function useCallableQuery<Request extends z.ZodType, Response extends z.ZodType>(
  definition: CallableDefinition<Request, Response>,
  input: z.input<Request> | null,
  maxAgeMs = 0,
): CallableResult<z.output<Response>> {
  const queryCache = useQueryClient().getQueryCache();
  const queryKey = [ROOT_KEY, definition.name, input];
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: input === null ? skipToken : () => callFunction(definition, input),
    enabled: useIsConnected(),
    staleTime: maxAgeMs,
    refetchOnWindowFocus: false,
  });

  // The hook's own `isStale` follows a timer, which a phone suspends in the background.
  function refetchIfStale(): void {
    if (queryCache.find({ queryKey })?.isStaleByTime(maxAgeMs)) void refetch();
  }

  return { data, error, retry: () => void refetch(), refetchIfStale };
}
