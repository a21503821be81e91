import { ALL_ROLES } from '@domain/schemas/members';

import { ThreadScreen } from '@/screens/chat/ThreadScreen';
import { ThreadsScreen } from '@/screens/chat/ThreadsScreen';

import type { RouteTable } from '../routeTable';

export type ChatParams = {
  Threads: { userId?: string } | undefined;
  Thread: { userId: string };
};

export const CHAT_ROUTES: RouteTable<ChatParams> = {
  Threads: {
    path: 'threads',
    title: 'Chat',
    roles: ['student', 'coordinator'],
    component: ThreadsScreen,
  },
  Thread: { path: 'threads/:userId', title: 'Chat', roles: ALL_ROLES, component: ThreadScreen },
};
