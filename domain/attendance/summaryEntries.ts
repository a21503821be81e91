import type {
  CheckInEntry,
  EvaluationEntry,
  ExcusedAbsenceEntry,
  MonthlySummary,
} from '../schemas/summaries';

type WithId<T> = T & { id: string };

export interface SummaryEntries {
  checkIns: WithId<CheckInEntry>[];
  excusedAbsences: WithId<ExcusedAbsenceEntry>[];
  evaluations: WithId<EvaluationEntry>[];
}

function listEntries<T>(entriesById: Record<string, T>): WithId<T>[] {
  return Object.entries(entriesById).map(([id, entry]) => ({ ...entry, id }));
}

/** Flattens summaries into lists. Each entry's `id` is its source record's id. */
export function collectSummaryEntries(summaries: readonly MonthlySummary[]): SummaryEntries {
  return {
    checkIns: summaries.flatMap((summary) => listEntries(summary.checkIns)),
    excusedAbsences: summaries.flatMap((summary) => listEntries(summary.excusedAbsences)),
    evaluations: summaries.flatMap((summary) => listEntries(summary.evaluations)),
  };
}
