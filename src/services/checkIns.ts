import type { QuerySpec } from '@domain/data/query';
import type { User } from '@domain/schemas/members';

import { buildProgramQuery, buildStudentQuery } from './queries';

/* These limits keep Home's reads constant. The lectures are also the ones available offline. */
const RECENT_CHECK_IN_COUNT = 8;
const UPCOMING_LECTURE_COUNT = 12;

export function buildRecentCheckInsQuery(student: User): QuerySpec<'checkins'> {
  return buildStudentQuery(student, 'checkins', student.id, {
    orderBy: ['inAt', 'desc'],
    limit: RECENT_CHECK_IN_COUNT,
  });
}

export function buildUpcomingLecturesQuery(
  student: User,
  cohortId: string,
  earliestEndsAt: number,
): QuerySpec<'lectures'> {
  return buildProgramQuery(student, 'lectures', {
    where: [
      ['cohortId', '==', cohortId],
      ['cancelled', '==', false],
      ['endsAt', '>=', earliestEndsAt],
    ],
    orderBy: ['endsAt', 'asc'],
    limit: UPCOMING_LECTURE_COUNT,
  });
}
