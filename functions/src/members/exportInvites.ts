import { exportInvitesCallable } from '@domain/callables/members';
import { indexById } from '@domain/data/lists';
import { formatInviteCode } from '@domain/members/inviteCodes';
import { getInviteState, INVITE_STATE_LABELS } from '@domain/members/invites';
import { getRoleLabel } from '@domain/roles';
import { formatCount } from '@domain/text';
import { getLocalDate } from '@domain/time/zonedTime';

import { appendAuditEvent } from '../core/audit';
import { requireProgramDocument, requireProgramDocuments } from '../core/authorization';
import { encodeCsvAsBase64 } from '../core/csv';
import { defineHandler } from '../core/handler';

const HEADINGS = ['Name', 'Email', 'Role', 'Cohort', 'Invite code', 'Invite status', 'Expires'];

export const exportInvitesHandler = defineHandler(
  exportInvitesCallable,
  ['coordinator'],
  async (context, { codes }) => {
    const { database, caller, now } = context;
    const invites = await requireProgramDocuments(database, caller, 'invites', codes);
    const cohortIds = invites.flatMap((invite) => invite.cohortId ?? []);
    const cohortsById = indexById(await database.getAll('cohorts', cohortIds));
    const program = await requireProgramDocument(database, caller, 'programs', caller.programId);
    const rows = invites.map((invite) => [
      invite.name,
      invite.email,
      getRoleLabel(invite.role, program.terms),
      cohortsById.get(invite.cohortId ?? '')?.name ?? null,
      formatInviteCode(invite.id),
      INVITE_STATE_LABELS[getInviteState(invite, now)],
      getLocalDate(invite.expiresAt, program.timeZone),
    ]);

    const description = `Exported ${formatCount(invites.length, 'invite code')}.`;
    const event = { type: 'export', subjectId: null, targetId: null, description } as const;
    await database.runBatch((writer) => appendAuditEvent(writer, context, event));
    return {
      fileName: `invite-codes-${getLocalDate(now, program.timeZone)}.csv`,
      contentBase64: encodeCsvAsBase64([HEADINGS, ...rows]),
    };
  },
);
