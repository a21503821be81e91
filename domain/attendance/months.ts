import type { Filter } from '../data/query';
import { addDays, type DateRange, getMonth } from '../time/dates';

/** `month` and the result are `YYYY-MM`. */
export function addMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

export function getMonthRange(month: string): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/**
 * The first day of last month, or of the month of the earliest of `dates` if that is earlier.
 * Queries from this date leave out past terms, and are equal for a month, so screens share them.
 */
export function getRecentStartDate(today: string, dates: readonly string[] = []): string {
  const [firstMonth] = [addMonths(getMonth(today), -1), ...dates.map(getMonth)].sort();
  return `${firstMonth}-01`;
}

/** Matches the summaries that hold the entries of `range`. */
export function getMonthFilters({ startDate, endDate }: DateRange): Filter<'monthlySummaries'>[] {
  return [
    ['month', '>=', getMonth(startDate)],
    ['month', '<=', getMonth(endDate)],
  ];
}
