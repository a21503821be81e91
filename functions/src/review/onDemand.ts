import type { DecisionInput, Observation } from '@domain/callables/review';
import { isActiveStudent } from '@domain/members/access';
import { RefusalError } from '@domain/refusals/refusal';
import type { User } from '@domain/schemas/members';
import type { Attempt } from '@domain/schemas/records';
import { getLocalDate } from '@domain/time/zonedTime';

import { requireProgramDocument, requireStudent } from '../core/authorization';
import type { Reader, Transaction } from '../core/database';
import type { MemberContext } from '../core/handler';
import type { EvaluationSubject } from './evaluationSubject';
import { writeAttempt } from './formRecords';

/* Evaluations that an educator starts, with nothing submitted by the student. */

async function loadStudentAndToday(
  reader: Reader,
  { caller, now }: MemberContext,
  studentId: string,
): Promise<{ student: User; today: string }> {
  const student = await requireStudent(reader, caller, studentId);
  if (!isActiveStudent(student)) {
    throw new RefusalError('not_found', `users/${studentId} is not an active student`);
  }
  const program = await requireProgramDocument(reader, caller, 'programs', caller.programId);
  return { student, today: getLocalDate(now, program.timeZone) };
}

export async function loadGeneralSubject(
  reader: Reader,
  context: MemberContext,
  studentId: string,
): Promise<EvaluationSubject> {
  const { student, today } = await loadStudentAndToday(reader, context, studentId);
  return { student, targetTitle: 'General feedback', date: today };
}

export async function signOffSkill(
  transaction: Transaction,
  context: MemberContext,
  { id, targetId }: DecisionInput,
  observation: Observation,
): Promise<EvaluationSubject> {
  const { caller, now } = context;
  const { student, today } = await loadStudentAndToday(transaction, context, observation.studentId);
  const skill = await requireProgramDocument(transaction, caller, 'skills', observation.skillId);
  if (skill.archived) {
    throw new RefusalError('observed_skill_archived', `skills/${skill.id} is archived`);
  }
  if (observation.date > today) {
    throw new RefusalError('observation_in_future', `date ${observation.date} is after ${today}`);
  }
  if (await transaction.get('attempts', targetId)) {
    throw new RefusalError('invalid_input', `targetId ${targetId} is an existing attempt`);
  }
  const attempt: Attempt = {
    ...observation,
    id: targetId,
    programId: caller.programId,
    notes: '',
    evidencePath: null,
    status: 'verified',
    mutationId: id,
    updatedAt: now,
    submittedAt: now,
  };
  return { student, ...(await writeAttempt(transaction, context, attempt, skill)) };
}
