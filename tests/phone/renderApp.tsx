import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeDeviceServices } from '@dev/fakes/fakeDeviceServices';
import { type Settings, SettingsStore } from '@dev/settings';

import { App } from '@/App';
import { createDeviceServices, type DeviceServices } from '@/device/deviceServices';
// Loaded here, so that the time to transform every screen does not count toward a test's timeout.
import '@/navigation/SignedInApp';

import type { InMemoryDatabase } from '../support/InMemoryDatabase';
import { backend } from './backend';

interface RenderOptions {
  database: InMemoryDatabase;
  /** Null starts signed out. */
  user: { id: string; email: string } | null;
  /** A route's URL, such as `check-ins/abc`. Defaults to Home. */
  path?: string;
  /** The time on both the phone and the server. */
  now?: number;
  settings?: Partial<Settings>;
  device?: Partial<DeviceServices>;
}

/** Renders the whole phone app over an in-memory backend. */
export async function renderApp({ database, user, path = '', now, ...options }: RenderOptions) {
  const settings = new SettingsStore({
    location: 'located',
    notifications: 'granted',
    clockOffsetMs: now === undefined ? 0 : now - Date.now(),
    ...options.settings,
  });
  const device = {
    ...createFakeDeviceServices(settings, createDeviceServices('phone')),
    ...options.device,
  };
  Object.assign(backend, {
    database,
    account: user && { id: user.id, email: user.email },
    getNow: device.clock.now,
    isReachable: device.network.isConnected,
  });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`wardmark://${path}`);

  const { unmount } = render(<App firebaseConfig={{ options: {} }} device={device} />);
  await act(async () => undefined);
  const updateSettings = (changes: Partial<Settings>) => act(async () => settings.update(changes));
  return {
    device,
    unmount,
    updateSettings,
    setClock: (instant: number) => updateSettings({ clockOffsetMs: instant - Date.now() }),
  };
}
