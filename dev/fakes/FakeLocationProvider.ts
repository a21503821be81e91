import type { LocationPermission, LocationProvider } from '@/device/LocationProvider';

import type { SettingsStore } from '../settings';

export function createFakeLocationProvider(
  settings: SettingsStore,
  real: LocationProvider,
): LocationProvider {
  async function getPermission(): Promise<LocationPermission> {
    const { location } = settings.get();
    if (location === 'real') return real.getPermission();
    return location === 'located' || location === 'timeout' ? 'granted' : location;
  }

  async function requestPermission(): Promise<LocationPermission> {
    const { location } = settings.get();
    if (location === 'real') return real.requestPermission();
    if (location === 'undetermined') settings.update({ location: 'located' });
    return getPermission();
  }

  return {
    getPermission,
    requestPermission,
    async getPosition() {
      const { location, position } = settings.get();
      if (location === 'real') return real.getPosition();
      await requestPermission();
      const isLocated = location === 'located' || location === 'undetermined';
      return isLocated ? { status: 'located', position } : { status: location };
    },
    geocodeAddress: (address) => real.geocodeAddress(address),
  };
}
