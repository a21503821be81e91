import { sortBy } from '@domain/data/lists';
import { getInviteeName, getInviteState, type InviteState } from '@domain/members/invites';
import type { Invite } from '@domain/schemas/members';

import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable, mapLoadable } from '@/hooks/loadable';
import { useNow } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePendingInvites } from '@/hooks/usePendingInvites';
import { buildInviteHistoryQuery } from '@/services/members';

const HISTORY_PAGE_SIZE = 100;

interface Invites {
  loadable: Loadable<Record<InviteState, Invite[]>>;
  /** Present while `state` has older invites to load. */
  loadMore?: () => void;
}

/** Every pending and expired invite, and the latest used and revoked ones. */
export function useInvites(state: InviteState): Invites {
  const { user } = useMember();
  const now = useNow();
  const options = { pageSize: HISTORY_PAGE_SIZE };
  const used = usePagedQuery(buildInviteHistoryQuery(user, 'used'), options);
  const revoked = usePagedQuery(buildInviteHistoryQuery(user, 'revoked'), options);
  const loadable = combineLoadables({ open: usePendingInvites(), used, revoked });
  const history = { used, revoked, pending: null, expired: null }[state];
  return {
    loadMore: history?.hasMore ? history.loadMore : undefined,
    loadable: mapLoadable(loadable, ({ open, ...closed }) => {
      const sorted = sortBy(open, getInviteeName);
      const listInState = (openState: InviteState): Invite[] =>
        sorted.filter((invite) => getInviteState(invite, now) === openState);
      return { ...closed, pending: listInState('pending'), expired: listInState('expired') };
    }),
  };
}
