import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkMonitor } from './createNetworkMonitor';

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports an isConnected of %s as %s', (isConnected, expected) => {
  const monitor = createNetworkMonitor();
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
  expect(monitor.isConnected()).toBe(expected);
});

test('reads the network state again on return from the background', () => {
  createNetworkMonitor();
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
