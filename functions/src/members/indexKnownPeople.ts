import { type KnownPerson, listKnownPeople, PersonIndex } from '@domain/members/inviteeMatching';

import type { Reader } from '../core/database';

/** The program's members and pending invitees. */
export async function indexKnownPeople(
  reader: Reader,
  programId: string,
): Promise<PersonIndex<KnownPerson>> {
  const where = [['programId', '==', programId]] as const;
  const [users, invites] = await Promise.all([
    reader.list({ collection: 'users', where }),
    reader.list({ collection: 'invites', where }),
  ]);
  return new PersonIndex(listKnownPeople(users, invites));
}
