import type { User } from '../schemas/members';

type MemberFields = Pick<User, 'id' | 'programId' | 'role' | 'name' | 'email' | 'createdAt'>;

/** An active member with no cohort and no rotations. */
export function buildNewMember(fields: MemberFields): User {
  return {
    ...fields,
    status: 'active',
    cohortId: null,
    cohortMemberships: [],
    studentIds: [],
    evaluatorIds: [],
    supervisedRanges: [],
  };
}
