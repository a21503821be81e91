import {
  countOnSite,
  listShiftRosters,
  type OnSiteCounts,
  type ShiftRoster,
} from '@domain/attendance/rotationDay';
import { isOvernight } from '@domain/schedule/sessions';
import { addDays, intersectRanges } from '@domain/time/dates';

import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable, mapLoadable } from '@/hooks/loadable';
import { useLiveQueries } from '@/hooks/useLiveData';
import { useNow, useToday } from '@/hooks/useNow';
import { useMembers, useRotations, useSitesById } from '@/hooks/useProgramData';
import { buildExcusedAbsenceQueries, buildShiftCheckInQueries } from '@/services/attendance';

/** The educator's shifts on `date`, live. Today includes the shifts that began last night. */
export function useShiftRosters(date: string): Loadable<ShiftRoster[]> {
  const { user, program } = useMember();
  const now = useNow();
  const isToday = useToday() === date;
  const previousDate = addDays(date, -1);
  const currentRotations = mapLoadable(useRotations(), (rotations) =>
    rotations.filter((rotation) =>
      intersectRanges(rotation, { startDate: previousDate, endDate: date }),
    ),
  );
  const includesLastNight = isToday && (currentRotations.data?.some(isOvernight) ?? false);
  const dates = includesLastNight ? [previousDate, date] : [date];
  const sources = combineLoadables({
    rotations: currentRotations,
    sites: useSitesById(currentRotations.data?.map((rotation) => rotation.siteId)),
    members: useMembers(),
    checkIns: useLiveQueries(buildShiftCheckInQueries(user, dates)),
    excusedAbsences: useLiveQueries(buildExcusedAbsenceQueries(user, dates)),
  });
  return mapLoadable(sources, ({ rotations, sites, ...records }) =>
    listShiftRosters(
      { program, rotations, sites },
      { ...records, lateThresholdMin: program.lateThresholdMin },
      { date, includesLastNight },
      now,
    ),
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
