import type { AttendanceRecords } from '../attendance/attendanceStatus';
import type { ScheduleSetup } from '../schedule/timetable';
import type { User } from '../schemas/members';
import type { Cohort } from '../schemas/program';
import type { Competency, Skill } from '../schemas/skills';
import type { EvaluationEntry, MonthlySummary } from '../schemas/summaries';

type Evidence<Field extends keyof EvaluationEntry> = Pick<
  EvaluationEntry,
  'date' | 'skillIds' | Field
>;

/** What a report needs to know of one student's history. */
export interface StudentRecords extends AttendanceRecords {
  verifiedAttempts: readonly Evidence<'setting'>[];
  verifiedActivities: readonly Evidence<'ageGroup' | 'activityType'>[];
  ratings: readonly Evidence<'rating'>[];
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

/** `summaries` belong to one student. An evaluation whose target was reopened no longer counts. */
export function extractStudentRecords(summaries: readonly MonthlySummary[]): StudentRecords {
  const evaluations = summaries
    .flatMap((summary) => Object.values(summary.evaluations))
    .filter((evaluation) => !evaluation.reopened);
  const verifications = evaluations.filter(({ decision }) => decision === 'verify');
  return {
    checkIns: summaries.flatMap((summary) => Object.values(summary.checkIns)),
    excusedAbsences: summaries.flatMap((summary) => Object.values(summary.excusedAbsences)),
    verifiedAttempts: verifications.filter(({ targetType }) => targetType === 'attempt'),
    verifiedActivities: verifications.filter(({ targetType }) => targetType === 'activity'),
    ratings: evaluations.filter(({ rating }) => rating !== null),
  };
}
