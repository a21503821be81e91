import { saveEvaluatedAttempts, saveShifts } from '../../support/reportRecords';
import { createTestProgram, saveDocuments } from '../../support/testProgram';
import { database } from '../fixtures';

/**
 * A finished term of five shifts. An Nguyễn has three verified, one pending and one missed, and has
 * completed the only skill. Jon Tran has no rotation and no records.
 */
export async function createReportProgram() {
  const term = { startDate: '2025-03-03', endDate: '2025-03-07' };
  const setup = await createTestProgram(database, { term });
  await saveDocuments(database, 'users', { ...setup.student, name: 'An Nguyễn' });
  await saveShifts(database, setup, ['2025-03-03', '2025-03-04']);
  await saveShifts(database, setup, ['2025-03-05'], { siteType: 'simulation' });
  await saveShifts(database, setup, ['2025-03-06'], { status: 'closed' });
  await saveEvaluatedAttempts(database, setup, ['2025-03-03', '2025-03-04']);
  return setup;
}
