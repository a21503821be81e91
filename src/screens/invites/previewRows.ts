import type { RosterPreview } from '@domain/callables/members';
import { getInviteeName } from '@domain/members/invites';
import type { SkipReason } from '@domain/roster/rosterSchema';

import type { RowProps } from '@/components/Row';

const SKIP_REASON_TEXTS: Record<SkipReason, string> = {
  duplicate: 'Same email or name as an earlier row',
  invalid_email: 'The email address isn’t valid',
  invalid_name: 'The name is too long or can’t be read',
  no_name_or_email: 'No name or email',
  not_a_person: 'Not a real person',
  not_enrolled: 'Dropped, waitlisted or unavailable',
  not_a_student: 'Listed as staff, not as a student',
};

export type PreviewGroup = 'new' | 'known' | 'skipped';
type PreviewRow = RowProps & { id: string };

export function groupPreviewRows(preview: RosterPreview): Record<PreviewGroup, PreviewRow[]> {
  const groups: Record<PreviewGroup, PreviewRow[]> = { new: [], known: [], skipped: [] };
  for (const [index, invitee] of preview.invitees.entries()) {
    const status = preview.statuses[index];
    const title = getInviteeName(invitee);
    const subtitle = invitee.name ? (invitee.email ?? 'No email') : 'No name';
    const row = { id: String(index), title, subtitle, avatarName: title };
    if (status === 'new') groups.new.push(row);
    else
      groups.known.push({ ...row, badge: { label: status === 'member' ? 'Member' : 'Invited' } });
  }
  groups.skipped = preview.skippedRows.map(({ rowNumber, reason, text }) => ({
    id: `row${rowNumber}`,
    title: text ? `Row ${rowNumber}: ${text}` : `Row ${rowNumber}`,
    subtitle: SKIP_REASON_TEXTS[reason],
    icon: 'remove-circle',
    tone: 'warning',
  }));
  return groups;
}
