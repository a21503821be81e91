import { indexById, sortBy } from '../data/lists';
import { type Enrollment, listPlacementRanges } from '../schedule/placements';
import { getLectureSession, type Session } from '../schedule/sessions';
import type { ScheduleSetup } from '../schedule/timetable';
import type { CheckIn } from '../schemas/checkIns';
import type { Site } from '../schemas/program';
import type { Rotation } from '../schemas/rotations';
import { addDays, getWeekday, HOUR_MS, listDates } from '../time/dates';
import {
  isWithinWindow,
  listPlacedShifts,
  type RotationContext,
  selectShift,
} from './sessionRules';

const UPCOMING_SHIFT_COUNT = 2;
/** A lecture that starts this soon is offered even if it is on the next date. */
const IMMINENT_LECTURE_MS = 3 * HOUR_MS;

export interface AgendaItem {
  session: Session;
  site: Site;
  /** Null for a lecture. */
  rotation: Rotation | null;
}

/** The few sessions around one date. Zoned times are slow on a phone, so build it once a day. */
interface Agenda {
  today: string;
  rotations: { rotation: Rotation; site: Site; shifts: Session[] }[];
  lectures: AgendaItem[];
}

function listNextScheduledDates(context: RotationContext, firstDate: string): string[] {
  const { rotation, program, student } = context;
  if (rotation.weekdays.length === 0) return [];
  const ranges = sortBy(listPlacementRanges(rotation, student), (range) => range.startDate);
  const dates: string[] = [];
  for (const { startDate, endDate } of ranges) {
    let date = startDate > firstDate ? startDate : firstDate;
    for (; date <= endDate && dates.length < UPCOMING_SHIFT_COUNT; date = addDays(date, 1)) {
      const isDayOff = rotation.cancelledDates.includes(date) || program.holidays.includes(date);
      if (rotation.weekdays.includes(getWeekday(date)) && !isDayOff) dates.push(date);
    }
  }
  return dates;
}

function listAgendaShifts(context: RotationContext, today: string): Session[] {
  // At a site in another time zone, the local date can differ from `today` by one day.
  const dayCount = context.site.timeZone ? 2 : 1;
  const nearbyRange = { startDate: addDays(today, -dayCount), endDate: addDays(today, dayCount) };
  const laterDates = listNextScheduledDates(context, addDays(nearbyRange.endDate, 1));
  return listPlacedShifts(context, [...listDates(nearbyRange), ...laterDates]);
}

export function buildAgenda(setup: ScheduleSetup, student: Enrollment, today: string): Agenda {
  const { program } = setup;
  const sitesById = indexById(setup.sites);
  return {
    today,
    rotations: setup.rotations.flatMap((rotation) => {
      const site = sitesById.get(rotation.siteId);
      if (!site) return [];
      const shifts = listAgendaShifts({ rotation, site, program, student }, today);
      return shifts.length > 0 ? { rotation, site, shifts } : [];
    }),
    lectures: setup.lectures.flatMap((lecture) => {
      const site = sitesById.get(lecture.siteId);
      if (!site || lecture.cancelled) return [];
      return { session: getLectureSession(lecture, site, program), site, rotation: null };
    }),
  };
}

export function isAttended(session: Session, checkIns: readonly CheckIn[]): boolean {
  return checkIns.some(
    ({ sessionId, status }) => sessionId === session.id && status !== 'rejected',
  );
}

function isExpected(session: Session, checkIns: readonly CheckIn[], now: number): boolean {
  return session.state === 'scheduled' && now < session.endsAt && !isAttended(session, checkIns);
}

/** True for a session that the student should be checking in to at `now`. */
export function isDue(session: Session, checkIns: readonly CheckIn[], now: number): boolean {
  return isWithinWindow(session, now) && isExpected(session, checkIns, now);
}

/** Lower is more relevant: an open lecture, an expected session, a scheduled day, an extra day. */
function getRank(session: Session, checkIns: readonly CheckIn[], now: number): number {
  if (session.kind === 'lecture' && isDue(session, checkIns, now)) return 0;
  if (isExpected(session, checkIns, now)) return 1;
  return session.state === 'scheduled' ? 2 : 3;
}

/** Today's sessions that offer a check-in, the most relevant first. */
export function listAvailableItems(
  agenda: Agenda,
  checkIns: readonly CheckIn[],
  now: number,
): AgendaItem[] {
  const shifts = agenda.rotations.flatMap(({ rotation, site, shifts: candidates }) => {
    const session = selectShift(candidates, now);
    return session ? { session, site, rotation } : [];
  });
  const lectures = agenda.lectures.filter(
    ({ session }) =>
      now < session.endsAt &&
      !isAttended(session, checkIns) &&
      (session.date === agenda.today || session.startsAt - now <= IMMINENT_LECTURE_MS),
  );
  const inTimeOrder = sortBy([...shifts, ...lectures], ({ session }) => session.startsAt);
  return sortBy(inTimeOrder, ({ session }) => getRank(session, checkIns, now));
}

/** The expected sessions that have not ended, in time order. */
export function listUpcomingItems(
  agenda: Agenda,
  checkIns: readonly CheckIn[],
  now: number,
): AgendaItem[] {
  const shifts = agenda.rotations.flatMap(({ rotation, site, shifts: sessions }) =>
    sessions.map((session) => ({ session, site, rotation })),
  );
  return sortBy(
    [...shifts, ...agenda.lectures].filter(({ session }) => isExpected(session, checkIns, now)),
    ({ session }) => session.startsAt,
  );
}
