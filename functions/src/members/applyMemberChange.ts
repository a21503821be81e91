import { describeMemberChange } from '@domain/members/describeMemberChange';
import {
  getChangedMember,
  isActiveCoordinator,
  isLastCoordinator,
  type MemberChange,
} from '@domain/members/memberChanges';
import { RefusalError } from '@domain/refusals/refusal';
import { endStudentPlacements } from '@domain/rotations/placementChanges';
import { getLocalDate } from '@domain/time/zonedTime';

import { appendAuditEvent } from '../core/audit';
import { requireProgramDocument } from '../core/authorization';
import type { MemberContext } from '../core/handler';
import { changeAccess } from './changeAccess';

/** Changes a member's status, role or cohort, with their access and an audit event. */
export async function applyMemberChange(
  context: MemberContext,
  userId: string,
  change: MemberChange,
): Promise<void> {
  const { database, caller, now } = context;
  const cohort = change.cohortId
    ? await requireProgramDocument(database, caller, 'cohorts', change.cohortId)
    : null;

  await changeAccess(database, caller.programId, async (transaction, state) => {
    const before = await requireProgramDocument(transaction, caller, 'users', userId);
    const today = getLocalDate(now, state.program.timeZone);
    const after = getChangedMember(before, change, today);
    if (isLastCoordinator(state.users, userId) && !isActiveCoordinator(after)) {
      throw new RefusalError('last_coordinator', `${userId} is the only active coordinator`);
    }

    const description = describeMemberChange(before, after, cohort, state.program.terms);
    if (description) {
      const event = { subjectId: userId, targetId: null, description };
      appendAuditEvent(transaction, context, { type: 'member_change', ...event });
    }
    // A deactivated student keeps their placements, so that reactivation restores them.
    const rotations = state.rotations
      .filter(({ cohortId }) => cohortId === before.cohortId)
      .filter(({ cohortId }) => cohortId !== after.cohortId || after.status === 'deleted')
      .map((rotation) => endStudentPlacements(rotation, userId, today));
    return { users: [after], rotations };
  });
}
