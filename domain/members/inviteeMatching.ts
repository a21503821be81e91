import { indexById } from '../data/lists';
import type { Invite, User } from '../schemas/members';
import { normalizeForSearch } from '../text';

export interface Invitee {
  name: string | null;
  email: string | null;
}

/** A member, or a pending invite. */
export interface KnownPerson extends Invitee {
  /** Null for a member. */
  invite: Invite | null;
}

/** Ignores case, accents, punctuation and word order: "Peña, Inés" equals "ines pena". */
function getNameKey(name: string | null): string {
  const words = normalizeForSearch(name ?? '').split(/[\s,.'’-]+/);
  return words.filter(Boolean).sort().join(' ');
}

/** A used invite stays in the list, because its member may have signed up with another email. */
export function listKnownPeople(users: readonly User[], invites: readonly Invite[]): KnownPerson[] {
  const members = users.filter((user) => user.status !== 'deleted');
  const membersById = indexById(members);
  const redeemedInvites = invites.filter(({ usedBy }) => usedBy && membersById.has(usedBy));
  return [
    ...[...members, ...redeemedInvites].map(({ name, email }) => ({ name, email, invite: null })),
    ...invites
      .filter((invite) => invite.status === 'pending')
      .map((invite) => ({ name: invite.name, email: invite.email, invite })),
  ];
}

/** Finds people by email, or else by name. Two different emails are always two people. */
export class PersonIndex<T extends Invitee> {
  private readonly peopleByEmail = new Map<string, T>();
  private readonly peopleByName = new Map<string, T[]>();
  private readonly peopleWithEmail = new Set<T>();

  constructor(people: readonly T[] = []) {
    for (const person of people) this.add(person);
  }

  add(person: T): void {
    const nameKey = getNameKey(person.name);
    this.peopleByName.set(nameKey, [...(this.peopleByName.get(nameKey) ?? []), person]);
    this.indexEmail(person.email, person);
  }

  /** A person without an email takes the first email that matches their name. */
  match({ name, email }: Invitee): T | undefined {
    const emailMatch = email ? this.peopleByEmail.get(email) : undefined;
    const nameKey = getNameKey(name);
    if (emailMatch || nameKey === '') return emailMatch;
    const sameNamePeople = this.peopleByName.get(nameKey) ?? [];
    if (!email) return sameNamePeople[0];
    const nameMatch = sameNamePeople.find((person) => !this.peopleWithEmail.has(person));
    if (nameMatch) this.indexEmail(email, nameMatch);
    return nameMatch;
  }

  private indexEmail(email: string | null, person: T): void {
    if (!email) return;
    this.peopleWithEmail.add(person);
    const key = email.toLowerCase();
    if (!this.peopleByEmail.has(key)) this.peopleByEmail.set(key, person);
  }
}
