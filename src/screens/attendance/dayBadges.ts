import type { DayStatus } from '@domain/attendance/studentDays';

import type { BadgeProps } from '@/components/Badge';

export const DAY_BADGES: Record<DayStatus, Required<BadgeProps>> = {
  present: { label: 'Present', tone: 'success', icon: 'checkmark-circle' },
  late: { label: 'Late', tone: 'warning', icon: 'time' },
  pending: { label: 'Flagged', tone: 'warning', icon: 'flag' },
  excused: { label: 'Excused', tone: 'neutral', icon: 'document-text' },
  absent: { label: 'Absent', tone: 'danger', icon: 'close-circle' },
  missing: { label: 'Missing', tone: 'danger', icon: 'help-circle' },
  upcoming: { label: 'Upcoming', tone: 'primary', icon: 'ellipse-outline' },
  extra: { label: 'Extra day', tone: 'info', icon: 'add-circle' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'ban' },
  holiday: { label: 'Holiday', tone: 'accent', icon: 'sunny' },
};

export const CORRECTION_BADGE: BadgeProps = {
  label: 'Correction requested',
  tone: 'info',
  icon: 'create',
};
