import type { Attempt } from '@domain/schemas/records';

import { useMember } from '@/contexts/MemberContext';
import { useLiveQueries } from '@/hooks/useLiveData';
import { useQueuedDocuments } from '@/hooks/useQueuedDocuments';
import { ATTEMPT_CHANGES } from '@/offline/operations/records';
import type { WithSync } from '@/offline/queuedDocuments';
import { buildCurrentAttemptQueries } from '@/services/records';

/** Every attempt that is not verified yet, and the latest verified ones. Empty until loaded. */
export function useCurrentAttempts(): WithSync<Attempt>[] {
  const { user } = useMember();
  const live = useLiveQueries(buildCurrentAttemptQueries(user), { isAvailableOffline: true });
  return useQueuedDocuments(live, ATTEMPT_CHANGES).data ?? [];
}

export function isWaitingForReview({ status, sync }: WithSync<Attempt>): boolean {
  return status === 'submitted' && sync?.status !== 'refused';
}
