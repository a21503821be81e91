import { buildAgenda, isDue, listAvailableItems } from '@domain/checkIn/agenda';
import { groupBy, sortBy } from '@domain/data/lists';
import type { CollectionName } from '@domain/data/collections';
import { getWeekday } from '@domain/time/dates';
import { getInstant, getLocalDate } from '@domain/time/zonedTime';
import { listAttentionItemsHandler } from '@functions/handlers';
import { createDemoProgram, type TestDemoProgram } from '@tests/support/demoProgram';
import { callHandler } from '@tests/support/handlers';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';

const TIME_ZONE = 'America/Chicago';

describe.each([
  ['Monday just after midnight', '2027-01-11', '00:05', '23:00'],
  ['Tuesday before dawn', '2027-01-12', '04:45', '23:00'],
  ['Wednesday morning', '2027-03-10', '07:54', '08:00'],
  ['Thursday, soon after an early lecture', '2027-03-11', '08:38', '08:45'],
  ['Friday evening', '2027-04-30', '21:20', '21:15'],
  ['Saturday afternoon', '2027-06-12', '15:40', '15:45'],
  ['Sunday just before midnight', '2027-10-31', '23:55', '23:00'],
  ['the Sunday that daylight saving time starts', '2027-03-14', '05:05', '05:00'],
])('seeded on %s', (_title, date, time, expectedShiftStart) => {
  const now = getInstant(date, time, TIME_ZONE);
  const database = new InMemoryDatabase();
  let demo: TestDemoProgram;

  function listDocuments<Name extends CollectionName>(collection: Name) {
    return database.list({ collection, where: [] });
  }

  beforeAll(async () => {
    demo = await createDemoProgram(database, { now });
  });

  test('offers the demo student a shift that is due', async () => {
    const checkIns = (await listDocuments('checkins')).filter(
      ({ studentId }) => studentId === demo.student.id,
    );
    const [item] = listAvailableItems(buildAgenda(demo, demo.student, date), checkIns, now);
    expect(item.rotation).toMatchObject({ id: demo.rotation.id, dailyStart: expectedShiftStart });
    expect(isDue(item.session, checkIns, now)).toBe(true);
  });

  test('has four concerns about Jon and none about Maya', async () => {
    const options = { database, caller: demo.coordinator, now };
    const { items } = await callHandler(listAttentionItemsHandler, options, {});
    const names = items.map(({ title }) => title);
    expect(names.filter((name) => name === 'Jon Tran')).toHaveLength(4);
    expect(names).not.toContain('Maya Reyes');
  });

  test('gives no student overlapping check-ins', async () => {
    const checkIns = sortBy(await listDocuments('checkins'), ({ inAt }) => inAt);
    const overlapping = [...groupBy(checkIns, ({ studentId }) => studentId).values()].flatMap(
      (own) => own.filter(({ inAt }, index) => inAt < (own[index - 1]?.outAt ?? 0)),
    );
    expect(overlapping).toEqual([]);
  });

  test('stores no event later than now', async () => {
    const instants = [
      ...(await listDocuments('checkins')).flatMap((item) => [
        item.inAt,
        item.outAt,
        item.decidedAt,
      ]),
      ...(await listDocuments('evaluations')).flatMap((item) => [item.createdAt, item.readAt]),
      ...(await listDocuments('attempts')).map((item) => item.submittedAt),
      ...(await listDocuments('auditEvents')).map((item) => item.createdAt),
    ];
    expect(instants.filter((instant) => instant !== null && instant > now)).toEqual([]);
  });

  test('schedules no lecture on a weekend', () => {
    const weekdays = demo.lectures.map(({ startsAt }) =>
      getWeekday(getLocalDate(startsAt, TIME_ZONE)),
    );
    expect(weekdays.filter((weekday) => weekday === 0 || weekday === 6)).toEqual([]);
  });

  test('has three pending invites and an expired one', async () => {
    const isPending = (await listDocuments('invites')).map(({ expiresAt }) => expiresAt > now);
    expect(isPending.sort()).toEqual([false, true, true, true]);
  });

  test('has decisions, a correction and an export in the audit log', async () => {
    const types = (await listDocuments('auditEvents')).map(({ type }) => type);
    expect(types).toEqual(expect.arrayContaining(['decision', 'correction', 'export']));
  });
});
