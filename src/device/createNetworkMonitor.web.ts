import type { NetworkMonitor } from './NetworkMonitor';

/** NetInfo's web build ignores the online and offline events in Chromium. */
export function createNetworkMonitor(): NetworkMonitor {
  return {
    isConnected: () => navigator.onLine,
    subscribe(listener) {
      window.addEventListener('online', listener);
      window.addEventListener('offline', listener);
      return () => {
        window.removeEventListener('online', listener);
        window.removeEventListener('offline', listener);
      };
    },
  };
}
