import { Linking } from 'react-native';

import { type Clock, systemClock } from './Clock';
import { createFilePicker } from './createFilePicker';
import { createFileSharer } from './createFileSharer';
import { createMediaStore } from './createMediaStore';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createNotificationScheduler } from './createNotificationScheduler';
import { expoLocationProvider } from './expoLocationProvider';
import type { FilePicker } from './FilePicker';
import type { FileSharer } from './FileSharer';
import type { LocationProvider } from './LocationProvider';
import type { MediaStore } from './MediaStore';
import type { NetworkMonitor } from './NetworkMonitor';
import type { NotificationScheduler } from './NotificationScheduler';

/** The website serves educators only, and stores no records in the browser. */
type Surface = 'phone' | 'website';

export interface DeviceServices {
  surface: Surface;
  clock: Clock;
  network: NetworkMonitor;
  location: LocationProvider;
  notifications: NotificationScheduler;
  media: MediaStore;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  /** Opens the app's page in the phone's Settings. */
  openSettings: () => Promise<void>;
}

export function createDeviceServices(surface: Surface): DeviceServices {
  return {
    surface,
    clock: systemClock,
    network: createNetworkMonitor(),
    location: expoLocationProvider,
    notifications: createNotificationScheduler(),
    media: createMediaStore(),
    filePicker: createFilePicker(),
    fileSharer: createFileSharer(),
    openSettings: () => Linking.openSettings(),
  };
}
