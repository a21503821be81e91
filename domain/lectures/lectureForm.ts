import { z } from 'zod';

import { MAX_DURATION_MIN } from '../attendance/expiry';
import { lectureSchema } from '../schemas/attendance';
import { dateSchema, timeSchema, weekdaysSchema } from '../schemas/fields';
import { countDaysBetween, countMinutesBetween } from '../time/dates';
import { listSeriesDates, MAX_SERIES_DAY_COUNT, MAX_SERIES_LECTURE_COUNT } from './series';

const lectureFieldsSchema = z.object({
  title: lectureSchema.shape.title,
  cohortId: z.string('Choose a cohort'),
  siteId: z.string('Choose a site'),
  date: dateSchema,
  startTime: z.string('Choose a time').pipe(timeSchema),
  endTime: z.string('Choose a time').pipe(timeSchema),
  repeatsWeekly: z.boolean(),
  weekdays: weekdaysSchema,
  untilDate: dateSchema.nullable(),
  /** When editing: whether the change also applies to the later lectures of the series. */
  scope: z.enum(['single', 'rest']),
});
export type LectureFormValues = z.infer<typeof lectureFieldsSchema>;

type FieldError = [field: keyof LectureFormValues, message: string];

function findTimeError({ startTime, endTime }: LectureFormValues): FieldError | null {
  const durationMin = countMinutesBetween(startTime, endTime);
  if (durationMin <= 0) return ['endTime', 'End after the start time'];
  if (durationMin > MAX_DURATION_MIN) return ['endTime', 'Keep it to 16 hours or less'];
  return null;
}

function findSeriesError(values: LectureFormValues, holidays: string[]): FieldError | null {
  const { date, untilDate, weekdays } = values;
  if (!values.repeatsWeekly) return null;
  if (weekdays.length === 0) return ['weekdays', 'Choose at least one day'];
  if (untilDate === null) return ['untilDate', 'Choose the last date'];
  if (untilDate < date) return ['untilDate', 'Choose a date on or after the first'];
  if (countDaysBetween(date, untilDate) > MAX_SERIES_DAY_COUNT) {
    return ['untilDate', 'A series can run for up to a year'];
  }
  const lectureCount = listSeriesDates(values, holidays).dates.length;
  if (lectureCount === 0) return ['untilDate', 'No lecture falls between these dates'];
  if (lectureCount > MAX_SERIES_LECTURE_COUNT) {
    return ['untilDate', `A series can have up to ${MAX_SERIES_LECTURE_COUNT} lectures`];
  }
  return null;
}

export function createLectureFormSchema(holidays: string[]): typeof lectureFieldsSchema {
  return lectureFieldsSchema.superRefine((values, context) => {
    for (const error of [findTimeError(values), findSeriesError(values, holidays)]) {
      if (error) context.addIssue({ code: 'custom', path: [error[0]], message: error[1] });
    }
  });
}
