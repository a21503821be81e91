import './src/device/intlPolyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from './src/App';
import { createDeviceServices } from './src/device/deviceServices';

function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is not set. Add it to .env and build again.`);
  return value;
}

// Expo inlines a variable only where its full name follows `process.env`.
const options = {
  apiKey: requireVariable('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
  projectId: requireVariable(
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  ),
  appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
};
const device = createDeviceServices(Platform.OS === 'web' ? 'website' : 'phone');

registerRootComponent(() => createElement(App, { firebaseConfig: { options }, device }));
