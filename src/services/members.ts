import {
  createInvitesCallable,
  exportInvitesCallable,
  type IssuedInvite,
  MAX_UPDATED_INVITES,
  renewInvitesCallable,
} from '@domain/callables/members';
import { type QuerySpec, splitIntoChunks } from '@domain/data/query';
import type { RoleFormValues } from '@domain/members/inviteForms';
import type { Invitee } from '@domain/members/inviteeMatching';
import type { Invite, User } from '@domain/schemas/members';

import type { ExportedFile } from '@/device/FileSharer';

import { callFunction } from './functions';
import { buildProgramQuery } from './queries';

/** A roster of 2,000 people takes five transactions. */
const CREATE_INVITES_TIMEOUT_MS = 60_000;

/** Includes the expired invites, whose status stays `pending`. */
export function buildPendingInvitesQuery(user: User): QuerySpec<'invites'> {
  return buildProgramQuery(user, 'invites', { where: [['status', '==', 'pending']] });
}

export function buildInviteHistoryQuery(
  user: User,
  status: Invite['status'],
): QuerySpec<'invites'> {
  return buildProgramQuery(user, 'invites', {
    where: [['status', '==', status]],
    orderBy: ['createdAt', 'desc'],
  });
}

export async function createInvites(
  { role, cohortId }: RoleFormValues,
  invitees: Invitee[],
): Promise<IssuedInvite[]> {
  const request = { role, cohortId: role === 'student' ? cohortId : null, invitees };
  return (await callFunction(createInvitesCallable, request, CREATE_INVITES_TIMEOUT_MS)).invites;
}

export async function renewInvites(codes: string[]): Promise<void> {
  for (const chunk of splitIntoChunks(codes, MAX_UPDATED_INVITES)) {
    await callFunction(renewInvitesCallable, { codes: chunk });
  }
}

export async function exportInvites(codes: string[]): Promise<ExportedFile> {
  return { ...(await callFunction(exportInvitesCallable, { codes })), contentType: 'text/csv' };
}
