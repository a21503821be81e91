import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween, type DateRange, HOUR_MS, MINUTE_MS } from './dates';
import { getLocalDate, getLocalTime } from './zonedTime';

const DATE_PATTERNS = {
  weekday: 'EEE, MMM d',
  long: 'EEEE, MMMM d',
  short: 'MMM d',
  full: 'MMM d, yyyy',
  month: 'MMMM yyyy',
  shortMonth: 'MMM yyyy',
  dayName: 'EEEE',
} as const;

export const WEEKDAY_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] as const;
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

/** "Tue, Mar 9" by default. */
export function formatDate(date: string, style: keyof typeof DATE_PATTERNS = 'weekday'): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

/** "Jan 11 – Mar 9, 2027". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, isSameYear ? 'short' : 'full')} – ${formatDate(endDate, 'full')}`;
}

/** "Today", "Tomorrow", "Yesterday" or "Tue, Mar 9". */
export function formatRelativeDate(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  return dayCount === -1 ? 'Yesterday' : formatDate(date);
}

/** "3:30 PM" for `15:30`. */
export function formatTimeOfDay(time: string): string {
  return format(parseISO(`2000-01-01T${time}`), 'h:mm a');
}

export function formatTime(instant: number, timeZone: string): string {
  return formatTimeOfDay(getLocalTime(instant, timeZone));
}

/** "8:00 AM – 3:30 PM". */
export function formatTimeRange(startsAt: number, endsAt: number, timeZone: string): string {
  return `${formatTime(startsAt, timeZone)} – ${formatTime(endsAt, timeZone)}`;
}

/** "Tue, Mar 9, 3:30 PM". */
export function formatDateTime(instant: number, timeZone: string): string {
  return `${formatDate(getLocalDate(instant, timeZone))}, ${formatTime(instant, timeZone)}`;
}

/** "just now", "5 min ago", "2 h ago", "yesterday" or "Mar 9". */
export function formatTimeAgo(instant: number, now: number, timeZone: string): string {
  const elapsedMs = now - instant;
  if (elapsedMs < MINUTE_MS) return 'just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  const date = getLocalDate(instant, timeZone);
  const dayCount = countDaysBetween(date, getLocalDate(now, timeZone));
  if (dayCount === 0) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  return dayCount === 1 ? 'yesterday' : formatDate(date, 'short');
}

/** "7 h 30 min", "8 h" or "45 min". */
export function formatDuration(totalMinutes: number): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Hours to one decimal. Totals add whole minutes and round only here. */
export function convertToHours(totalMinutes: number): number {
  return Math.round(totalMinutes / 6) / 10;
}

/** "7.5" or "1,320.0", without the unit. */
export function formatHours(totalMinutes: number): string {
  return convertToHours(totalMinutes).toLocaleString('en-US', { minimumFractionDigits: 1 });
}

/** "Mon, Wed, Fri". */
export function formatWeekdays(weekdays: readonly number[]): string {
  if (weekdays.length === 7) return 'Every day';
  return WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => WEEKDAY_LABELS[weekday])
    .join(', ');
}
