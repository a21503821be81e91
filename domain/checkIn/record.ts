import { calculateElapsedMin, isExpired, MAX_DURATION_MIN } from '../attendance/expiry';
import { RefusalError } from '../refusals/refusal';
import type { Session } from '../schedule/sessions';
import type { CheckIn } from '../schemas/checkIns';
import type { User } from '../schemas/members';
import type { Site } from '../schemas/program';
import { addDays } from '../time/dates';
import { getInstant, getLocalDate } from '../time/zonedTime';
import { MAX_CLOCK_SKEW_MS, setFlags } from './flags';
import { appendEvent } from './history';

const AUTO_CLOSE_TIME = '23:59';

/** A lecture's end, or 23:59 local on the day that the shift ends. */
export function calculateClosesAt(session: Session, inAt: number): number {
  if (session.kind === 'lecture') return session.endsAt;
  const { timeZone } = session;
  const endDate = getLocalDate(session.endsAt, timeZone);
  const closesAt = getInstant(endDate, AUTO_CLOSE_TIME, timeZone);
  // A tap in the day's last minute stays open until the next 23:59.
  return inAt < closesAt ? closesAt : getInstant(addDays(endDate, 1), AUTO_CLOSE_TIME, timeZone);
}

export interface OpenCheckInFields {
  id: string;
  student: Pick<User, 'id' | 'programId'>;
  session: Session;
  site: Site;
  inAt: number;
  receivedAt: number;
}

/** An open, unflagged check-in with no position. */
export function buildOpenCheckIn(fields: OpenCheckInFields): CheckIn {
  const { id, student, session, site, inAt, receivedAt } = fields;
  return {
    id,
    programId: student.programId,
    studentId: student.id,
    kind: session.kind,
    rotationId: session.rotationId,
    lectureId: session.lectureId,
    sessionId: session.id,
    sessionName: session.name,
    cohortId: session.cohortId,
    siteId: site.id,
    siteName: site.name,
    siteType: site.type,
    radiusM: site.radiusM,
    timeZone: session.timeZone,
    date: session.date,
    scheduledStartAt: session.startsAt,
    scheduledEndAt: session.endsAt,
    isExtraDay: session.kind === 'rotation' && session.state !== 'scheduled',
    inAt,
    outAt: null,
    closesAt: calculateClosesAt(session, inAt),
    receivedAt,
    outReceivedAt: null,
    inLat: null,
    inLng: null,
    accuracyM: null,
    distanceM: null,
    outDistanceM: null,
    flags: [],
    flagged: false,
    flagReason: null,
    durationMin: null,
    status: 'open',
    recordedBy: null,
    decidedBy: null,
    decidedAt: null,
    history: [],
  };
}

/** Sets both times, the capped duration and the `over_16_hours` flag. The status is unchanged. */
export function setCheckInTimes(checkIn: CheckIn, inAt: number, outAt: number): CheckIn {
  if (outAt < inAt) {
    throw new RefusalError('check_out_before_check_in', `outAt ${outAt} is before inAt ${inAt}`);
  }
  const elapsedMin = calculateElapsedMin(inAt, outAt);
  const flags = checkIn.flags.filter((flag) => flag !== 'over_16_hours');
  return setFlags(
    { ...checkIn, inAt, outAt, durationMin: Math.min(elapsedMin, MAX_DURATION_MIN) },
    elapsedMin > MAX_DURATION_MIN ? [...flags, 'over_16_hours'] : flags,
  );
}

/** The whole record as of `now`, as `applyExpiry` gives a summary entry. */
export function closeIfExpired(checkIn: CheckIn, now: number): CheckIn {
  if (!isExpired(checkIn, now)) return checkIn;
  if (checkIn.kind === 'lecture') {
    return { ...setCheckInTimes(checkIn, checkIn.inAt, checkIn.closesAt), status: 'closed' };
  }
  const change = { actor: null, occurredAt: checkIn.closesAt };
  return { ...appendEvent(checkIn, change, 'auto_closed', ''), status: 'auto_closed' };
}

/**
 * The record as of the phone's time. One stamped by a fast clock that has since been corrected
 * closes at once. Otherwise it would block every check-in until its future time arrived.
 */
export function closeAtDeviceTime(checkIn: CheckIn, deviceNow: number): CheckIn {
  const isStampedAhead =
    checkIn.flags.includes('clock_skew') && checkIn.inAt > deviceNow + MAX_CLOCK_SKEW_MS;
  return closeIfExpired(checkIn, isStampedAhead ? checkIn.closesAt : deviceNow);
}
