import 'react-native-gesture-handler/jestSetup';
import '@/device/intlPolyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { setWindow } from './window';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-notifications', () => jest.requireActual('./expoNotificationsMock'));

jest.mock('@/services/firebase', () => ({ initializeFirebase: jest.fn() }));
jest.mock('@/services/auth', () => jest.requireActual('./backend').fakeAuth);
jest.mock('@/services/functions', () => jest.requireActual('./backend').fakeFunctions);
jest.mock('@/services/firestoreReads', () => jest.requireActual('./backend').fakeFirestoreReads);
jest.mock('@/services/firestoreWrites', () => jest.requireActual('./backend').fakeFirestoreWrites);

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => AsyncStorage.clear());
// The preset's `fontScale` is 2, which selects the large-text layouts.
beforeEach(() => setWindow({ fontScale: 1 }));
