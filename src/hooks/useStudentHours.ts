import { calculateHourTotals, type HourTotals } from '@domain/attendance/hours';
import { collectSummaryEntries } from '@domain/attendance/summaryEntries';
import { filterTermCheckIns, getTermCohortId } from '@domain/attendance/term';
import type { Cohort } from '@domain/schemas/program';

import { useMember } from '@/contexts/MemberContext';
import { buildCancelledLecturesQuery } from '@/services/lectures';

import { combineLoadables, type Loadable, mapLoadable } from './loadable';
import { useLiveQueries } from './useLiveData';
import { useMonthlySummaries } from './useMonthlySummaries';
import { useNow } from './useNow';
import { useCohort, useStudent } from './useProgramData';

export interface StudentHours extends HourTotals {
  /** Null for a member who has never been in a cohort. */
  cohort: Cohort | null;
  targetHours: number | null;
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
