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

export function describeFigures(row: StudentRow): string {
  const hours = `${formatHours(row.verifiedMinutes)} h`;
  const attendance = `${formatPercent(row.attendanceRate)} attendance`;
  return `${hours} · ${attendance} · ${formatSkillCounts(row)} skills`;
}
