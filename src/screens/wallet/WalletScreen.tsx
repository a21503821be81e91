import type { ReactElement } from 'react';

import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useMember } from '@/contexts/MemberContext';
import { useAppNavigation } from '@/navigation/params';

import { useCredentials } from './useCredentials';
import { WalletContents, WalletSkeleton } from './WalletContents';

export function WalletScreen(): ReactElement {
  const navigation = useAppNavigation();
  const loadable = useCredentials(useMember().user.id);
  const openForm = (type?: string): void => navigation.navigate('CredentialForm', { type });
  return (
    <Screen
      title="Clinical wallet"
      addAction={{ label: 'Add credential', onPress: () => openForm() }}
    >
      <Loaded loadable={loadable} skeleton={<WalletSkeleton />}>
        {(credentials) => <WalletContents credentials={credentials} onAdd={openForm} />}
      </Loaded>
    </Screen>
  );
}
