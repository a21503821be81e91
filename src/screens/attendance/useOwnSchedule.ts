import { useMemo } from 'react';

import { getMonthRange } from '@domain/attendance/months';
import { listStudentDays, type StudentDay } from '@domain/attendance/studentDays';
import { collectSummaryEntries } from '@domain/attendance/summaryEntries';
import { indexById } from '@domain/data/lists';
import { listCohortIdsSince } from '@domain/schedule/placements';
import type { Lecture } from '@domain/schemas/attendance';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { Site } from '@domain/schemas/program';
import {
  addDays,
  type DateRange,
  getMonth,
  getWeekStart,
  intersectRanges,
  isWithinRange,
} from '@domain/time/dates';

import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable } from '@/hooks/loadable';
import { useCachedFallback } from '@/hooks/useCachedFallback';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useLiveQueries } from '@/hooks/useLiveData';
import { useMonthlySummaries } from '@/hooks/useMonthlySummaries';
import { useNow, useToday } from '@/hooks/useNow';
import { useRotations, useSitesById } from '@/hooks/useProgramData';
import { useQueuedCheckIns } from '@/hooks/useQueuedCheckIns';
import { buildLectureRangeQueries } from '@/services/lectures';

export interface OwnSchedule {
  days: StudentDay[];
  sites: Site[];
}

const NO_LECTURES: Lecture[] = [];
const NO_STORED_CHECK_INS: Loadable<CheckIn[]> = { data: [], error: null, retry: () => undefined };

/** This month in whole weeks, and the two weeks after it. */
function getOfflineRange(today: string): DateRange {
  const { startDate, endDate } = getMonthRange(getMonth(today));
  return { startDate: getWeekStart(startDate), endDate: addDays(getWeekStart(endDate), 20) };
}

function useOwnLectures(range: DateRange): Loadable<Lecture[]> {
  const { user } = useMember();
  const isConnected = useIsConnected();
  const offlineRange = getOfflineRange(useToday());
  const isAvailableOffline = [range.startDate, range.endDate].every((date) =>
    isWithinRange(date, offlineRange),
  );
  const queryRange = isAvailableOffline ? offlineRange : range;
  const live = useLiveQueries(
    buildLectureRangeQueries(user, listCohortIdsSince(user, queryRange.startDate), queryRange),
    isAvailableOffline ? { isAvailableOffline: true, resultName: 'schedule' } : {},
  );
  // Offline with no stored result, this falls back to the lectures that Home has cached.
  const cached = useCachedFallback(live, 'lectures', () => true);
  return isConnected || !isAvailableOffline
    ? live
    : { ...cached, data: cached.data ?? NO_LECTURES };
}

/** The signed-in student's sessions, computed on the phone so that they open with no network. */
export function useOwnSchedule({ startDate, endDate }: DateRange): Loadable<OwnSchedule> {
  const { user, program } = useMember();
  const now = useNow();
  const range = { startDate, endDate };
  const rotationsResult = useRotations();
  const lecturesResult = useOwnLectures(range);
  const siteReferences = [
    ...(rotationsResult.data ?? []).filter((rotation) => intersectRanges(rotation, range)),
    ...(lecturesResult.data ?? []),
  ];
  const sources = combineLoadables({
    rotations: rotationsResult,
    lectures: lecturesResult,
    sites: useSitesById(siteReferences.map(({ siteId }) => siteId)),
    summaries: useMonthlySummaries(user.id, range),
    queuedCheckIns: useQueuedCheckIns(NO_STORED_CHECK_INS),
  });
  const { rotations, lectures, sites, summaries, queuedCheckIns } = sources.data ?? {};

  // Zoned dates are slow on a phone, so this runs only when a source or the minute changes.
  const data = useMemo(() => {
    if (!rotations || !lectures || !sites || !summaries || !queuedCheckIns) return undefined;
    const stored = collectSummaryEntries(summaries);
    const checkIns = [...indexById([...queuedCheckIns, ...stored.checkIns]).values()];
    const setup = { program, rotations, lectures, sites };
    const days = listStudentDays(setup, user, { ...stored, checkIns }, { startDate, endDate }, now);
    return { days, sites };
  }, [
    rotations,
    lectures,
    sites,
    summaries,
    queuedCheckIns,
    program,
    user,
    startDate,
    endDate,
    now,
  ]);
  return { ...sources, data };
}
