import { calculateHourTotals, type HourTotals } from '@domain/attendance/hours';
import { collectSummaryEntries } from '@domain/attendance/summaryEntries';
import { filterTermCheckIns, getTermCohortId } from '@domain/attendance/term';
import type { User } from '@domain/schemas/members';
import type { Cohort } from '@domain/schemas/program';

import { useMember } from '@/contexts/MemberContext';
import { buildCancelledLecturesQuery } from '@/services/lectures';

import { combineLoadables, type Loadable, mapLoadable } from './loadable';
import { useLiveDocument, useLiveQueries } from './useLiveData';
import { useNow } from './useNow';
import { useCohort, useMonthlySummaries } from './useProgramData';

export interface StudentHours extends HourTotals {
  /** Null for a member who has never been in a cohort. */
  cohort: Cohort | null;
  targetHours: number | null;
}

/** The signed-in student, or one of an educator's students. */
export function useStudent(studentId: string): Loadable<User | null> {
  const { user } = useMember();
  const isSelf = user.id === studentId;
  const student = useLiveDocument('users', isSelf ? null : studentId);
  return isSelf ? { ...student, data: user } : student;
}

/** The student's hours this term, from the monthly summaries. */
export function useStudentHours(studentId: string): Loadable<StudentHours> {
  const { user } = useMember();
  const now = useNow();
  const student = useStudent(studentId);
  const cohortId = student.data && getTermCohortId(student.data);
  const sources = combineLoadables({
    student,
    cohort: useCohort(cohortId),
    summaries: useMonthlySummaries(studentId),
    cancelledLectures: useLiveQueries(
      cohortId ? [buildCancelledLecturesQuery(user, cohortId)] : [],
      { isAvailableOffline: user.role === 'student' },
    ),
  });
  return mapLoadable(sources, ({ cohort, summaries, cancelledLectures }) => {
    const checkIns = filterTermCheckIns(collectSummaryEntries(summaries).checkIns, cohort);
    const cancelledLectureIds = new Set(cancelledLectures.map((lecture) => lecture.id));
    return {
      ...calculateHourTotals(checkIns, cancelledLectureIds, now),
      cohort,
      targetHours: cohort?.targetHours ?? null,
    };
  });
}
