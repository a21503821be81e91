import { useEffect, useEffectEvent, useRef } from 'react';
import type { z } from 'zod';

import {
  type AttendanceTotals,
  calculateAttendanceTotals,
} from '@domain/attendance/attendanceStatus';
import { getTermCohortId } from '@domain/attendance/term';
import { getStudentAttendanceCallable } from '@domain/callables/attendance';

import { combineLoadables, type Loadable, mapLoadable } from './loadable';
import { useCallableQuery } from './useCallableQuery';
import { useMonthlySummaries } from './useMonthlySummaries';
import { useCohort, useStudent } from './useProgramData';

type AttendanceRequest = z.input<typeof getStudentAttendanceCallable.request>;
type StudentAttendance = z.output<typeof getStudentAttendanceCallable.response>;

/**
 * The server computes it, because an evaluator cannot read the student's other rotations.
 * It is read again whenever one of the student's records changes. A null `range` waits.
 */
export function useStudentAttendance(
  studentId: string,
  range: Omit<AttendanceRequest, 'studentId'> | null,
): Loadable<StudentAttendance> {
  const attendance = useCallableQuery(
    getStudentAttendanceCallable,
    range && { studentId, ...range },
  );
  const summaries = useMonthlySummaries(studentId, range).data;
  const previousSummariesRef = useRef(summaries);
  const refreshAttendance = useEffectEvent(() => range && attendance.retry());

  useEffect(() => {
    const previous = previousSummariesRef.current;
    if (previous && summaries && previous !== summaries) refreshAttendance();
    previousSummariesRef.current = summaries;
  }, [summaries]);

  return attendance;
}

/** The student's attendance this term: the same figure as the cohort's report. */
export function useTermAttendance(studentId: string): Loadable<AttendanceTotals> {
  const student = useStudent(studentId);
  const cohort = useCohort(student.data && getTermCohortId(student.data));
  const term = cohort.data;
  const attendance = useStudentAttendance(
    studentId,
    term ? { cohortId: term.id, startDate: term.startDate, endDate: term.endDate } : null,
  );
  if (term) return mapLoadable(attendance, ({ totals }) => totals);
  return mapLoadable(combineLoadables({ student, cohort }), () => calculateAttendanceTotals([], 0));
}
