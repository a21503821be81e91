import { sortBy } from '@domain/data/lists';
import type { Lecture } from '@domain/schemas/attendance';
import type { Cohort, Site } from '@domain/schemas/program';
import { addDays, getWeekday, listDates, MINUTE_MS } from '@domain/time/dates';
import { getInstant, getLocalDate, getLocalTime } from '@domain/time/zonedTime';

import demoText from './demoText.json';
import { buildLecture } from './factories';
import { getCyclicItem } from './random';

const EARLIEST_SHIFT_START = '05:00';
const NIGHT_SHIFT_START = '23:00';
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const SHIFT_DURATION_MS = 450 * MINUTE_MS;
const LECTURE_DURATION_MS = 75 * MINUTE_MS;

/** The first group's shift at the time of seeding. Every other date is relative to `date`. */
export interface CurrentShift {
  date: string;
  dailyStart: string;
  dailyEnd: string;
}

/** Starts on the nearest quarter hour. Before EARLIEST_SHIFT_START, it is last night's shift. */
export function getCurrentShift(now: number, timeZone: string): CurrentShift {
  const roundedNow = Math.round(now / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  const localDate = getLocalDate(roundedNow, timeZone);
  const localTime = getLocalTime(roundedNow, timeZone);
  const isOvernight = localTime < EARLIEST_SHIFT_START;
  const date = isOvernight ? addDays(localDate, -1) : localDate;
  const dailyStart = isOvernight ? NIGHT_SHIFT_START : localTime;
  const endsAt = getInstant(date, dailyStart, timeZone) + SHIFT_DURATION_MS;
  return { date, dailyStart, dailyEnd: getLocalTime(endsAt, timeZone) };
}

/** Two days a week. Even groups work on the weekday of `shift`, and odd groups two days later. */
export function getGroupWeekdays(shift: CurrentShift, groupIndex: number): number[] {
  const dayOffsets = groupIndex % 2 === 0 ? [0, 4] : [2, 6];
  return dayOffsets.map((dayOffset) => getWeekday(addDays(shift.date, dayOffset))).sort();
}

/** Lab and simulation are from 10:00 to 13:00 on a day that has no shifts. */
export function getPracticeWeekday(shift: CurrentShift): number {
  return getWeekday(addDays(shift.date, 3));
}

/** A past day off, and a break of two days later in the term. */
export function listHolidays(shift: CurrentShift): string[] {
  return [-17, 18, 19].map((dayOffset) => addDays(shift.date, dayOffset));
}

/** Weekly times from Monday to Friday that overlap no shift, the soonest first. */
function listLectureSlots(shift: CurrentShift): { weekday: number; time: string }[] {
  const timeOnShiftDay = shift.dailyStart <= '08:30' ? '16:30' : '07:00';
  return [0, 1, 3, 5]
    .map((dayOffset) => ({
      weekday: getWeekday(addDays(shift.date, dayOffset)),
      time: dayOffset === 0 ? timeOnShiftDay : '14:00',
    }))
    .filter(({ weekday }) => weekday >= 1 && weekday <= 5);
}

export function buildDemoLectures(
  shift: CurrentShift,
  cohort: Cohort,
  hall: Site,
  timeZone: string,
): Lecture[] {
  const slots = listLectureSlots(shift);
  const holidays = listHolidays(shift);
  const lectures = demoText.lectureTitles.flatMap((title, index) => {
    const { weekday, time } = getCyclicItem(slots, index);
    const series = { title, siteId: hall.id, seriesId: `${cohort.id}series${index}` };
    return listDates(cohort)
      .filter((date) => getWeekday(date) === weekday && !holidays.includes(date))
      .map((date) => {
        const startsAt = getInstant(date, time, timeZone);
        const endsAt = startsAt + LECTURE_DURATION_MS;
        return buildLecture(cohort, { ...series, startsAt, endsAt });
      });
  });
  return sortBy(lectures, ({ startsAt }) => startsAt);
}
