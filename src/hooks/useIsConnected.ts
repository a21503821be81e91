import { useSyncExternalStore } from 'react';

import { useDevice } from '@/contexts/DeviceContext';

export function useIsConnected(): boolean {
  const { network } = useDevice();
  return useSyncExternalStore(network.subscribe, network.isConnected);
}
