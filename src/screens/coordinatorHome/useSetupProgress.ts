import type { CollectionName } from '@domain/data/collections';
import type { Filter } from '@domain/data/query';
import type { SetupProgress } from '@domain/program/setupProgress';

import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable, mapLoadable } from '@/hooks/loadable';
import { useLiveQuery } from '@/hooks/useLiveData';
import { buildProgramQuery } from '@/services/queries';

const NOT_ARCHIVED = ['archived', '==', false] as const;

/** Reads at most one document, however large the collection is. */
function useHasDocument<C extends Exclude<CollectionName, 'rateLimits'>>(
  collection: C,
  ...where: Filter<C>[]
): Loadable<boolean> {
  const query = buildProgramQuery(useMember().user, collection, { where, limit: 1 });
  return mapLoadable(useLiveQuery(query), (documents) => documents.length > 0);
}

export function useSetupProgress(): Loadable<SetupProgress> {
  const loadable = combineLoadables({
    skills: useHasDocument('skills', NOT_ARCHIVED),
    sites: useHasDocument('sites', NOT_ARCHIVED),
    cohorts: useHasDocument('cohorts', NOT_ARCHIVED),
    pendingInvites: useHasDocument('invites', ['status', '==', 'pending']),
    students: useHasDocument('users', ['role', '==', 'student']),
    rotations: useHasDocument('rotations'),
    lectures: useHasDocument('lectures'),
  });
  return mapLoadable(loadable, ({ pendingInvites, students, ...steps }) => ({
    ...steps,
    invites: pendingInvites || students,
  }));
}
