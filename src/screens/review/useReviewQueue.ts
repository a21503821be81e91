import { indexById } from '@domain/data/lists';
import { buildReviewQueue, type ReviewQueue } from '@domain/review/queue';
import type { User } from '@domain/schemas/members';
import type { Skill } from '@domain/schemas/skills';

import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable, mapLoadable } from '@/hooks/loadable';
import { useLiveQueries } from '@/hooks/useLiveData';
import { useNow } from '@/hooks/useNow';
import { useMembers, useRotations, useSkills } from '@/hooks/useProgramData';
import { buildProgramQuery } from '@/services/queries';
import { buildSubmittedQueries, buildUndecidedCheckInQueries } from '@/services/reviewQueries';

export interface LoadedQueue extends ReviewQueue {
  members: User[];
  skillsById: Map<string, Skill>;
}

/** The signed-in educator's live queue. Screens that use it share one set of listeners. */
export function useReviewQueue(): Loadable<LoadedQueue> {
  const { user } = useMember();
  const now = useNow();
  const sources = combineLoadables({
    checkIns: useLiveQueries(buildUndecidedCheckInQueries(user)),
    corrections: useLiveQueries(buildSubmittedQueries(user, 'corrections')),
    attempts: useLiveQueries(buildSubmittedQueries(user, 'attempts')),
    activities: useLiveQueries(buildSubmittedQueries(user, 'activities')),
    sbars: useLiveQueries(buildSubmittedQueries(user, 'sbar')),
    cancelledLectures: useLiveQueries(
      user.role === 'coordinator'
        ? [buildProgramQuery(user, 'lectures', { where: [['cancelled', '==', true]] })]
        : [],
    ),
    members: useMembers(),
    rotations: useRotations(),
    skills: useSkills(),
  });
  return mapLoadable(sources, (data) => ({
    ...buildReviewQueue(user, data, now),
    members: data.members,
    skillsById: indexById(data.skills),
  }));
}
