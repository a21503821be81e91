import { reopenRecordCallable } from '@domain/callables/review';
import { RefusalError } from '@domain/refusals/refusal';
import { reopenCheckIn } from '@domain/review/checkInDecisions';
import {
  type FormTarget,
  getRecordDecision,
  getSessionTitle,
  type ReviewTarget,
} from '@domain/review/targets';
import type { Evaluation } from '@domain/schemas/evaluations';
import type { User } from '@domain/schemas/members';

import { appendAuditEvent, getChange } from '../core/audit';
import { requireProgramDocument, requireStudent } from '../core/authorization';
import type { Transaction } from '../core/database';
import { defineHandler, type MemberContext } from '../core/handler';
import { writeCheckIn, writeEvaluation } from '../core/summarizedWrites';
import { listTargetEvaluations, loadForm, writeFormStatus } from './formRecords';

interface Reopening {
  student: User;
  targetTitle: string;
  evaluations: Evaluation[];
}

function requireVerified(record: ReviewTarget['record']): void {
  if (getRecordDecision(record) === 'verify') return;
  throw new RefusalError('record_not_verified', `${record.id} has status ${record.status}`);
}

async function reopenVerifiedCheckIn(
  transaction: Transaction,
  context: MemberContext,
  checkInId: string,
  reason: string,
): Promise<Reopening> {
  const checkIn = await requireProgramDocument(transaction, context.caller, 'checkins', checkInId);
  requireVerified(checkIn);
  const student = await requireStudent(transaction, context.caller, checkIn.studentId);
  // Approving a correction verifies the check-in with an evaluation whose target is the correction.
  const corrections = await context.database.list({
    collection: 'corrections',
    where: [['checkInId', '==', checkInId]],
  });
  const evaluations = await Promise.all(
    [checkIn, ...corrections].map((record) => listTargetEvaluations(context.database, record)),
  );
  writeCheckIn(transaction, reopenCheckIn(checkIn, getChange(context), reason));
  return { student, targetTitle: getSessionTitle(checkIn), evaluations: evaluations.flat() };
}

async function reopenVerifiedForm(
  transaction: Transaction,
  context: MemberContext,
  type: FormTarget['type'],
  id: string,
): Promise<Reopening> {
  const { caller } = context;
  const target = await loadForm(transaction, caller, type, id);
  requireVerified(target.record);
  const student = await requireStudent(transaction, caller, target.record.studentId);
  const evaluations = await listTargetEvaluations(context.database, target.record);
  const { targetTitle } = await writeFormStatus(transaction, context, target, 'submitted');
  return { student, targetTitle, evaluations };
}

export const reopenRecordHandler = defineHandler(
  reopenRecordCallable,
  ['coordinator'],
  (context, { targetType, targetId, reason }) =>
    context.database.runTransaction(async (transaction) => {
      const { student, targetTitle, evaluations } =
        targetType === 'checkin'
          ? await reopenVerifiedCheckIn(transaction, context, targetId, reason)
          : await reopenVerifiedForm(transaction, context, targetType, targetId);
      evaluations
        .filter(({ decision, reopened }) => decision === 'verify' && !reopened)
        .forEach((evaluation) => writeEvaluation(transaction, { ...evaluation, reopened: true }));
      appendAuditEvent(transaction, context, {
        type: 'reopening',
        subjectId: student.id,
        targetId,
        description: `Reopened “${targetTitle}” for ${student.name}: ${reason}`,
      });
      return {};
    }),
);
