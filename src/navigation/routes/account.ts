import { ALL_ROLES } from '@domain/schemas/members';

import { ThreadScreen } from '@/screens/chat/ThreadScreen';
import { ThreadsScreen } from '@/screens/chat/ThreadsScreen';

import type { RouteTable } from '../routeTable';

export type AccountParams = {
  Threads: { userId?: string } | undefined;
  Thread: { userId: string };
};

export const ACCOUNT_ROUTES: RouteTable<AccountParams> = {
  Threads: {
    path: 'threads',
    title: 'Chat',
    roles: ['student', 'coordinator'],
    component: ThreadsScreen,
  },
  Thread: { path: 'threads/:userId', title: 'Chat', roles: ALL_ROLES, component: ThreadScreen },
};
