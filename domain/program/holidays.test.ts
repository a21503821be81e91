import { listDates } from '../time/dates';
import { addHolidays, createHolidayFormSchema, groupHolidays, removeHolidays } from './holidays';

const RANGE = { startDate: '2027-02-27', endDate: '2027-03-01' };

function getErrorMessage(holidays: string[], startDate: string, endDate: string | null) {
  return createHolidayFormSchema(holidays).safeParse({ startDate, endDate }).error?.issues[0]
    ?.message;
}

test('adds every date of a range once, in order', () => {
  expect(addHolidays(['2027-07-05', '2027-02-28'], RANGE)).toEqual([
    '2027-02-27',
    '2027-02-28',
    '2027-03-01',
    '2027-07-05',
  ]);
});

test('removes only the dates within a range', () => {
  expect(removeHolidays(['2027-02-27', '2027-03-01', '2027-03-02'], RANGE)).toEqual(['2027-03-02']);
});

test('groups consecutive dates across a month boundary', () => {
  expect(groupHolidays(['2027-07-05', '2027-03-01', '2027-02-27', '2027-02-28'])).toEqual([
    RANGE,
    { startDate: '2027-07-05', endDate: '2027-07-05' },
  ]);
});

test('treats a null endDate as a single day', () => {
  expect(createHolidayFormSchema([]).parse({ startDate: '2027-07-05', endDate: null })).toEqual({
    startDate: '2027-07-05',
    endDate: '2027-07-05',
  });
});

test('rejects an endDate before startDate', () => {
  expect(getErrorMessage([], '2027-07-05', '2027-07-04')).toBe(
    'Choose a date on or after the first day',
  );
});

test('rejects a range over 120 days', () => {
  expect(getErrorMessage([], '2027-07-05', '2028-07-05')).toBe('Add up to 120 days at a time');
});

test('rejects the 501st date', () => {
  const holidays = listDates({ startDate: '2020-01-01', endDate: '2021-05-14' });
  expect(getErrorMessage(holidays, '2027-07-05', null)).toMatch(/^A program holds up to 500/);
});
