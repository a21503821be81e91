import type { CohortSchedule } from '@domain/reports/studentRecords';
import type { Site } from '@domain/schemas/program';

import type { Reader } from '../core/database';

export type CohortEvents = Pick<CohortSchedule, 'rotations' | 'lectures'>;

export async function loadCohortEvents(
  reader: Reader,
  programId: string,
  cohortId: string,
): Promise<CohortEvents> {
  const where = [
    ['programId', '==', programId],
    ['cohortId', '==', cohortId],
  ] as const;
  const [rotations, lectures] = await Promise.all([
    reader.list({ collection: 'rotations', where }),
    reader.list({ collection: 'lectures', where }),
  ]);
  return { rotations, lectures };
}

export function loadEventSites(
  reader: Reader,
  { rotations, lectures }: CohortEvents,
): Promise<Site[]> {
  const siteIds = [...rotations, ...lectures].map(({ siteId }) => siteId);
  return reader.getAll('sites', siteIds);
}
