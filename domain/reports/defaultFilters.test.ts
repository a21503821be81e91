import { buildCohort } from '@dev/seed/factories';

import { findDefaultCohort, getTermToDate } from './defaultFilters';

const programId = 'program';
const spring = buildCohort({
  programId,
  name: 'Spring',
  startDate: '2027-01-11',
  endDate: '2027-04-30',
});
const fall = buildCohort({
  programId,
  name: 'Fall',
  startDate: '2027-09-01',
  endDate: '2027-12-15',
});

test.each([
  ['2026-12-01', 'Spring'],
  ['2027-03-09', 'Spring'],
  ['2027-06-01', 'Spring'],
  ['2027-09-01', 'Fall'],
])('the default cohort on %s is %s', (today, name) => {
  expect(findDefaultCohort([spring, fall], today)?.name).toBe(name);
});

test('the default range of a current cohort ends today', () => {
  expect(getTermToDate(spring, '2027-03-09')).toEqual({
    startDate: '2027-01-11',
    endDate: '2027-03-09',
  });
});

test('the default range is cut to MAX_REPORT_DAYS', () => {
  const cohort = { ...spring, startDate: '2020-01-01' };
  expect(getTermToDate(cohort, '2027-03-09').startDate).toBe('2023-03-10');
});
