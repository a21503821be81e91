import type { DecisionInput } from '@domain/callables/review';
import { closeIfExpired } from '@domain/checkIn/record';
import { RefusalError } from '@domain/refusals/refusal';
import {
  replaceTimes,
  requireUndecidedCheckIn,
  setCheckInDecision,
} from '@domain/review/checkInDecisions';
import { canDecideAttendance } from '@domain/review/routing';
import { getSessionTitle } from '@domain/review/targets';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { User } from '@domain/schemas/members';

import { lockCheckInTimes, writeLockedCheckIn } from '../checkIn/checkInLock';
import { getChange } from '../core/audit';
import { requireProgramDocument, requireStudent } from '../core/authorization';
import type { Reader, Transaction } from '../core/database';
import type { MemberContext } from '../core/handler';
import { writeCheckIn } from '../core/summarizedWrites';
import type { EvaluationSubject } from './evaluationSubject';

/** Returns the student, or refuses a caller who cannot decide this session's attendance. */
export async function requireAttendanceAccess(
  reader: Reader,
  caller: User,
  { studentId, rotationId }: Pick<CheckIn, 'studentId' | 'rotationId'>,
): Promise<User> {
  const student = await requireStudent(reader, caller, studentId);
  const rotation = rotationId ? await reader.get('rotations', rotationId) : null;
  if (canDecideAttendance(caller, rotation)) return student;
  throw new RefusalError('not_session_evaluator', `${caller.id} does not evaluate ${rotationId}`);
}

export async function decideCheckIn(
  transaction: Transaction,
  context: MemberContext,
  { targetId, decision, comment, adjustedTimes }: DecisionInput,
): Promise<EvaluationSubject> {
  const { caller, now } = context;
  const stored = await requireProgramDocument(transaction, caller, 'checkins', targetId);
  const student = await requireAttendanceAccess(transaction, caller, stored);
  const checkIn = closeIfExpired(stored, now);
  requireUndecidedCheckIn(checkIn);

  const change = getChange(context);
  if (adjustedTimes) {
    const adjusted = replaceTimes(checkIn, change, 'adjusted', adjustedTimes);
    const decided = setCheckInDecision(adjusted, change, decision, comment);
    const lock = await lockCheckInTimes(transaction, decided, now, context.database);
    writeLockedCheckIn(transaction, lock, decided);
  } else {
    writeCheckIn(transaction, setCheckInDecision(checkIn, change, decision, comment));
  }
  return { student, targetTitle: getSessionTitle(checkIn), date: checkIn.date };
}
