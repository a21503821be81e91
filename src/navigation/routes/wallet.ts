import { ALL_ROLES } from '@domain/schemas/members';

import { ReminderFormScreen } from '@/screens/reminders/ReminderFormScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';
import { CredentialFormScreen } from '@/screens/wallet/CredentialFormScreen';
import { CredentialGridScreen } from '@/screens/wallet/CredentialGridScreen';
import { CredentialScreen } from '@/screens/wallet/CredentialScreen';

import type { RouteTable } from '../routeTable';

export type WalletParams = {
  Reminders: undefined;
  ReminderForm: { reminderId?: string } | undefined;
  Credential: { studentId: string; credentialId: string };
  CredentialForm: { credentialId?: string; type?: string; mode?: 'renew' } | undefined;
  CredentialGrid: { cohortId?: string; status?: string } | undefined;
};

export const WALLET_ROUTES: RouteTable<WalletParams> = {
  Reminders: {
    path: 'reminders',
    title: 'Reminders',
    roles: ['student'],
    component: RemindersScreen,
  },
  ReminderForm: {
    path: 'reminders/edit',
    title: 'Reminder',
    roles: ['student'],
    component: ReminderFormScreen,
  },
  Credential: {
    path: 'credentials/:studentId/:credentialId',
    title: 'Credential',
    roles: ALL_ROLES,
    component: CredentialScreen,
  },
  CredentialForm: {
    path: 'wallet/edit',
    title: 'Credential',
    roles: ['student'],
    component: CredentialFormScreen,
  },
  CredentialGrid: {
    path: 'credentials',
    title: 'Credentials',
    roles: ['coordinator'],
    component: CredentialGridScreen,
  },
};
