import { listContactIds } from '@domain/chat/threads';
import type { User } from '@domain/schemas/members';

import { useMember } from '@/contexts/MemberContext';
import { type Loadable, mapLoadable } from '@/hooks/loadable';
import { useRotationMembers } from '@/hooks/useProgramData';

/** Shown for someone who no longer shares a rotation, and whose profile is therefore private. */
export const FORMER_CONTACT_NAME = 'Former contact';

export interface Contact extends User {
  canReceiveMessages: boolean;
}

export function useContacts(): Loadable<Contact[]> {
  const contactIds = new Set(listContactIds(useMember().user));
  return mapLoadable(useRotationMembers(), (members) =>
    members.map((member) => ({
      ...member,
      canReceiveMessages: member.status === 'active' && contactIds.has(member.id),
    })),
  );
}
