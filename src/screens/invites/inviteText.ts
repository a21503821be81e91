import type { InviteState } from '@domain/members/invites';
import { getRoleLabel } from '@domain/roles';
import type { Invite } from '@domain/schemas/members';
import type { Cohort, ProgramTerms } from '@domain/schemas/program';

import type { Tone } from '@/theme/colors';

export const INVITE_STATE_TONES: Record<InviteState, Tone> = {
  pending: 'info',
  used: 'success',
  expired: 'warning',
  revoked: 'neutral',
};

/** "Student · Spring cohort", for an invite or a member. */
export function describeRoleAndCohort(
  { role, cohortId }: Pick<Invite, 'role' | 'cohortId'>,
  cohorts: readonly Cohort[],
  terms: ProgramTerms,
): string {
  const cohort = role === 'student' ? cohorts.find(({ id }) => id === cohortId) : undefined;
  return [getRoleLabel(role, terms), cohort?.name].filter(Boolean).join(' · ');
}
