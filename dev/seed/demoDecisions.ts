import { DECISION_VERBS } from '@domain/review/targets';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { Evaluation, Rating } from '@domain/schemas/evaluations';
import { capitalizeFirst } from '@domain/text';
import { HOUR_MS, MINUTE_MS } from '@domain/time/dates';
import { getActor } from '@functions/core/authorization';
import { writeEvaluation } from '@functions/core/summarizedWrites';

import { writeDemoAuditEvent } from './demoAudit';
import type { StudentSeedContext } from './demoContext';
import { buildEvaluation } from './factories';

export interface FormTimes {
  date: string;
  submittedAt: number;
  updatedAt: number;
}

/** A form that was submitted in the last two hours of `shift`. */
export function getTimesDuring({ random }: StudentSeedContext, shift: CheckIn): FormTimes {
  const submittedAt = shift.scheduledEndAt - (35 + random.getInteger(85)) * MINUTE_MS;
  return { date: shift.date, submittedAt, updatedAt: submittedAt };
}

/** A form about `shift` that was submitted at least `hoursAgo`, but not before the shift began. */
export function getRecentTimes(
  { now, random }: StudentSeedContext,
  shift: CheckIn,
  hoursAgo: number,
): FormTimes {
  const recentAt = now - hoursAgo * HOUR_MS - random.getInteger(50) * MINUTE_MS;
  const submittedAt = Math.max(recentAt, shift.inAt);
  return { date: shift.date, submittedAt, updatedAt: submittedAt };
}

type DecisionFields = Partial<Evaluation> & Pick<Evaluation, 'targetId' | 'targetTitle'>;

/** By default, a verification that the student has read. */
export function writeDecision(
  context: StudentSeedContext,
  times: FormTimes,
  fields: DecisionFields,
): void {
  const { writer, random, student, group } = context;
  const createdAt = times.submittedAt + 20 * MINUTE_MS;
  const decision = fields.decision ?? 'verify';
  const evaluation = buildEvaluation(student, group.evaluator, {
    decision,
    rating: random.pickItem<Rating>([3, 3, 4]),
    date: times.date,
    createdAt,
    readAt: createdAt + 10 * MINUTE_MS,
    ...fields,
  });
  writeEvaluation(writer, evaluation);
  writeDemoAuditEvent(context, {
    type: 'decision',
    actor: getActor(group.evaluator),
    targetId: fields.targetId,
    description: `${capitalizeFirst(DECISION_VERBS[decision])} “${fields.targetTitle}” for ${student.name}.`,
    createdAt,
  });
}
