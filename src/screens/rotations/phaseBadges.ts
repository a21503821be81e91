import type { RotationPhase } from '@domain/rotations/describeRotation';

import type { BadgeProps } from '@/components/Badge';

export const PHASE_BADGES: Record<RotationPhase, BadgeProps> = {
  current: { label: 'In progress', tone: 'success' },
  upcoming: { label: 'Upcoming', tone: 'info' },
  ended: { label: 'Ended' },
  archived: { label: 'Archived' },
};
