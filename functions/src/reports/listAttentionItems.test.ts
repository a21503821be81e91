import { buildAttempt, buildCredential } from '@dev/seed/factories';
import { callHandler } from '@tests/support/handlers';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createMeteredDatabase } from '@tests/support/meteredDatabase';
import { saveEvaluatedAttempts, saveShifts } from '@tests/support/reportRecords';
import { buildShift, saveCorrectedCheckIn } from '@tests/support/reviewScenario';
import { createTestProgram, parseLocalTime, saveDocuments } from '@tests/support/testProgram';

import { listAttentionItemsHandler } from './listAttentionItems';

const TERM = { startDate: '2027-03-01', endDate: '2027-05-31' };

/** The rotation is flexible by default, so no session is expected. */
async function createFixture(options: Parameters<typeof createTestProgram>[1] = {}) {
  const database = new InMemoryDatabase();
  const setup = await createTestProgram(database, {
    term: TERM,
    rotation: { weekdays: [] },
    ...options,
  });
  const listItems = async (localTime = '2027-03-20 18:00') => {
    const context = { database, caller: setup.coordinator, now: parseLocalTime(localTime) };
    return (await callHandler(listAttentionItemsHandler, context, {})).items;
  };
  const listReasons = async (localTime?: string) =>
    (await listItems(localTime)).map(({ reason }) => reason);
  const countReads = async () => {
    const metered = createMeteredDatabase(database);
    const now = parseLocalTime('2027-05-20 18:00');
    await callHandler(
      listAttentionItemsHandler,
      { database: metered, caller: setup.coordinator, now },
      {},
    );
    return metered.usage.readCount;
  };
  return { database, setup, listItems, listReasons, countReads };
}

test('explains low attendance and a pace under 85%', async () => {
  const { database, setup, listReasons } = await createFixture({ rotation: {} });
  await saveShifts(database, setup, ['2027-03-01']);
  expect(await listReasons('2027-03-02 18:00')).toEqual([
    'Attendance is 50%: missed 1 of 2 sessions',
    'Behind pace: 7.5 of 15.0 h scheduled so far',
  ]);
});

test('has no item for a student with 80% attendance and enough hours', async () => {
  const { database, setup, listReasons } = await createFixture({ rotation: {} });
  await saveShifts(database, setup, ['2027-03-01', '2027-03-02', '2027-03-03', '2027-03-04'], {
    durationMin: 480,
  });
  expect(await listReasons('2027-03-05 18:00')).toEqual([]);
});

test('names the latest Unsafe rating', async () => {
  const { database, setup, listReasons } = await createFixture();
  await saveEvaluatedAttempts(database, setup, ['2027-03-02', '2027-03-09'], {
    decision: 'return',
    rating: 1,
  });
  expect(await listReasons()).toEqual([
    'Rated Unsafe by Dana Okafor: IV insertion, Mar 9, and 1 earlier',
  ]);
});

test('names an expired credential, unless it was renewed', async () => {
  const { database, setup, listReasons } = await createFixture();
  await saveDocuments(
    database,
    'credentials',
    buildCredential(setup.student, { type: 'TB screening', expiresOn: '2027-03-19' }),
    buildCredential(setup.student, { type: 'BLS', expiresOn: '2027-03-01' }),
    buildCredential(setup.student, { type: 'BLS', expiresOn: '2029-03-01' }),
  );
  expect(await listReasons()).toEqual(['Expired: TB screening']);
});

test('accepts a renewal that never expires and differs in letter case', async () => {
  const { database, setup, listReasons } = await createFixture();
  await saveDocuments(
    database,
    'credentials',
    buildCredential(setup.student, { type: 'BLS', expiresOn: '2027-03-01' }),
    buildCredential(setup.student, { type: 'bls', expiresOn: null }),
  );
  expect(await listReasons()).toEqual([]);
});

test('reads no wallet whose required credentials are current', async () => {
  const { database, setup, countReads } = await createFixture();
  const initialCount = await countReads();
  await saveDocuments(
    database,
    'credentials',
    buildCredential(setup.student, { type: 'BLS', expiresOn: '2027-05-20' }),
    buildCredential(setup.student, { type: 'TB screening', expiresOn: null }),
    buildCredential(setup.student, { type: 'Parking permit', expiresOn: '2027-01-01' }),
  );
  expect(await countReads()).toBe(initialCount);
});

test('reads no summary from before the term', async () => {
  const { database, setup, countReads } = await createFixture();
  const initialCount = await countReads();
  await saveShifts(database, setup, ['2027-01-04', '2027-02-01']);
  expect(await countReads()).toBe(initialCount);
});

test('compares simulation time with the limit’s share of targetHours', async () => {
  const { database, setup, listReasons } = await createFixture({
    program: { simulationLimitPercent: 10 },
  });
  await saveShifts(database, setup, ['2027-03-01', '2027-03-02'], { siteType: 'simulation' });
  expect(await listReasons()).toEqual(['15.0 h of simulation is over the limit, 10% of 135.0 h']);
});

test('adds the shifts of one date against dailyHourLimit', async () => {
  const { database, setup, listReasons } = await createFixture({ program: { dailyHourLimit: 10 } });
  await saveShifts(database, setup, ['2027-03-01'], { durationMin: 600 });
  await saveShifts(database, setup, ['2027-03-02', '2027-03-02'], { durationMin: 330 });
  expect(await listReasons()).toEqual(['Over the 10 h daily limit: 11 h on Mar 2']);
});

test('counts the forms and check-ins that have waited more than 7 days', async () => {
  const { database, setup, listItems } = await createFixture();
  const attempts = ['2027-03-23 17:59', '2027-03-23 18:00'].map((localTime) =>
    buildAttempt(setup.student, {
      skillId: setup.skill.id,
      submittedAt: parseLocalTime(localTime),
    }),
  );
  await saveDocuments(database, 'attempts', ...attempts);
  await saveShifts(database, setup, ['2027-03-22', '2027-03-24'], { status: 'closed' });
  expect(await listItems('2027-03-30 18:00')).toMatchObject([
    { title: '2 items waiting more than a week', reason: 'The oldest is from Maya Reyes, Mar 22' },
  ]);
});

test('counts an overdue check-in with an overdue correction once', async () => {
  const { database, setup, listItems } = await createFixture();
  await saveCorrectedCheckIn(database, buildShift(setup, '2027-03-10'));
  expect(await listItems('2027-03-30 18:00')).toMatchObject([
    { title: '1 item waiting more than a week' },
  ]);
});

test('does not count an overdue check-in that a recent correction replaces', async () => {
  const { database, setup, listItems } = await createFixture();
  await saveCorrectedCheckIn(database, buildShift(setup, '2027-03-10'), {
    submittedAt: parseLocalTime('2027-03-29 09:00'),
  });
  expect(await listItems('2027-03-30 18:00')).toEqual([]);
});

test('ignores a cohort that has ended', async () => {
  const { listItems } = await createFixture({ rotation: {} });
  expect(await listItems('2027-06-01 07:00')).toEqual([]);
});

test('ignores a deactivated student', async () => {
  const { database, setup, listItems } = await createFixture({ rotation: {} });
  await saveDocuments(database, 'users', { ...setup.student, status: 'deactivated' });
  expect(await listItems()).toEqual([]);
});
