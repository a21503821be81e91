import { buildReport } from '@domain/reports/buildReport';
import type { ReportFilters } from '@domain/reports/reportSchema';
import type { User } from '@domain/schemas/members';
import type { Database } from '@functions/core/database';
import { loadReportSource, type RecordsLoader } from '@functions/reports/loadReportSource';
import { listByStudent } from '@functions/reports/studentQueries';

/** Attempts and activities count by their own status, not by their evaluations as in a summary. */
const loadSourceRecords: RecordsLoader = async (reader, scope) => {
  const isVerified = [['status', '==', 'verified']] as const;
  const [checkIns, absences, attempts, activities, evaluations] = await Promise.all([
    listByStudent(reader, scope, 'checkins'),
    listByStudent(reader, scope, 'excusedAbsences'),
    listByStudent(reader, scope, 'attempts', isVerified),
    listByStudent(reader, scope, 'activities', isVerified),
    listByStudent(reader, scope, 'evaluations', [['reopened', '==', false]]),
  ]);
  return (studentId) => ({
    checkIns: checkIns.get(studentId) ?? [],
    excusedAbsences: absences.get(studentId) ?? [],
    verifiedAttempts: (attempts.get(studentId) ?? []).map(({ date, skillId, setting }) => ({
      date,
      skillIds: [skillId],
      setting,
    })),
    verifiedActivities: (activities.get(studentId) ?? []).map(
      ({ date, skillIds, ageGroup, type }) => ({ date, skillIds, ageGroup, activityType: type }),
    ),
    ratings: (evaluations.get(studentId) ?? []).filter(({ rating }) => rating !== null),
  });
};

/** The report that `getReport` must equal, computed without the monthly summaries. */
export async function getReportFromSourceRecords(
  { database, caller, now }: { database: Database; caller: User; now: number },
  filters: ReportFilters,
) {
  const source = await loadReportSource({ database, caller }, filters, loadSourceRecords);
  return buildReport(source, filters, now);
}
