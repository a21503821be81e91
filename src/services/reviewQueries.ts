import type { Filter, QuerySpec } from '@domain/data/query';
import type { User } from '@domain/schemas/members';

import { buildEducatorQueries, buildProgramQuery, buildStudentQuery } from './queries';

type SubmittedCollection = 'activities' | 'attempts' | 'corrections' | 'sbar';

/* A queue query filters by an undecided status, so its reads do not grow with verified history. */

export function buildSubmittedQueries<C extends SubmittedCollection>(
  user: User,
  collection: C,
  limit?: number,
): QuerySpec<C>[] {
  const statusFilter = ['status', '==', 'submitted'] as unknown as Filter<C>;
  return buildEducatorQueries(user, collection, { where: [statusFilter], limit });
}

/** Includes open check-ins, because one past `closesAt` is decidable before it is rewritten. */
export function buildUndecidedCheckInQueries(user: User): QuerySpec<'checkins'>[] {
  const kindFilters: Filter<'checkins'>[] =
    user.role === 'coordinator' ? [] : [['kind', '==', 'rotation']];
  const statusFilters: Filter<'checkins'>[][] = [
    [['status', '==', 'open']],
    [['status', '==', 'closed']],
    [
      ['status', '==', 'auto_closed'],
      ['flagged', '==', true],
    ],
  ];
  return statusFilters.flatMap((filters) =>
    buildEducatorQueries(user, 'checkins', { where: [...kindFilters, ...filters] }),
  );
}

/**
 * A coordinator's undecided check-ins, at most `limit` of each kind. The newest come first, because
 * those of a cancelled lecture are never decided. Of the open ones, those past `closesAt` do.
 */
export function buildLimitedCheckInQueries(user: User, limit: number): QuerySpec<'checkins'>[] {
  const states = [
    { status: 'closed', flagged: false },
    { status: 'closed', flagged: true },
    { status: 'auto_closed', flagged: true },
  ];
  const closedQueries = states.flatMap(({ status, flagged }) =>
    ['rotation', 'lecture'].map((kind) =>
      buildProgramQuery(user, 'checkins', {
        where: [
          ['status', '==', status],
          ['flagged', '==', flagged],
          ['kind', '==', kind],
        ],
        orderBy: ['date', 'desc'],
        limit,
      }),
    ),
  );
  const openQuery = buildProgramQuery(user, 'checkins', {
    where: [['status', '==', 'open']],
    orderBy: ['closesAt', 'asc'],
    limit,
  });
  return [...closedQueries, openQuery];
}

export function buildStudentHistoryQuery(user: User, studentId: string): QuerySpec<'evaluations'> {
  return buildStudentQuery(user, 'evaluations', studentId, { orderBy: ['createdAt', 'desc'] });
}

/** Null `type` matches every event. */
export function buildAuditEventsQuery(user: User, type: string | null): QuerySpec<'auditEvents'> {
  return buildProgramQuery(user, 'auditEvents', {
    where: type === null ? [] : [['type', '==', type]],
    orderBy: ['createdAt', 'desc'],
  });
}
