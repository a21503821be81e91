import { getRecentStartDate } from '@domain/attendance/months';
import type { Rotation } from '@domain/schemas/rotations';

import { useMember } from '@/contexts/MemberContext';
import { buildRotationsQuery } from '@/services/queries';

import type { Loadable } from './loadable';
import { useLiveQuery } from './useLiveData';
import { useToday } from './useNow';

/**
 * The user's rotations, without those that ended before last month and before all of `dates`.
 * Undefined `dates` waits.
 */
export function useRecentRotations(dates: readonly string[] | undefined): Loadable<Rotation[]> {
  const { user } = useMember();
  const startDate = getRecentStartDate(useToday(), dates);
  return useLiveQuery(dates ? buildRotationsQuery(user, [['endDate', '>=', startDate]]) : null);
}
