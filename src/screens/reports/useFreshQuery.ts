import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { z } from 'zod';

import type { CallableDefinition } from '@domain/callables/definition';

import type { Loadable } from '@/hooks/loadable';
import { useCallableQuery } from '@/hooks/useCallableQuery';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useOnForeground } from '@/hooks/useOnForeground';

/** A callable's result, read again when its screen regains focus or the app returns to it. */
export function useFreshQuery<Request extends z.ZodType, Response extends z.ZodType>(
  definition: CallableDefinition<Request, Response>,
  input: z.input<Request> | null,
): Loadable<z.output<Response>> {
  const result = useCallableQuery(definition, input);
  const isFocused = useIsFocused();
  const isConnected = useIsConnected();
  const wasFocusedRef = useRef(isFocused);

  function refreshResult(): void {
    if (isFocused && isConnected && input !== null) result.retry();
  }

  const onFocusChange = useEffectEvent(refreshResult);
  useEffect(() => {
    if (wasFocusedRef.current !== isFocused) onFocusChange();
    wasFocusedRef.current = isFocused;
  }, [isFocused]);
  useOnForeground(refreshResult);
  return result;
}
