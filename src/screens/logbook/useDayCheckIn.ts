import { findDayCheckIn } from '@domain/records/defaults';
import type { CheckIn } from '@domain/schemas/checkIns';
import { addDays } from '@domain/time/dates';

import { useMember } from '@/contexts/MemberContext';
import { useCachedFallback } from '@/hooks/useCachedFallback';
import { useLiveQuery } from '@/hooks/useLiveData';
import { useNow, useToday } from '@/hooks/useNow';
import { useQueuedCheckIns } from '@/hooks/useQueuedCheckIns';
import { buildCheckInsSinceQuery } from '@/services/records';

interface DayCheckIn {
  checkIn: CheckIn | null;
  /** Today, unless the check-in's site is in a time zone that is already a day ahead. */
  latestDate: string;
}

/** Never waits for the network: `checkIn` is null until one is known. */
export function useDayCheckIn(): DayCheckIn {
  const { user } = useMember();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const live = useLiveQuery(buildCheckInsSinceQuery(user, yesterday));
  const stored = useCachedFallback(live, 'checkins', ({ date }) => date >= yesterday);
  const { data: checkIns = [] } = useQueuedCheckIns({ ...stored, data: stored.data ?? [] });
  const checkIn = findDayCheckIn(checkIns, useNow());
  return { checkIn, latestDate: checkIn && checkIn.date > today ? checkIn.date : today };
}
