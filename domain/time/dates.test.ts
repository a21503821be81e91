import { addDays, getWeekStart, intersectRanges, isWithinRange, listDates } from './dates';

test('adds days across a clock change and a year end', () => {
  expect(addDays('2027-03-13', 2)).toBe('2027-03-15');
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});

test.each(['2027-03-08', '2027-03-14'])('the week of %s starts on Monday 8 March', (date) => {
  expect(getWeekStart(date)).toBe('2027-03-08');
});

test('a range includes both ends', () => {
  const range = { startDate: '2028-02-28', endDate: '2028-03-01' };
  expect(listDates(range)).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  expect(listDates(range).every((date) => isWithinRange(date, range))).toBe(true);
});

test('ranges that share one date intersect on it, and adjacent ranges do not', () => {
  const march = { startDate: '2027-03-01', endDate: '2027-03-31' };
  expect(intersectRanges(march, { startDate: '2027-03-31', endDate: '2027-04-30' })).toEqual({
    startDate: '2027-03-31',
    endDate: '2027-03-31',
  });
  expect(intersectRanges(march, { startDate: '2027-04-01', endDate: '2027-04-30' })).toBeNull();
});
