import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/Button';

import { AuthLayout } from '../auth/AuthLayout';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <AuthLayout
      title="Something went wrong"
      description="Your check-ins and saved forms are safe. Restart Wardmark to carry on."
    >
      <Button label="Restart" icon="refresh" onPress={resetErrorBoundary} />
    </AuthLayout>
  );
}
