import {
  buildCohort,
  buildCredential,
  buildProgram,
  buildRotation,
  buildSite,
  buildUser,
} from '@dev/seed/factories';
import { parseLocalTime } from '@tests/support/testProgram';

import type { Rotation } from '../schemas/rotations';
import type { Reminder } from '../schemas/wallet';
import { listUpcomingFirings } from './firings';
import { formatFiring } from './labels';
import { type NotificationSources, planNotifications } from './notificationPlan';
import { getReminderFormValues, getReminderSettings } from './reminderForm';

/** A Monday. */
const NOW = parseLocalTime('2027-03-08 12:00');

const program = buildProgram();
const { programId } = program;
const cohort = buildCohort({ programId, startDate: '2027-01-04', endDate: '2027-12-31' });
const site = buildSite({ programId });
const student = buildUser({ programId, role: 'student', name: 'Maya Reyes', cohortId: cohort.id });
const rotation = buildRotation(cohort, { siteId: site.id, weekdays: [1, 2, 3, 4, 5] });
const reminder: Reminder = {
  id: 'reminder',
  programId,
  userId: student.id,
  rotationId: rotation.id,
  weekdays: [1, 3],
  time: null,
  leadMin: 30,
  enabled: true,
  mutationId: 'initial',
};

function buildSources(changes: Partial<NotificationSources> = {}): NotificationSources {
  const setup = { student, program, rotations: [rotation], sites: [site] };
  return { ...setup, reminders: [reminder], credentials: [], ...changes };
}

function listFiringTimes(changes: Partial<NotificationSources>, maxCount = 1) {
  const sources = buildSources(changes);
  const firings = listUpcomingFirings(sources.reminders, sources, NOW, maxCount);
  return firings.map(({ firesAt }) => new Date(firesAt).toISOString().slice(0, 16));
}

const changeRotation = (fields: Partial<Rotation>) => ({ rotations: [{ ...rotation, ...fields }] });
const changeReminder = (fields: Partial<Reminder>) => ({ reminders: [{ ...reminder, ...fields }] });

describe('reminder firings', () => {
  test('stay at dailyStart − leadMin in local time across a clock change', () => {
    expect(listFiringTimes({}, 2)).toEqual(['2027-03-10T12:30', '2027-03-15T11:30']);
  });

  test.each([
    ['fall on the previous day for a long lead', changeReminder({ leadMin: 600 }), '03-10T03:00'],
    ['count back from the student’s own time', changeReminder({ time: '06:00' }), '03-10T10:30'],
    ['follow a new dailyStart', changeRotation({ dailyStart: '09:00' }), '03-10T13:30'],
    ['skip a weekday that the rotation dropped', changeRotation({ weekdays: [1] }), '03-15T11:30'],
    ['use any weekday on a flexible rotation', changeRotation({ weekdays: [] }), '03-10T12:30'],
    ['skip a cancelled day', changeRotation({ cancelledDates: ['2027-03-10'] }), '03-15T11:30'],
    ['skip a holiday', { program: { ...program, holidays: ['2027-03-10'] } }, '03-15T11:30'],
    ['use the site’s zone', { sites: [{ ...site, timeZone: 'America/Denver' }] }, '03-10T14:30'],
  ])('%s', (_name, changes, expected) => {
    expect(listFiringTimes(changes)).toEqual([`2027-${expected}`]);
  });

  test('stay within the placement', () => {
    const placements = [{ studentId: student.id, startDate: '2027-04-05', endDate: '2027-04-06' }];
    expect(listFiringTimes(changeRotation({ placements }), 10)).toEqual(['2027-04-05T11:30']);
  });

  test.each([
    ['a disabled reminder', changeReminder({ enabled: false })],
    ['an archived rotation', changeRotation({ archived: true })],
    ['a rotation that the student has left', { rotations: [] }],
  ])('do not exist for %s', (_name, changes) => {
    expect(listFiringTimes(changes)).toEqual([]);
  });

  test('are named by weekday within a week, and by date afterward', () => {
    const firings = listUpcomingFirings([reminder], buildSources(), NOW, 2);
    expect(firings.map((firing) => formatFiring(firing, NOW))).toEqual([
      'Wednesday at 7:30 AM',
      'Mon, Mar 15 at 7:30 AM',
    ]);
  });
});

test('the editor stores an unchanged time as null, so that it follows dailyStart', () => {
  expect(getReminderSettings(getReminderFormValues(rotation), rotation).time).toBeNull();
});

describe('the notification plan', () => {
  function buildWallet(expiresOn: string) {
    const credentials = [buildCredential(student, { id: 'bls', expiresOn })];
    return buildSources({ reminders: [], credentials });
  }

  test('schedules an expiry notice for 09:00, 30 days before', () => {
    const { notifications } = planNotifications(buildWallet('2027-05-31'), {}, NOW);
    expect(notifications).toMatchObject([{ firesAt: parseLocalTime('2027-05-01 09:00') }]);
  });

  test('shows the notice at once for a credential added later than that', () => {
    const { notifications } = planNotifications(buildWallet('2027-03-28'), {}, NOW);
    expect(notifications).toMatchObject([{ firesAt: null, title: 'BLS expires soon' }]);
  });

  test('does not repeat a notice whose scheduled time has passed', () => {
    const { history } = planNotifications(buildWallet('2027-05-31'), {}, NOW);
    const nextSyncAt = parseLocalTime('2027-05-02 08:00');
    expect(planNotifications(buildWallet('2027-05-31'), history, nextSyncAt).notifications).toEqual(
      [],
    );
  });

  test('plans a new notice after a renewal', () => {
    const { history } = planNotifications(buildWallet('2027-03-28'), {}, NOW);
    const { notifications } = planNotifications(buildWallet('2029-03-28'), history, NOW);
    expect(notifications).toMatchObject([{ id: 'expiry_bls_2029-03-28' }]);
  });

  test('plans no notice for an expired credential', () => {
    expect(planNotifications(buildWallet('2027-03-07'), {}, NOW).notifications).toEqual([]);
  });

  test('shares 60 triggers between reminders and notices', () => {
    const sources = { ...buildWallet('2027-05-31'), reminders: [reminder] };
    const screens = planNotifications(sources, {}, NOW).notifications.map((it) => it.target.screen);
    expect(screens.filter((screen) => screen === 'checkIn')).toHaveLength(59);
    expect(screens.filter((screen) => screen === 'wallet')).toHaveLength(1);
  });

  test('keeps a notice that did not fit out of the history, so that it stays due', () => {
    const sources = { ...buildWallet('2029-01-01'), reminders: [reminder] };
    expect(planNotifications(sources, {}, NOW).history).toEqual({});
  });

  test('merges two reminders that fire at the same time', () => {
    const sources = buildSources({
      ...changeRotation({ endDate: '2027-03-10' }),
      reminders: [reminder, { ...reminder, id: 'duplicate' }],
    });
    expect(planNotifications(sources, {}, NOW).notifications).toHaveLength(1);
  });
});
