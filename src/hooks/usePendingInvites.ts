import type { Invite } from '@domain/schemas/members';

import { useMember } from '@/contexts/MemberContext';
import { buildPendingInvitesQuery } from '@/services/members';

import type { Loadable } from './loadable';
import { useLiveQuery } from './useLiveData';

/** For a coordinator. Includes the expired invites. */
export function usePendingInvites(): Loadable<Invite[]> {
  return useLiveQuery(buildPendingInvitesQuery(useMember().user));
}
