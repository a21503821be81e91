import { countDaysBetween } from '../time/dates';
import { formatDate, formatDuration, formatRelativeDate, formatTime } from '../time/format';
import { getLocalDate } from '../time/zonedTime';
import type { ReminderFiring } from './firings';

/** "Today at 7:30 AM", "Thursday at 7:30 AM" within a week, or "Tue, Mar 9 at 7:30 AM". */
export function formatFiring({ firesAt, timeZone }: ReminderFiring, now: number): string {
  const [today, date] = [getLocalDate(now, timeZone), getLocalDate(firesAt, timeZone)];
  const dayCount = countDaysBetween(today, date);
  const isLaterThisWeek = dayCount > 1 && dayCount < 7;
  const day = isLaterThisWeek ? formatDate(date, 'dayName') : formatRelativeDate(date, today);
  return `${day} at ${formatTime(firesAt, timeZone)}`;
}

/** "30 min before", or "On time" for 0. */
export function formatLead(leadMin: number): string {
  return leadMin === 0 ? 'On time' : `${formatDuration(leadMin)} before`;
}
