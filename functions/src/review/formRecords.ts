import { recountStudentSkills } from '@domain/program/skillRecount';
import { GENERAL_SBAR_TITLE } from '@domain/records/labels';
import { type FormTarget, TARGET_COLLECTIONS } from '@domain/review/targets';
import type { Evaluation } from '@domain/schemas/evaluations';
import type { User } from '@domain/schemas/members';
import type { Attempt } from '@domain/schemas/records';
import { getStudentSkillId, type Skill } from '@domain/schemas/skills';

import { requireProgramDocument } from '../core/authorization';
import type { Reader, Transaction } from '../core/database';
import type { MemberContext } from '../core/handler';
import type { TargetFields } from './evaluationSubject';

type FormStatus = 'submitted' | 'verified' | 'returned';

export async function loadForm(
  reader: Reader,
  caller: User,
  type: FormTarget['type'],
  id: string,
): Promise<FormTarget> {
  const record = await requireProgramDocument(reader, caller, TARGET_COLLECTIONS[type], id);
  return { type, record } as FormTarget;
}

/** Every evaluation writes its target, so reading the target in a transaction guards this query. */
export function listTargetEvaluations(
  reader: Reader,
  { id, programId, studentId }: Pick<Attempt, 'id' | 'programId' | 'studentId'>,
): Promise<Evaluation[]> {
  return reader.list({
    collection: 'evaluations',
    where: [
      ['programId', '==', programId],
      ['studentId', '==', studentId],
      ['targetId', '==', id],
    ],
  });
}

/** Writes `attempt` and recounts its skill. No read can follow it in the transaction. */
export async function writeAttempt(
  transaction: Transaction,
  { database, now }: MemberContext,
  attempt: Attempt,
  skill: Skill,
): Promise<TargetFields> {
  const { id, studentId, date, setting } = attempt;
  const storedRecords = await transaction.getAll('studentSkills', [
    getStudentSkillId(studentId, skill.id),
  ]);
  // Every change to the count writes the record read above, so this query needs no range lock.
  const verifiedAttempts = await database.list({
    collection: 'attempts',
    where: [
      ['studentId', '==', studentId],
      ['skillId', '==', skill.id],
      ['status', '==', 'verified'],
    ],
  });
  const otherAttempts = verifiedAttempts.filter((other) => other.id !== id);
  const attempts = attempt.status === 'verified' ? [...otherAttempts, attempt] : otherAttempts;

  transaction.set('attempts', attempt);
  for (const record of recountStudentSkills(skill, storedRecords, attempts)) {
    transaction.set('studentSkills', { ...record, changedAt: now });
  }
  return { targetTitle: skill.title, date, skillIds: [skill.id], setting };
}

/** No read can follow it in the transaction. */
export async function writeFormStatus(
  transaction: Transaction,
  context: MemberContext,
  { type, record }: FormTarget,
  status: FormStatus,
): Promise<TargetFields> {
  const { id, date } = record;
  if (type === 'attempt') {
    const skill = await requireProgramDocument(
      transaction,
      context.caller,
      'skills',
      record.skillId,
    );
    return writeAttempt(transaction, context, { ...record, status }, skill);
  }
  if (type === 'sbar') {
    transaction.update('sbar', id, { status: status === 'verified' ? 'reviewed' : status });
    return { targetTitle: record.assignmentTitle || GENERAL_SBAR_TITLE, date };
  }
  const { skillIds, ageGroup } = record;
  transaction.update('activities', id, { status });
  return { targetTitle: record.type, date, skillIds, ageGroup, activityType: record.type };
}
