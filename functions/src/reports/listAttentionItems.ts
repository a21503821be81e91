import { listAttentionItemsCallable } from '@domain/callables/reports';
import { groupBy } from '@domain/data/lists';
import {
  listStudentAttentionItems,
  listWaitingAttentionItems,
  MAX_WAITING_DAYS,
  sortAttentionItems,
  type AttentionSource,
  type WaitingRecord,
} from '@domain/reports/attention';
import { isCurrentCohort } from '@domain/reports/defaultFilters';
import type { Program } from '@domain/schemas/program';
import { addDays, DAY_MS } from '@domain/time/dates';
import { getInstant, getLocalDate } from '@domain/time/zonedTime';

import { requireProgramDocument } from '../core/authorization';
import { defineHandler, type MemberContext } from '../core/handler';
import { loadAttentionSources } from './loadAttentionSources';

const FORM_COLLECTIONS = ['activities', 'attempts', 'sbar'] as const;

/**
 * Check-ins come from the summaries. Forms and corrections have no entry until decided. As in the
 * review queue, a submitted correction replaces its check-in.
 */
async function loadWaitingRecords(
  { database, now }: MemberContext,
  program: Program,
  sources: readonly AttentionSource[],
): Promise<WaitingRecord[]> {
  const [earliestDate] = sources.map(({ cohort }) => cohort.startDate).sort();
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

  return sources.flatMap(({ student, participation }) => {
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
    const sources = (
      await Promise.all(
        currentCohorts.map((cohort) => loadAttentionSources(context, program, cohort)),
      )
    ).flat();
    const waitingRecords = await loadWaitingRecords(context, program, sources);
    const items = [
      ...sources.flatMap(listStudentAttentionItems),
      ...listWaitingAttentionItems(waitingRecords),
    ];
    return { items: sortAttentionItems(items) };
  },
);
