import { getOpensAt } from '@domain/checkIn/sessionRules';
import type { Session } from '@domain/schedule/sessions';

import type { BadgeProps } from '@/components/Badge';

import { DAY_BADGES } from '../attendance/dayBadges';

/** Null for an ordinary lecture that is still to come, or that has ended. */
export function getLectureBadge(session: Session, now: number): BadgeProps | null {
  if (session.state === 'cancelled' || session.state === 'holiday')
    return DAY_BADGES[session.state];
  const isOpen = getOpensAt(session) <= now && now < session.endsAt;
  return isOpen ? { label: 'Check-in open', tone: 'success', icon: 'radio' } : null;
}
