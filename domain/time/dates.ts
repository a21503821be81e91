/* Arithmetic on `YYYY-MM-DD` dates. It runs in UTC, so no clock change affects it. */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** For two `HH:mm` times on one day. Negative when `endTime` is before `startTime`. */
export function countMinutesBetween(startTime: string, endTime: string): number {
  const parseTime = (time: string): number => Date.parse(`2000-01-01T${time}Z`);
  return (parseTime(endTime) - parseTime(startTime)) / MINUTE_MS;
}

/** 0 (Sunday) to 6. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** The Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}

/** `YYYY-MM`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function isWithinRange(date: string, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function intersectRanges(left: DateRange, right: DateRange): DateRange | null {
  const startDate = left.startDate > right.startDate ? left.startDate : right.startDate;
  const endDate = left.endDate < right.endDate ? left.endDate : right.endDate;
  return startDate <= endDate ? { startDate, endDate } : null;
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  const dayCount = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}
