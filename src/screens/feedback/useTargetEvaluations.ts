import { sortBy } from '@domain/data/lists';
import type { Evaluation } from '@domain/schemas/evaluations';

import { useMember } from '@/contexts/MemberContext';
import { useCachedFallback } from '@/hooks/useCachedFallback';
import { useLiveQuery } from '@/hooks/useLiveData';
import { buildStudentQuery } from '@/services/queries';

/** Newest first. Empty until they have loaded. */
export function useTargetEvaluations(studentId: string, targetId: string): Evaluation[] {
  const { user } = useMember();
  const live = useLiveQuery(
    buildStudentQuery(user, 'evaluations', studentId, { where: [['targetId', '==', targetId]] }),
  );
  const { data = [] } = useCachedFallback(
    live,
    'evaluations',
    (item) => item.targetId === targetId,
  );
  return sortBy(data, ({ createdAt }) => createdAt, 'desc');
}
