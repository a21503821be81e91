import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useErrorBoundary } from 'react-error-boundary';

import { createId } from '@/device/createId';
import type { DeviceServices } from '@/device/deviceServices';
import { LiveCache } from '@/offline/LiveCache';
import { SYNC_OPERATIONS } from '@/offline/syncOperations';
import { SyncQueue } from '@/offline/SyncQueue';
import { createSyncStorage } from '@/offline/syncStorage';
import { type Account, getSignedInUserId } from '@/services/auth';
import { disconnectFirestore, reconnectFirestore } from '@/services/firestoreReads';

import { createRequiredContext } from './createRequiredContext';
import { useDevice } from './DeviceContext';

/** State that lasts from one account's sign-in to its sign-out. */
interface Session {
  account: Account;
  cache: LiveCache;
  syncQueue: SyncQueue;
}

const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
export { useSession };

async function loadSession(account: Account, device: DeviceServices): Promise<Session> {
  const cache = new LiveCache(account.id, device.surface === 'phone');
  const [syncQueue] = await Promise.all([
    SyncQueue.load({
      userId: account.id,
      storage: createSyncStorage(AsyncStorage, account.id),
      operations: SYNC_OPERATIONS,
      device,
      createId,
      getSignedInUserId,
    }),
    cache.restore(),
  ]);
  return { account, cache, syncQueue };
}

/** Syncs on launch, reconnect and foreground. Returns the function that ends the session. */
function startSession({ cache, syncQueue }: Session, { network }: DeviceServices): () => void {
  function synchronizeSession(): void {
    if (!network.isConnected()) return void disconnectFirestore();
    void reconnectFirestore();
    cache.retryFailedListeners();
    void syncQueue.flush();
  }
  synchronizeSession();
  void syncQueue.start();
  const unsubscribeFromNetwork = network.subscribe(synchronizeSession);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') synchronizeSession();
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    syncQueue.stop();
    cache.dispose();
  };
}

interface SessionProviderProps {
  account: Account;
  fallback: ReactNode;
  children: ReactNode;
}

export function SessionProvider({
  account,
  fallback,
  children,
}: SessionProviderProps): ReactElement {
  const device = useDevice();
  const { showBoundary } = useErrorBoundary();
  const [session, setSession] = useState<Session | null>(null);
  const { id, email } = account;

  useEffect(() => {
    loadSession({ id, email }, device).then(setSession, showBoundary);
  }, [id, email, device, showBoundary]);
  useEffect(() => (session ? startSession(session, device) : undefined), [session, device]);

  if (!session) return <>{fallback}</>;
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.cache.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
