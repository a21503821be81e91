import { type KnownPerson, listKnownPeople, PersonIndex } from '@domain/members/inviteeMatching';

import type { Reader } from '../core/database';

/** The program's members and pending invitees. */
export async function indexKnownPeople(
  reader: Reader,
  programId: string,
): Promise<PersonIndex<KnownPerson>> {
  const where = [['programId', '==', programId]] as const;
  // In this order, an invite that is redeemed between the two reads still has its member listed.
  const invites = await reader.list({ collection: 'invites', where });
  const users = await reader.list({ collection: 'users', where });
  return new PersonIndex(listKnownPeople(users, invites));
}
