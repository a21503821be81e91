import type { AgendaItem } from '@domain/checkIn/agenda';
import { getOpensAt } from '@domain/checkIn/sessionRules';
import type { Session } from '@domain/schedule/sessions';
import type { CheckIn } from '@domain/schemas/checkIns';
import { countDaysBetween, MINUTE_MS } from '@domain/time/dates';
import {
  formatDuration,
  formatRelativeDate,
  formatTime,
  formatTimeRange,
} from '@domain/time/format';

const UNSCHEDULED_TEXTS: Record<Exclude<Session['state'], 'scheduled'>, string> = {
  unscheduled: 'No shift scheduled today',
  cancelled: 'Today’s shift was cancelled',
  holiday: 'Today is a holiday',
};

export function isFlexible({ rotation }: AgendaItem): boolean {
  return rotation?.weekdays.length === 0;
}

export function isExtraDay(item: AgendaItem): boolean {
  return (
    item.session.kind === 'rotation' && item.session.state !== 'scheduled' && !isFlexible(item)
  );
}

/** "8:00 AM – 3:30 PM", with the date when it is not today. */
export function formatSessionTimes(item: AgendaItem, today: string): string {
  const { kind, state, date, startsAt, endsAt, timeZone } = item.session;
  if (isFlexible(item)) return 'Flexible hours';
  if (kind === 'rotation' && state !== 'scheduled') return UNSCHEDULED_TEXTS[state];
  const times = formatTimeRange(startsAt, endsAt, timeZone);
  return date === today ? times : `${formatRelativeDate(date, today)} · ${times}`;
}

/** "Starts in 8 min", "In 3 days", "In progress" or "Ended". */
export function formatCountdown(session: Session, today: string, now: number): string {
  if (now >= session.endsAt) return 'Ended';
  if (now >= session.startsAt) return 'In progress';
  const remainingMin = Math.ceil((session.startsAt - now) / MINUTE_MS);
  const dayCount = countDaysBetween(today, session.date);
  if (dayCount > 1) return `In ${dayCount} days`;
  return remainingMin < 24 * 60 ? `Starts in ${formatDuration(remainingMin)}` : 'Tomorrow';
}

/** "4:30 PM · check-in opens 4:15 PM" for a lecture today; otherwise the date and time. */
export function describeUpcomingSession(session: Session, today: string, now: number): string {
  const time = formatTime(session.startsAt, session.timeZone);
  if (session.kind === 'rotation' || session.date !== today) {
    return `${formatRelativeDate(session.date, today)} at ${time}`;
  }
  const opensAt = getOpensAt(session);
  return now < opensAt
    ? `${time} · check-in opens ${formatTime(opensAt, session.timeZone)}`
    : `${time} · check-in is open`;
}

export function formatSwitchLabel(open: CheckIn, session: Session): string {
  return `Check out of ${open.sessionName} and check in to ${session.name}`;
}
