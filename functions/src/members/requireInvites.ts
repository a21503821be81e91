import { RefusalError } from '@domain/refusals/refusal';
import type { Invite, User } from '@domain/schemas/members';

import type { Reader } from '../core/database';

/** Refuses a missing invite and one of another program alike. */
export async function requireInvites(
  reader: Reader,
  caller: User,
  codes: readonly string[],
): Promise<Invite[]> {
  const invites = await reader.getAll('invites', codes);
  const ownInvites = invites.filter((invite) => invite.programId === caller.programId);
  if (ownInvites.length < new Set(codes).size) {
    throw new RefusalError('not_found', "An invite code is not in the caller's program");
  }
  return ownInvites;
}
