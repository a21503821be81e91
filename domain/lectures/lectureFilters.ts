import type { Filter } from '../data/query';
import { type DateRange, DAY_MS, HOUR_MS } from '../time/dates';

/** The largest offset of a time zone from UTC. */
const MAX_ZONE_OFFSET_MS = 14 * HOUR_MS;

/** Matches every lecture whose local date is within `range`, in whichever zone its site is. */
export function getLectureRangeFilters({ startDate, endDate }: DateRange): Filter<'lectures'>[] {
  return [
    ['startsAt', '>=', Date.parse(startDate) - MAX_ZONE_OFFSET_MS],
    ['startsAt', '<', Date.parse(endDate) + DAY_MS + MAX_ZONE_OFFSET_MS],
  ];
}
