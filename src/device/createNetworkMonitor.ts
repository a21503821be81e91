import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkMonitor } from './NetworkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability probe calls a third-party host, and `isConnected` does not need it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const listeners = new Set<() => void>();
  let isConnected = true;
  NetInfo.addEventListener((state) => {
    // Null means unknown. Requests are then attempted, and fail if there is no network.
    const isNowConnected = state.isConnected !== false;
    if (isNowConnected === isConnected) return;
    isConnected = isNowConnected;
    listeners.forEach((listener) => listener());
  });
  // iOS sends no network events to a suspended app, which could otherwise stay offline.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
