import { useMemo } from 'react';

import { getRecentStartDate } from '@domain/attendance/months';
import { indexById, removeDuplicates } from '@domain/data/lists';
import type { User } from '@domain/schemas/members';

import { useMember } from '@/contexts/MemberContext';
import { buildCohortMembersQuery, buildProgramQuery } from '@/services/queries';

import { combineLoadables, type Loadable, mapLoadable } from './loadable';
import { useLiveDocuments, useLiveQueries, useLiveQuery } from './useLiveData';
import { useToday } from './useNow';
import { useRecentRotations } from './useRecentRotations';

/** What a screen needs beyond the recent cohorts. */
interface MemberScope {
  dates?: readonly string[];
  cohortIds?: readonly string[];
  studentIds?: readonly string[];
}

/**
 * The cohorts that had not ended before last month and before all of `dates`.
 * For an evaluator, the cohorts of their rotations that had not.
 */
export function useRecentCohortIds(dates: readonly string[]): Loadable<string[]> {
  const { user } = useMember();
  const isCoordinator = user.role === 'coordinator';
  const where = [['endDate', '>=', getRecentStartDate(useToday(), dates)]] as const;
  const cohorts = useLiveQuery(
    isCoordinator ? buildProgramQuery(user, 'cohorts', { where }) : null,
  );
  const rotations = useRecentRotations(isCoordinator ? undefined : dates);
  return isCoordinator
    ? mapLoadable(cohorts, (items) => items.map(({ id }) => id))
    : mapLoadable(rotations, (items) => removeDuplicates(items.map(({ cohortId }) => cohortId)));
}

/** An educator's students, without those of past terms unless `scope` names them. */
export function useRecentMembers(scope: MemberScope): Loadable<User[]> {
  const { dates = [], cohortIds = [], studentIds = [] } = scope;
  const { user } = useMember();
  const recentCohortIds = useRecentCohortIds(dates);
  const allCohortIds = recentCohortIds.data && [...recentCohortIds.data, ...cohortIds];
  const listed = useLiveQueries(
    allCohortIds
      ? removeDuplicates(allCohortIds).map((id) => buildCohortMembersQuery(user, id))
      : null,
  );
  const listedIds = new Set(listed.data?.map(({ id }) => id));
  const others = useLiveDocuments(
    'users',
    listed.data && studentIds.filter((id) => !listedIds.has(id)),
  );
  // A student who moves can be in the results of two listeners for a moment.
  const data = useMemo(
    () => listed.data && others.data && [...indexById([...listed.data, ...others.data]).values()],
    [listed.data, others.data],
  );
  return { ...combineLoadables({ recentCohortIds, listed, others }), data };
}
