import type { QuerySpec } from '@domain/data/query';
import type { User } from '@domain/schemas/members';
import type { DateRange } from '@domain/time/dates';

import { buildEducatorQueries, buildStudentQuery } from './queries';

export function buildSessionQueries<C extends 'checkins' | 'excusedAbsences'>(
  user: User,
  collection: C,
  sessionId: string,
): QuerySpec<C>[] {
  return buildEducatorQueries(user, collection, { where: [['sessionId', '==', sessionId]] });
}

export function buildShiftCheckInQueries(user: User, dates: string[]): QuerySpec<'checkins'>[] {
  return dates.flatMap((date) =>
    buildEducatorQueries(user, 'checkins', {
      where: [
        ['kind', '==', 'rotation'],
        ['date', '==', date],
      ],
    }),
  );
}

export function buildExcusedAbsenceQueries(
  user: User,
  dates: string[],
): QuerySpec<'excusedAbsences'>[] {
  return dates.flatMap((date) =>
    buildEducatorQueries(user, 'excusedAbsences', { where: [['date', '==', date]] }),
  );
}

export function buildCheckInRangeQuery(
  user: User,
  studentId: string,
  { startDate, endDate }: DateRange,
): QuerySpec<'checkins'> {
  return buildStudentQuery(user, 'checkins', studentId, {
    where: [
      ['date', '>=', startDate],
      ['date', '<=', endDate],
    ],
  });
}

export function buildSubmittedCorrectionsQuery(
  user: User,
  studentId: string,
): QuerySpec<'corrections'> {
  return buildStudentQuery(user, 'corrections', studentId, {
    where: [['status', '==', 'submitted']],
  });
}

export function buildCheckInCorrectionsQuery(
  user: User,
  studentId: string,
  checkInId: string,
): QuerySpec<'corrections'> {
  return buildStudentQuery(user, 'corrections', studentId, {
    where: [['checkInId', '==', checkInId]],
  });
}
