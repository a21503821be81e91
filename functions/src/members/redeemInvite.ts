import { redeemInviteCallable } from '@domain/callables/members';
import { removeDuplicates } from '@domain/data/lists';
import { listSupervisedRanges } from '@domain/members/access';
import { isWellFormedInviteCode, normalizeInviteCode } from '@domain/members/inviteCodes';
import { getInviteState } from '@domain/members/invites';
import { buildNewMember } from '@domain/members/newMember';
import { RefusalError } from '@domain/refusals/refusal';
import { createFullPlacement } from '@domain/rotations/placementChanges';
import type { Invite, User } from '@domain/schemas/members';
import type { Program } from '@domain/schemas/program';
import { MINUTE_MS } from '@domain/time/dates';
import { getLocalDate } from '@domain/time/zonedTime';

import type { Reader, Transaction } from '../core/database';
import { type AccountContext, defineAccountHandler } from '../core/handler';
import { consumeRateLimit } from '../core/rateLimit';
import { changeAccess } from './changeAccess';
import { lockProgram, writeLockDocument } from './programLock';

const RATE_LIMIT = { operation: 'redeemInvite', maxCount: 10, windowMs: 15 * MINUTE_MS };

type Redemption = AccountContext & { code: string; displayName: string | null | undefined };

/** Returns null when this account has already redeemed the code. */
async function findRedeemableInvite(
  reader: Reader,
  { account, code, now }: Redemption,
): Promise<Invite | null> {
  const [user, invite] = await Promise.all([
    reader.get('users', account.id),
    isWellFormedInviteCode(code) ? reader.get('invites', code) : null,
  ]);
  if (user && invite?.usedBy === user.id) return null;
  if (user) throw new RefusalError('already_a_member', `users/${user.id} exists`);
  if (!invite) throw new RefusalError('invite_not_found', 'code matches no invite');
  const state = getInviteState(invite, now);
  if (state !== 'pending') throw new RefusalError(`invite_${state}`, `The invite is ${state}`);
  return invite;
}

function buildInvitedMember(redemption: Redemption, invite: Invite, program: Program): User {
  const { account, displayName, now } = redemption;
  const { programId, role, cohortId } = invite;
  const startDate = getLocalDate(now, program.timeZone);
  const name = displayName || invite.name || account.email.replace(/@.*/, '');
  return {
    ...buildNewMember({
      id: account.id,
      programId,
      role,
      name,
      email: account.email,
      createdAt: now,
    }),
    cohortId,
    cohortMemberships: cohortId ? [{ cohortId, startDate, endDate: null }] : [],
  };
}

function markInviteUsed(transaction: Transaction, { code, account }: Redemption): void {
  transaction.update('invites', code, { status: 'used', usedBy: account.id });
}

/**
 * A whole class can redeem at once, and all of them write the same rotations and evaluators.
 * So this reads the rotations outside the transaction and appends to their lists, which needs no
 * retry. The program lock keeps every other field of those rotations from changing meanwhile.
 */
function addStudent(redemption: Redemption, programId: string): Promise<void> {
  const { database } = redemption;
  return database.runTransaction(async (transaction) => {
    const program = await lockProgram(transaction, programId);
    const invite = await findRedeemableInvite(transaction, redemption);
    if (!invite) return;
    const where = [['cohortId', '==', invite.cohortId]] as const;
    const student = buildInvitedMember(redemption, invite, program);
    // With only this student's placement, each rotation holds exactly the values to append.
    const rotations = (await database.list({ collection: 'rotations', where }))
      .filter(({ id, placements }) => placements === null || invite.rotationIds.includes(id))
      .map((rotation) => ({
        ...rotation,
        placements: rotation.placements && [createFullPlacement(student.id, rotation)],
      }));

    const studentIds = [student.id];
    const evaluatorIds = removeDuplicates(rotations.flatMap((item) => item.evaluatorIds)).sort();
    const supervisedRanges = listSupervisedRanges(rotations, student);
    transaction.set('users', { ...student, evaluatorIds, supervisedRanges });
    markInviteUsed(transaction, redemption);
    if (invite.cohortId)
      writeLockDocument(transaction, 'cohorts', { id: invite.cohortId, programId });
    for (const { id, placements } of rotations) {
      transaction.addToArrays('rotations', id, { studentIds, ...(placements && { placements }) });
    }
    evaluatorIds.forEach((id) => transaction.addToArrays('users', id, { studentIds }));
  });
}

function addEducator(redemption: Redemption, programId: string): Promise<void> {
  return changeAccess(redemption.database, programId, async (transaction, state) => {
    const invite = await findRedeemableInvite(transaction, redemption);
    if (!invite) return {};
    const educator = buildInvitedMember(redemption, invite, state.program);
    markInviteUsed(transaction, redemption);
    const rotations = state.rotations
      .filter(({ id }) => invite.rotationIds.includes(id))
      .map((rotation) => ({ ...rotation, evaluatorIds: [...rotation.evaluatorIds, educator.id] }));
    return { users: [educator], rotations };
  });
}

export const redeemInviteHandler = defineAccountHandler(
  redeemInviteCallable,
  async (context, { code, displayName }) => {
    const redemption = { ...context, code: normalizeInviteCode(code), displayName };
    // Counting before the look-up limits simultaneous guesses too. A member can guess nothing.
    const isMember = (await context.database.get('users', context.account.id)) !== null;
    if (!isMember) await consumeRateLimit(context, RATE_LIMIT);

    const invite = await findRedeemableInvite(context.database, redemption);
    if (invite?.role === 'student') await addStudent(redemption, invite.programId);
    else if (invite) await addEducator(redemption, invite.programId);
    return {};
  },
);
