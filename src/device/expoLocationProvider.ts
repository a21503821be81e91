import * as Location from 'expo-location';

import { enforceTimeout } from '@/services/errors';

import type { LocationPermission, LocationProvider, LocationResult } from './LocationProvider';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 60_000;

async function convertPermission(
  response: Location.LocationPermissionResponse,
): Promise<LocationPermission> {
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!response.granted) return 'denied';
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

async function requestPermission(): Promise<LocationPermission> {
  return convertPermission(await Location.requestForegroundPermissionsAsync());
}

async function readPosition(): Promise<LocationResult> {
  const { coords, timestamp, mocked } = await enforceTimeout(
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest }),
    POSITION_TIMEOUT_MS,
  );
  if (Date.now() - timestamp > MAX_POSITION_AGE_MS) return { status: 'timeout' };
  const accuracyM = coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null;
  return {
    status: 'located',
    position: { lat: coords.latitude, lng: coords.longitude, accuracyM, mocked: mocked === true },
  };
}

export const expoLocationProvider: LocationProvider = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission,
  async getPosition() {
    const permission = await requestPermission().catch(() => 'denied' as const);
    if (permission === 'undetermined') return { status: 'denied' };
    if (permission !== 'granted') return { status: permission };
    return readPosition().catch(() => ({ status: 'timeout' }));
  },
  async geocodeAddress(address) {
    const [match] = await Location.geocodeAsync(address);
    return match ? { lat: match.latitude, lng: match.longitude } : null;
  },
};
