import { calculateHourTotals, type HourTotals } from '@domain/attendance/hours';
import { collectSummaryEntries } from '@domain/attendance/summaryEntries';
import { filterTermCheckIns, getTermCohortId } from '@domain/attendance/term';
import { groupBy, indexById, removeDuplicates, sortBy } from '@domain/data/lists';
import type { User } from '@domain/schemas/members';
import type { Cohort } from '@domain/schemas/program';

import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable, mapLoadable } from '@/hooks/loadable';
import { useLiveDocuments, useLiveQueries } from '@/hooks/useLiveData';
import { useNow } from '@/hooks/useNow';
import { useMembers } from '@/hooks/useProgramData';
import { buildCancelledLecturesQuery } from '@/services/lectures';
import { buildEducatorQueries } from '@/services/queries';

export interface RosterEntry extends HourTotals {
  student: User;
  cohort: Cohort | null;
}

/** The educator's active students, by name. */
export function listActiveStudents(members: readonly User[]): User[] {
  const students = members.filter(({ role, status }) => role === 'student' && status === 'active');
  return sortBy(students, (student) => student.name);
}

/** Each student's hours this term, with one listener for every 30 students. */
export function useStudentRoster(): Loadable<RosterEntry[]> {
  const { user } = useMember();
  const now = useNow();
  const students = mapLoadable(useMembers(), listActiveStudents);
  const cohortIds = removeDuplicates(
    (students.data ?? []).flatMap((student) => getTermCohortId(student) ?? []),
  );
  const sources = combineLoadables({
    students,
    cohorts: useLiveDocuments('cohorts', cohortIds),
    summaries: useLiveQueries(buildEducatorQueries(user, 'monthlySummaries')),
    cancelledLectures: useLiveQueries(cohortIds.map((id) => buildCancelledLecturesQuery(user, id))),
  });
  return mapLoadable(sources, (data) => {
    const cohortsById = indexById(data.cohorts);
    const summariesByStudentId = groupBy(data.summaries, (summary) => summary.studentId);
    const cancelledLectureIds = new Set(data.cancelledLectures.map((lecture) => lecture.id));
    return data.students.map((student) => {
      const cohort = cohortsById.get(getTermCohortId(student) ?? '') ?? null;
      const { checkIns } = collectSummaryEntries(summariesByStudentId.get(student.id) ?? []);
      const termCheckIns = filterTermCheckIns(checkIns, cohort);
      return { student, cohort, ...calculateHourTotals(termCheckIns, cancelledLectureIds, now) };
    });
  });
}
