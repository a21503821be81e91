import {
  calculateCompletionRate,
  formatSkillCounts,
  STUDENT_STATUS_LABELS,
} from '@domain/reports/figures';
import type { StudentRow } from '@domain/reports/reportSchema';
import { formatPercent } from '@domain/text';
import { formatHours } from '@domain/time/format';

import type { BadgeProps } from '@/components/Badge';
import type { Tone } from '@/theme/colors';

const STATUS_TONES: Record<StudentRow['status'], Tone> = {
  on_track: 'success',
  behind_pace: 'warning',
  left: 'neutral',
};

/** Ascending order puts the students who most need attention first. */
export const SORT_KEYS = {
  name: (row: StudentRow): string => row.name,
  hours: (row: StudentRow): number => row.verifiedMinutes,
  attendance: (row: StudentRow): number => row.attendanceRate ?? 2,
  skills: (row: StudentRow): number => calculateCompletionRate(row) ?? 2,
  status: (row: StudentRow): number => ['behind_pace', 'on_track', 'left'].indexOf(row.status),
};

export function getStatusBadge({ status }: StudentRow): BadgeProps {
  return { label: STUDENT_STATUS_LABELS[status], tone: STATUS_TONES[status] };
}

export function describeAttendanceAndSkills(row: StudentRow): string {
  const attendance =
    row.attendanceRate === null
      ? 'No sessions yet'
      : `${formatPercent(row.attendanceRate)} attendance`;
  return `${attendance}\n${formatSkillCounts(row)} skills`;
}

export function describeHoursAndStatus(row: StudentRow): string {
  return `${formatHours(row.verifiedMinutes)} h, ${STUDENT_STATUS_LABELS[row.status]}`;
}
