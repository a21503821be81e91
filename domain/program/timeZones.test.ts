import { isValidTimeZone } from '../time/zonedTime';
import { getTimeZoneLabel, TIME_ZONES } from './timeZones';

test('lists only zones that the server accepts', () => {
  expect(TIME_ZONES.filter(({ id }) => !isValidTimeZone(id))).toEqual([]);
});

test.each([
  ['America/Chicago', 'Central Time (Chicago)'],
  ['America/Indiana/Indianapolis', 'Eastern Time (Indianapolis)'],
  ['Asia/Calcutta', 'India Standard Time (Kolkata)'],
  ['UTC', 'UTC'],
])('labels %s as "%s"', (id, expectedLabel) => {
  expect(getTimeZoneLabel(id)).toBe(expectedLabel);
});
