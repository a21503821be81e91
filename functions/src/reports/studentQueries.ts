import type { DocumentOf } from '@domain/data/collections';
import { groupBy } from '@domain/data/lists';
import { type Filter, MAX_IN_VALUES, type QuerySpec, splitIntoChunks } from '@domain/data/query';
import {
  collectSummary,
  createEmptyRecords,
  type StudentRecords,
} from '@domain/reports/studentRecords';

import type { Database, Reader } from '../core/database';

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

/** One query for the whole program, or one for every 30 students. */
function buildStudentQueries<C extends StudentCollection>(
  { programId, studentIds }: StudentScope,
  collection: C,
  where: readonly Filter<C>[],
): QuerySpec<C>[] {
  const studentFilters = studentIds
    ? splitIntoChunks(studentIds, MAX_IN_VALUES).map((chunk) => [['studentId', 'in', chunk]])
    : [[]];
  return studentFilters.map((studentFilter) => {
    const scopeFilters = [['programId', '==', programId], ...studentFilter];
    return { collection, where: [...(scopeFilters as unknown as Filter<C>[]), ...where] };
  });
}

/** The matching documents of the students in `scope`, keyed by student id. */
export async function listByStudent<C extends StudentCollection>(
  reader: Reader,
  scope: StudentScope,
  collection: C,
  where: readonly Filter<C>[] = [],
): Promise<Map<string, DocumentOf<C>[]>> {
  const queries = buildStudentQueries(scope, collection, where);
  const results = await Promise.all(queries.map((query) => reader.list(query)));
  return groupBy(results.flat(), (document) => (document as { studentId: string }).studentId);
}

export type RecordsLookup = (studentId: string) => StudentRecords;

/** Reduces each matching summary on arrival, so that neither it nor its snapshot is retained. */
export async function loadSummarizedRecords(
  database: Database,
  scope: StudentScope,
  where: readonly Filter<'monthlySummaries'>[],
): Promise<RecordsLookup> {
  const recordsByStudentId = new Map<string, StudentRecords>();
  await Promise.all(
    buildStudentQueries(scope, 'monthlySummaries', where).map(async (query) => {
      for await (const summary of database.streamSummaries(query))
        collectSummary(recordsByStudentId, summary);
    }),
  );
  return (studentId) => recordsByStudentId.get(studentId) ?? createEmptyRecords();
}
