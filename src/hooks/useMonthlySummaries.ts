import { getMonthFilters, getRecentStartDate } from '@domain/attendance/months';
import { getTermCohortId } from '@domain/attendance/term';
import type { MonthlySummary } from '@domain/schemas/summaries';
import { type DateRange, getMonth } from '@domain/time/dates';

import { useMember } from '@/contexts/MemberContext';
import { buildStudentQuery } from '@/services/queries';

import { combineLoadables, type Loadable } from './loadable';
import { useLiveQuery } from './useLiveData';
import { useToday } from './useNow';
import { useCohort, useStudent } from './useProgramData';

/** The month in which the student's term starts, or last month if that is earlier. */
function useFirstMonth(studentId: string): Loadable<string> {
  const today = useToday();
  const student = useStudent(studentId);
  const cohort = useCohort(student.data && getTermCohortId(student.data));
  const sources = combineLoadables({ student, cohort });
  const startDate = getRecentStartDate(today, cohort.data ? [cohort.data.startDate] : []);
  return { ...sources, data: sources.data && getMonth(startDate) };
}

/**
 * The student's summaries of this term, which a student has offline. With a `range` that starts
 * before the term, those of `range` instead.
 */
export function useMonthlySummaries(
  studentId: string,
  range?: DateRange | null,
): Loadable<MonthlySummary[]> {
  const { user } = useMember();
  const firstMonth = useFirstMonth(studentId);
  const query = buildStudentQuery(user, 'monthlySummaries', studentId);
  const isBeforeTerm = range && firstMonth.data && getMonth(range.startDate) < firstMonth.data;
  const summaries = useLiveQuery(
    firstMonth.data
      ? { ...query, where: [...query.where, ...(isBeforeTerm ? getMonthFilters(range) : [])] }
      : null,
    isBeforeTerm
      ? {}
      : { isAvailableOffline: user.role === 'student', bound: ['month', '>=', firstMonth.data] },
  );
  return { ...combineLoadables({ firstMonth, summaries }), data: summaries.data };
}
