import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RefusalError } from '@domain/refusals/refusal';

import type { Loadable } from '@/hooks/loadable';
import { useIsConnected } from '@/hooks/useIsConnected';
import { getErrorText } from '@/services/errors';

import { EmptyState } from './EmptyState';
import { useContentStyle } from './ScreenFrame';
import { Skeleton } from './Skeleton';

interface LoadedProps<T> {
  loadable: Loadable<T>;
  skeleton?: ReactElement;
  /** Adds the screen's gutter around the fallback states, inside `<Screen scroll={false}>`. */
  padded?: boolean;
  children: (data: T) => ReactNode;
}

function getLoadErrorText(error: unknown): string {
  const isDenied = error instanceof RefusalError && error.reason === 'permission_denied';
  return isDenied ? 'You may no longer have access to it.' : getErrorText(error);
}

function Fallback({ loadable, skeleton }: Omit<LoadedProps<unknown>, 'children'>): ReactElement {
  const isConnected = useIsConnected();
  if (!isConnected) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title="You’re offline"
        message="This will load as soon as you reconnect."
      />
    );
  }
  if (!loadable.error) return skeleton ?? <Skeleton />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title="This didn’t load"
      message={getLoadErrorText(loadable.error)}
      action={{ label: 'Try again', icon: 'refresh', onPress: loadable.retry }}
    />
  );
}

/** Renders `children` with the data, or else the loading, offline or error state. */
export function Loaded<T>({ loadable, skeleton, padded, children }: LoadedProps<T>): ReactElement {
  const contentStyle = useContentStyle();
  if (loadable.data !== undefined) return <>{children(loadable.data)}</>;
  return (
    <View style={padded && contentStyle}>
      <Fallback loadable={loadable} skeleton={skeleton} />
    </View>
  );
}

export function NotFound({ noun }: { noun: string }): ReactElement {
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={`This ${noun} isn’t here`}
      message="It may have been removed, or the link may be out of date."
    />
  );
}
