import { groupBy } from '../data/lists';
import { isOvernight } from '../schedule/sessions';
import type { Invite, User } from '../schemas/members';
import type { Rotation } from '../schemas/rotations';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  getWeekday,
  intersectRanges,
} from '../time/dates';
import { listPlacements } from './placementChanges';

const MINUTES_PER_DAY = 24 * 60;

export type WeeklySchedule = Pick<Rotation, 'weekdays' | 'dailyStart' | 'dailyEnd'>;

export interface Booking {
  /** A student's id, or a pending invite's code. */
  personId: string;
  rotation: Rotation;
  range: DateRange;
}

/** The placements of students and pending invitees on rotations that are not archived. */
export function groupBookings(
  rotations: readonly Rotation[],
  users: readonly User[],
  pendingInvites: readonly Invite[],
): Map<string, Booking[]> {
  const bookings = rotations
    .filter((rotation) => !rotation.archived)
    .flatMap((rotation): Booking[] => [
      ...listPlacements(rotation, users).map(({ studentId, ...range }) => ({
        personId: studentId,
        rotation,
        range,
      })),
      ...listPlacedInvitees(rotation, pendingInvites).map(({ id }) => ({
        personId: id,
        rotation,
        range: rotation,
      })),
    ]);
  return groupBy(bookings, ({ personId }) => personId);
}

/** The pending students who join `rotation` when they redeem their codes. */
export function listPlacedInvitees(
  rotation: Rotation,
  pendingInvites: readonly Invite[],
): Invite[] {
  return pendingInvites.filter(
    ({ cohortId, rotationIds }) =>
      cohortId === rotation.cohortId && (!rotation.placements || rotationIds.includes(rotation.id)),
  );
}

/** Minutes from the midnight before the shift starts. */
function getShiftMinutes(schedule: WeeklySchedule): [start: number, end: number] {
  const convert = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  const endOffset = isOvernight(schedule) ? MINUTES_PER_DAY : 0;
  return [convert(schedule.dailyStart), convert(schedule.dailyEnd) + endOffset];
}

function includesWeekday({ startDate, endDate }: DateRange, weekday: number): boolean {
  return (weekday - getWeekday(startDate) + 7) % 7 <= countDaysBetween(startDate, endDate);
}

/** True when a shift within `range` overlaps one of `booking`. Shifts that touch do not. */
export function isDoubleBooked(
  schedule: WeeklySchedule,
  range: DateRange,
  booking: Booking,
): boolean {
  const [start, end] = getShiftMinutes(schedule);
  const [otherStart, otherEnd] = getShiftMinutes(booking.rotation);
  // An overnight shift can overlap one that starts on the day before or after it.
  return [-1, 0, 1].some((dayOffset) => {
    const offset = dayOffset * MINUTES_PER_DAY;
    if (start >= otherEnd + offset || otherStart + offset >= end) return false;
    const sharedDates = intersectRanges(range, {
      startDate: addDays(booking.range.startDate, -dayOffset),
      endDate: addDays(booking.range.endDate, -dayOffset),
    });
    return schedule.weekdays.some(
      (weekday) =>
        sharedDates !== null &&
        booking.rotation.weekdays.includes((weekday + dayOffset + 7) % 7) &&
        includesWeekday(sharedDates, weekday),
    );
  });
}

/** A booking in a chosen group during `range`. A whole-cohort rotation is not a group. */
export function findGroupBooking(
  bookings: readonly Booking[],
  range: DateRange,
): Booking | undefined {
  return bookings.find(
    (booking) => booking.rotation.placements && intersectRanges(booking.range, range),
  );
}
