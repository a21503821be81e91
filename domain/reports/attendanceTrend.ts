import { calculateAttendanceTotals, type SessionAttendance } from '../attendance/attendanceStatus';
import { groupBy, sortBy } from '../data/lists';
import { addDays, countDaysBetween, getWeekStart } from '../time/dates';
import type { Report } from './reportSchema';

/** The most bars whose figures stay readable on a 320 pt screen. */
const MAX_PERIOD_COUNT = 8;

/** Splits the ended sessions into equal periods of whole weeks, from Monday to Sunday. */
export function buildAttendanceTrend(
  attendance: readonly SessionAttendance[],
  now: number,
): Report['attendanceTrend'] {
  const attendanceByDate = groupBy(attendance, ({ session }) => session.date);
  const dates = sortBy([...attendanceByDate.keys()], Date.parse);
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return { weeksPerPeriod: 1, periods: [] };

  const firstMonday = getWeekStart(firstDate);
  const getWeekIndex = (date: string): number =>
    Math.floor(countDaysBetween(firstMonday, date) / 7);
  const weekCount = getWeekIndex(lastDate) + 1;
  const weeksPerPeriod = Math.ceil(weekCount / MAX_PERIOD_COUNT);
  const datesByPeriod = groupBy(dates, (date) => Math.floor(getWeekIndex(date) / weeksPerPeriod));
  const periods = Array.from({ length: Math.ceil(weekCount / weeksPerPeriod) }, (_, index) => {
    const periodDates = datesByPeriod.get(index) ?? [];
    const periodAttendance = periodDates.flatMap((date) => attendanceByDate.get(date) ?? []);
    return {
      startDate: index === 0 ? firstDate : addDays(firstMonday, 7 * weeksPerPeriod * index),
      attendanceRate: calculateAttendanceTotals(periodAttendance, now).attendanceRate,
    };
  });
  return { weeksPerPeriod, periods };
}
