import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { expoLocationProvider } from './expoLocationProvider';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location/build/Location.types'),
  Accuracy: jest.requireActual('expo-location/build/Location.types').LocationAccuracy,
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  geocodeAsync: jest.fn(),
}));

const location = jest.mocked(Location);

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const APPROXIMATE =
  Platform.OS === 'ios'
    ? { ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'reduced' } }
    : { ...GRANTED, android: { accuracy: 'coarse' } };

function setPermission(current: object, afterPrompt: object = current) {
  location.getForegroundPermissionsAsync.mockResolvedValue(current as never);
  location.requestForegroundPermissionsAsync.mockResolvedValue(afterPrompt as never);
}

function setPosition(fields: { accuracy?: number | null; ageMs?: number; mocked?: boolean } = {}) {
  const { accuracy = 12, ageMs = 0, mocked } = fields;
  const coords = { latitude: 41.9, longitude: -87.6, accuracy };
  const position = { coords, timestamp: Date.now() - ageMs, mocked };
  location.getCurrentPositionAsync.mockResolvedValue(position as never);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  setPermission(GRANTED);
  setPosition();
});
afterEach(() => jest.useRealTimers());

test('reads a high-accuracy position without prompting again', async () => {
  expect(await expoLocationProvider.getPosition()).toEqual({
    status: 'located',
    position: { lat: 41.9, lng: -87.6, accuracyM: 12, mocked: false },
  });
  expect(location.getCurrentPositionAsync.mock.calls).toMatchObject([[{ accuracy: 4 }]]);
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ['an undetermined permission', UNDETERMINED],
  ['an expired one-time permission', { ...DENIED, canAskAgain: true }],
])('prompts for %s', async (_name, permission) => {
  setPermission(permission, GRANTED);
  expect(await expoLocationProvider.getPosition()).toMatchObject({ status: 'located' });
});

test('getPermission never prompts', async () => {
  setPermission(UNDETERMINED, GRANTED);
  expect(await expoLocationProvider.getPermission()).toBe('undetermined');
});

test.each([
  ['denied', DENIED, true],
  ['approximate', APPROXIMATE, true],
  ['services_off', GRANTED, false],
  ['services_off', DENIED, false],
])('reports %s without reading the position', async (status, permission, hasServices) => {
  setPermission(permission);
  location.hasServicesEnabledAsync.mockResolvedValue(hasServices);

  expect(await expoLocationProvider.getPosition()).toEqual({ status });
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test.each([null, 0, -1])('reports accuracy %s as unknown', async (accuracy) => {
  setPosition({ accuracy });
  expect(await expoLocationProvider.getPosition()).toMatchObject({ position: { accuracyM: null } });
});

test('reports a mocked position', async () => {
  setPosition({ mocked: true });
  expect(await expoLocationProvider.getPosition()).toMatchObject({ position: { mocked: true } });
});

test.each([
  [60_000, 'located'],
  [60_001, 'timeout'],
])('reports a position that is %d ms old as %s', async (ageMs, status) => {
  setPosition({ ageMs });
  expect(await expoLocationProvider.getPosition()).toMatchObject({ status });
});

test('times out after 15 s', async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const onResult = jest.fn();
  void expoLocationProvider.getPosition().then(onResult);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith({ status: 'timeout' });
});

test('reports an unavailable position as a timeout', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));
  expect(await expoLocationProvider.getPosition()).toEqual({ status: 'timeout' });
});

test('returns null for an address with no match', async () => {
  location.geocodeAsync.mockResolvedValue([]);
  expect(await expoLocationProvider.geocodeAddress('Nowhere')).toBeNull();
});
