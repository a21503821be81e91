import { calculateHourTotals, type HourTotals } from '@domain/attendance/hours';
import { getMonthFilters, getRecentStartDate } from '@domain/attendance/months';
import { collectSummaryEntries } from '@domain/attendance/summaryEntries';
import { filterTermCheckIns, getTermCohortId } from '@domain/attendance/term';
import { groupBy, indexById, sortBy } from '@domain/data/lists';
import type { QuerySpec } from '@domain/data/query';
import { isActiveStudent } from '@domain/members/access';
import type { User } from '@domain/schemas/members';
import type { Cohort } from '@domain/schemas/program';

import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable, mapLoadable } from '@/hooks/loadable';
import { useLiveDocuments, useLiveQueries } from '@/hooks/useLiveData';
import { useNow, useToday } from '@/hooks/useNow';
import { useMembers } from '@/hooks/useProgramData';
import { buildCancelledLecturesQuery } from '@/services/lectures';
import { buildStudentListQueries } from '@/services/queries';

export interface StudentListEntry {
  student: User;
  cohort: Cohort | null;
  /** Null when the student's term ended before last month. */
  hours: HourTotals | null;
}

/** The educator's active students, by name. */
export function listActiveStudents(members: readonly User[]): User[] {
  const students = members.filter(isActiveStudent);
  return sortBy(students, (student) => student.name);
}

/** One listener for every 30 students of a cohort, over the months of its term. */
function buildTermSummaryQueries(
  user: User,
  cohort: Cohort,
  students: readonly User[],
): QuerySpec<'monthlySummaries'>[] {
  const studentIds = students
    .filter((student) => getTermCohortId(student) === cohort.id)
    .map(({ id }) => id);
  return buildStudentListQueries(user, 'monthlySummaries', studentIds, {
    where: getMonthFilters(cohort),
  });
}

/** Each student's hours this term. Students of past terms come last. */
export function useStudentRoster(): Loadable<StudentListEntry[]> {
  const { user } = useMember();
  const now = useNow();
  const recentStartDate = getRecentStartDate(useToday());
  const isRecent = (cohort: Cohort | null): boolean => !cohort || cohort.endDate >= recentStartDate;
  const students = mapLoadable(useMembers(), listActiveStudents);
  const cohorts = useLiveDocuments(
    'cohorts',
    students.data?.flatMap((student) => getTermCohortId(student) ?? []),
  );
  const recentCohorts = cohorts.data?.filter(isRecent);
  const sources = combineLoadables({
    students,
    cohorts,
    summaries: useLiveQueries(
      recentCohorts?.flatMap((cohort) =>
        buildTermSummaryQueries(user, cohort, students.data ?? []),
      ) ?? null,
    ),
    cancelledLectures: useLiveQueries(
      recentCohorts?.map(({ id }) => buildCancelledLecturesQuery(user, id)) ?? null,
    ),
  });
  return mapLoadable(sources, (data) => {
    const cohortsById = indexById(data.cohorts);
    const summariesByStudentId = groupBy(data.summaries, (summary) => summary.studentId);
    const cancelledLectureIds = new Set(data.cancelledLectures.map((lecture) => lecture.id));
    const entries = data.students.map((student) => {
      const cohort = cohortsById.get(getTermCohortId(student) ?? '') ?? null;
      const { checkIns } = collectSummaryEntries(summariesByStudentId.get(student.id) ?? []);
      const hours = isRecent(cohort)
        ? calculateHourTotals(filterTermCheckIns(checkIns, cohort), cancelledLectureIds, now)
        : null;
      return { student, cohort, hours };
    });
    return sortBy(entries, ({ hours }) => Number(hours === null));
  });
}
