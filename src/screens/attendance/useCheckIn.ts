import type { LocalCheckIn } from '@domain/checkIn/queuedTaps';
import { closeIfExpired } from '@domain/checkIn/record';

import { type Loadable, mapLoadable } from '@/hooks/loadable';
import { useCachedFallback } from '@/hooks/useCachedFallback';
import { useLiveDocuments } from '@/hooks/useLiveData';
import { useNow } from '@/hooks/useNow';
import { useQueuedCheckIns } from '@/hooks/useQueuedCheckIns';

/** One check-in as of now, with the student's queued taps applied. Null when it does not exist. */
export function useCheckIn(checkInId: string | undefined): Loadable<LocalCheckIn | null> {
  const now = useNow();
  const isMatch = ({ id }: { id: string }): boolean => id === checkInId;
  const live = useLiveDocuments('checkins', checkInId ? [checkInId] : []);
  const stored = useCachedFallback(live, 'checkins', isMatch);
  // A queued tap shows before the stored check-in loads, which offline it never does.
  const checkIn = useQueuedCheckIns({ ...stored, data: stored.data ?? [] }).data?.find(isMatch);
  if (!checkIn) return mapLoadable(stored, () => null);
  return { ...stored, data: { ...checkIn, ...closeIfExpired(checkIn, now) } };
}
