import type { NetworkMonitor } from '@/device/NetworkMonitor';

import type { SettingsStore } from '../settings';

export function createFakeNetworkMonitor(
  settings: SettingsStore,
  real: NetworkMonitor,
): NetworkMonitor {
  const isConnected = (): boolean => !settings.get().isOffline && real.isConnected();
  return {
    isConnected,
    subscribe(listener) {
      let wasConnected = isConnected();
      function notifyOnChange(): void {
        if (isConnected() === wasConnected) return;
        wasConnected = !wasConnected;
        listener();
      }
      const unsubscribeFunctions = [
        real.subscribe(notifyOnChange),
        settings.subscribe(notifyOnChange),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
