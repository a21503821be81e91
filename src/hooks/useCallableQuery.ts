import { skipToken, useQuery } from '@tanstack/react-query';
import type { z } from 'zod';

import type { CallableDefinition } from '@domain/callables/definition';

import { callFunction } from '@/services/functions';

import type { Loadable } from './loadable';
import { useIsConnected } from './useIsConnected';

/** Reads through a callable on mount and on reconnect. `retry` reads again. Null `input` waits. */
export function useCallableQuery<Request extends z.ZodType, Response extends z.ZodType>(
  definition: CallableDefinition<Request, Response>,
  input: z.input<Request> | null,
): Loadable<z.output<Response>> {
  const { data, error, refetch } = useQuery({
    queryKey: ['callable', definition.name, input],
    queryFn: input === null ? skipToken : () => callFunction(definition, input),
    enabled: useIsConnected(),
    refetchOnWindowFocus: false,
  });
  return { data, error, retry: () => void refetch() };
}
