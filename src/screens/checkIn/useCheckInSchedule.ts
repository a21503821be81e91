import { useMemo } from 'react';

import {
  type AgendaItem,
  buildAgenda,
  listAvailableItems,
  listUpcomingItems,
} from '@domain/checkIn/agenda';
import type { LocalCheckIn } from '@domain/checkIn/queuedTaps';
import { closeAtDeviceTime } from '@domain/checkIn/record';
import type { Lecture } from '@domain/schemas/attendance';
import type { Site } from '@domain/schemas/program';
import { addDays } from '@domain/time/dates';
import { getInstant } from '@domain/time/zonedTime';

import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable } from '@/hooks/loadable';
import { useLiveQueries, useLiveQuery } from '@/hooks/useLiveData';
import { useNow, useToday } from '@/hooks/useNow';
import { useRotations, useSitesById } from '@/hooks/useProgramData';
import { useQueuedCheckIns } from '@/hooks/useQueuedCheckIns';
import { buildRecentCheckInsQuery, buildUpcomingLecturesQuery } from '@/services/checkIns';

/** What the student can check in to as of `now`. All of it is available offline. */
export interface CheckInSchedule {
  now: number;
  today: string;
  hasRotation: boolean;
  available: AgendaItem[];
  upcoming: AgendaItem[];
  /** The most recent, newest first, with queued taps and expiry applied. */
  checkIns: LocalCheckIn[];
  openCheckIn: LocalCheckIn | null;
  sites: Site[];
}

function useUpcomingLectures(today: string): Loadable<Lecture[]> {
  const { user, program } = useMember();
  const { cohortId } = user;
  const { timeZone } = program;
  const dayStartsAt = useMemo(() => getInstant(today, '00:00', timeZone), [today, timeZone]);
  return useLiveQueries(cohortId ? [buildUpcomingLecturesQuery(user, cohortId, dayStartsAt)] : [], {
    isAvailableOffline: true,
    resultName: 'upcomingLectures',
  });
}

export function useCheckInSchedule(): Loadable<CheckInSchedule> {
  const { user, program } = useMember();
  const now = useNow();
  const today = useToday();
  const rotations = useRotations();
  const lectures = useUpcomingLectures(today);
  const recentCheckIns = useQueuedCheckIns(
    useLiveQuery(buildRecentCheckInsQuery(user), { isAvailableOffline: true }),
  );
  // This set only shrinks as days pass, so a later launch finds every site in the cache.
  const currentRotations = rotations.data?.filter(({ endDate }) => endDate >= addDays(today, -2));
  const sites = useSitesById(
    currentRotations &&
      lectures.data &&
      [...currentRotations, ...lectures.data].map(({ siteId }) => siteId),
  );

  const agenda = useMemo(() => {
    if (!rotations.data || !lectures.data || !sites.data) return undefined;
    const setup = {
      program,
      rotations: rotations.data,
      lectures: lectures.data,
      sites: sites.data,
    };
    return buildAgenda(setup, user, today);
  }, [program, user, today, rotations.data, lectures.data, sites.data]);

  const { data, ...loadState } = combineLoadables({ rotations, lectures, sites, recentCheckIns });
  if (!data || !agenda) return { ...loadState, data: undefined };
  const checkIns = data.recentCheckIns.map((item) => ({
    ...item,
    ...closeAtDeviceTime(item, now),
  }));
  return {
    ...loadState,
    data: {
      now,
      today,
      hasRotation: data.rotations.length > 0,
      available: listAvailableItems(agenda, checkIns, now),
      upcoming: listUpcomingItems(agenda, checkIns, now),
      checkIns,
      openCheckIn: checkIns.find(({ status }) => status === 'open') ?? null,
      sites: data.sites,
    },
  };
}
