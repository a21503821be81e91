import type { EvaluationResult } from '@domain/callables/review';

import { submitEvaluations } from '@/services/review';

import { useRequestIds } from './useRequestIds';

/** The results are in the order of `checkInIds`. A retry after a network error reuses its ids. */
export function useVerifyCheckIns(): (checkInIds: string[]) => Promise<EvaluationResult[]> {
  const { getId, releaseId } = useRequestIds();
  return async (checkInIds) => {
    const results = await submitEvaluations(
      checkInIds.map((targetId) => ({
        id: getId(targetId),
        targetType: 'checkin',
        targetId,
        decision: 'verify',
      })),
    );
    checkInIds.forEach(releaseId);
    return results;
  };
}
