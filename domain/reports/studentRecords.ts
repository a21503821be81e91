import type { SummaryLists } from '../data/summaryLists';
import type { ScheduleSetup } from '../schedule/timetable';
import type { User } from '../schemas/members';
import type { Cohort } from '../schemas/program';
import type { Competency, Skill } from '../schemas/skills';
import type { CheckInEntry, EvaluationEntry, ExcusedAbsenceEntry } from '../schemas/summaries';

type Evidence<Field extends keyof EvaluationEntry> = Pick<
  EvaluationEntry,
  'date' | 'skillIds' | Field
>;

/** What a report needs to know of one student's history. */
export interface StudentRecords {
  checkIns: CheckInEntry[];
  excusedAbsences: ExcusedAbsenceEntry[];
  verifiedAttempts: Evidence<'setting'>[];
  verifiedActivities: Evidence<'ageGroup' | 'activityType'>[];
  ratings: Evidence<'rating'>[];
}

/** A cohort, with its own rotations and lectures. */
export interface CohortSchedule extends ScheduleSetup {
  cohort: Cohort;
}

export interface ReportStudent {
  student: User;
  records: StudentRecords;
  optedInSkillIds: readonly string[];
}

export interface ReportSource extends CohortSchedule {
  competencies: readonly Competency[];
  skills: readonly Skill[];
  students: readonly ReportStudent[];
}

export function createEmptyRecords(): StudentRecords {
  return {
    checkIns: [],
    excusedAbsences: [],
    verifiedAttempts: [],
    verifiedActivities: [],
    ratings: [],
  };
}

/** Appends the entries that count to their student's records, so `summary` need not be retained. */
export function collectSummary(
  recordsByStudentId: Map<string, StudentRecords>,
  summary: SummaryLists,
): void {
  const records = recordsByStudentId.get(summary.studentId) ?? createEmptyRecords();
  recordsByStudentId.set(summary.studentId, records);
  records.checkIns.push(...summary.checkIns);
  records.excusedAbsences.push(...summary.excusedAbsences);
  for (const evaluation of summary.evaluations) {
    const { reopened, rating, decision, targetType } = evaluation;
    if (reopened) continue;
    if (rating !== null) records.ratings.push(evaluation);
    if (decision !== 'verify') continue;
    if (targetType === 'attempt') records.verifiedAttempts.push(evaluation);
    if (targetType === 'activity') records.verifiedActivities.push(evaluation);
  }
}
