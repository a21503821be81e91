import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from '@/components/ConfirmProvider';
import { ToastProvider } from '@/components/ToastProvider';
import { DeviceContext } from '@/contexts/DeviceContext';
import type { DeviceServices } from '@/device/deviceServices';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashScreen } from '@/screens/onboarding/CrashScreen';
import { LaunchScreen } from '@/screens/onboarding/LaunchScreen';
import { type FirebaseConfig, initializeFirebase } from '@/services/firebase';
import { FONT_FILES } from '@/theme/typography';

interface AppProps {
  firebaseConfig: FirebaseConfig;
  device: DeviceServices;
  /** Rendered above every screen. */
  children?: ReactNode;
}

export function App({ firebaseConfig, device, children }: AppProps): ReactElement {
  initializeFirebase(firebaseConfig);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  if (!areFontsLoaded && !fontError) return <LaunchScreen />;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <StatusBar style="auto" />
          <ToastProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <ConfirmProvider>
                <RootNavigator />
              </ConfirmProvider>
            </ErrorBoundary>
            {children}
          </ToastProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
