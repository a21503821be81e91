import { formatDueDate, isOverdue } from '@domain/records/assignments';
import type { SbarAssignment } from '@domain/schemas/records';

import type { BadgeProps } from '@/components/Badge';

export function getDueBadge(assignment: SbarAssignment, today: string): BadgeProps {
  const tone = isOverdue(assignment, today) ? 'warning' : 'neutral';
  return { label: formatDueDate(assignment, today), icon: 'calendar', tone };
}
