import { z } from 'zod';

import { removeDuplicates } from '../data/lists';
import { dateSchema } from '../schemas/fields';
import { MAX_HOLIDAYS } from '../schemas/program';
import { addDays, countDaysBetween, type DateRange, isWithinRange, listDates } from '../time/dates';

const MAX_RANGE_DAYS = 120;

/** A null `endDate` is a single day. */
interface HolidayFormValues {
  startDate: string;
  endDate: string | null;
}

export function addHolidays(holidays: readonly string[], range: DateRange): string[] {
  return removeDuplicates([...holidays, ...listDates(range)]).sort();
}

export function removeHolidays(holidays: readonly string[], range: DateRange): string[] {
  return holidays.filter((date) => !isWithinRange(date, range));
}

/** Joins consecutive dates, in ascending order. */
export function groupHolidays(holidays: readonly string[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of removeDuplicates(holidays).sort()) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange && addDays(lastRange.endDate, 1) === date) lastRange.endDate = date;
    else ranges.push({ startDate: date, endDate: date });
  }
  return ranges;
}

function findRangeError(holidays: readonly string[], range: DateRange): string | null {
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  if (dayCount < 1) return 'Choose a date on or after the first day';
  if (dayCount > MAX_RANGE_DAYS) return `Add up to ${MAX_RANGE_DAYS} days at a time`;
  if (addHolidays(holidays, range).length > MAX_HOLIDAYS) {
    return `A program holds up to ${MAX_HOLIDAYS} days off. Remove some first.`;
  }
  return null;
}

export function createHolidayFormSchema(
  holidays: readonly string[],
): z.ZodType<DateRange, HolidayFormValues> {
  return z
    .object({ startDate: dateSchema, endDate: dateSchema.nullable() })
    .transform(({ startDate, endDate }, context) => {
      const range = { startDate, endDate: endDate ?? startDate };
      const message = findRangeError(holidays, range);
      if (message) context.addIssue({ code: 'custom', path: ['endDate'], message });
      return range;
    });
}
