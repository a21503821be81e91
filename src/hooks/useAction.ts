import { QueryClientContext } from '@tanstack/react-query';
import { useContext, useRef, useState } from 'react';

import { useDevice } from '@/contexts/DeviceContext';
import { getErrorText, NetworkError } from '@/services/errors';

import { invalidateCallableResults } from './useCallableQuery';

export interface Action<Arguments extends unknown[]> {
  /** Resolves to whether it succeeded, and never rejects. Ignored while a run is in progress. */
  run: (...args: Arguments) => Promise<boolean>;
  isPending: boolean;
  errorText: string | null;
}

/** State for a button's async work. Pass `worksOffline` for work that only uses the sync queue. */
export function useAction<Arguments extends unknown[]>(
  operation: (...args: Arguments) => Promise<unknown>,
  { worksOffline = false } = {},
): Action<Arguments> {
  const { network } = useDevice();
  // Undefined before sign-in.
  const queryClient = useContext(QueryClientContext);
  const isRunningRef = useRef(false);
  const [state, setState] = useState({ isPending: false, errorText: null as string | null });

  async function runAction(...args: Arguments): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setState({ isPending: true, errorText: null });
    // Both before and after, because `operation` may navigate to a screen before it has finished.
    if (queryClient) invalidateCallableResults(queryClient);
    try {
      if (!worksOffline && !network.isConnected()) throw new NetworkError('isConnected is false');
      await operation(...args);
      setState({ isPending: false, errorText: null });
      return true;
    } catch (error) {
      setState({ isPending: false, errorText: getErrorText(error) });
      return false;
    } finally {
      isRunningRef.current = false;
      if (queryClient) invalidateCallableResults(queryClient);
    }
  }

  return { run: runAction, ...state };
}
