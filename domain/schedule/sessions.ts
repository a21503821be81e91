import type { Lecture } from '../schemas/attendance';
import type { Program, Site } from '../schemas/program';
import type { Rotation } from '../schemas/rotations';
import { addDays, type DateRange, getWeekday, intersectRanges, listDates } from '../time/dates';
import { getInstant, getLocalDate } from '../time/zonedTime';

/** One rotation day or one lecture. */
export interface Session {
  /** `{rotationId}_{date}`, or the lecture's id. */
  id: string;
  kind: 'rotation' | 'lecture';
  rotationId: string | null;
  lectureId: string | null;
  name: string;
  cohortId: string;
  siteId: string;
  timeZone: string;
  date: string;
  startsAt: number;
  endsAt: number;
  /** `unscheduled` is a day outside the rotation's weekdays. */
  state: 'scheduled' | 'unscheduled' | 'cancelled' | 'holiday';
}

type ProgramCalendar = Pick<Program, 'timeZone' | 'holidays'>;
type SiteZone = Pick<Site, 'timeZone'> | null | undefined;

export function getSiteTimeZone(site: SiteZone, program: Pick<Program, 'timeZone'>): string {
  return site?.timeZone ?? program.timeZone;
}

export function isOvernight(rotation: Pick<Rotation, 'dailyStart' | 'dailyEnd'>): boolean {
  return rotation.dailyEnd <= rotation.dailyStart;
}

function getRotationDayState(
  rotation: Rotation,
  date: string,
  program: ProgramCalendar,
): Session['state'] {
  if (!rotation.weekdays.includes(getWeekday(date))) return 'unscheduled';
  if (rotation.cancelledDates.includes(date)) return 'cancelled';
  return program.holidays.includes(date) ? 'holiday' : 'scheduled';
}

export function getRotationSessionId(rotationId: string, date: string): string {
  return `${rotationId}_${date}`;
}

/** The shift that starts on `date`, whether or not that day is scheduled. */
export function getRotationSession(
  rotation: Rotation,
  date: string,
  site: SiteZone,
  program: ProgramCalendar,
): Session {
  const timeZone = getSiteTimeZone(site, program);
  const endDate = isOvernight(rotation) ? addDays(date, 1) : date;
  return {
    id: getRotationSessionId(rotation.id, date),
    kind: 'rotation',
    rotationId: rotation.id,
    lectureId: null,
    name: rotation.name,
    cohortId: rotation.cohortId,
    siteId: rotation.siteId,
    timeZone,
    date,
    startsAt: getInstant(date, rotation.dailyStart, timeZone),
    endsAt: getInstant(endDate, rotation.dailyEnd, timeZone),
    state: getRotationDayState(rotation, date, program),
  };
}

/** The rotation's weekdays within `range`, including cancelled days and holidays. */
export function listRotationSessions(
  rotation: Rotation,
  range: DateRange,
  site: SiteZone,
  program: ProgramCalendar,
): Session[] {
  const overlap = intersectRanges(rotation, range);
  if (!overlap) return [];
  return listDates(overlap)
    .filter((date) => rotation.weekdays.includes(getWeekday(date)))
    .map((date) => getRotationSession(rotation, date, site, program));
}

export function getLectureSession(
  lecture: Lecture,
  site: SiteZone,
  program: ProgramCalendar,
): Session {
  const timeZone = getSiteTimeZone(site, program);
  const date = getLocalDate(lecture.startsAt, timeZone);
  const activeState = program.holidays.includes(date) ? 'holiday' : 'scheduled';
  return {
    id: lecture.id,
    kind: 'lecture',
    rotationId: null,
    lectureId: lecture.id,
    name: lecture.title,
    cohortId: lecture.cohortId,
    siteId: lecture.siteId,
    timeZone,
    date,
    startsAt: lecture.startsAt,
    endsAt: lecture.endsAt,
    state: lecture.cancelled ? 'cancelled' : activeState,
  };
}
