import { isDeepStrictEqual } from 'node:util';

import type { z } from 'zod';

import { rebuildSummariesCallable } from '@domain/callables/reports';
import { indexById, removeDuplicates, sumBy } from '@domain/data/lists';
import type { User } from '@domain/schemas/members';
import {
  checkInEntrySchema,
  evaluationEntrySchema,
  excusedAbsenceEntrySchema,
  getMonthlySummaryId,
} from '@domain/schemas/summaries';
import { getMonth, HOUR_MS } from '@domain/time/dates';

import { requireStudent } from '../core/authorization';
import type { Transaction } from '../core/database';
import { defineHandler } from '../core/handler';
import { consumeRateLimit } from '../core/rateLimit';

const REBUILD_RATE_LIMIT = { operation: 'rebuildSummaries', maxCount: 200, windowMs: HOUR_MS };

function buildEntries<Entry>(
  records: readonly { id: string; date: string }[],
  month: string,
  entrySchema: z.ZodType<Entry>,
): Record<string, Entry> {
  const monthRecords = records.filter(({ date }) => getMonth(date) === month);
  return Object.fromEntries(monthRecords.map((record) => [record.id, entrySchema.parse(record)]));
}

/** Resolves to the number of summaries that differed from the source records. */
async function rebuildStudentSummaries(
  transaction: Transaction,
  { id: studentId, programId }: User,
): Promise<number> {
  const where = [
    ['programId', '==', programId],
    ['studentId', '==', studentId],
  ] as const;
  const [storedSummaries, checkIns, absences, evaluations] = await Promise.all([
    transaction.list({ collection: 'monthlySummaries', where }),
    transaction.list({ collection: 'checkins', where }),
    transaction.list({ collection: 'excusedAbsences', where }),
    transaction.list({ collection: 'evaluations', where }),
  ]);
  const months = removeDuplicates([
    ...storedSummaries.map(({ month }) => month),
    ...[...checkIns, ...absences, ...evaluations].map(({ date }) => getMonth(date)),
  ]);
  const storedById = indexById(storedSummaries);
  const changedSummaries = months
    .map((month) => ({
      id: getMonthlySummaryId(studentId, month),
      programId,
      studentId,
      month,
      checkIns: buildEntries(checkIns, month, checkInEntrySchema),
      excusedAbsences: buildEntries(absences, month, excusedAbsenceEntrySchema),
      evaluations: buildEntries(evaluations, month, evaluationEntrySchema),
    }))
    .filter((summary) => !isDeepStrictEqual(summary, storedById.get(summary.id)));
  changedSummaries.forEach((summary) => transaction.set('monthlySummaries', summary));
  return changedSummaries.length;
}

/** One transaction for each student, so that a concurrent check-in or decision is not lost. */
export const rebuildSummariesHandler = defineHandler(
  rebuildSummariesCallable,
  ['coordinator'],
  async (context, { studentIds }) => {
    const { database, caller } = context;
    const students = await Promise.all(
      removeDuplicates(studentIds).map((id) => requireStudent(database, caller, id)),
    );
    await consumeRateLimit(context, REBUILD_RATE_LIMIT);
    const changedCounts = await Promise.all(
      students.map((student) =>
        database.runTransaction((transaction) => rebuildStudentSummaries(transaction, student)),
      ),
    );
    return { changedSummaryCount: sumBy(changedCounts, (count) => count) };
  },
);
