import type { ExcusedAbsence } from '@domain/schemas/attendance';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { Evaluation } from '@domain/schemas/evaluations';
import {
  checkInEntrySchema,
  evaluationEntrySchema,
  excusedAbsenceEntrySchema,
  getMonthlySummaryId,
} from '@domain/schemas/summaries';
import { getMonth } from '@domain/time/dates';

import type { Writer } from './database';

/*
 * The only writers of checkins, excusedAbsences and evaluations. Each writes the record and its
 * monthly summary entry together. A record's `date` never changes, so neither does its month.
 */

type Source = CheckIn | ExcusedAbsence | Evaluation;

function writeSummaryEntry(
  writer: Writer,
  { id, programId, studentId, date }: Source,
  mapName: 'checkIns' | 'excusedAbsences' | 'evaluations',
  entry: object | undefined,
): void {
  const month = getMonth(date);
  writer.merge('monthlySummaries', getMonthlySummaryId(studentId, month), {
    programId,
    studentId,
    month,
    [mapName]: { [id]: entry },
  });
}

export function writeCheckIn(writer: Writer, checkIn: CheckIn): void {
  writer.set('checkins', checkIn);
  writeSummaryEntry(writer, checkIn, 'checkIns', checkInEntrySchema.parse(checkIn));
}

export function writeExcusedAbsence(writer: Writer, absence: ExcusedAbsence): void {
  writer.set('excusedAbsences', absence);
  writeSummaryEntry(writer, absence, 'excusedAbsences', excusedAbsenceEntrySchema.parse(absence));
}

export function deleteExcusedAbsence(writer: Writer, absence: ExcusedAbsence): void {
  writer.delete('excusedAbsences', absence.id);
  writeSummaryEntry(writer, absence, 'excusedAbsences', undefined);
}

export function writeEvaluation(writer: Writer, evaluation: Evaluation): void {
  writer.set('evaluations', evaluation);
  writeSummaryEntry(writer, evaluation, 'evaluations', evaluationEntrySchema.parse(evaluation));
}
