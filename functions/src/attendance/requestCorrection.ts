import { isCorrectable } from '@domain/attendance/corrections';
import { requireValidTimes } from '@domain/attendance/sessionTimes';
import {
  type CorrectionRequest,
  requestCorrectionCallable,
  type SessionKey,
} from '@domain/callables/attendance';
import { appendEvent, hasPendingCorrection } from '@domain/checkIn/history';
import { closeIfExpired } from '@domain/checkIn/record';
import { RefusalError } from '@domain/refusals/refusal';
import type { Correction } from '@domain/schemas/attendance';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { User } from '@domain/schemas/members';

import { requireOwnCheckIn } from '../checkIn/ownCheckIn';
import { appendAuditEvent, getChange } from '../core/audit';
import { findProgramDocument } from '../core/authorization';
import type { Reader } from '../core/database';
import { defineHandler, type MemberContext } from '../core/handler';
import { writeCheckIn } from '../core/summarizedWrites';
import { describeSession, loadSession } from './managedSession';

type SessionFields = Pick<
  Correction,
  'rotationId' | 'lectureId' | 'sessionName' | 'siteName' | 'date' | 'timeZone'
>;

interface Subject extends Pick<Correction, 'position'> {
  checkIn: CheckIn | null;
  fields: SessionFields;
}

async function loadCorrectableCheckIn(
  reader: Reader,
  { caller, now }: MemberContext,
  checkInId: string,
): Promise<CheckIn> {
  const stored = await requireOwnCheckIn(reader, caller, checkInId);
  const checkIn = closeIfExpired(stored, now);
  if (!isCorrectable(checkIn)) {
    throw new RefusalError('check_in_not_correctable', `${checkInId} has status ${checkIn.status}`);
  }
  if (hasPendingCorrection(checkIn)) {
    throw new RefusalError('correction_already_requested', `${checkInId} has a correction`);
  }
  return checkIn;
}

/** It does not check the placement, because a changed placement is why most taps are refused. */
async function loadRefusedSession(
  reader: Reader,
  student: User,
  key: SessionKey,
): Promise<SessionFields> {
  const { session, site, rotation } = await loadSession(reader, student, key);
  const { rotationId, lectureId, date, timeZone } = session;
  if (!student.cohortMemberships.some(({ cohortId }) => cohortId === session.cohortId)) {
    throw new RefusalError('not_found', `${student.id} has never been in ${session.cohortId}`);
  }
  if (!rotation && session.state === 'cancelled') {
    throw new RefusalError('lecture_cancelled', `lectures/${session.id} is cancelled`);
  }
  const duplicates = await reader.list({
    collection: 'corrections',
    where: [
      ['studentId', '==', student.id],
      ['status', '==', 'submitted'],
      ['checkInId', '==', null],
      ['rotationId', '==', rotationId],
      ['lectureId', '==', lectureId],
      ['date', '==', date],
    ],
    limit: 1,
  });
  if (duplicates.length > 0) {
    throw new RefusalError('correction_already_requested', `${session.id} has a correction`);
  }
  return { rotationId, lectureId, date, timeZone, sessionName: session.name, siteName: site.name };
}

async function loadSubject(
  reader: Reader,
  context: MemberContext,
  target: CorrectionRequest['target'],
): Promise<Subject> {
  if ('session' in target) {
    const fields = await loadRefusedSession(reader, context.caller, target.session);
    return { checkIn: null, fields, position: target.position };
  }
  const checkIn = await loadCorrectableCheckIn(reader, context, target.checkInId);
  const { rotationId, lectureId, sessionName, siteName, date, timeZone } = checkIn;
  const fields = { rotationId, lectureId, sessionName, siteName, date, timeZone };
  return { checkIn, fields, position: null };
}

export const requestCorrectionHandler = defineHandler(
  requestCorrectionCallable,
  ['student'],
  (context, { correctionId, target, proposedInAt, proposedOutAt, reason }) =>
    context.database.runTransaction(async (transaction) => {
      const { caller, now } = context;
      const stored = await findProgramDocument(transaction, caller, 'corrections', correctionId);
      if (stored?.studentId === caller.id) return {};
      if (stored) throw new RefusalError('not_found', `${correctionId} is another student's`);
      const { checkIn, fields, position } = await loadSubject(transaction, context, target);
      requireValidTimes({ inAt: proposedInAt, outAt: proposedOutAt }, fields, now);

      transaction.set('corrections', {
        ...fields,
        id: correctionId,
        programId: caller.programId,
        studentId: caller.id,
        checkInId: checkIn?.id ?? null,
        proposedInAt,
        proposedOutAt,
        position,
        reason,
        status: 'submitted',
        decidedBy: null,
        submittedAt: now,
      });
      if (checkIn) {
        const change = getChange(context);
        writeCheckIn(transaction, appendEvent(checkIn, change, 'correction_requested', reason));
      }
      const sessionText = describeSession({ name: fields.sessionName, date: fields.date });
      appendAuditEvent(transaction, context, {
        type: 'correction',
        subjectId: caller.id,
        targetId: correctionId,
        description: `Requested a correction for ${sessionText}: ${reason}`,
      });
      return {};
    }),
);
