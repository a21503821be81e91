import type { CollectionName } from '@domain/data/collections';
import { type Filter, MAX_IN_VALUES, type QuerySpec, splitIntoChunks } from '@domain/data/query';
import type { User } from '@domain/schemas/members';

/* Rules are not filters: a query must carry the filter that proves the caller's access. */

type ProgramCollection = Exclude<CollectionName, 'rateLimits'>;

type StudentCollection =
  | 'activities'
  | 'attempts'
  | 'checkins'
  | 'corrections'
  | 'credentials'
  | 'evaluations'
  | 'excusedAbsences'
  | 'monthlySummaries'
  | 'sbar'
  | 'studentSkills';

type QueryOptions<C extends CollectionName> = Partial<
  Pick<QuerySpec<C>, 'where' | 'orderBy' | 'limit'>
>;

/** Setup documents for any member; any other collection for a coordinator. */
export function buildProgramQuery<C extends ProgramCollection>(
  user: User,
  collection: C,
  { where = [], ...options }: QueryOptions<C> = {},
): QuerySpec<C> {
  const programFilter = ['programId', '==', user.programId] as unknown as Filter<C>;
  return { collection, where: [programFilter, ...where], ...options };
}

/** One student's records. Educators reading `activities` or `sbar` must also filter by status. */
export function buildStudentQuery<C extends StudentCollection>(
  user: User,
  collection: C,
  studentId: string,
  { where = [], ...options }: QueryOptions<C> = {},
): QuerySpec<C> {
  const studentFilter = ['studentId', '==', studentId] as unknown as Filter<C>;
  return buildProgramQuery(user, collection, { where: [studentFilter, ...where], ...options });
}

/** The records of `studentIds`, in queries of 30 students. `where` cannot add an `in` filter. */
export function buildStudentListQueries<C extends StudentCollection>(
  user: User,
  collection: C,
  studentIds: readonly string[],
  { where = [], ...options }: QueryOptions<C> = {},
): QuerySpec<C>[] {
  return splitIntoChunks([...studentIds].sort(), MAX_IN_VALUES).map((chunk) => {
    const studentFilter = ['studentId', 'in', chunk] as unknown as Filter<C>;
    return buildProgramQuery(user, collection, { where: [studentFilter, ...where], ...options });
  });
}

/** The records of an evaluator's students, or of a coordinator's whole program. */
export function buildEducatorQueries<C extends StudentCollection>(
  user: User,
  collection: C,
  options: QueryOptions<C> = {},
): QuerySpec<C>[] {
  return user.role === 'coordinator'
    ? [buildProgramQuery(user, collection, options)]
    : buildStudentListQueries(user, collection, user.studentIds, options);
}

export function buildRotationsQuery(
  user: User,
  where: readonly Filter<'rotations'>[] = [],
): QuerySpec<'rotations'> {
  if (user.role === 'coordinator') return buildProgramQuery(user, 'rotations', { where });
  const field = user.role === 'student' ? 'studentIds' : 'evaluatorIds';
  return buildProgramQuery(user, 'rotations', {
    where: [[field, 'array-contains', user.id], ...where],
  });
}

/** The members who share a rotation with `user`. */
export function buildContactsQuery(user: User): QuerySpec<'users'> {
  const field = user.role === 'student' ? 'studentIds' : 'evaluatorIds';
  return buildProgramQuery(user, 'users', { where: [[field, 'array-contains', user.id]] });
}

/** A student's evaluators, an evaluator's students, or a coordinator's whole program. */
export function buildMembersQuery(user: User): QuerySpec<'users'> {
  return user.role === 'coordinator' ? buildProgramQuery(user, 'users') : buildContactsQuery(user);
}

/** The educator's students who are now in the cohort. */
export function buildCohortMembersQuery(user: User, cohortId: string): QuerySpec<'users'> {
  const query = buildMembersQuery(user);
  return { ...query, where: [...query.where, ['cohortId', '==', cohortId]] };
}
