import type { Change } from '@domain/review/checkInDecisions';
import type { Evaluation } from '@domain/schemas/evaluations';
import type { User } from '@domain/schemas/members';

import { getActor } from '../core/authorization';
import type { MemberContext } from '../core/handler';

type ReportedFields = Pick<Evaluation, 'skillIds' | 'setting' | 'ageGroup' | 'activityType'>;

/** What an evaluation copies from its target. */
export type TargetFields = Pick<Evaluation, 'targetTitle' | 'date'> & Partial<ReportedFields>;

export interface EvaluationSubject extends TargetFields {
  student: User;
}

export function getChange({ caller, now }: MemberContext): Change {
  return { actor: getActor(caller), occurredAt: now };
}
