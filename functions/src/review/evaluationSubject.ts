import type { Evaluation } from '@domain/schemas/evaluations';
import type { User } from '@domain/schemas/members';

type ReportedFields = Pick<Evaluation, 'skillIds' | 'setting' | 'ageGroup' | 'activityType'>;

/** What an evaluation copies from its target. */
export type TargetFields = Pick<Evaluation, 'targetTitle' | 'date'> & Partial<ReportedFields>;

export interface EvaluationSubject extends TargetFields {
  student: User;
}
