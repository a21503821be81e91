import { Platform } from 'react-native';

import type { DeviceServices } from '@/device/deviceServices';

import type { SettingsStore } from '../settings';
import { createFakeClock } from './FakeClock';
import { createFakeLocationProvider } from './FakeLocationProvider';
import { createFakeMediaStore } from './FakeMediaStore';
import { createFakeNetworkMonitor } from './FakeNetworkMonitor';
import { createFakeNotificationScheduler } from './FakeNotificationScheduler';

/** A browser has no Settings app, so this acts as a user who allows everything there. */
function grantPermissions(settings: SettingsStore): void {
  settings.update({ location: 'located', notifications: 'granted' });
  document.dispatchEvent(new Event('visibilitychange'));
}

export function createFakeDeviceServices(
  settings: SettingsStore,
  real: DeviceServices,
): DeviceServices {
  return {
    ...real,
    clock: createFakeClock(settings),
    network: createFakeNetworkMonitor(settings, real.network),
    location: createFakeLocationProvider(settings, real.location),
    notifications: createFakeNotificationScheduler(settings, real.notifications),
    media: createFakeMediaStore(settings),
    openSettings:
      Platform.OS === 'web' ? async () => grantPermissions(settings) : real.openSettings,
  };
}
