import {
  type EvaluationRequest,
  type EvaluationResult,
  MAX_EVALUATIONS_PER_REQUEST,
  type ReopenableType,
  reopenRecordCallable,
  submitEvaluationsCallable,
} from '@domain/callables/review';
import { splitIntoChunks } from '@domain/data/query';
import { RefusalError } from '@domain/refusals/refusal';

import { callFunction } from './functions';

/** Submits any number of evaluations, and returns their results in the same order. */
export async function submitEvaluations(
  evaluations: readonly EvaluationRequest[],
): Promise<EvaluationResult[]> {
  const results: EvaluationResult[] = [];
  for (const chunk of splitIntoChunks(evaluations, MAX_EVALUATIONS_PER_REQUEST)) {
    const response = await callFunction(submitEvaluationsCallable, { evaluations: chunk });
    results.push(...response.results);
  }
  return results;
}

/** Rejects with RefusalError when the evaluation is refused. */
export async function submitEvaluation(evaluation: EvaluationRequest): Promise<void> {
  const [result] = await submitEvaluations([evaluation]);
  if (!result?.refusal) return;
  const { reason, parameters } = result.refusal;
  throw new RefusalError(reason, `evaluation ${evaluation.id} was refused`, parameters);
}

export async function reopenRecord(
  targetType: ReopenableType,
  targetId: string,
  reason: string,
): Promise<void> {
  await callFunction(reopenRecordCallable, { targetType, targetId, reason });
}
