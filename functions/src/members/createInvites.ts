import { randomInt } from 'node:crypto';

import { createInvitesCallable, type IssuedInvite } from '@domain/callables/members';
import { MAX_WRITES_PER_COMMIT, splitIntoChunks } from '@domain/data/query';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@domain/members/inviteCodes';
import type { Invitee } from '@domain/members/inviteeMatching';
import { getInviteExpiry, getInviteState } from '@domain/members/invites';
import { RefusalError } from '@domain/refusals/refusal';
import type { Invite } from '@domain/schemas/members';

import { requireProgramDocument } from '../core/authorization';
import type { Reader, Transaction } from '../core/database';
import { defineHandler } from '../core/handler';
import { indexKnownPeople } from './indexKnownPeople';
import { lockProgram, writeLockDocument } from './programLock';

type SharedFields = Omit<Invite, 'id' | 'name' | 'email'>;

function generateInviteCode(): string {
  const getCharacter = (): string =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, getCharacter).join('');
}

/** The program lock keeps two simultaneous imports from both adding. */
async function inviteUnknownPeople(
  database: Reader,
  transaction: Transaction,
  invitees: Invitee[],
  fields: SharedFields,
): Promise<IssuedInvite[]> {
  const program = await lockProgram(transaction, fields.programId);
  const index = await indexKnownPeople(database, fields.programId);
  writeLockDocument(transaction, 'programs', program);
  return invitees.flatMap((invitee): IssuedInvite[] => {
    const match = index.match(invitee);
    if (!match) {
      const invite = { ...fields, ...invitee, id: generateInviteCode() };
      transaction.set('invites', invite);
      index.add({ ...invitee, invite });
      return [{ code: invite.id, isNew: true, expiresAt: invite.expiresAt }];
    }
    if (!match.invite) return [];
    const isExpired = getInviteState(match.invite, fields.createdAt) === 'expired';
    const { expiresAt } = isExpired ? fields : match.invite;
    if (isExpired) transaction.update('invites', match.invite.id, { expiresAt });
    return [{ code: match.invite.id, isNew: false, expiresAt }];
  });
}

export const createInvitesHandler = defineHandler(
  createInvitesCallable,
  ['coordinator'],
  async ({ database, caller, now }, { role, cohortId, invitees }) => {
    if (cohortId) await requireProgramDocument(database, caller, 'cohorts', cohortId);
    else if (role === 'student') {
      throw new RefusalError('cohort_required', 'cohortId is required when role is student');
    }
    const fields: SharedFields = {
      programId: caller.programId,
      role,
      cohortId: role === 'student' && cohortId ? cohortId : null,
      rotationIds: [],
      status: 'pending',
      usedBy: null,
      createdAt: now,
      expiresAt: getInviteExpiry(now),
    };
    const people = invitees.map(({ name, email }) => ({
      name: name || null,
      email: email ?? null,
    }));

    const invites = [];
    for (const chunk of splitIntoChunks(people, MAX_WRITES_PER_COMMIT)) {
      const results = await database.runTransaction((transaction) =>
        inviteUnknownPeople(database, transaction, chunk, fields),
      );
      invites.push(...results);
    }
    return { invites };
  },
);
