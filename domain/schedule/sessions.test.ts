import { classroom, lecture, program, rotation, site } from '@tests/support/scheduleFixture';

import { getLectureSession, getRotationSession } from './sessions';

const nights = { ...rotation, dailyStart: '19:00', dailyEnd: '07:00' };

test('a site’s time zone overrides the program’s', () => {
  const session = getRotationSession(
    rotation,
    '2027-02-01',
    { timeZone: 'America/Denver' },
    program,
  );
  expect(session.startsAt).toBe(Date.parse('2027-02-01T15:00Z'));
});

test.each([
  ['2027-02-01', 720],
  ['2027-03-13', 660],
  ['2027-11-06', 780],
])('the 19:00 to 07:00 shift of %s keeps its start date and lasts %i minutes', (date, expected) => {
  const session = getRotationSession(nights, date, site, program);
  expect(session.date).toBe(date);
  expect((session.endsAt - session.startsAt) / 60_000).toBe(expected);
});

test('dailyEnd equal to dailyStart ends on the next day', () => {
  const session = getRotationSession(
    { ...rotation, dailyEnd: '08:00' },
    '2027-02-01',
    site,
    program,
  );
  expect(session.endsAt).toBe(Date.parse('2027-02-02T13:00Z'));
});

test.each([
  ['scheduled', {}, []],
  ['unscheduled', { weekdays: [3] }, []],
  ['cancelled', { cancelledDates: ['2027-03-09'] }, []],
  ['holiday', {}, ['2027-03-09']],
])('a rotation day can be %s', (expected, fields, holidays) => {
  const calendar = { ...program, holidays };
  const session = getRotationSession({ ...rotation, ...fields }, '2027-03-09', site, calendar);
  expect(session.state).toBe(expected);
});

test('a lecture takes the local date of its start', () => {
  const evening = { ...lecture, startsAt: Date.parse('2027-03-10T01:00Z') };
  expect(getLectureSession(evening, classroom, program).date).toBe('2027-03-09');
});
