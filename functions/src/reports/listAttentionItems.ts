import { listAttentionItemsCallable } from '@domain/callables/reports';
import { groupBy, removeDuplicates } from '@domain/data/lists';
import {
  listStudentAttentionItems,
  listWaitingAttentionItems,
  MAX_WAITING_DAYS,
  sortAttentionItems,
  type StudentConcerns,
  type WaitingRecord,
} from '@domain/reports/attention';
import { getTermToDate, isCurrentCohort } from '@domain/reports/defaultFilters';
import { createParticipationCalculator } from '@domain/reports/participation';
import { extractStudentRecords } from '@domain/reports/studentRecords';
import type { Cohort, Program } from '@domain/schemas/program';
import { getMonthlySummaryId } from '@domain/schemas/summaries';
import { addDays, DAY_MS, getMonth, listDates } from '@domain/time/dates';
import { getInstant, getLocalDate } from '@domain/time/zonedTime';
import { summarizeWallet } from '@domain/wallet/summary';

import { requireProgramDocument } from '../core/authorization';
import { defineHandler, type MemberContext } from '../core/handler';
import { loadCohortSchedule } from './loadReportSource';
import { listByStudent } from './studentQueries';

const FORM_COLLECTIONS = ['activities', 'attempts', 'sbar'] as const;

/** The cohort's active students, each with their term so far. */
async function loadConcerns(
  { database, now }: MemberContext,
  program: Program,
  cohort: Cohort,
): Promise<StudentConcerns[]> {
  const today = getLocalDate(now, program.timeZone);
  const term = getTermToDate(cohort, today);
  const inProgram = ['programId', '==', program.id] as const;
  const students = await database.list({
    collection: 'users',
    where: [inProgram, ['cohortId', '==', cohort.id], ['status', '==', 'active']],
  });
  const studentIds = students.map(({ id }) => id);
  const months = removeDuplicates(listDates(term).map(getMonth));
  const summaryIds = studentIds.flatMap((id) =>
    months.map((month) => getMonthlySummaryId(id, month)),
  );
  const termStartAt = getInstant(term.startDate, '00:00', program.timeZone);
  const [schedule, summaries, credentials, unsafeEvaluations] = await Promise.all([
    loadCohortSchedule(database, program, cohort),
    database.getAll('monthlySummaries', summaryIds),
    listByStudent(database, { programId: program.id, studentIds }, 'credentials'),
    database.list({
      collection: 'evaluations',
      where: [inProgram, ['rating', '==', 1], ['createdAt', '>=', termStartAt]],
    }),
  ]);

  const summariesByStudentId = groupBy(summaries, ({ studentId }) => studentId);
  const calculateParticipation = createParticipationCalculator(schedule, term, now);
  return students.map((student) => {
    const records = extractStudentRecords(summariesByStudentId.get(student.id) ?? []);
    const wallet = summarizeWallet(
      program.credentialTypes,
      credentials.get(student.id) ?? [],
      today,
    );
    return {
      program,
      cohort,
      student,
      participation: calculateParticipation(student, records),
      unsafeEvaluations: unsafeEvaluations.filter(
        ({ studentId, reopened }) => studentId === student.id && !reopened,
      ),
      expiredCredentialTypes: wallet.requirements
        .filter(({ status }) => status === 'expired')
        .map(({ typeName }) => typeName),
    };
  });
}

/**
 * Check-ins come from the summaries. Forms and corrections have no entry until decided. As in the
 * review queue, a submitted correction replaces its check-in.
 */
async function loadWaitingRecords(
  { database, now }: MemberContext,
  program: Program,
  concerns: readonly StudentConcerns[],
): Promise<WaitingRecord[]> {
  const [earliestDate] = concerns.map(({ cohort }) => cohort.startDate).sort();
  if (!earliestDate) return [];
  const where = [
    ['programId', '==', program.id],
    ['status', '==', 'submitted'],
    ['submittedAt', '>=', getInstant(earliestDate, '00:00', program.timeZone)],
  ] as const;
  const cutoffAt = now - MAX_WAITING_DAYS * DAY_MS;
  const [corrections, ...overdueForms] = await Promise.all([
    database.list({ collection: 'corrections', where }),
    ...FORM_COLLECTIONS.map((collection) =>
      database.list({ collection, where: [...where, ['submittedAt', '<', cutoffAt]] }),
    ),
  ]);
  const correctedCheckIns = await database.getAll(
    'checkins',
    corrections.flatMap(({ checkInId }) => checkInId ?? []),
  );
  // A summary entry has no id, and no two check-ins of one student have the same `inAt`.
  const correctedKeys = new Set(
    correctedCheckIns.map(({ studentId, inAt }) => `${studentId}_${inAt}`),
  );
  const submissionsByStudentId = groupBy(
    [...overdueForms.flat(), ...corrections.filter(({ submittedAt }) => submittedAt < cutoffAt)],
    ({ studentId }) => studentId,
  );
  const cutoffDate = addDays(getLocalDate(now, program.timeZone), -MAX_WAITING_DAYS);

  return concerns.flatMap(({ student, participation }) => {
    const submissionDates = (submissionsByStudentId.get(student.id) ?? []).map((submission) =>
      getLocalDate(submission.submittedAt ?? now, program.timeZone),
    );
    const checkInDates = participation.checkIns
      .filter(({ status, date }) => status === 'closed' && date < cutoffDate)
      .filter(({ inAt }) => !correctedKeys.has(`${student.id}_${inAt}`))
      .map(({ date }) => date);
    return [...submissionDates, ...checkInDates].map((date) => ({
      studentName: student.name,
      date,
    }));
  });
}

export const listAttentionItemsHandler = defineHandler(
  listAttentionItemsCallable,
  ['coordinator'],
  async (context) => {
    const { database, caller, now } = context;
    const program = await requireProgramDocument(database, caller, 'programs', caller.programId);
    const today = getLocalDate(now, program.timeZone);
    const cohorts = await database.list({
      collection: 'cohorts',
      where: [
        ['programId', '==', program.id],
        ['endDate', '>=', today],
      ],
    });
    const currentCohorts = cohorts.filter((cohort) => isCurrentCohort(cohort, today));
    const concerns = (
      await Promise.all(currentCohorts.map((cohort) => loadConcerns(context, program, cohort)))
    ).flat();
    const waitingRecords = await loadWaitingRecords(context, program, concerns);
    const items = [
      ...concerns.flatMap(listStudentAttentionItems),
      ...listWaitingAttentionItems(waitingRecords),
    ];
    return { items: sortAttentionItems(items) };
  },
);
