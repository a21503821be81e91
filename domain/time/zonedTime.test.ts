import { getInstant, getLocalDate, getLocalTime, isValidTimeZone } from './zonedTime';

const NEW_YORK = 'America/New_York';

test.each([
  ['standard time', '2027-03-07', '09:00', NEW_YORK, '2027-03-07T14:00Z'],
  ['daylight time', '2027-03-14', '09:00', NEW_YORK, '2027-03-14T13:00Z'],
  ['a skipped time, moved forward', '2027-03-14', '02:30', NEW_YORK, '2027-03-14T07:30Z'],
  [
    'a repeated time, at its first occurrence',
    '2027-11-07',
    '01:30',
    NEW_YORK,
    '2027-11-07T05:30Z',
  ],
  ['a half-hour offset', '2027-03-07', '09:00', 'Asia/Kolkata', '2027-03-07T03:30Z'],
])('resolves %s', (_name, date, time, timeZone, expected) => {
  expect(getInstant(date, time, timeZone)).toBe(Date.parse(expected));
});

test('reads the date and time in the given zone, not in UTC', () => {
  const instant = Date.parse('2027-03-10T03:30Z');
  expect([getLocalDate(instant, NEW_YORK), getLocalTime(instant, NEW_YORK)]).toEqual([
    '2027-03-09',
    '22:30',
  ]);
});

test('rejects an unknown time zone', () => {
  expect(isValidTimeZone('America/Riverside')).toBe(false);
});
