import { MAX_IN_VALUES, type QuerySpec } from '@domain/data/query';
import { getLectureRangeFilters } from '@domain/lectures/lectureFilters';
import type { LectureChange } from '@domain/lectures/series';
import type { Lecture } from '@domain/schemas/attendance';
import type { User } from '@domain/schemas/members';
import type { DateRange } from '@domain/time/dates';

import { commitWrites } from './firestoreWrites';
import { buildProgramQuery } from './queries';

type LecturePeriod = 'upcoming' | 'past';

export function buildCancelledLecturesQuery(user: User, cohortId: string): QuerySpec<'lectures'> {
  return buildProgramQuery(user, 'lectures', {
    where: [
      ['cohortId', '==', cohortId],
      ['cancelled', '==', true],
    ],
  });
}

/** The whole program's cancelled lectures within `range`. */
export function buildCancelledLectureRangeQuery(
  user: User,
  range: DateRange,
): QuerySpec<'lectures'> {
  return buildProgramQuery(user, 'lectures', {
    where: [['cancelled', '==', true], ...getLectureRangeFilters(range)],
  });
}

/** Null `cohortIds` is the whole program. */
export function buildLectureRangeQueries(
  user: User,
  cohortIds: readonly string[] | null,
  range: DateRange,
): QuerySpec<'lectures'>[] {
  const rangeFilters = getLectureRangeFilters(range);
  if (!cohortIds) return [buildProgramQuery(user, 'lectures', { where: rangeFilters })];
  return cohortIds.map((cohortId) =>
    buildProgramQuery(user, 'lectures', { where: [['cohortId', '==', cohortId], ...rangeFilters] }),
  );
}

/** Ordered away from `boundaryAt`. Null `cohortIds` is the whole program. */
export function buildLecturePeriodQuery(
  user: User,
  cohortIds: readonly string[] | null,
  period: LecturePeriod,
  boundaryAt: number,
): QuerySpec<'lectures'> {
  const isUpcoming = period === 'upcoming';
  return buildProgramQuery(user, 'lectures', {
    where: [
      ...(cohortIds ? [['cohortId', 'in', cohortIds.slice(0, MAX_IN_VALUES)] as const] : []),
      ['startsAt', isUpcoming ? '>=' : '<', boundaryAt],
    ],
    orderBy: ['startsAt', isUpcoming ? 'asc' : 'desc'],
  });
}

export function buildSeriesQuery(user: User, seriesId: string): QuerySpec<'lectures'> {
  return buildProgramQuery(user, 'lectures', { where: [['seriesId', '==', seriesId]] });
}

export function createLectures(lectures: readonly Lecture[]): Promise<void> {
  return commitWrites((writer) => lectures.forEach((lecture) => writer.set('lectures', lecture)));
}

export function updateLectures(changes: readonly LectureChange[]): Promise<void> {
  return commitWrites((writer) =>
    changes.forEach(({ id, fields }) => writer.update('lectures', id, fields)),
  );
}
