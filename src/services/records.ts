import type { QuerySpec } from '@domain/data/query';
import type { User } from '@domain/schemas/members';

import { buildStudentQuery } from './queries';

/** As many as the sync queue keeps synced entries, so that each one finds its stored attempt. */
const LATEST_ATTEMPT_COUNT = 30;

export function buildLogbookQuery<C extends 'activities' | 'sbar'>(
  student: User,
  collection: C,
): QuerySpec<C> {
  const query = buildStudentQuery(student, collection, student.id);
  return { ...query, orderBy: ['date', 'desc'] } as QuerySpec<C>;
}

/** The attempts that are not verified yet, and the most recently changed ones. They overlap. */
export function buildCurrentAttemptQueries(student: User): QuerySpec<'attempts'>[] {
  return [
    buildStudentQuery(student, 'attempts', student.id, {
      where: [['status', 'in', ['submitted', 'returned']]],
    }),
    buildStudentQuery(student, 'attempts', student.id, {
      orderBy: ['updatedAt', 'desc'],
      limit: LATEST_ATTEMPT_COUNT,
    }),
  ];
}

export function buildSkillAttemptsQuery(student: User, skillId: string): QuerySpec<'attempts'> {
  return buildStudentQuery(student, 'attempts', student.id, {
    where: [['skillId', '==', skillId]],
  });
}

export function buildCheckInsSinceQuery(student: User, startDate: string): QuerySpec<'checkins'> {
  return buildStudentQuery(student, 'checkins', student.id, {
    where: [['date', '>=', startDate]],
    orderBy: ['date', 'desc'],
  });
}
