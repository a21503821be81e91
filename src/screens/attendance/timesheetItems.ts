import type { StudentDay } from '@domain/attendance/studentDays';
import { hasPendingCorrection } from '@domain/checkIn/history';
import type { LocalCheckIn } from '@domain/checkIn/queuedTaps';
import { closeIfExpired } from '@domain/checkIn/record';
import { sortBy } from '@domain/data/lists';
import { formatTime, formatTimeRange } from '@domain/time/format';

import type { BadgeProps } from '@/components/Badge';
import { getCheckInBadge } from '@/components/checkInBadges';
import { SITE_TYPE_STYLES } from '@/components/siteTypeStyles';
import { SYNC_BADGES } from '@/components/syncBadges';
import type { Tone } from '@/theme/colors';

import { CORRECTION_BADGE, DAY_BADGES } from './dayBadges';

/** One row: a check-in, or an expected session that has none. */
export interface TimesheetItem {
  id: string;
  source: { checkInId: string } | { missedDay: StudentDay };
  date: string;
  startsAt: number;
  title: string;
  subtitle: string;
  tone: Tone;
  badges: BadgeProps[];
  /** Null when there is no time that counts, or that can count once it is verified. */
  durationMin: number | null;
}

function listBadges(checkIn: LocalCheckIn, day: StudentDay | undefined, now: number): BadgeProps[] {
  const { syncStatus, status } = checkIn;
  if (day?.status === 'cancelled' && checkIn.kind === 'lecture') return [DAY_BADGES.cancelled];
  const isExtraDay = day ? day.session.state !== 'scheduled' : checkIn.isExtraDay;
  return [
    hasPendingCorrection(checkIn) ? CORRECTION_BADGE : getCheckInBadge(checkIn, now),
    day?.status === 'late' && day.checkInId === checkIn.id && DAY_BADGES.late,
    day?.status === 'excused' && DAY_BADGES.excused,
    isExtraDay && DAY_BADGES.extra,
    syncStatus && status !== 'verified' && SYNC_BADGES[syncStatus],
  ].filter((badge) => typeof badge === 'object' && badge !== null);
}

function buildCheckInItem(
  stored: LocalCheckIn,
  days: readonly StudentDay[],
  now: number,
): TimesheetItem {
  const checkIn = { ...stored, ...closeIfExpired(stored, now) };
  const { id, inAt, outAt, timeZone } = checkIn;
  const day = days.find(({ session }) => session.id === checkIn.sessionId);
  const isCounted = checkIn.status !== 'rejected' && day?.status !== 'cancelled';
  return {
    id,
    source: { checkInId: id },
    date: checkIn.date,
    startsAt: inAt,
    title: checkIn.sessionName,
    subtitle:
      outAt === null
        ? `In at ${formatTime(inAt, timeZone)}`
        : formatTimeRange(inAt, outAt, timeZone),
    tone: SITE_TYPE_STYLES[checkIn.siteType].tone,
    badges: listBadges(checkIn, day, now),
    durationMin: isCounted ? checkIn.durationMin : null,
  };
}

function buildMissedItem(missedDay: StudentDay): TimesheetItem {
  const { session, status } = missedDay;
  return {
    id: session.id,
    source: { missedDay },
    date: session.date,
    startsAt: session.startsAt,
    title: session.name,
    subtitle: 'No check-in',
    tone: 'neutral',
    badges: [DAY_BADGES[status]],
    durationMin: null,
  };
}

/** Newest first. */
export function listTimesheetItems(
  checkIns: readonly LocalCheckIn[],
  days: readonly StudentDay[],
  now: number,
): TimesheetItem[] {
  const attendedIds = new Set(checkIns.map((checkIn) => checkIn.sessionId));
  const missedDays = days.filter(
    ({ session, status }) =>
      (status === 'absent' || status === 'excused') && !attendedIds.has(session.id),
  );
  const items = [
    ...checkIns.map((checkIn) => buildCheckInItem(checkIn, days, now)),
    ...missedDays.map(buildMissedItem),
  ];
  return sortBy(items, (item) => item.startsAt, 'desc');
}
