import { groupBy } from '@domain/data/lists';
import type { AttentionSource } from '@domain/reports/attention';
import { getTermToDate } from '@domain/reports/defaultFilters';
import { createParticipationCalculator } from '@domain/reports/participation';
import type { Cohort, Program } from '@domain/schemas/program';
import type { Credential } from '@domain/schemas/wallet';
import { getMonth } from '@domain/time/dates';
import { getInstant, getLocalDate } from '@domain/time/zonedTime';
import { summarizeWallet } from '@domain/wallet/summary';

import type { Reader } from '../core/database';
import type { MemberContext } from '../core/handler';
import { loadCohortEvents, loadEventSites } from './scheduleQueries';
import { listByStudent, loadSummarizedRecords, type StudentScope } from './studentQueries';

/** The names of the required credential types that have expired, keyed by student id. */
async function loadExpiredCredentialTypes(
  reader: Reader,
  { credentialTypes }: Program,
  scope: StudentScope,
  today: string,
): Promise<Map<string, string[]>> {
  const listExpiredTypes = (credentials: Credential[]): string[] =>
    summarizeWallet(credentialTypes, credentials, today)
      .requirements.filter(({ status }) => status === 'expired')
      .map(({ typeName }) => typeName);

  const expired = await listByStudent(reader, scope, 'credentials', [['expiresOn', '<', today]]);
  const studentIds = [...expired]
    .filter(([, credentials]) => listExpiredTypes(credentials).length > 0)
    .map(([studentId]) => studentId);
  // Types match in any letter case, so no query can select only the renewals.
  const wallets = await listByStudent(reader, { ...scope, studentIds }, 'credentials');
  return new Map([...wallets].map(([studentId, wallet]) => [studentId, listExpiredTypes(wallet)]));
}

/** The cohort's active students, each with their term so far. */
export async function loadAttentionSources(
  { database, now }: MemberContext,
  program: Program,
  cohort: Cohort,
): Promise<AttentionSource[]> {
  const today = getLocalDate(now, program.timeZone);
  const term = getTermToDate(cohort, today);
  const inProgram = ['programId', '==', program.id] as const;
  const [events, students] = await Promise.all([
    loadCohortEvents(database, program.id, cohort.id),
    database.list({
      collection: 'users',
      where: [inProgram, ['cohortId', '==', cohort.id], ['status', '==', 'active']],
    }),
  ]);
  if (students.length === 0) return [];
  const scope = { programId: program.id, studentIds: students.map(({ id }) => id) };
  const termStartAt = getInstant(term.startDate, '00:00', program.timeZone);
  const [sites, getRecords, expiredTypesByStudentId, unsafeEvaluations] = await Promise.all([
    loadEventSites(database, events),
    loadSummarizedRecords(database, scope, [
      ['month', '>=', getMonth(term.startDate)],
      ['month', '<=', getMonth(term.endDate)],
    ]),
    loadExpiredCredentialTypes(database, program, scope, today),
    database.list({
      collection: 'evaluations',
      where: [inProgram, ['rating', '==', 1], ['createdAt', '>=', termStartAt]],
    }),
  ]);

  const unsafeEvaluationsByStudentId = groupBy(
    unsafeEvaluations.filter(({ reopened }) => !reopened),
    ({ studentId }) => studentId,
  );
  const schedule = { ...events, program, cohort, sites };
  const calculateParticipation = createParticipationCalculator(schedule, term, now);
  return students.map((student) => ({
    program,
    cohort,
    student,
    participation: calculateParticipation(student, getRecords(student.id)),
    unsafeEvaluations: unsafeEvaluationsByStudentId.get(student.id) ?? [],
    expiredCredentialTypes: expiredTypesByStudentId.get(student.id) ?? [],
  }));
}
