import type { QuerySpec } from '@domain/data/query';
import type { User } from '@domain/schemas/members';

import { commitWrites } from './firestoreWrites';
import { buildStudentQuery } from './queries';

/** Limits the reads of Home, and therefore the count on the unread badge. */
const MAX_UNREAD_FEEDBACK_COUNT = 30;

export function buildSkillEvaluationsQuery(
  student: User,
  skillId: string,
): QuerySpec<'evaluations'> {
  return buildStudentQuery(student, 'evaluations', student.id, {
    where: [
      ['targetType', '==', 'attempt'],
      ['skillIds', 'array-contains', skillId],
    ],
  });
}

export function buildFeedbackQuery(student: User): QuerySpec<'evaluations'> {
  return buildStudentQuery(student, 'evaluations', student.id, {
    where: [['isFeedback', '==', true]],
    orderBy: ['createdAt', 'desc'],
  });
}

export function buildUnreadFeedbackQuery(student: User): QuerySpec<'evaluations'> {
  const query = buildFeedbackQuery(student);
  return {
    ...query,
    where: [...query.where, ['readAt', '==', null]],
    limit: MAX_UNREAD_FEEDBACK_COUNT,
  };
}

export function markEvaluationsRead(ids: readonly string[], readAt: number): Promise<void> {
  return commitWrites((writer) =>
    ids.forEach((id) => writer.update('evaluations', id, { readAt })),
  );
}
