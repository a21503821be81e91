import { getMonthFilters } from '@domain/attendance/months';
import { calculateDayTotals, listStudentDays } from '@domain/attendance/studentDays';
import { collectSummaryEntries } from '@domain/attendance/summaryEntries';
import { getStudentAttendanceCallable } from '@domain/callables/attendance';
import { getLectureRangeFilters } from '@domain/lectures/lectureFilters';
import { listCohortIdsSince } from '@domain/schedule/placements';
import type { ScheduleSetup } from '@domain/schedule/timetable';
import { ALL_ROLES, type User } from '@domain/schemas/members';
import type { DateRange } from '@domain/time/dates';

import { requireProgramDocument, requireStudent } from '../core/authorization';
import type { Reader } from '../core/database';
import { defineHandler } from '../core/handler';

async function loadScheduleSetup(
  reader: Reader,
  student: User,
  range: DateRange,
): Promise<ScheduleSetup> {
  const { programId } = student;
  const programFilter = ['programId', '==', programId] as const;
  const cohortIds = listCohortIdsSince(student, range.startDate);
  const [program, rotations, ...lectureLists] = await Promise.all([
    requireProgramDocument(reader, student, 'programs', programId),
    reader.list({
      collection: 'rotations',
      where: [
        programFilter,
        ['studentIds', 'array-contains', student.id],
        ['endDate', '>=', range.startDate],
      ],
    }),
    ...cohortIds.map((cohortId) =>
      reader.list({
        collection: 'lectures',
        where: [programFilter, ['cohortId', '==', cohortId], ...getLectureRangeFilters(range)],
      }),
    ),
  ]);
  const lectures = lectureLists.flat();
  const siteIds = [...rotations, ...lectures].map(({ siteId }) => siteId);
  return { program, rotations, lectures, sites: await reader.getAll('sites', siteIds) };
}

export const getStudentAttendanceHandler = defineHandler(
  getStudentAttendanceCallable,
  ALL_ROLES,
  async ({ database, caller, now }, { studentId, cohortId, ...range }) => {
    const student = await requireStudent(database, caller, studentId);
    const [setup, summaries] = await Promise.all([
      loadScheduleSetup(database, student, range),
      database.list({
        collection: 'monthlySummaries',
        where: [
          ['programId', '==', caller.programId],
          ['studentId', '==', studentId],
          ...getMonthFilters(range),
        ],
      }),
    ]);
    const days = listStudentDays(
      setup,
      student,
      collectSummaryEntries(summaries),
      range,
      now,
    ).filter(({ session }) => cohortId === undefined || session.cohortId === cohortId);
    return { days, totals: calculateDayTotals(days, now) };
  },
);
