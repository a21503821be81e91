import type { CheckIn } from '../schemas/checkIns';
import type { Site } from '../schemas/program';
import { closeAtDeviceTime } from './record';
import {
  applyCheckInTap,
  applyCheckOutTap,
  requireNoConflict,
  type Tap,
  type TapSubject,
} from './taps';

/* The results that the app queues. Both functions refuse a tap that the server would refuse. */

/** The records that the device has. */
interface LocalRecords {
  checkIns: readonly CheckIn[];
  sites: readonly Site[];
}

export function previewCheckOut(records: LocalRecords, open: CheckIn, tap: Tap): CheckIn {
  return applyCheckOutTap(open, records.sites.find(({ id }) => id === open.siteId) ?? null, tap);
}

/** `closed` is the check-in that was open, which the same tap checks out of. */
export function previewCheckIn(
  records: LocalRecords,
  subject: TapSubject,
  tap: Tap,
  flagReason = '',
): { checkIn: CheckIn; closed: CheckIn | null } {
  const others = records.checkIns.map((other) => closeAtDeviceTime(other, tap.occurredAt));
  const open = others.find(({ status }) => status === 'open');
  const closed = open ? previewCheckOut(records, open, tap) : null;
  const checkIn = applyCheckInTap(subject, tap, flagReason);
  requireNoConflict(
    checkIn,
    others.map((other) => (other.id === closed?.id ? closed : other)),
  );
  return { checkIn, closed };
}
