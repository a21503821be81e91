import { buildRoster, type RosterEntry } from '@domain/attendance/roster';
import { getLectureSession, type Session } from '@domain/schedule/sessions';
import type { Lecture } from '@domain/schemas/attendance';
import { getLocalDate } from '@domain/time/zonedTime';

import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable, mapLoadable } from '@/hooks/loadable';
import { useLiveDocument, useLiveQueries } from '@/hooks/useLiveData';
import { useNow } from '@/hooks/useNow';
import { useRecentMembers } from '@/hooks/useRecentMembers';
import { buildSessionQueries } from '@/services/attendance';

import { useMembersByName } from '../attendance/useMembersByName';

export interface LectureRosterData {
  lecture: Lecture;
  session: Session;
  siteName: string;
  /** In name order. */
  entries: RosterEntry[];
}

/** The cohort for a coordinator, and an evaluator's own students. Null for a missing lecture. */
export function useLectureRoster(lectureId: string): Loadable<LectureRosterData | null> {
  const { user, program } = useMember();
  const now = useNow();
  const storedLecture = useLiveDocument('lectures', lectureId);
  const checkIns = useLiveQueries(buildSessionQueries(user, 'checkins', lectureId));
  const members = useRecentMembers({
    dates: storedLecture.data ? [getLocalDate(storedLecture.data.startsAt, program.timeZone)] : [],
    cohortIds: storedLecture.data ? [storedLecture.data.cohortId] : [],
    studentIds: checkIns.data?.map(({ studentId }) => studentId),
  });
  const sources = combineLoadables({
    lecture: storedLecture,
    site: useLiveDocument('sites', storedLecture.data?.siteId),
    members: useMembersByName(members),
    checkIns,
    excusedAbsences: useLiveQueries(buildSessionQueries(user, 'excusedAbsences', lectureId)),
  });
  return mapLoadable(sources, ({ lecture, site, ...records }) => {
    if (!lecture) return null;
    const session = getLectureSession(lecture, site, program);
    const { lateThresholdMin } = program;
    const entries = buildRoster(session, null, { ...records, lateThresholdMin }, now);
    return { lecture, session, siteName: site?.name ?? '', entries };
  });
}
