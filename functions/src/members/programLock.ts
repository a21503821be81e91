import type { Program } from '@domain/schemas/program';

import type { Reader, Transaction } from '../core/database';

/*
 * A read in a transaction blocks every other writer of that document until the commit. Two
 * documents serve as locks in this way, so that members and rotations can be listed outside the
 * transaction without locking each of them:
 *
 * - A change by a coordinator reads and writes the program, so changes run one at a time.
 * - A student's redemption reads the program and writes the cohort, which a change reads. So
 *   redemptions run together, but never during a change.
 */

export async function lockProgram(transaction: Transaction, programId: string): Promise<Program> {
  const program = await transaction.get('programs', programId);
  if (!program) throw new Error(`programs/${programId} does not exist`);
  return program;
}

export async function lockCohorts(
  database: Reader,
  transaction: Transaction,
  programId: string,
): Promise<void> {
  const where = [['programId', '==', programId]] as const;
  const cohortIds = (await database.list({ collection: 'cohorts', where })).map(({ id }) => id);
  await transaction.getAll('cohorts', cohortIds);
}

/** Changes nothing, but waits for every transaction that has read the document. */
export function writeLockDocument(
  transaction: Transaction,
  collection: 'programs' | 'cohorts',
  { id, programId }: { id: string; programId: string },
): void {
  transaction.update(collection, id, { programId });
}
