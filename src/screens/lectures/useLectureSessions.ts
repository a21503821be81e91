import { indexById, removeDuplicates, sortBy } from '@domain/data/lists';
import { getLectureSession, type Session } from '@domain/schedule/sessions';
import type { Lecture } from '@domain/schemas/attendance';

import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable, mapLoadable } from '@/hooks/loadable';
import { useLiveQueries } from '@/hooks/useLiveData';
import { useSitesById } from '@/hooks/useProgramData';
import { useRecentCohortIds } from '@/hooks/useRecentMembers';
import { buildLectureRangeQueries } from '@/services/lectures';
import { buildMembersQuery } from '@/services/queries';

export type LectureSession = Session & { siteName: string };

/** The cohorts of an evaluator's students. Null for a coordinator, who sees every cohort. */
export function useLectureCohortIds(): Loadable<string[] | null> {
  const { user } = useMember();
  const isCoordinator = user.role === 'coordinator';
  const members = useLiveQueries(isCoordinator ? [] : [buildMembersQuery(user)]);
  if (isCoordinator) return { ...members, data: null };
  return mapLoadable(members, (students) =>
    removeDuplicates(students.flatMap(({ cohortId }) => cohortId ?? [])).sort(),
  );
}

export function useLectureSessions(lectures: Loadable<Lecture[]>): Loadable<LectureSession[]> {
  const { program } = useMember();
  const sites = useSitesById(lectures.data?.map((lecture) => lecture.siteId));
  return mapLoadable(combineLoadables({ lectures, sites }), (data) => {
    const sitesById = indexById(data.sites);
    return data.lectures.map((lecture) => {
      const site = sitesById.get(lecture.siteId);
      return { ...getLectureSession(lecture, site, program), siteName: site?.name ?? '' };
    });
  });
}

/** The educator's lectures on `date`, in time order. */
export function useLecturesOn(date: string): Loadable<LectureSession[]> {
  const { user } = useMember();
  const cohortIds = useRecentCohortIds([date]);
  const range = { startDate: date, endDate: date };
  const scope = user.role === 'coordinator' ? null : cohortIds.data;
  const lectures = useLiveQueries(
    scope === undefined ? null : buildLectureRangeQueries(user, scope, range),
  );
  const sources = combineLoadables({ cohortIds, sessions: useLectureSessions(lectures) });
  return mapLoadable(sources, ({ sessions }) =>
    sortBy(
      sessions.filter((session) => session.date === date),
      (session) => session.startsAt,
    ),
  );
}
