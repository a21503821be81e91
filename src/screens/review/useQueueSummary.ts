import {
  type QueueSummary,
  summarizeQueue,
  SUMMARY_RECORD_LIMIT,
} from '@domain/review/queueSummary';

import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable, mapLoadable } from '@/hooks/loadable';
import { useLiveQueries } from '@/hooks/useLiveData';
import { useNow } from '@/hooks/useNow';
import { buildLimitedCheckInQueries, buildSubmittedQueries } from '@/services/reviewQueries';

import { useCancelledLectures } from './useCancelledLectures';

/** The size of a coordinator's queue, at a cost that does not follow its length. */
export function useQueueSummary(): Loadable<QueueSummary> {
  const { user } = useMember();
  const now = useNow();
  const limit = SUMMARY_RECORD_LIMIT;
  const checkIns = useLiveQueries(buildLimitedCheckInQueries(user, limit));
  const sources = combineLoadables({
    checkIns,
    corrections: useLiveQueries(buildSubmittedQueries(user, 'corrections', limit)),
    attempts: useLiveQueries(buildSubmittedQueries(user, 'attempts', limit)),
    activities: useLiveQueries(buildSubmittedQueries(user, 'activities', limit)),
    sbars: useLiveQueries(buildSubmittedQueries(user, 'sbar', limit)),
    cancelledLectures: useCancelledLectures(checkIns.data),
  });
  return mapLoadable(sources, (records) => summarizeQueue(records, now));
}
