import { getRecentStartDate } from '@domain/attendance/months';
import type { Lecture } from '@domain/schemas/attendance';
import type { CheckIn } from '@domain/schemas/checkIns';
import { addDays } from '@domain/time/dates';

import { useMember } from '@/contexts/MemberContext';
import type { Loadable } from '@/hooks/loadable';
import { useLiveQueries } from '@/hooks/useLiveData';
import { useToday } from '@/hooks/useNow';
import { buildCancelledLectureRangeQuery } from '@/services/lectures';

/** Includes every cancelled lecture of `checkIns`. Only a coordinator decides lecture check-ins. */
export function useCancelledLectures(checkIns: CheckIn[] | undefined): Loadable<Lecture[]> {
  const { user } = useMember();
  const today = useToday();
  const dates = checkIns?.filter(({ kind }) => kind === 'lecture').map(({ date }) => date);
  const range = { startDate: getRecentStartDate(today, dates), endDate: addDays(today, 1) };
  const queries = user.role === 'coordinator' ? [buildCancelledLectureRangeQuery(user, range)] : [];
  return useLiveQueries(checkIns ? queries : null);
}
