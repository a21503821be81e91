import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';

import { AuthLayout } from '../auth/AuthLayout';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  function restartApp(): void {
    // In a browser, a reset would reopen the URL that failed, and reuse a failed script download.
    if (Platform.OS === 'web') window.location.assign('/');
    else resetErrorBoundary();
  }
  return (
    <AuthLayout
      title="Something went wrong"
      description="Your check-ins and saved forms are safe. Restart Wardmark to carry on."
    >
      <Button label="Restart" icon="refresh" onPress={restartApp} />
    </AuthLayout>
  );
}
