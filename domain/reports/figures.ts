import { formatCount, formatNumber, formatPercent } from '../text';
import { formatHours } from '../time/format';
import type { Report, ReportFigures, StudentRow } from './reportSchema';

/* The wording and rounding of each figure, shared by the screen and the exports. */

export const STUDENT_STATUS_LABELS: Record<StudentRow['status'], string> = {
  on_track: 'On track',
  behind_pace: 'Behind pace',
  left: 'Left cohort',
};

type SkillCounts = Pick<ReportFigures, 'completedSkillCount' | 'requiredSkillCount'>;

/** Null when no skill is required. */
export function calculateCompletionRate(counts: SkillCounts): number | null {
  const { completedSkillCount, requiredSkillCount } = counts;
  return requiredSkillCount === 0 ? null : completedSkillCount / requiredSkillCount;
}

/** "14 of 22". */
export function formatSkillCounts(counts: SkillCounts): string {
  const { completedSkillCount, requiredSkillCount } = counts;
  return `${formatNumber(completedSkillCount)} of ${formatNumber(requiredSkillCount)}`;
}

export interface HeadlineFigure {
  title: string;
  value: string;
  caption: string;
}

/** The time that verified hours exclude. */
function describeExcludedHours({
  verifiedMinutesBySiteType,
  pendingMinutes,
}: ReportFigures): string {
  const { classroom } = verifiedMinutesBySiteType;
  const parts = [
    ...(classroom > 0 ? [`${formatHours(classroom)}\u00A0h classroom`] : []),
    ...(pendingMinutes > 0 ? [`${formatHours(pendingMinutes)}\u00A0h\u00A0pending`] : []),
  ];
  return parts.length > 0 ? `Plus ${parts.join(', ')}` : 'None pending';
}

export function listHeadlineFigures({ totals, students }: Report): HeadlineFigure[] {
  const sessionCount = totals.presentCount + totals.absentCount;
  return [
    {
      title: 'Verified hours',
      value: formatHours(totals.verifiedMinutes),
      caption: describeExcludedHours(totals),
    },
    {
      title: 'Attendance',
      value: formatPercent(totals.attendanceRate),
      caption: `${formatNumber(totals.presentCount)} of ${formatCount(sessionCount, 'session')}`,
    },
    {
      title: 'Skills complete',
      value: formatPercent(calculateCompletionRate(totals)),
      caption: `${formatSkillCounts(totals)} required`,
    },
    {
      title: 'Students behind pace',
      value: formatNumber(students.filter(({ status }) => status === 'behind_pace').length),
      caption: `of ${formatCount(students.length, 'student')}`,
    },
  ];
}
