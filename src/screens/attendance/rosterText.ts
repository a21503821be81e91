import { calculateElapsedMin } from '@domain/attendance/expiry';
import { isOnSite, type RosterEntry } from '@domain/attendance/roster';
import type { DayStatus } from '@domain/attendance/studentDays';
import { FLAG_LABELS } from '@domain/checkIn/flagText';
import { hasPendingCorrection } from '@domain/checkIn/history';
import { listBulkWarnings } from '@domain/review/bulkWarnings';
import type { CheckIn } from '@domain/schemas/checkIns';
import { formatDuration, formatTime } from '@domain/time/format';

import type { BadgeProps } from '@/components/Badge';

import { DAY_BADGES } from './dayBadges';
import type { DayTarget } from './useDayActions';

const ON_SITE_BADGE: BadgeProps = { label: 'On site', tone: 'success', icon: 'location' };

const NO_CHECK_IN_TEXTS: Partial<Record<DayStatus, string>> = {
  upcoming: 'Expected',
  missing: 'Not checked in',
  absent: 'Didn’t check in',
};

export function getDayTarget({ student, session, status, mainCheckIn }: RosterEntry): DayTarget {
  return { student, session, status, checkInId: mainCheckIn?.id ?? null };
}

export function getRosterBadge(entry: RosterEntry): BadgeProps {
  const { status, session } = entry;
  if (status === 'present' && session.kind === 'rotation' && isOnSite(entry)) return ON_SITE_BADGE;
  return status === 'excused' ? { label: 'Excused', tone: 'neutral' } : DAY_BADGES[status];
}

function getCheckInNote({ status, session }: RosterEntry, checkIn: CheckIn): string | null {
  const [firstFlag] = checkIn.flags;
  if (checkIn.status === 'rejected') return 'returned';
  if (status === 'pending' && firstFlag) return FLAG_LABELS[firstFlag].toLowerCase();
  if (status === 'late') {
    return `${formatDuration(calculateElapsedMin(session.startsAt, checkIn.inAt))} late`;
  }
  if (checkIn.status === 'closed') {
    const [warning] = listBulkWarnings(checkIn);
    if (hasPendingCorrection(checkIn)) return 'correction requested';
    if (warning) return warning.toLowerCase();
  }
  if (checkIn.recordedBy) return `recorded by ${checkIn.recordedBy.name}`;
  if (checkIn.status === 'auto_closed') return 'no check-out';
  return checkIn.status === 'verified' ? 'verified' : null;
}

/** "4:48 PM · 18 min late", an excuse's reason, or "Not checked in". */
export function describeRosterEntry(entry: RosterEntry): string {
  const { status, session, mainCheckIn, checkIns, excusedAbsence } = entry;
  if (status === 'excused' && excusedAbsence) return excusedAbsence.reason;
  if (!mainCheckIn) return NO_CHECK_IN_TEXTS[status] ?? 'Not expected';
  const outAt = session.kind === 'rotation' ? checkIns.at(-1)?.outAt : null;
  const times = [mainCheckIn.inAt, outAt]
    .flatMap((instant) => (instant ? [formatTime(instant, session.timeZone)] : []))
    .join(' – ');
  return [times, getCheckInNote(entry, mainCheckIn)].filter(Boolean).join(' · ');
}
