import { isExpired } from '@domain/attendance/expiry';
import { requireValidTimes } from '@domain/attendance/sessionTimes';
import { recordAttendanceCallable } from '@domain/callables/attendance';
import { buildOpenCheckIn, closeIfExpired, setCheckInTimes } from '@domain/checkIn/record';
import { RefusalError } from '@domain/refusals/refusal';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { Actor } from '@domain/schemas/fields';
import { EDUCATOR_ROLES } from '@domain/schemas/members';

import { lockCheckInTimes, writeLockedCheckIn } from '../checkIn/checkInLock';
import { requireSessionAccess } from '../checkIn/loadSession';
import { findOwnCheckIn } from '../checkIn/ownCheckIn';
import { appendAuditEvent } from '../core/audit';
import { getActor, requireStudent } from '../core/authorization';
import { defineHandler } from '../core/handler';
import { writeCheckIn } from '../core/summarizedWrites';
import { describeSession, loadManagedSession } from './managedSession';

interface Recording {
  actor: Actor;
  outAt: number | null;
  reason: string;
  now: number;
}

/** With `outAt`, the educator has entered both times, so the check-in is verified. */
function applyRecording(open: CheckIn, { actor, outAt, reason, now }: Recording): CheckIn {
  const recorded: CheckIn = {
    ...open,
    recordedBy: actor,
    history: [{ type: 'recorded', actor, occurredAt: now, note: reason, previousTimes: null }],
  };
  if (outAt !== null) {
    const closed = setCheckInTimes(recorded, recorded.inAt, outAt);
    return { ...closed, status: 'verified', decidedBy: actor, decidedAt: now };
  }
  if (!isExpired(recorded, now)) return recorded;
  throw new RefusalError('attendance_check_out_required', 'outAt is required after closesAt');
}

export const recordAttendanceHandler = defineHandler(
  recordAttendanceCallable,
  EDUCATOR_ROLES,
  (context, { checkInId, studentId, session: sessionKey, inAt, outAt, reason }) =>
    context.database.runTransaction(async (transaction) => {
      const { caller, now } = context;
      const student = await requireStudent(transaction, caller, studentId);
      const loaded = await loadManagedSession(transaction, caller, sessionKey);
      const isReplay = (await findOwnCheckIn(transaction, student, checkInId)) !== null;
      if (isReplay) return {};

      const { session, site } = loaded;
      requireSessionAccess(loaded, student);
      requireValidTimes({ inAt, outAt }, session, now);
      const checkIn = applyRecording(
        buildOpenCheckIn({ id: checkInId, student, session, site, inAt, receivedAt: now }),
        { actor: getActor(caller), outAt, reason, now },
      );
      // An open check-in occupies the time up to `closesAt`, so no later one may exist.
      const occupied = { ...checkIn, outAt: checkIn.outAt ?? checkIn.closesAt };
      const lock = await lockCheckInTimes(transaction, occupied, now, context.database);
      const previous = lock.openCheckInId
        ? await transaction.get('checkins', lock.openCheckInId)
        : null;

      if (previous && isExpired(previous, now)) {
        writeCheckIn(transaction, closeIfExpired(previous, now));
      }
      writeLockedCheckIn(transaction, lock, checkIn);
      appendAuditEvent(transaction, context, {
        type: 'attendance',
        subjectId: studentId,
        targetId: checkInId,
        description: `Recorded ${student.name}’s attendance at ${describeSession(session)}: ${reason}`,
      });
      return {};
    }),
);
