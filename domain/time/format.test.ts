import {
  formatDateRange,
  formatDateTime,
  formatDuration,
  formatHours,
  formatRelativeDate,
  formatTimeAgo,
  formatWeekdays,
} from './format';

test.each([
  [45, '45 min'],
  [450, '7 h 30 min'],
  [480, '8 h'],
])('formats %i minutes as "%s"', (totalMinutes, expected) => {
  expect(formatDuration(totalMinutes)).toBe(expected);
});

test('formats hours with one decimal and a thousands separator', () => {
  expect([formatHours(450), formatHours(79_200)]).toEqual(['7.5', '1,320.0']);
});

test('formats an instant in the given zone', () => {
  expect(formatDateTime(Date.parse('2027-03-09T20:30Z'), 'America/Chicago')).toBe(
    'Tue, Mar 9, 2:30 PM',
  );
});

test('shows both years of a range only when they differ', () => {
  expect(formatDateRange({ startDate: '2027-01-11', endDate: '2027-03-09' })).toBe(
    'Jan 11 – Mar 9, 2027',
  );
  expect(formatDateRange({ startDate: '2026-12-28', endDate: '2027-01-03' })).toBe(
    'Dec 28, 2026 – Jan 3, 2027',
  );
});

test.each([
  ['2027-03-08', 'Yesterday'],
  ['2027-03-09', 'Today'],
  ['2027-03-10', 'Tomorrow'],
  ['2027-03-11', 'Thu, Mar 11'],
])('on 9 March, %s is "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-03-09')).toBe(expected);
});

test.each([
  ['2027-03-09T11:59:30Z', 'just now'],
  ['2027-03-09T11:55Z', '5 min ago'],
  ['2027-03-09T10:00Z', '2 h ago'],
  ['2027-03-08T23:00Z', 'yesterday'],
  ['2027-03-01T12:00Z', 'Mar 1'],
])('at noon on 9 March, %s is "%s"', (instant, expected) => {
  expect(formatTimeAgo(Date.parse(instant), Date.parse('2027-03-09T12:00Z'), 'UTC')).toBe(expected);
});

test('lists weekdays from Monday', () => {
  expect(formatWeekdays([0, 1, 3])).toBe('Mon, Wed, Sun');
});
