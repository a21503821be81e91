import { getMonthRange } from '@domain/attendance/months';
import type { LocalCheckIn } from '@domain/checkIn/queuedTaps';
import type { CheckIn } from '@domain/schemas/checkIns';
import { getMonth } from '@domain/time/dates';

import { useMember } from '@/contexts/MemberContext';
import { type Loadable, mapLoadable } from '@/hooks/loadable';
import { useCachedFallback } from '@/hooks/useCachedFallback';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useLiveQuery } from '@/hooks/useLiveData';
import { useToday } from '@/hooks/useNow';
import { useQueuedCheckIns } from '@/hooks/useQueuedCheckIns';
import { buildCheckInRangeQuery } from '@/services/attendance';

const NO_CHECK_INS: CheckIn[] = [];

/** Offline, a student's current month uses the cached check-ins, so queued taps always show. */
export function useMonthCheckIns(studentId: string, month: string): Loadable<LocalCheckIn[]> {
  const { user } = useMember();
  const isConnected = useIsConnected();
  const isCached = getMonth(useToday()) === month && user.id === studentId;
  const isInMonth = (checkIn: CheckIn): boolean => getMonth(checkIn.date) === month;
  const live = useLiveQuery(
    buildCheckInRangeQuery(user, studentId, getMonthRange(month)),
    isCached ? { isAvailableOffline: true, resultName: 'timesheet' } : {},
  );
  const cached = useCachedFallback(live, 'checkins', isInMonth);
  const stored = isCached && !isConnected ? { ...cached, data: cached.data ?? NO_CHECK_INS } : live;
  return mapLoadable(useQueuedCheckIns(stored), (checkIns) => checkIns.filter(isInMonth));
}
