import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { z } from 'zod';

import type { CallableDefinition } from '@domain/callables/definition';
import { MINUTE_MS } from '@domain/time/dates';

import type { Loadable } from '@/hooks/loadable';
import { useCallableQuery } from '@/hooks/useCallableQuery';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useOnForeground } from '@/hooks/useOnForeground';

/** Home is returned to often, and each of its results reads every current student. */
export const HOME_MAX_AGE_MS = 5 * MINUTE_MS;

/** A callable's result, read again if stale when its screen regains focus or the app returns. */
export function useFreshQuery<Request extends z.ZodType, Response extends z.ZodType>(
  definition: CallableDefinition<Request, Response>,
  input: z.input<Request> | null,
  maxAgeMs = 0,
): Loadable<z.output<Response>> {
  const result = useCallableQuery(definition, input, maxAgeMs);
  const isFocused = useIsFocused();
  const isConnected = useIsConnected();
  const wasFocusedRef = useRef(isFocused);

  function refreshResult(): void {
    if (isFocused && isConnected && input !== null) result.refetchIfStale();
  }

  const onFocusChange = useEffectEvent(refreshResult);
  useEffect(() => {
    if (wasFocusedRef.current !== isFocused) onFocusChange();
    wasFocusedRef.current = isFocused;
  }, [isFocused]);
  useOnForeground(refreshResult);
  return result;
}
