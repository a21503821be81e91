import { indexById, removeDuplicates, sortBy } from '@domain/data/lists';
import { getLectureSession, type Session } from '@domain/schedule/sessions';
import type { Lecture } from '@domain/schemas/attendance';

import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable, mapLoadable } from '@/hooks/loadable';
import { useLiveQueries } from '@/hooks/useLiveData';
import { useMembers, useSitesById } from '@/hooks/useProgramData';
import { buildLectureRangeQueries } from '@/services/lectures';

export type LectureSession = Session & { siteName: string };

/** The cohorts of an evaluator's students. Null for a coordinator, who sees every cohort. */
export function useLectureCohortIds(): Loadable<string[] | null> {
  const { user } = useMember();
  const members = useMembers();
  if (user.role === 'coordinator') return { ...members, data: null, error: null };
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
  const cohortIds = useLectureCohortIds();
  const range = { startDate: date, endDate: date };
  const lectures = useLiveQueries(
    cohortIds.data === undefined ? null : buildLectureRangeQueries(user, cohortIds.data, range),
  );
  const sources = combineLoadables({ cohortIds, sessions: useLectureSessions(lectures) });
  return mapLoadable(sources, ({ sessions }) =>
    sortBy(
      sessions.filter((session) => session.date === date),
      (session) => session.startsAt,
    ),
  );
}
