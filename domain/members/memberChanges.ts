import { RefusalError } from '../refusals/refusal';
import type { CohortMembership, Role, User } from '../schemas/members';

export interface MemberChange {
  status?: User['status'];
  role?: Role;
  cohortId?: string;
  /** The first day of the current cohort membership. */
  membershipStartDate?: string;
}

export function isActiveCoordinator(user: User): boolean {
  return user.role === 'coordinator' && user.status === 'active';
}

export function isLastCoordinator(users: readonly User[], userId: string): boolean {
  const coordinators = users.filter(isActiveCoordinator);
  return coordinators.length === 1 && coordinators[0]?.id === userId;
}

export function getCurrentMembership(user: User): CohortMembership | undefined {
  return user.cohortMemberships.find((membership) => membership.endDate === null);
}

/** Ends the current membership unless it is in `cohortId`, and starts one there. */
function moveMembership(user: User, cohortId: string | null, today: string): CohortMembership[] {
  if ((getCurrentMembership(user)?.cohortId ?? null) === cohortId) return user.cohortMemberships;
  const endedMemberships = user.cohortMemberships.map((membership) => ({
    ...membership,
    endDate: membership.endDate ?? today,
  }));
  if (cohortId === null) return endedMemberships;
  // Returning on the day that a membership ended resumes it, so that two never overlap.
  const resumed = endedMemberships.find(
    (membership) => membership.cohortId === cohortId && membership.endDate === today,
  );
  return [
    ...endedMemberships.filter((membership) => membership !== resumed),
    { cohortId, startDate: resumed?.startDate ?? today, endDate: null },
  ];
}

function setMembershipStart(user: User, startDate: string): User {
  const current = getCurrentMembership(user);
  if (!current) throw new RefusalError('no_current_cohort', `${user.id} has no open membership`);
  const cohortMemberships = user.cohortMemberships.map((membership) =>
    membership === current ? { ...membership, startDate } : membership,
  );
  return { ...user, cohortMemberships };
}

/** Repeating a change returns an equal user. */
export function getChangedMember(user: User, change: MemberChange, today: string): User {
  const { status = user.status, role = user.role, membershipStartDate } = change;
  if (user.status === 'deleted' && change.status !== 'deleted') {
    throw new RefusalError('member_deleted', `users/${user.id} has status deleted`);
  }
  const cohortId = role === 'student' ? (change.cohortId ?? user.cohortId) : null;
  if (role === 'student' && user.role !== 'student' && cohortId === null) {
    throw new RefusalError('cohort_required', 'cohortId is required when role becomes student');
  }
  const cohortMemberships = moveMembership(user, status === 'active' ? cohortId : null, today);
  const changed = { ...user, status, role, cohortId, cohortMemberships };
  return membershipStartDate ? setMembershipStart(changed, membershipStartDate) : changed;
}
