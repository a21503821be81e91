import type { Invite } from '../schemas/members';
import { DAY_MS } from '../time/dates';

export const INVITE_VALIDITY_DAYS = 14;

export type InviteState = Invite['status'] | 'expired';

export const INVITE_STATE_LABELS: Record<InviteState, string> = {
  pending: 'Pending',
  used: 'Used',
  expired: 'Expired',
  revoked: 'Revoked',
};

export function getInviteExpiry(now: number): number {
  return now + INVITE_VALIDITY_DAYS * DAY_MS;
}

export function getInviteState(invite: Invite, now: number): InviteState {
  return invite.status === 'pending' && now >= invite.expiresAt ? 'expired' : invite.status;
}

export function getInviteeName({ name, email }: Pick<Invite, 'name' | 'email'>): string {
  return name ?? email ?? 'Unnamed invitee';
}
