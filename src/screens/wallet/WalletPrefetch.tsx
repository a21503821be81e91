import { useEffect } from 'react';

import { useDevice } from '@/contexts/DeviceContext';
import { useMember } from '@/contexts/MemberContext';
import { useIsConnected } from '@/hooks/useIsConnected';

import { useCredentials } from './useCredentials';

/** Keeps every credential's files on the phone, whether or not the student has opened them. */
export function WalletPrefetch(): null {
  const { media } = useDevice();
  const isConnected = useIsConnected();
  const credentials = useCredentials(useMember().user.id).data;

  useEffect(() => {
    if (credentials) void media.keepOffline(credentials.flatMap(({ filePaths }) => filePaths));
  }, [media, credentials, isConnected]);

  return null;
}
