import { RefusalError } from '../refusals/refusal';
import type { CheckIn, CheckInFlag, Position } from '../schemas/checkIns';
import { formatTime } from '../time/format';
import { calculateDistanceM, type Coordinates, formatDistance } from './distance';
import {
  CHECK_OUT_TOLERANCE_M,
  listClockFlags,
  listLocationFlags,
  requiresReason,
  setFlags,
  type TapTimes,
} from './flags';
import { requireNoOverlap, requireSingleLectureCheckIn } from './overlap';
import {
  buildOpenCheckIn,
  closeIfExpired,
  type OpenCheckInFields,
  setCheckInTimes,
} from './record';

/* The rules of a student's two taps. The app applies them before queueing, as the server does. */

export interface Tap extends TapTimes {
  position: Position | null;
}

export type TapSubject = Pick<OpenCheckInFields, 'id' | 'student' | 'session' | 'site'>;

function createMissingReasonRefusal(distanceM: number | null): RefusalError {
  return distanceM === null
    ? new RefusalError('no_position', 'flagReason is required without a position')
    : new RefusalError('out_of_radius', `flagReason is required at distanceM ${distanceM}`, {
        distance: formatDistance(distanceM),
      });
}

export function getPositionFields(
  site: Coordinates,
  position: Position | null,
): Pick<CheckIn, 'inLat' | 'inLng' | 'accuracyM' | 'distanceM'> {
  return {
    inLat: position?.lat ?? null,
    inLng: position?.lng ?? null,
    accuracyM: position?.accuracyM ?? null,
    distanceM: position && calculateDistanceM(site, position),
  };
}

export function applyCheckInTap(subject: TapSubject, tap: Tap, flagReason = ''): CheckIn {
  const { position, occurredAt, receivedAt } = tap;
  const positionFields = getPositionFields(subject.site, position);
  const flags = [...listLocationFlags(subject.site, position), ...listClockFlags(tap)];
  if (requiresReason(flags) && !flagReason) {
    throw createMissingReasonRefusal(positionFields.distanceM);
  }
  const checkIn = {
    ...buildOpenCheckIn({ ...subject, inAt: occurredAt, receivedAt }),
    ...positionFields,
    flagReason: flags.length > 0 && flagReason ? flagReason : null,
  };
  return setFlags(checkIn, flags);
}

/** Refuses a new check-in that the student's `others` rule out, judged at the time of its tap. */
export function requireNoConflict(checkIn: CheckIn, others: readonly CheckIn[]): void {
  const { inAt } = checkIn;
  requireSingleLectureCheckIn(checkIn, others);
  const open = others.find((other) => other.status === 'open' && inAt < other.closesAt);
  if (open) {
    throw new RefusalError('already_checked_in', `${open.id} is open`, { name: open.sessionName });
  }
  requireNoOverlap(checkIn, others, inAt);
}

/** True until a check-out arrives or an educator decides or sets the times. */
export function isAwaitingCheckOut(checkIn: CheckIn): boolean {
  const { status, kind, outReceivedAt, history } = checkIn;
  if (status === 'open' || status === 'auto_closed') return true;
  const hasEducatorTimes = history.some(({ actor }) => actor !== null);
  return kind === 'lecture' && status === 'closed' && outReceivedAt === null && !hasEducatorTimes;
}

function listCheckOutFlags(checkIn: CheckIn, tap: Tap): CheckInFlag[] {
  const flags = listClockFlags(tap);
  if (checkIn.kind === 'lecture') return flags;
  const { outDistanceM, radiusM } = checkIn;
  if (outDistanceM === null || outDistanceM > radiusM + CHECK_OUT_TOLERANCE_M) {
    flags.push('check_out_location_invalid');
  }
  if (tap.position?.mocked) flags.push('mocked_location');
  return flags;
}

/** Returns `checkIn` itself when the tap changes nothing, as on a replay. */
export function applyCheckOutTap(checkIn: CheckIn, site: Coordinates | null, tap: Tap): CheckIn {
  const { id, kind, closesAt, timeZone } = checkIn;
  const { position, occurredAt, receivedAt } = tap;
  if (checkIn.outReceivedAt !== null) return checkIn;
  if (kind === 'lecture' && occurredAt >= closesAt) return closeIfExpired(checkIn, occurredAt);
  if (!isAwaitingCheckOut(checkIn)) {
    throw new RefusalError('check_in_already_decided', `${id} has status ${checkIn.status}`);
  }
  if (occurredAt >= closesAt) {
    throw new RefusalError('check_in_auto_closed', `occurredAt is not before closesAt of ${id}`, {
      time: formatTime(closesAt, timeZone),
    });
  }
  const closed: CheckIn = {
    ...setCheckInTimes(checkIn, checkIn.inAt, occurredAt),
    status: 'closed',
    outReceivedAt: receivedAt,
    outDistanceM: site && position && calculateDistanceM(site, position),
  };
  return setFlags(closed, [...closed.flags, ...listCheckOutFlags(closed, tap)]);
}
