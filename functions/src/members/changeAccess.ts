import { isDeepStrictEqual } from 'node:util';

import type { DocumentOf } from '@domain/data/collections';
import { indexById, sortBy } from '@domain/data/lists';
import { MAX_WRITES_PER_COMMIT } from '@domain/data/query';
import { type AccessState, computeAccess } from '@domain/members/access';
import type { Invite, User } from '@domain/schemas/members';
import type { Program } from '@domain/schemas/program';
import type { Rotation } from '@domain/schemas/rotations';

import type { Database, Transaction, Writer } from '../core/database';
import { lockCohorts, lockProgram, writeLockDocument } from './programLock';

type Write = (writer: Writer) => void;

interface ProgramState extends AccessState {
  program: Program;
}

/** The documents as they must be afterward. */
interface AccessChange {
  users?: User[];
  rotations?: Rotation[];
  invites?: Pick<Invite, 'id' | 'rotationIds'>[];
}

/** It can run again on its own result, and must then change nothing more. */
type GetChange = (transaction: Transaction, state: ProgramState) => Promise<AccessChange>;

async function readProgramState(
  database: Database,
  transaction: Transaction,
  programId: string,
): Promise<ProgramState> {
  const program = await lockProgram(transaction, programId);
  await lockCohorts(database, transaction, programId);
  const where = [['programId', '==', programId]] as const;
  const [users, rotations] = await Promise.all([
    database.list({ collection: 'users', where }),
    database.list({ collection: 'rotations', where }),
  ]);
  return { program, users, rotations };
}

function replaceById<T extends { id: string }>(stored: T[], replacements: T[] = []): T[] {
  return [...indexById([...stored, ...replacements]).values()];
}

/** Writes only the fields that differ, because names and cancelled days have other writers. */
function listWrites<C extends 'users' | 'rotations'>(
  collection: C,
  stored: DocumentOf<C>[],
  computed: DocumentOf<C>[],
): Write[] {
  const storedById = indexById(stored);
  return computed.flatMap((document): Write[] => {
    const before: Record<string, unknown> | undefined = storedById.get(document.id);
    if (!before) return [(writer) => writer.set(collection, document)];
    const changes = Object.entries(document).filter(
      ([name, value]) => !isDeepStrictEqual(value, before[name]),
    );
    const fields = Object.fromEntries(changes) as Partial<DocumentOf<C>>;
    return changes.length > 0 ? [(writer) => writer.update(collection, document.id, fields)] : [];
  });
}

/** Returns the number of writes that did not fit in this transaction. */
async function writeAccessChange(
  database: Database,
  transaction: Transaction,
  programId: string,
  getChange: GetChange,
): Promise<number> {
  const stored = await readProgramState(database, transaction, programId);
  const change = await getChange(transaction, stored);
  const computed = computeAccess({
    users: replaceById(stored.users, change.users),
    rotations: replaceById(stored.rotations, change.rotations),
  });
  // Rules grant records from an educator's document, so those commit with the change itself.
  const changedUserIds = new Set(change.users?.map(({ id }) => id));
  const users = sortBy(computed.users, ({ id, role }) =>
    changedUserIds.has(id) || role !== 'student' ? 0 : 1,
  );
  const writes: Write[] = [
    ...listWrites('rotations', stored.rotations, computed.rotations),
    ...listWrites('users', stored.users, users),
    ...(change.invites ?? []).map(
      ({ id, rotationIds }): Write =>
        (writer) =>
          writer.update('invites', id, { rotationIds }),
    ),
  ];
  writes.slice(0, MAX_WRITES_PER_COMMIT).forEach((write) => write(transaction));
  writeLockDocument(transaction, 'programs', stored.program);
  return Math.max(0, writes.length - MAX_WRITES_PER_COMMIT);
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
      writeAccessChange(database, transaction, programId, getChange),
    );
  } while (remainingCount > 0);
}
