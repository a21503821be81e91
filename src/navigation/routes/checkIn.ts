import { ALL_ROLES } from '@domain/schemas/members';

import { CheckInScreen } from '@/screens/checkIn/CheckInScreen';
import { SyncScreen } from '@/screens/sync/SyncScreen';

import type { RouteTable } from '../routeTable';

export type CheckInParams = {
  CheckIn: { rotationId?: string; lectureId?: string } | undefined;
  Sync: undefined;
};

export const CHECK_IN_ROUTES: RouteTable<CheckInParams> = {
  CheckIn: { path: 'check-in', title: 'Check in', roles: ['student'], component: CheckInScreen },
  Sync: { path: 'sync', title: 'Sync', roles: ALL_ROLES, component: SyncScreen },
};
