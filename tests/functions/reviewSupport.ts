import { createRandomId } from '@dev/seed/factories';
import type { DecisionInput, EvaluationRequest } from '@domain/callables/review';
import type { RefusalReason } from '@domain/refusals/refusal';
import type { User } from '@domain/schemas/members';
import { getStudentSkillId } from '@domain/schemas/skills';
import { submitEvaluationsHandler } from '@functions/handlers';

import { callHandler } from '../support/handlers';
import { createMeteredDatabase } from '../support/meteredDatabase';
import { parseLocalTime, type TestProgram } from '../support/testProgram';
import { database } from './support';

export const NOW = parseLocalTime('2027-03-10 12:00');

/** By default: verify, with no rating or comment. */
export function buildDecision(
  targetType: DecisionInput['targetType'],
  { id: targetId }: { id: string },
  fields: Partial<DecisionInput> = {},
): EvaluationRequest {
  return { id: createRandomId(), targetType, targetId, decision: 'verify', ...fields };
}

/** Returns each item's refusal, which is null for a saved one. */
export async function submitAs(caller: User, ...evaluations: EvaluationRequest[]) {
  const options = { database, caller, now: NOW };
  const { results } = await callHandler(submitEvaluationsHandler, options, { evaluations });
  return results.map(({ refusal }) => refusal);
}

/** Asserts that the item is refused with `reason` and that nothing is written. */
export async function expectItemRefusal(
  reason: RefusalReason,
  caller: User,
  evaluation: EvaluationRequest,
) {
  const meteredDatabase = createMeteredDatabase(database);
  const options = { database: meteredDatabase, caller, now: NOW };
  const { results } = await callHandler(submitEvaluationsHandler, options, {
    evaluations: [evaluation],
  });
  expect(results).toMatchObject([{ id: evaluation.id, refusal: { reason } }]);
  expect(meteredDatabase.usage.writeCount).toBe(0);
}

export function listProgramDocuments<C extends 'evaluations' | 'auditEvents' | 'checkins'>(
  { program }: TestProgram,
  collection: C,
) {
  return database.list<C>({ collection, where: [['programId' as never, '==', program.id]] });
}

export function getStudentSkill({ student, skill }: TestProgram) {
  return database.get('studentSkills', getStudentSkillId(student.id, skill.id));
}

export function getMarchSummary({ student }: TestProgram) {
  return database.get('monthlySummaries', `${student.id}_2027-03`);
}
