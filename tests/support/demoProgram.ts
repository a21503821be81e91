import { createRandomId } from '@dev/seed/factories';
import { seedDemoProgram } from '@dev/seed/seedDemoProgram';
import type { Database } from '@functions/core/database';

/** The demo program with unique emails, and one member of each role. */
export async function createDemoProgram(
  database: Database,
  options: { now?: number; studentScale?: number; termScale?: number } = {},
) {
  const demo = await seedDemoProgram(database, {
    ...options,
    emailSuffix: `.${createRandomId().slice(0, 6)}`,
  });
  const { evaluator, students, rotation, site } = demo.groups[0];
  return { ...demo, evaluator, student: students[0], rotation, site };
}

export type TestDemoProgram = Awaited<ReturnType<typeof createDemoProgram>>;
