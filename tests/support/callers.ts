import { buildUser, createRandomId } from '@dev/seed/factories';
import type { Database } from '@functions/core/database';

import { createTestProgram, saveDocuments } from './testProgram';

/** Two programs, and one caller of every kind that authorization must tell apart. */
export async function createCallers(database: Database) {
  const testProgram = await createTestProgram(database);
  const otherProgram = await createTestProgram(database);
  const deactivatedCoordinator = buildUser({
    programId: testProgram.program.id,
    role: 'coordinator',
    name: 'Former coordinator',
    status: 'deactivated',
  });
  await saveDocuments(database, 'users', deactivatedCoordinator);
  const callers = {
    student: testProgram.student,
    otherStudent: testProgram.otherStudent,
    evaluator: testProgram.evaluator,
    unassignedEvaluator: testProgram.unassignedEvaluator,
    coordinator: testProgram.coordinator,
    deactivatedCoordinator,
    otherProgramStudent: otherProgram.student,
    otherProgramEvaluator: otherProgram.evaluator,
    otherProgramCoordinator: otherProgram.coordinator,
    nonMember: { id: createRandomId(), email: 'new@lakeview.example' },
    signedOut: null,
  };
  return { testProgram, callers };
}

export type CallerName = keyof Awaited<ReturnType<typeof createCallers>>['callers'];
