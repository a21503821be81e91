import { indexById, sortBy } from '../data/lists';
import { getRotationSession, isOvernight, type Session } from '../schedule/sessions';
import type { ScheduleSetup } from '../schedule/timetable';
import type { Rotation } from '../schemas/rotations';
import { addDays, isWithinRange } from '../time/dates';
import {
  buildRoster,
  isOnSite,
  type RosterEntry,
  type RosterSources,
  sortByAttention,
} from './roster';

export interface Shift {
  rotation: Rotation;
  session: Session;
  siteName: string;
}

export type ShiftRoster = Shift & { entries: RosterEntry[] };

export interface OnSiteCounts {
  onSiteCount: number;
  /** The students who are on site, and those whose shift is in progress and not excused. */
  dueCount: number;
  lateCount: number;
  missingCount: number;
  excusedCount: number;
}

/** The shifts that start on `date`. With `includesLastNight`, also those that end on it. */
export function listShifts(
  setup: Omit<ScheduleSetup, 'lectures'>,
  date: string,
  includesLastNight: boolean,
): Shift[] {
  const sitesById = indexById(setup.sites);
  const shifts = setup.rotations.flatMap((rotation) => {
    const site = sitesById.get(rotation.siteId);
    const dates = includesLastNight && isOvernight(rotation) ? [addDays(date, -1), date] : [date];
    return dates
      .filter((shiftDate) => isWithinRange(shiftDate, rotation))
      .map((shiftDate) => ({
        rotation,
        session: getRotationSession(rotation, shiftDate, site, setup.program),
        siteName: site?.name ?? '',
      }));
  });
  return sortBy(
    sortBy(shifts, ({ session }) => session.name),
    ({ session }) => session.startsAt,
  );
}

/** Omits the shifts that nobody is on. Those that have ended come last. */
export function buildShiftRosters(
  shifts: readonly Shift[],
  sources: RosterSources,
  now: number,
): ShiftRoster[] {
  return sortBy(shifts, ({ session }) => Number(session.endsAt <= now)).flatMap((shift) => {
    const entries = sortByAttention(buildRoster(shift.session, shift.rotation, sources, now));
    return entries.length > 0 ? [{ ...shift, entries }] : [];
  });
}

export function countOnSite(entries: readonly RosterEntry[], now: number): OnSiteCounts {
  const isDue = ({ session, status }: RosterEntry): boolean =>
    session.state === 'scheduled' &&
    status !== 'excused' &&
    session.startsAt <= now &&
    now < session.endsAt;
  const countEntries = (isMatch: (entry: RosterEntry) => boolean): number =>
    entries.filter(isMatch).length;
  return {
    onSiteCount: countEntries(isOnSite),
    dueCount: countEntries((entry) => isOnSite(entry) || isDue(entry)),
    lateCount: countEntries(({ status }) => status === 'late'),
    missingCount: countEntries(({ status }) => status === 'missing' || status === 'absent'),
    excusedCount: countEntries(({ status }) => status === 'excused'),
  };
}
