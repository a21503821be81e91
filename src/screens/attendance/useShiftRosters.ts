import { useMemo } from 'react';

import {
  buildShiftRosters,
  countOnSite,
  listShifts,
  type OnSiteCounts,
  type Shift,
  type ShiftRoster,
} from '@domain/attendance/rotationDay';
import { removeDuplicates } from '@domain/data/lists';
import { addDays, intersectRanges } from '@domain/time/dates';

import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable, mapLoadable } from '@/hooks/loadable';
import { useLiveQueries } from '@/hooks/useLiveData';
import { useNow, useToday } from '@/hooks/useNow';
import { useSitesById } from '@/hooks/useProgramData';
import { useRecentMembers } from '@/hooks/useRecentMembers';
import { useRecentRotations } from '@/hooks/useRecentRotations';
import { buildExcusedAbsenceQueries, buildShiftCheckInQueries } from '@/services/attendance';

import { useMembersByName } from './useMembersByName';

/** Today includes the shifts that began last night. */
function useShifts(date: string): Loadable<Shift[]> {
  const { program } = useMember();
  const isToday = useToday() === date;
  const range = { startDate: addDays(date, -1), endDate: date };
  const rotationsResult = useRecentRotations([range.startDate]);
  const siteIds = rotationsResult.data
    ?.filter((rotation) => intersectRanges(rotation, range))
    .map((rotation) => rotation.siteId);
  const sources = combineLoadables({ rotations: rotationsResult, sites: useSitesById(siteIds) });
  const { rotations, sites } = sources.data ?? {};
  // Zoned dates are slow on a phone, so an arriving check-in must not compute them again.
  const data = useMemo(
    () => rotations && sites && listShifts({ program, rotations, sites }, date, isToday),
    [program, rotations, sites, date, isToday],
  );
  return { ...sources, data };
}

/** The educator's shifts on `date`, each with its live roster. */
export function useShiftRosters(date: string): Loadable<ShiftRoster[]> {
  const { user, program } = useMember();
  const { lateThresholdMin } = program;
  const now = useNow();
  const shifts = useShifts(date);
  const dates = removeDuplicates([date, ...(shifts.data ?? []).map(({ session }) => session.date)]);
  const studentIds = (shifts.data ?? []).flatMap(({ rotation }) => rotation.studentIds);
  const sources = combineLoadables({
    shifts,
    members: useMembersByName(useRecentMembers({ dates, studentIds })),
    checkIns: useLiveQueries(buildShiftCheckInQueries(user, dates)),
    excusedAbsences: useLiveQueries(buildExcusedAbsenceQueries(user, dates)),
  });
  return mapLoadable(sources, (data) =>
    buildShiftRosters(data.shifts, { ...data, lateThresholdMin }, now),
  );
}

export function useOnSiteCounts(): Loadable<OnSiteCounts> {
  const now = useNow();
  return mapLoadable(useShiftRosters(useToday()), (rosters) =>
    countOnSite(
      rosters.flatMap((roster) => roster.entries),
      now,
    ),
  );
}
