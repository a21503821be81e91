import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

const BRAND_COLOR = '#4F46E5';

/** expo-notifications adds the entitlement for remote push. The app has only local notifications. */
const withoutPushEntitlement: ConfigPlugin = (appConfig) =>
  withEntitlementsPlist(appConfig, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });

const config: ExpoConfig = {
  name: 'Wardmark',
  slug: 'wardmark',
  scheme: 'wardmark',
  version: '1.1.0',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.wardmark', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.wardmark',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Without this, Android can deliver a check-in reminder after the shift has started.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // WRITE_EXTERNAL_STORAGE stays: on Android 9 and earlier, the camera does not open without it.
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Wardmark reads your location when you check in or out, to confirm you are at the site.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Wardmark uses the camera to photograph credentials and skill evidence.',
        photosPermission: 'Wardmark opens your photos so you can attach one to a record or chat.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    '@react-native-community/datetimepicker',
  ],
};

export default withoutPushEntitlement(config);
