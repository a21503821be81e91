import { isDeepStrictEqual } from 'node:util';

import { indexById, sortBy } from '@domain/data/lists';
import { type AccessState, computeAccess } from '@domain/members/access';
import type { Invite, User } from '@domain/schemas/members';
import type { Program } from '@domain/schemas/program';
import type { Rotation } from '@domain/schemas/rotations';

import type { Database, Transaction } from '../core/database';

const MAX_WRITES_PER_TRANSACTION = 450;

export interface ProgramState extends AccessState {
  program: Program;
}

/** The documents to create or replace. */
export interface AccessChange {
  users?: User[];
  rotations?: Rotation[];
  invites?: Invite[];
}

/** It can run again on its own result, and must then change nothing more. */
type GetChange = (transaction: Transaction, state: ProgramState) => Promise<AccessChange>;

/**
 * The program document is the lock on access. `changeAccess` writes it and so runs alone.
 * Redemptions by students only read it, so they run together but never during a change.
 */
export async function readLockedProgram(
  transaction: Transaction,
  programId: string,
): Promise<Program> {
  const program = await transaction.get('programs', programId);
  if (!program) throw new Error(`programs/${programId} does not exist`);
  return program;
}

async function readProgramState(
  transaction: Transaction,
  programId: string,
): Promise<ProgramState> {
  const program = await readLockedProgram(transaction, programId);
  const where = [['programId', '==', programId]] as const;
  const [users, rotations] = await Promise.all([
    transaction.list({ collection: 'users', where }),
    transaction.list({ collection: 'rotations', where }),
  ]);
  return { program, users, rotations };
}

function replaceById<T extends { id: string }>(stored: T[], replacements: T[] = []): T[] {
  return [...indexById([...stored, ...replacements]).values()];
}

function listChanged<T extends { id: string }>(stored: T[], computed: T[]): T[] {
  const storedById = indexById(stored);
  return computed.filter((item) => !isDeepStrictEqual(item, storedById.get(item.id)));
}

/** Returns the number of writes that did not fit in this transaction. */
async function writeAccessChange(
  transaction: Transaction,
  programId: string,
  getChange: GetChange,
): Promise<number> {
  const stored = await readProgramState(transaction, programId);
  const change = await getChange(transaction, stored);
  const computed = computeAccess({
    users: replaceById(stored.users, change.users),
    rotations: replaceById(stored.rotations, change.rotations),
  });
  // Rules grant records from an educator's document, so those commit with the change itself.
  const changedUserIds = new Set(change.users?.map(({ id }) => id));
  const users = sortBy(listChanged(stored.users, computed.users), ({ id, role }) =>
    changedUserIds.has(id) || role !== 'student' ? 0 : 1,
  );
  const writes = [
    () => transaction.update('programs', programId, { programId }),
    ...listChanged(stored.rotations, computed.rotations).map(
      (rotation) => () => transaction.set('rotations', rotation),
    ),
    ...users.map((user) => () => transaction.set('users', user)),
    ...(change.invites ?? []).map((invite) => () => transaction.set('invites', invite)),
  ];
  writes.slice(0, MAX_WRITES_PER_TRANSACTION).forEach((write) => write());
  return Math.max(0, writes.length - MAX_WRITES_PER_TRANSACTION);
}

/**
 * Applies a change to members or rotations, and recomputes `rotation.studentIds`,
 * `user.studentIds` and `user.evaluatorIds` for the program. A change to several hundred
 * students continues in further transactions.
 */
export async function changeAccess(
  database: Database,
  programId: string,
  getChange: GetChange,
): Promise<void> {
  let remainingCount: number;
  do {
    remainingCount = await database.runTransaction((transaction) =>
      writeAccessChange(transaction, programId, getChange),
    );
  } while (remainingCount > 0);
}
