import { countDaysBetween, type DateRange } from './dates';

export type RangePhase = 'upcoming' | 'current' | 'ended';

export function getRangePhase({ startDate, endDate }: DateRange, today: string): RangePhase {
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'ended' : 'current';
}

/** The week that `date` falls in, counting the start date's as 1. */
export function getWeekNumber({ startDate }: DateRange, date: string): number {
  return Math.floor(countDaysBetween(startDate, date) / 7) + 1;
}
