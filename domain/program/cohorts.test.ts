import { getRangePhase, getWeekNumber } from '../time/rangePhase';
import { calculateWeeklyHours, createCohortFormSchema, getDefaultEndDate } from './cohorts';

const COHORT = { name: 'Spring', startDate: '2027-01-11', endDate: '2027-05-02', targetHours: 135 };

test.each([
  ['2027-01-10', 'upcoming'],
  ['2027-01-11', 'current'],
  ['2027-05-02', 'current'],
  ['2027-05-03', 'ended'],
])('the phase on %s is %s', (today, expectedPhase) => {
  expect(getRangePhase(COHORT, today)).toBe(expectedPhase);
});

test.each([
  ['2027-01-17', 1],
  ['2027-01-18', 2],
  ['2027-05-02', 16],
])('%s is in week %i', (date, expectedWeekNumber) => {
  expect(getWeekNumber(COHORT, date)).toBe(expectedWeekNumber);
});

test('rejects an endDate before startDate', () => {
  const { error } = createCohortFormSchema([]).safeParse({ ...COHORT, endDate: '2027-01-10' });
  expect(error?.issues).toMatchObject([{ path: ['endDate'] }]);
});

test('rejects a name that differs from an existing one only in letter case', () => {
  const { error } = createCohortFormSchema(['SPRING']).safeParse(COHORT);
  expect(error?.issues).toMatchObject([{ message: 'Another cohort has this name' }]);
});

test.each([
  [null, '2027-05-02'],
  [500, '2027-05-02'],
  [1800, '2027-11-21'],
])('the default end date for targetHours %s is %s', (targetHours, expectedDate) => {
  expect(getDefaultEndDate('2027-01-11', targetHours)).toBe(expectedDate);
});

test('1,800 hours in 16 weeks is 113 a week', () => {
  expect(calculateWeeklyHours(COHORT, 1800)).toBe(113);
});

test('a reversed range has no weekly hours', () => {
  expect(calculateWeeklyHours({ ...COHORT, endDate: '2027-01-01' }, 500)).toBeNull();
});
