import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { type ReactElement, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createDeviceServices } from '@/device/deviceServices';
import { signInWithPassword, signOutAccount } from '@/services/auth';
import type { FirebaseConfig } from '@/services/firebase';

import type { Controls } from './controls';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from './emulators';
import { createFakeDeviceServices } from './fakes/fakeDeviceServices';
import { DEMO_PASSWORD } from './logins';
import { DeveloperPanel } from './panel/DeveloperPanel';
import { type Settings, SETTINGS_STORAGE_KEY, SettingsStore } from './settings';

const isBrowser = Platform.OS === 'web';

/** The emulators run on the machine that serves the bundle. */
const emulatorHost = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

const firebaseConfig: FirebaseConfig = {
  options: { projectId: EMULATOR_PROJECT_ID, apiKey: 'demo', appId: 'demo' },
  emulators: { host: emulatorHost ?? '127.0.0.1', ports: EMULATOR_PORTS },
};

async function loadSettings(): Promise<SettingsStore> {
  const browserDefaults = { location: 'located', notifications: 'granted' };
  const stored: Partial<Settings> = JSON.parse(
    (await AsyncStorage.getItem(SETTINGS_STORAGE_KEY)) ?? '{}',
  );
  const store = new SettingsStore({
    ...(isBrowser ? (browserDefaults as Partial<Settings>) : {}),
    ...stored,
  });
  store.subscribe(
    () => void AsyncStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(store.get())),
  );
  return store;
}

function ConfiguredApp({ store }: { store: SettingsStore }): ReactElement {
  const settings = useSyncExternalStore(store.subscribe, store.get);
  const { surface } = settings;
  const device = useMemo(() => {
    const real = createDeviceServices(surface);
    return surface === 'website' ? real : createFakeDeviceServices(store, real);
  }, [store, surface]);
  const controls = useMemo<Controls>(
    () => ({
      updateSettings: store.update,
      async signIn(email) {
        await signOutAccount();
        await signInWithPassword(email, DEMO_PASSWORD);
      },
    }),
    [store],
  );

  useEffect(() => {
    globalThis.wardmarkControls = controls;
  }, [controls]);

  return (
    <App key={surface} firebaseConfig={firebaseConfig} device={device}>
      {settings.showsHandle && <DeveloperPanel settings={settings} controls={controls} />}
    </App>
  );
}

export function DevelopmentApp(): ReactElement | null {
  const [store, setStore] = useState<SettingsStore | null>(null);
  useEffect(() => void loadSettings().then(setStore), []);
  return store && <ConfiguredApp store={store} />;
}
