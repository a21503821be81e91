import { revokeInvitesCallable } from '@domain/callables/members';
import { getInviteeName, INVITE_VALIDITY_DAYS } from '@domain/members/invites';
import type { Invite } from '@domain/schemas/members';
import { formatCount } from '@domain/text';

import { useConfirm } from '@/components/ConfirmProvider';
import { useShowToast } from '@/components/ToastProvider';
import { type Action, useAction } from '@/hooks/useAction';
import { callFunction } from '@/services/functions';
import { renewInvites } from '@/services/members';

interface InviteActions {
  revoke: Action<[invite: Invite]>;
  renewAll: Action<[invites: Invite[]]>;
}

export function useInviteActions(): InviteActions {
  const confirm = useConfirm();
  const showToast = useShowToast();
  const revoke = useAction(async (invite: Invite) => {
    const isConfirmed = await confirm({
      title: 'Revoke this invite?',
      message: `The code for ${getInviteeName(invite)} stops working. You can invite them again.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(revokeInvitesCallable, { codes: [invite.id] });
    showToast({ message: 'Invite revoked' });
  });
  const renewAll = useAction(async (invites: Invite[]) => {
    await renewInvites(invites.map(({ id }) => id));
    const countText = formatCount(invites.length, 'invite');
    showToast({ message: `${countText} renewed for ${INVITE_VALIDITY_DAYS} days` });
  });
  return { revoke, renewAll };
}
