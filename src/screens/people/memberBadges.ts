import { MEMBER_STATUS_LABELS } from '@domain/members/peopleFilter';
import type { User } from '@domain/schemas/members';

import type { BadgeProps } from '@/components/Badge';

export function getStatusBadge({ status }: User): BadgeProps {
  return { label: MEMBER_STATUS_LABELS[status], tone: status === 'active' ? 'success' : 'neutral' };
}
