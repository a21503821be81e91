import * as Location from 'expo-location';

import { enforceTimeout } from '@/services/errors';

import type { LocationPermission, LocationProvider, LocationResult } from './LocationProvider';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 60_000;

const POSITION_OPTIONS = {
  // About 10 m. At `Highest`, iOS keeps refining a position that is already good enough.
  accuracy: Location.Accuracy.High,
  // Only a browser reads this. Without it, a browser returns its first position forever.
  maximumAge: 0,
};

async function convertPermission(
  response: Location.LocationPermissionResponse,
): Promise<LocationPermission> {
  // With services off, iOS reports the permission as denied, so this check comes first.
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!response.granted) return 'denied';
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

/** On Android a request can pause the app, so it is made only when it can show a prompt. */
async function requestPermission(): Promise<LocationPermission> {
  const current = await Location.getForegroundPermissionsAsync();
  const canPrompt = !current.granted && current.canAskAgain;
  return convertPermission(
    canPrompt ? await Location.requestForegroundPermissionsAsync() : current,
  );
}

async function readPosition(): Promise<LocationResult> {
  const { coords, timestamp, mocked } = await enforceTimeout(
    Location.getCurrentPositionAsync(POSITION_OPTIONS),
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
