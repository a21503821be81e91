import { RefusalError } from '@domain/refusals/refusal';
import type { ReportFilters } from '@domain/reports/reportSchema';
import type { ReportSource } from '@domain/reports/studentRecords';
import type { User } from '@domain/schemas/members';
import { getMonth } from '@domain/time/dates';

import { requireProgramDocument } from '../core/authorization';
import type { Database } from '../core/database';
import type { MemberContext } from '../core/handler';
import { type CohortEvents, loadCohortEvents, loadEventSites } from './scheduleQueries';
import {
  listByStudent,
  loadSummarizedRecords,
  type RecordsLookup,
  type StudentScope,
} from './studentQueries';

/**
 * From this share of the program's students, one query for the whole program replaces one query
 * for every 30 students, at the price of a few documents that the report then ignores.
 */
const PROGRAM_QUERY_MIN_SHARE = 0.9;

/** Loads at least the records up to `endDate`. */
export type RecordsLoader = (
  database: Database,
  scope: StudentScope,
  endDate: string,
) => Promise<RecordsLookup>;

/** Months before the range are read too, because skill completion is cumulative. */
const loadRecordsFromSummaries: RecordsLoader = (database, scope, endDate) =>
  loadSummarizedRecords(database, scope, [['month', '<=', getMonth(endDate)]]);

function listCohortStudents(users: User[], cohortId: string, { rotations }: CohortEvents): User[] {
  const placedIds = new Set(rotations.flatMap(({ studentIds }) => studentIds));
  return users.filter(
    ({ id, cohortMemberships }) =>
      placedIds.has(id) || cohortMemberships.some((membership) => membership.cohortId === cohortId),
  );
}

export async function loadReportSource(
  { database, caller }: Pick<MemberContext, 'database' | 'caller'>,
  { cohortId, competencyId, endDate }: ReportFilters,
  loadRecords: RecordsLoader = loadRecordsFromSummaries,
): Promise<ReportSource> {
  const { programId } = caller;
  const where = [['programId', '==', programId]] as const;
  const [program, cohort, events, users, competencies, skills] = await Promise.all([
    requireProgramDocument(database, caller, 'programs', programId),
    requireProgramDocument(database, caller, 'cohorts', cohortId),
    loadCohortEvents(database, programId, cohortId),
    // Firestore cannot filter on a field inside `cohortMemberships`, so every member is read.
    database.list({ collection: 'users', where }),
    database.list({ collection: 'competencies', where }),
    database.list({ collection: 'skills', where }),
  ]);
  if (competencyId && !competencies.some(({ id }) => id === competencyId)) {
    throw new RefusalError('not_found', `competencies/${competencyId} is not in the program`);
  }

  const members = listCohortStudents(users, cohortId, events);
  const programStudentCount = users.filter(({ role }) => role === 'student').length;
  const isMostOfProgram = members.length >= PROGRAM_QUERY_MIN_SHARE * programStudentCount;
  const scope = { programId, studentIds: isMostOfProgram ? null : members.map(({ id }) => id) };
  const [getRecords, optIns, sites] = await Promise.all([
    loadRecords(database, scope, endDate),
    listByStudent(database, scope, 'studentSkills', [['optedIn', '==', true]]),
    loadEventSites(database, events),
  ]);
  const students = members.map((student) => ({
    student,
    records: getRecords(student.id),
    optedInSkillIds: (optIns.get(student.id) ?? []).map(({ skillId }) => skillId),
  }));
  return { ...events, program, cohort, sites, competencies, skills, students };
}
