import type { DecisionInput } from '@domain/callables/review';
import { sortBy } from '@domain/data/lists';
import { RefusalError } from '@domain/refusals/refusal';
import {
  createAlreadyDecidedError,
  type FormTarget,
  getRecordDecision,
} from '@domain/review/targets';

import { requireStudent } from '../core/authorization';
import type { Reader, Transaction } from '../core/database';
import type { MemberContext } from '../core/handler';
import type { EvaluationSubject } from './evaluationSubject';
import { listTargetEvaluations, loadForm, writeFormStatus } from './formRecords';

async function requireSubmittedForm(reader: Reader, { record }: FormTarget): Promise<void> {
  if (record.status === 'submitted') return;
  const decision = getRecordDecision(record);
  if (!decision) throw new RefusalError('not_awaiting_review', `${record.id} has status draft`);
  const evaluations = await listTargetEvaluations(reader, record);
  const [latest] = sortBy(evaluations, ({ createdAt }) => createdAt, 'desc');
  throw createAlreadyDecidedError(record.id, decision, latest?.evaluatorName);
}

/** Any of the student's evaluators can decide a form, whichever of them it is queued for. */
export async function decideForm(
  transaction: Transaction,
  context: MemberContext,
  type: FormTarget['type'],
  { targetId, decision }: DecisionInput,
): Promise<EvaluationSubject> {
  const { caller, database } = context;
  const target = await loadForm(transaction, caller, type, targetId);
  const student = await requireStudent(transaction, caller, target.record.studentId);
  await requireSubmittedForm(database, target);
  const status = decision === 'verify' ? 'verified' : 'returned';
  return { student, ...(await writeFormStatus(transaction, context, target, status)) };
}
