import fc from 'fast-check';

import { buildLecture } from '@dev/seed/factories';
import { requireLectureWindow, requireShift } from '@domain/checkIn/sessionRules';
import { groupBy, sortBy } from '@domain/data/lists';
import { RefusalError } from '@domain/refusals/refusal';
import { getLectureSession } from '@domain/schedule/sessions';
import { HOUR_MS, MINUTE_MS } from '@domain/time/dates';
import { closeExpiredCheckIns } from '@functions/checkIn/closeExpiredCheckIns';

import type { SyncEntry } from '@/offline/syncEntry';
import { callFunction } from '@/services/functions';

import { InMemoryDatabase } from '../support/InMemoryDatabase';
import { createTestProgram, parseLocalTime, saveDocuments } from '../support/testProgram';
import { type Fault, SimulatedPhone } from './SimulatedPhone';

jest.mock('@/services/functions', () => ({ callFunction: jest.fn() }));

/** The sequences cross the clock change of 14 March. */
const START_AT = parseLocalTime('2027-03-13 07:00');
const LECTURE_COUNT = 120;
const PROPERTY_OPTIONS = { seed: 20_270_313, numRuns: 150 };

const ACTIONS = [
  ...(['shiftTap', 'shiftTap', 'lectureTap', 'lectureTap', 'checkOutTap', 'checkOutTap'] as const),
  ...(['toggleNetwork', 'setFault', 'restart', 'switchUser', 'scheduledRun'] as const),
];

const stepArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS),
  phoneIndex: fc.nat(1),
  elapsedMin: fc.constantFrom(0, 1, 20, 50, 240, 700),
  fault: fc.constantFrom<Fault>('none', 'lostRequest', 'lostResponse'),
});
const scenarioArbitrary = fc.record({
  isOvernight: fc.boolean(),
  steps: fc.array(stepArbitrary, { minLength: 8, maxLength: 20, size: 'max' }),
});
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer T> ? T : never;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Two students on one rotation, with back-to-back lectures in two of every three hours. */
async function createSimulation(isOvernight: boolean, phoneCount: number) {
  jest.clearAllTimers();
  jest.setSystemTime(START_AT);
  const database = new InMemoryDatabase();
  const times = isOvernight ? { dailyStart: '19:00', dailyEnd: '07:00' } : {};
  const setup = await createTestProgram(database, { rotation: { placements: null, ...times } });
  const { program, cohort, site, student } = setup;
  const lectures = Array.from({ length: LECTURE_COUNT }, (_, index) => {
    const startsAt = START_AT + (index + Math.floor(index / 2)) * HOUR_MS;
    return buildLecture(cohort, { siteId: site.id, startsAt });
  });
  await saveDocuments(database, 'lectures', ...lectures);
  const phones = Array.from(
    { length: phoneCount },
    () => new SimulatedPhone(database, site, student),
  );
  for (const phone of phones) await phone.launch();

  function requireLecture(now: number) {
    const lecture = lectures.find(({ endsAt }) => endsAt - now > 15 * MINUTE_MS) ?? lectures[0];
    const session = getLectureSession(lecture as (typeof lectures)[number], site, program);
    requireLectureWindow(session, now);
    return session;
  }
  return { ...setup, database, phones, requireLecture };
}
type Simulation = Awaited<ReturnType<typeof createSimulation>>;

async function runStep(simulation: Simulation, phone: SimulatedPhone, step: Scenario['steps'][0]) {
  const { student, otherStudent, database } = simulation;
  const now = Date.now();
  const operations = {
    shiftTap: () => phone.checkIn(requireShift({ ...simulation, student: phone.user }, now)),
    lectureTap: () => phone.checkIn(simulation.requireLecture(now)),
    checkOutTap: () => phone.checkOut(),
    toggleNetwork: () => (phone.isConnected = !phone.isConnected),
    setFault: () => (phone.fault = step.fault),
    restart: () => phone.launch(),
    switchUser: () => phone.launch(phone.user === student ? otherStudent : student),
    scheduledRun: () => closeExpiredCheckIns(database, now),
  };
  try {
    await operations[step.action]();
  } catch (error) {
    // The app shows its own refusal at once, and queues nothing.
    if (!(error instanceof RefusalError)) throw error;
  }
}

function connectPhone(phone: SimulatedPhone) {
  jest.mocked(callFunction).mockImplementation(phone.callFunction.bind(phone) as never);
}

/** Runs the steps, then lets every user on every phone sync. */
async function runScenario({ isOvernight, steps }: Scenario, phoneCount: number) {
  const simulation = await createSimulation(isOvernight, phoneCount);
  const { database, phones, student, otherStudent } = simulation;
  for (const step of steps) {
    const phone = phones[step.phoneIndex % phoneCount] as SimulatedPhone;
    jest.setSystemTime(Date.now() + step.elapsedMin * MINUTE_MS);
    connectPhone(phone);
    await runStep(simulation, phone, step);
    await phone.queue.flush();
  }
  const entries: SyncEntry[] = [];
  for (const phone of phones) {
    connectPhone(Object.assign(phone, { isConnected: true, fault: 'none' }));
    for (const user of [student, otherStudent]) {
      await phone.launch(user);
      await phone.queue.flush();
      entries.push(...phone.queue.getEntries());
    }
  }
  await closeExpiredCheckIns(database, Date.now());
  return {
    entries,
    taps: phones.flatMap((phone) => phone.taps),
    requests: phones.flatMap((phone) => phone.requests),
    records: database.find({ collection: 'checkins', where: [] }),
  };
}
type Outcome = Awaited<ReturnType<typeof runScenario>>;

function expectNoOverlap({ records }: Outcome) {
  for (const own of groupBy(records, ({ studentId }) => studentId).values()) {
    expect(own.filter(({ status }) => status === 'open').length).toBeLessThanOrEqual(1);
    let latestOutAt = 0;
    for (const { inAt, outAt } of sortBy(own, (record) => record.inAt)) {
      expect(inAt).toBeGreaterThanOrEqual(latestOutAt);
      latestOutAt = outAt ?? inAt + 1;
    }
  }
}

function expectRequestsFromOwners({ requests, taps }: Outcome) {
  for (const { callerId, checkInId } of requests) {
    expect(callerId).toBe(taps.find(({ id }) => id === checkInId)?.studentId);
  }
}

test('one phone records every tap once, for its own user and with its own time', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const outcome = await runScenario(scenario, 1);
      const { entries, taps, records } = outcome;

      expect(entries.filter(({ status }) => status !== 'synced')).toEqual([]);
      expect(records).toHaveLength(new Set(taps.map(({ id }) => id)).size);
      for (const { id, studentId, inAt, outAt } of taps) {
        const expected = outAt === null ? { studentId, inAt } : { studentId, inAt, outAt };
        expect(records.find((record) => record.id === id)).toMatchObject(expected);
      }
      expectRequestsFromOwners(outcome);
      expectNoOverlap(outcome);
    }),
    PROPERTY_OPTIONS,
  ));

test('with two phones, every check-in is recorded once or stays visible as refused', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const outcome = await runScenario(scenario, 2);
      const { entries, taps, records } = outcome;

      const refusedIds = entries
        .filter(({ kind, status }) => kind === 'checkIn' && status === 'refused')
        .map(({ subjectId }) => subjectId);
      const accountedIds = [...records.map(({ id }) => id), ...refusedIds];
      expect(accountedIds.sort()).toEqual([...new Set(taps.map(({ id }) => id))].sort());
      expectRequestsFromOwners(outcome);
      expectNoOverlap(outcome);
    }),
    PROPERTY_OPTIONS,
  ));
