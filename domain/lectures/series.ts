import type { Lecture } from '../schemas/attendance';
import { addDays, countDaysBetween, getWeekday, listDates } from '../time/dates';
import { getInstant, getLocalDate } from '../time/zonedTime';

export const MAX_SERIES_DAY_COUNT = 366;
/** A series is written in one batch. */
export const MAX_SERIES_LECTURE_COUNT = 120;

interface LectureDetails extends Pick<Lecture, 'title' | 'cohortId' | 'siteId'> {
  date: string;
  startTime: string;
  endTime: string;
}

interface Recurrence {
  date: string;
  repeatsWeekly: boolean;
  weekdays: number[];
  untilDate: string | null;
}

interface SeriesDates {
  dates: string[];
  skippedHolidays: string[];
}

export type LectureChange = { id: string; fields: Partial<Lecture> };

/** A weekly series skips holidays. A single lecture keeps the date that was chosen. */
export function listSeriesDates(recurrence: Recurrence, holidays: readonly string[]): SeriesDates {
  const { date, repeatsWeekly, weekdays, untilDate } = recurrence;
  if (!repeatsWeekly) return { dates: [date], skippedHolidays: [] };
  const candidates = listDates({ startDate: date, endDate: untilDate ?? date }).filter(
    (candidate) => weekdays.includes(getWeekday(candidate)),
  );
  return {
    dates: candidates.filter((candidate) => !holidays.includes(candidate)),
    skippedHolidays: candidates.filter((candidate) => holidays.includes(candidate)),
  };
}

/** Each instant comes from its own local date, so a series keeps its time across clock changes. */
function getLectureFields(
  { title, cohortId, siteId, startTime, endTime }: LectureDetails,
  date: string,
  timeZone: string,
): Pick<Lecture, 'title' | 'cohortId' | 'siteId' | 'startsAt' | 'endsAt'> {
  const startsAt = getInstant(date, startTime, timeZone);
  return { title, cohortId, siteId, startsAt, endsAt: getInstant(date, endTime, timeZone) };
}

/** The ids derive from `id`, so a repeated save writes the same documents. */
export function buildLectures(
  values: LectureDetails & Recurrence,
  context: { id: string; programId: string; timeZone: string; holidays: readonly string[] },
): Lecture[] {
  const { id, programId, timeZone, holidays } = context;
  return listSeriesDates(values, holidays).dates.map((date, index) => ({
    ...getLectureFields(values, date, timeZone),
    id: values.repeatsWeekly ? `${id}-${index}` : id,
    programId,
    cancelled: false,
    seriesId: values.repeatsWeekly ? id : null,
  }));
}

export function hasLectureStarted(lecture: Lecture, now: number): boolean {
  return lecture.startsAt <= now;
}

/**
 * Applies `details`, entered for `edited`, to each of `lectures`. Each moves by as many days as
 * `edited` does. One that has started is only renamed.
 */
export function listLectureChanges(
  edited: Lecture,
  lectures: readonly Lecture[],
  details: LectureDetails,
  context: { getTimeZone: (siteId: string) => string; now: number },
): LectureChange[] {
  const { getTimeZone, now } = context;
  const getDate = ({ startsAt, siteId }: Lecture): string =>
    getLocalDate(startsAt, getTimeZone(siteId));
  const offsetDayCount = countDaysBetween(getDate(edited), details.date);
  return lectures.map((lecture) => {
    const { id } = lecture;
    if (hasLectureStarted(lecture, now) || hasLectureStarted(edited, now)) {
      return { id, fields: { title: details.title } };
    }
    const date = addDays(getDate(lecture), offsetDayCount);
    return { id, fields: getLectureFields(details, date, getTimeZone(details.siteId)) };
  });
}
