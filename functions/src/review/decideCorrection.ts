import type { DecisionInput } from '@domain/callables/review';
import { appendEvent } from '@domain/checkIn/history';
import { buildOpenCheckIn, closeIfExpired, setCheckInTimes } from '@domain/checkIn/record';
import { getPositionFields } from '@domain/checkIn/taps';
import { replaceTimes, setCheckInDecision } from '@domain/review/checkInDecisions';
import {
  createAlreadyDecidedError,
  getRecordDecision,
  getSessionTitle,
} from '@domain/review/targets';
import type { Correction } from '@domain/schemas/attendance';
import type { CheckIn } from '@domain/schemas/checkIns';

import { lockCheckInTimes, writeLockedCheckIn } from '../checkIn/checkInLock';
import { loadLectureSession, loadRotationSession } from '../checkIn/loadSession';
import { getChange } from '../core/audit';
import { getActor, requireProgramDocument } from '../core/authorization';
import type { Reader, Transaction } from '../core/database';
import type { MemberContext } from '../core/handler';
import { writeCheckIn } from '../core/summarizedWrites';
import { requireAttendanceAccess } from './decideCheckIn';
import type { EvaluationSubject } from './evaluationSubject';

/** The check-in for a queued tap that the server refused, with the proposed times. */
async function buildMissingCheckIn(
  reader: Reader,
  { caller, database }: MemberContext,
  correction: Correction,
): Promise<CheckIn> {
  const { rotationId, lectureId, date, position, proposedInAt, proposedOutAt } = correction;
  const { session, site } = rotationId
    ? await loadRotationSession(reader, caller, rotationId, date)
    : await loadLectureSession(reader, caller, lectureId ?? '');
  const checkIn = buildOpenCheckIn({
    id: database.createId(),
    student: { id: correction.studentId, programId: correction.programId },
    session,
    site,
    inAt: proposedInAt,
    receivedAt: correction.submittedAt,
  });
  return {
    ...setCheckInTimes(checkIn, proposedInAt, proposedOutAt),
    ...getPositionFields(site, position),
  };
}

async function approveCorrection(
  transaction: Transaction,
  context: MemberContext,
  { correction, stored }: { correction: Correction; stored: CheckIn | null },
  { comment, adjustedTimes }: DecisionInput,
): Promise<void> {
  if (stored?.status === 'verified') {
    throw createAlreadyDecidedError(stored.id, 'verify', stored.decidedBy?.name);
  }
  const change = getChange(context);
  const checkIn = stored ?? (await buildMissingCheckIn(transaction, context, correction));
  const corrected = replaceTimes(checkIn, change, 'correction_approved', {
    inAt: correction.proposedInAt,
    outAt: correction.proposedOutAt,
    reason: correction.reason,
  });
  const adjusted = adjustedTimes
    ? replaceTimes(corrected, change, 'adjusted', adjustedTimes)
    : corrected;
  const verified = setCheckInDecision(adjusted, change, 'verify', comment);
  const lock = await lockCheckInTimes(transaction, verified, context.now, context.database);

  writeLockedCheckIn(transaction, lock, verified);
  transaction.update('corrections', correction.id, {
    status: 'approved',
    decidedBy: change.actor,
    checkInId: verified.id,
  });
}

export async function decideCorrection(
  transaction: Transaction,
  context: MemberContext,
  input: DecisionInput,
): Promise<EvaluationSubject> {
  const { caller, now } = context;
  const correction = await requireProgramDocument(
    transaction,
    caller,
    'corrections',
    input.targetId,
  );
  const { id, checkInId, date, decidedBy } = correction;
  const student = await requireAttendanceAccess(transaction, caller, correction);
  const earlierDecision = getRecordDecision(correction);
  if (earlierDecision) throw createAlreadyDecidedError(id, earlierDecision, decidedBy?.name);
  const stored = checkInId
    ? closeIfExpired(await requireProgramDocument(transaction, caller, 'checkins', checkInId), now)
    : null;

  if (input.decision === 'verify') {
    await approveCorrection(transaction, context, { correction, stored }, input);
  } else {
    transaction.update('corrections', id, { status: 'returned', decidedBy: getActor(caller) });
    if (stored) {
      const change = getChange(context);
      writeCheckIn(transaction, appendEvent(stored, change, 'correction_returned', input.comment));
    }
  }
  return { student, targetTitle: `Correction: ${getSessionTitle(correction)}`, date };
}
