import type { User } from '../schemas/members';
import { filterBySearch } from '../text';

export const MEMBER_STATUS_LABELS: Record<User['status'], string> = {
  active: 'Active',
  deactivated: 'Deactivated',
  deleted: 'Account deleted',
};

/** An omitted field matches everyone. */
export interface PeopleFilter {
  searchText: string;
  role?: string;
  cohortId?: string;
  status?: string;
}

export function filterPeople(users: readonly User[], filter: PeopleFilter): User[] {
  const { searchText, role, cohortId, status } = filter;
  const matches = users.filter(
    (user) =>
      (!role || user.role === role) &&
      (!cohortId || user.cohortId === cohortId) &&
      (!status || user.status === status),
  );
  return filterBySearch(matches, searchText, ({ name, email }) => `${name} ${email}`);
}
