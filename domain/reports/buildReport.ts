import { calculateAttendanceRate } from '../attendance/attendanceStatus';
import { indexById, sortBy, sumBy } from '../data/lists';
import type { User } from '../schemas/members';
import type { Cohort } from '../schemas/program';
import { buildAttendanceTrend } from './attendanceTrend';
import {
  buildCompetencyEvidence,
  countEvidence,
  listActivityTypeCounts,
  listAgeGroupCounts,
  listRatingCounts,
} from './evidence';
import { createParticipationCalculator, isBehindPace, type Participation } from './participation';
import type { Report, ReportFigures, ReportFilters, StudentRow } from './reportSchema';
import { calculateProgressFromCounts, countVerifiedAttempts, listSkillGroups } from './skillCounts';
import type { ReportSource } from './studentRecords';

/** A student who stayed until the cohort's last day has not left it, whatever came after. */
function hasLeftCohort({ cohortMemberships, status }: User, cohort: Cohort): boolean {
  return !cohortMemberships.some(
    ({ cohortId, endDate }) =>
      cohortId === cohort.id && (endDate ? endDate >= cohort.endDate : status === 'active'),
  );
}

function getStudentStatus(
  student: User,
  cohort: Cohort,
  { figures }: Participation,
): StudentRow['status'] {
  if (hasLeftCohort(student, cohort)) return 'left';
  return isBehindPace(figures) ? 'behind_pace' : 'on_track';
}

function sumFigures(rows: readonly ReportFigures[]): ReportFigures {
  const presentCount = sumBy(rows, (row) => row.presentCount);
  const absentCount = sumBy(rows, (row) => row.absentCount);
  return {
    verifiedMinutes: sumBy(rows, (row) => row.verifiedMinutes),
    pendingMinutes: sumBy(rows, (row) => row.pendingMinutes),
    verifiedMinutesBySiteType: {
      clinical: sumBy(rows, (row) => row.verifiedMinutesBySiteType.clinical),
      lab: sumBy(rows, (row) => row.verifiedMinutesBySiteType.lab),
      simulation: sumBy(rows, (row) => row.verifiedMinutesBySiteType.simulation),
      classroom: sumBy(rows, (row) => row.verifiedMinutesBySiteType.classroom),
    },
    scheduledMinutes: sumBy(rows, (row) => row.scheduledMinutes),
    presentCount,
    lateCount: sumBy(rows, (row) => row.lateCount),
    absentCount,
    excusedCount: sumBy(rows, (row) => row.excusedCount),
    pendingCount: sumBy(rows, (row) => row.pendingCount),
    attendanceRate: calculateAttendanceRate(presentCount, absentCount),
    completedSkillCount: sumBy(rows, (row) => row.completedSkillCount),
    requiredSkillCount: sumBy(rows, (row) => row.requiredSkillCount),
  };
}

/** The one computation behind the Reports screen, the PDF and the student summary CSV. */
export function buildReport(source: ReportSource, filters: ReportFilters, now: number): Report {
  const { program, cohort } = source;
  const skillGroups = listSkillGroups(source, filters.competencyId);
  const skills = skillGroups.flatMap((group) => group.skills);
  const skillsById = indexById(skills);
  const minElectiveSkills = filters.competencyId ? 0 : program.minElectiveSkills;
  const calculateParticipation = createParticipationCalculator(source, filters, now);

  const results = source.students.map(({ student, records, optedInSkillIds }) => {
    const participation = calculateParticipation(student, records);
    const skillCounts = {
      optedInSkillIds,
      verifiedCounts: countVerifiedAttempts(records.verifiedAttempts, skillsById, filters.endDate),
    };
    const progress = calculateProgressFromCounts(skills, skillCounts, minElectiveSkills);
    const row: StudentRow = {
      studentId: student.id,
      name: student.name,
      email: student.email,
      status: getStudentStatus(student, cohort, participation),
      ...participation.figures,
      completedSkillCount: progress.completedCount,
      requiredSkillCount: progress.requiredCount,
    };
    return { row, skillCounts, attendance: participation.attendance };
  });
  const rows = results.map(({ row }) => row);
  const cohortSkillCounts = results.map(({ skillCounts }) => skillCounts);
  const attendance = results.flatMap((result) => result.attendance);
  const studentRecords = source.students.map(({ records }) => records);
  const evidence = countEvidence(studentRecords, skillGroups, filters);

  return {
    generatedAt: now,
    targetHours: cohort.targetHours,
    totals: sumFigures(rows),
    students: sortBy(rows, ({ name }) => name),
    attendanceTrend: buildAttendanceTrend(attendance, now),
    competencies: skillGroups
      .filter(
        (group) => !group.competency.archived || group.skills.some((skill) => !skill.archived),
      )
      .map((group) => buildCompetencyEvidence(group, cohortSkillCounts, evidence)),
    ratings: listRatingCounts(evidence),
    activitiesByAgeGroup: listAgeGroupCounts(evidence, program),
    activitiesByType: listActivityTypeCounts(evidence),
  };
}
