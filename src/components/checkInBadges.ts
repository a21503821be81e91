import { applyExpiry } from '@domain/attendance/expiry';
import type { CheckInEntry } from '@domain/schemas/summaries';

import type { BadgeProps } from './Badge';

/** A check-in's status as of `now`. It accepts a whole record or a summary entry. */
export function getCheckInBadge(checkIn: CheckInEntry, now: number): BadgeProps {
  const { status, flagged } = applyExpiry(checkIn, now);
  if (status === 'verified') return { label: 'Verified', tone: 'success', icon: 'checkmark' };
  if (status === 'rejected') return { label: 'Returned', tone: 'danger', icon: 'arrow-undo' };
  if (status === 'auto_closed') return { label: 'No check-out', tone: 'danger', icon: 'time' };
  if (flagged) return { label: 'Flagged', tone: 'warning', icon: 'flag' };
  return status === 'open'
    ? { label: 'Checked in', tone: 'primary', icon: 'radio-button-on' }
    : { label: 'Awaiting sign-off', tone: 'neutral' };
}
