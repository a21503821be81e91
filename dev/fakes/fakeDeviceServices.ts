import type { DeviceServices } from '@/device/deviceServices';

import type { SettingsStore } from '../settings';
import { createFakeClock } from './FakeClock';
import { createFakeLocationProvider } from './FakeLocationProvider';
import { createFakeMediaStore } from './FakeMediaStore';
import { createFakeNetworkMonitor } from './FakeNetworkMonitor';
import { createFakeNotificationScheduler } from './FakeNotificationScheduler';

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
  };
}
