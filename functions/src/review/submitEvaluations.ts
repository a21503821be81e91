import {
  type DecisionInput,
  type EvaluationInput,
  type EvaluationResult,
  submitEvaluationsCallable,
} from '@domain/callables/review';
import { splitIntoChunks } from '@domain/data/query';
import { RefusalError } from '@domain/refusals/refusal';
import { listRatingViolations } from '@domain/review/ratingRules';
import { DECISION_VERBS } from '@domain/review/targets';
import type { Evaluation } from '@domain/schemas/evaluations';
import { EDUCATOR_ROLES } from '@domain/schemas/members';
import { capitalizeFirst } from '@domain/text';

import { appendAuditEvent } from '../core/audit';
import { findProgramDocument } from '../core/authorization';
import type { Transaction } from '../core/database';
import { defineHandler, type MemberContext } from '../core/handler';
import { writeEvaluation } from '../core/summarizedWrites';
import { decideCheckIn } from './decideCheckIn';
import { decideCorrection } from './decideCorrection';
import { decideForm } from './decideForm';
import type { EvaluationSubject } from './evaluationSubject';
import { groupByStudent } from './groupByStudent';
import { loadGeneralSubject, signOffSkill } from './onDemand';

const MAX_CONCURRENT_TRANSACTIONS = 10;

function getTargetFields(input: EvaluationInput): Pick<Evaluation, 'targetId' | 'decision'> {
  if (input.targetType === 'general') return { targetId: null, decision: null };
  return { targetId: input.targetId, decision: input.decision };
}

/** Authorizes the caller and writes the target. No read can follow it in the transaction. */
function applyToTarget(
  transaction: Transaction,
  context: MemberContext,
  input: EvaluationInput,
): Promise<EvaluationSubject> {
  if (input.targetType === 'general') {
    return loadGeneralSubject(transaction, context, input.studentId);
  }
  if (input.observation) return signOffSkill(transaction, context, input, input.observation);
  if (input.targetType === 'checkin') return decideCheckIn(transaction, context, input);
  if (input.targetType === 'correction') return decideCorrection(transaction, context, input);
  return decideForm(transaction, context, input.targetType, input);
}

function buildEvaluation(
  { caller, now }: MemberContext,
  input: EvaluationInput,
  { student, ...targetFields }: EvaluationSubject,
): Evaluation {
  const { id, targetType, rating, comment } = input;
  return {
    id,
    programId: caller.programId,
    studentId: student.id,
    targetType,
    ...getTargetFields(input),
    evaluatorId: caller.id,
    evaluatorName: caller.name,
    rating,
    comment,
    isFeedback: rating !== null || comment !== '',
    reopened: false,
    skillIds: [],
    setting: null,
    ageGroup: null,
    activityType: null,
    ...targetFields,
    createdAt: now,
    readAt: null,
  };
}

function describeDecision(input: DecisionInput, subject: EvaluationSubject): string {
  const verb = input.observation ? 'Signed off' : capitalizeFirst(DECISION_VERBS[input.decision]);
  const adjustment = input.adjustedTimes && `, with adjusted times: ${input.adjustedTimes.reason}`;
  return `${verb} “${subject.targetTitle}” for ${subject.student.name}${adjustment ?? '.'}`;
}

async function saveEvaluation(
  transaction: Transaction,
  context: MemberContext,
  input: EvaluationInput,
): Promise<void> {
  const { targetId, decision } = getTargetFields(input);
  const stored = await findProgramDocument(transaction, context.caller, 'evaluations', input.id);
  if (stored?.evaluatorId === context.caller.id && stored.targetId === targetId) return;
  if (stored) throw new RefusalError('invalid_input', `id ${input.id} is another evaluation's`);
  const [violation] = listRatingViolations({ ...input, decision });
  if (violation) throw new RefusalError(violation.reason, `${violation.field} is not valid`);

  const subject = await applyToTarget(transaction, context, input);
  writeEvaluation(transaction, buildEvaluation(context, input, subject));
  if (input.targetType === 'general') return;
  appendAuditEvent(transaction, context, {
    type: input.targetType === 'correction' ? 'correction' : 'decision',
    subjectId: subject.student.id,
    targetId,
    description: describeDecision(input, subject),
  });
}

async function submitEvaluation(
  context: MemberContext,
  input: EvaluationInput,
): Promise<EvaluationResult> {
  try {
    await context.database.runTransaction((transaction) =>
      saveEvaluation(transaction, context, input),
    );
    return { id: input.id, refusal: null };
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    return { id: input.id, refusal: { reason: error.reason, parameters: error.parameters } };
  }
}

export const submitEvaluationsHandler = defineHandler(
  submitEvaluationsCallable,
  EDUCATOR_ROLES,
  async (context, { evaluations }) => {
    const results: EvaluationResult[] = [];
    async function submitInOrder(inputs: EvaluationInput[]): Promise<void> {
      for (const input of inputs) {
        results[evaluations.indexOf(input)] = await submitEvaluation(context, input);
      }
    }
    const groups = await groupByStudent(context.database, evaluations);
    for (const chunk of splitIntoChunks(groups, MAX_CONCURRENT_TRANSACTIONS)) {
      await Promise.all(chunk.map(submitInOrder));
    }
    return { results };
  },
);
