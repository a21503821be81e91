import { Linking, Platform } from 'react-native';

import type { DeviceServices } from '@/device/deviceServices';
import type { LocationBlocker } from '@/device/LocationProvider';

export const LOCATION_BLOCKER_TEXTS: Record<LocationBlocker, { title: string; message: string }> = {
  denied: {
    title: 'Location is needed to check in',
    message: 'Allow Wardmark to use your location while you use the app.',
  },
  approximate: {
    title: 'Precise location is needed to check in',
    message:
      'An approximate location can’t show that you’re at the site. Turn on precise location.',
  },
  services_off: {
    title: 'Location is turned off on this phone',
    message: 'Turn on location services in your phone’s settings to check in.',
  },
};

export function isLocationBlocker(status: string | undefined): status is LocationBlocker {
  return status !== undefined && status in LOCATION_BLOCKER_TEXTS;
}

/** iOS has no public link to the system's location switch, so it opens the app's settings. */
export function openLocationSettings(
  device: DeviceServices,
  blocker: LocationBlocker,
): Promise<void> {
  return blocker === 'services_off' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : device.openSettings();
}
