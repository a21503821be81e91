import type { User } from '@domain/schemas/members';
import type { Program } from '@domain/schemas/program';

import { createRequiredContext } from './createRequiredContext';

export interface Member {
  user: User;
  program: Program;
}

/** The signed-in, active member. Available on every screen after onboarding. */
export const [MemberContext, useMember] = createRequiredContext<Member>('MemberContext');
