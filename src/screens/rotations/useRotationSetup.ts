import type { Invite, User } from '@domain/schemas/members';
import type { Cohort, Site } from '@domain/schemas/program';
import type { Rotation } from '@domain/schemas/rotations';

import { combineLoadables, type Loadable } from '@/hooks/loadable';
import { usePendingInvites } from '@/hooks/usePendingInvites';
import { useCohorts, useMembers, useRotations, useSites } from '@/hooks/useProgramData';

export interface RotationSetup {
  rotations: Rotation[];
  cohorts: Cohort[];
  sites: Site[];
  users: User[];
  pendingInvites: Invite[];
}

export function useRotationSetup(): Loadable<RotationSetup> {
  return combineLoadables({
    rotations: useRotations(),
    cohorts: useCohorts(),
    sites: useSites(),
    users: useMembers(),
    pendingInvites: usePendingInvites(),
  });
}
