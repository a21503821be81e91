import { renewInvitesCallable, revokeInvitesCallable } from '@domain/callables/members';
import { getInviteExpiry } from '@domain/members/invites';
import { RefusalError } from '@domain/refusals/refusal';
import type { Invite } from '@domain/schemas/members';

import { requireProgramDocuments } from '../core/authorization';
import { defineHandler, type MemberContext } from '../core/handler';

/** Also admits invites that already have `fields.status`, so that a repeat succeeds. */
function updatePendingInvites(
  { database, caller }: MemberContext,
  codes: string[],
  fields: Partial<Invite>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const invites = await requireProgramDocuments(transaction, caller, 'invites', codes);
    const nonPending = invites.find(
      ({ status }) => status !== 'pending' && status !== fields.status,
    );
    if (nonPending) {
      throw new RefusalError(
        'invite_not_pending',
        `status must be pending, is ${nonPending.status}`,
      );
    }
    invites.forEach(({ id }) => transaction.update('invites', id, fields));
  });
}

/** A renewed invite keeps its code and its rotations. */
export const renewInvitesHandler = defineHandler(
  renewInvitesCallable,
  ['coordinator'],
  async (context, { codes }) => {
    await updatePendingInvites(context, codes, { expiresAt: getInviteExpiry(context.now) });
    return {};
  },
);

export const revokeInvitesHandler = defineHandler(
  revokeInvitesCallable,
  ['coordinator'],
  async (context, { codes }) => {
    await updatePendingInvites(context, codes, { status: 'revoked', rotationIds: [] });
    return {};
  },
);
