import { useMemo } from 'react';

import { sortBy } from '@domain/data/lists';
import type { User } from '@domain/schemas/members';

import type { Loadable } from '@/hooks/loadable';

/** Sorts when the members change, and not again for each check-in that arrives. */
export function useMembersByName(members: Loadable<User[]>): Loadable<User[]> {
  const data = useMemo(
    () => members.data && sortBy(members.data, ({ name }) => name),
    [members.data],
  );
  return { ...members, data };
}
