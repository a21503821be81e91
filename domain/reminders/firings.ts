import { type Enrollment, listPlacementRanges } from '../schedule/placements';
import { getSiteTimeZone } from '../schedule/sessions';
import type { Program, Site } from '../schemas/program';
import type { Rotation } from '../schemas/rotations';
import type { Reminder } from '../schemas/wallet';
import { getWeekday, intersectRanges, listDates, MINUTE_MS } from '../time/dates';
import { WEEKDAYS_FROM_MONDAY } from '../time/format';
import { getInstant, getLocalDate } from '../time/zonedTime';

export type ReminderSettings = Pick<Reminder, 'rotationId' | 'weekdays' | 'time' | 'leadMin'>;

/** What one student's reminders depend on. */
export interface ReminderContext {
  student: Enrollment;
  program: Pick<Program, 'timeZone' | 'holidays'>;
  rotations: readonly Rotation[];
  sites: readonly Site[];
}

export interface ReminderFiring {
  firesAt: number;
  /** The day of the shift. A long lead can put `firesAt` on the day before. */
  date: string;
  timeZone: string;
  rotation: Rotation;
  site: Site | undefined;
}

/** A flexible rotation has no fixed days, so its reminders can use any. */
export function listReminderWeekdays(rotation: Pick<Rotation, 'weekdays'>): number[] {
  return WEEKDAYS_FROM_MONDAY.filter(
    (weekday) => rotation.weekdays.length === 0 || rotation.weekdays.includes(weekday),
  );
}

/** The chosen weekdays on which the rotation still runs. */
export function listActiveWeekdays(reminder: ReminderSettings, rotation: Rotation): number[] {
  return listReminderWeekdays(rotation).filter((weekday) => reminder.weekdays.includes(weekday));
}

/** `HH:mm` in the site's zone, on a day with no clock change. */
export function getFiringTime(reminder: ReminderSettings, rotation: Rotation): string {
  const start = Date.parse(`2000-01-02T${reminder.time ?? rotation.dailyStart}Z`);
  return new Date(start - reminder.leadMin * MINUTE_MS).toISOString().slice(11, 16);
}

/** The rotations that still have days ahead for the student. */
export function listRemindableRotations(context: ReminderContext, today: string): Rotation[] {
  return context.rotations.filter(
    (rotation) =>
      !rotation.archived &&
      listPlacementRanges(rotation, context.student).some(({ endDate }) => endDate >= today),
  );
}

function listShiftDates(
  reminder: ReminderSettings,
  rotation: Rotation,
  { student, program }: ReminderContext,
  startDate: string,
): string[] {
  const weekdays = listActiveWeekdays(reminder, rotation);
  const skippedDates = new Set([...program.holidays, ...rotation.cancelledDates]);
  const dates = listPlacementRanges(rotation, student)
    .flatMap((range) => intersectRanges(range, { startDate, endDate: rotation.endDate }) ?? [])
    .flatMap(listDates)
    .filter((date) => weekdays.includes(getWeekday(date)) && !skippedDates.has(date));
  return [...new Set(dates)].sort();
}

/** The first `maxCount` firings after `now`. Only these are converted from local time, which is slow. */
export function listReminderFirings(
  reminder: ReminderSettings,
  context: ReminderContext,
  now: number,
  maxCount: number,
): ReminderFiring[] {
  const rotation = context.rotations.find(({ id }) => id === reminder.rotationId);
  if (!rotation || rotation.archived) return [];
  const site = context.sites.find(({ id }) => id === rotation.siteId);
  const timeZone = getSiteTimeZone(site, context.program);
  const firings: ReminderFiring[] = [];
  for (const date of listShiftDates(reminder, rotation, context, getLocalDate(now, timeZone))) {
    const startsAt = getInstant(date, reminder.time ?? rotation.dailyStart, timeZone);
    const firesAt = startsAt - reminder.leadMin * MINUTE_MS;
    if (firesAt > now) firings.push({ firesAt, date, timeZone, rotation, site });
    if (firings.length === maxCount) break;
  }
  return firings;
}

/** The first `maxCount` firings of the enabled reminders, in time order. */
export function listUpcomingFirings(
  reminders: readonly Reminder[],
  context: ReminderContext,
  now: number,
  maxCount: number,
): ReminderFiring[] {
  return reminders
    .filter((reminder) => reminder.enabled)
    .flatMap((reminder) => listReminderFirings(reminder, context, now, maxCount))
    .sort((left, right) => left.firesAt - right.firesAt)
    .slice(0, maxCount);
}
