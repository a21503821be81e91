import { useEffect, useState } from 'react';

import { useDevice } from '@/contexts/DeviceContext';
import { clearLocalMedia } from '@/offline/attachments';
import { loadCachedAccount, saveCachedAccount } from '@/offline/cachedAccount';
import { cancelNotifications } from '@/offline/notificationSchedule';
import { clearResults } from '@/offline/storedResults';
import { type Account, subscribeToAccount } from '@/services/auth';

/**
 * Undefined while unknown. Starts from the cached account, because Firebase can take 60 s to
 * restore the user on a network that does not respond.
 */
export function useAccount(): Account | null | undefined {
  const device = useDevice();
  const [account, setAccount] = useState<Account | null>();

  useEffect(() => {
    void loadCachedAccount().then((cached) => {
      if (cached) setAccount((current) => (current === undefined ? cached : current));
    });
    return subscribeToAccount((current) => {
      setAccount(current);
      void saveCachedAccount(current);
    });
  }, []);

  // Runs after the session has unmounted, so that no listener stores a result afterward.
  useEffect(() => {
    if (account !== null) return;
    void clearResults();
    void clearLocalMedia(device.media);
    void device.fileSharer.clearFiles();
    void cancelNotifications(device);
  }, [account, device]);

  return account;
}
