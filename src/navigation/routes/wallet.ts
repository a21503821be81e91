import { RemindersScreen } from '@/screens/reminders/RemindersScreen';
import { CredentialGridScreen } from '@/screens/wallet/CredentialGridScreen';

import type { RouteTable } from '../routeTable';

export type WalletParams = {
  Reminders: undefined;
  CredentialGrid: undefined;
};

export const WALLET_ROUTES: RouteTable<WalletParams> = {
  Reminders: {
    path: 'reminders',
    title: 'Reminders',
    roles: ['student'],
    component: RemindersScreen,
  },
  CredentialGrid: {
    path: 'credentials',
    title: 'Credentials',
    roles: ['coordinator'],
    component: CredentialGridScreen,
  },
};
