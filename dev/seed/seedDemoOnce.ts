import type { Database } from '@functions/core/database';

import { createLogin } from '../adminClient';
import { seedDemoProgram } from './seedDemoProgram';

/** Seeds the demo program and its logins, unless the database already has a program. */
export async function seedDemoOnce(database: Database): Promise<void> {
  const programs = await database.list({ collection: 'programs', where: [], limit: 1 });
  if (programs.length > 0) return;
  console.log('Seeding the demo program…');
  const { coordinator, groups } = await seedDemoProgram(database);
  const members = groups.flatMap(({ evaluator, students }) => [evaluator, ...students]);
  await Promise.all([coordinator, ...members].map(createLogin));
}
