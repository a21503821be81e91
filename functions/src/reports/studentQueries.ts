import type { DocumentOf } from '@domain/data/collections';
import { groupBy } from '@domain/data/lists';
import { type Filter, MAX_IN_VALUES, splitIntoChunks } from '@domain/data/query';

import type { Reader } from '../core/database';

type StudentCollection =
  | 'activities'
  | 'attempts'
  | 'checkins'
  | 'credentials'
  | 'evaluations'
  | 'excusedAbsences'
  | 'monthlySummaries'
  | 'studentSkills';

export interface StudentScope {
  programId: string;
  /** Null is every student of the program. */
  studentIds: readonly string[] | null;
}

/** The matching documents of the students in `scope`, keyed by student id. */
export async function listByStudent<C extends StudentCollection>(
  reader: Reader,
  { programId, studentIds }: StudentScope,
  collection: C,
  where: readonly Filter<C>[] = [],
): Promise<Map<string, DocumentOf<C>[]>> {
  const studentFilters = studentIds
    ? splitIntoChunks(studentIds, MAX_IN_VALUES).map((chunk) => [['studentId', 'in', chunk]])
    : [[]];
  const results = await Promise.all(
    studentFilters.map((studentFilter) => {
      const scopeFilters = [['programId', '==', programId], ...studentFilter];
      const filters = [...(scopeFilters as unknown as Filter<C>[]), ...where];
      return reader.list({ collection, where: filters });
    }),
  );
  return groupBy(results.flat(), (document) => (document as { studentId: string }).studentId);
}
