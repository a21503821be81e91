import { indexById } from '@domain/data/lists';
import { buildReviewQueue, type ReviewQueue } from '@domain/review/queue';
import type { User } from '@domain/schemas/members';
import type { Skill } from '@domain/schemas/skills';

import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable, mapLoadable } from '@/hooks/loadable';
import { useLastLoaded } from '@/hooks/useLastLoaded';
import { useLiveQueries } from '@/hooks/useLiveData';
import { useNow } from '@/hooks/useNow';
import { useSkills } from '@/hooks/useProgramData';
import { useRecentMembers } from '@/hooks/useRecentMembers';
import { useRecentRotations } from '@/hooks/useRecentRotations';
import { buildSubmittedQueries, buildUndecidedCheckInQueries } from '@/services/reviewQueries';

import { useCancelledLectures } from './useCancelledLectures';

export interface LoadedQueue extends ReviewQueue {
  members: User[];
  skillsById: Map<string, Skill>;
}

/** The signed-in educator's live queue. Screens that use it share one set of listeners. */
export function useReviewQueue(): Loadable<LoadedQueue> {
  const { user } = useMember();
  const now = useNow();
  const checkIns = useLiveQueries(buildUndecidedCheckInQueries(user));
  const pending = combineLoadables({
    checkIns,
    corrections: useLiveQueries(buildSubmittedQueries(user, 'corrections')),
    attempts: useLiveQueries(buildSubmittedQueries(user, 'attempts')),
    activities: useLiveQueries(buildSubmittedQueries(user, 'activities')),
    sbars: useLiveQueries(buildSubmittedQueries(user, 'sbar')),
  });
  const records = Object.values(pending.data ?? {}).flat();
  // These queries follow the records, and a reload must not unmount an evaluation being typed.
  const rotations = useLastLoaded(
    useRecentRotations(pending.data && records.map(({ date }) => date)),
  );
  const studentIds = [
    ...records.map(({ studentId }) => studentId),
    ...(rotations.data ?? []).flatMap((rotation) => rotation.studentIds),
  ];
  const sources = combineLoadables({
    pending,
    cancelledLectures: useLastLoaded(useCancelledLectures(checkIns.data)),
    members: useLastLoaded(useRecentMembers({ studentIds })),
    rotations,
    skills: useSkills(),
  });
  return mapLoadable(sources, (data) => ({
    ...buildReviewQueue(user, { ...data, ...data.pending }, now),
    members: data.members,
    skillsById: indexById(data.skills),
  }));
}
