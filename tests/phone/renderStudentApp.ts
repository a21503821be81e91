import { waitFor } from '@testing-library/react-native';

import { buildLecture } from '@dev/seed/factories';
import { movePositionNorth, type Settings } from '@dev/settings';
import type { Rotation } from '@domain/schemas/rotations';

import { InMemoryDatabase } from '../support/InMemoryDatabase';
import { createTestProgram, parseMarchTime, saveDocuments } from '../support/testProgram';
import { renderApp } from './renderApp';

interface Scenario {
  /** `DD HH:mm` in March 2027. */
  time?: string;
  distanceM?: number;
  rotation?: Partial<Rotation>;
  lectureTimes?: string[];
  path?: string;
  settings?: Partial<Settings>;
}

const getSystemTime = Date.now;

/** Moves the system time, so that `sentAt` agrees with the server's clock. */
function setSystemTime(time: string) {
  const offsetMs = parseMarchTime(time) - getSystemTime();
  Date.now = () => getSystemTime() + offsetMs;
}

afterEach(() => {
  Date.now = getSystemTime;
  jest.clearAllMocks();
});

export async function renderStudentApp(scenario: Scenario = {}) {
  const { time = '09 07:52', distanceM = 30, lectureTimes = [], path } = scenario;
  setSystemTime(time);
  const database = new InMemoryDatabase();
  const testProgram = await createTestProgram(database, {
    rotation: { id: 'rotation', ...scenario.rotation },
  });
  const { student, site, cohort, classroom } = testProgram;
  const lectures = lectureTimes.map((startTime, index) =>
    buildLecture(cohort, {
      title: `Lecture ${index + 1}`,
      siteId: classroom.id,
      startsAt: parseMarchTime(startTime),
    }),
  );
  await saveDocuments(database, 'lectures', ...lectures);
  const settings = { position: movePositionNorth(site, distanceM), ...scenario.settings };
  const app = await renderApp({ database, user: student, path, settings });
  const listCheckIns = () =>
    database.find({ collection: 'checkins', where: [], orderBy: ['inAt', 'asc'] });
  return {
    ...app,
    ...testProgram,
    database,
    listCheckIns,
    expectCheckIns: (expected: object[]) =>
      waitFor(() => expect(listCheckIns()).toMatchObject(expected)),
    async setTime(newTime: string) {
      setSystemTime(newTime);
      await app.updateSettings({});
    },
  };
}
