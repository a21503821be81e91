import { parseLocalTime, TEST_TIME_ZONE } from '@tests/support/testProgram';

import { createLectureFormSchema, type LectureFormValues } from './lectureForm';
import { buildLectures, listLectureChanges, listSeriesDates } from './series';

const SUNDAY_SERIES: LectureFormValues = {
  title: 'Pharmacology',
  cohortId: 'cohort',
  siteId: 'hall',
  date: '2027-03-07',
  startTime: '09:00',
  endTime: '10:00',
  repeatsWeekly: true,
  weekdays: [0],
  untilDate: '2027-03-21',
  scope: 'single',
};
const CONTEXT = { id: 'series', programId: 'program', timeZone: TEST_TIME_ZONE, holidays: [] };
const series = buildLectures(SUNDAY_SERIES, CONTEXT);

function formatUtc(instant = 0) {
  return new Date(instant).toISOString().slice(5, 16);
}

test('a weekly 09:00 series on 7, 14 and 21 March starts at 14:00Z, 13:00Z and 13:00Z', () => {
  expect(series.map(({ startsAt }) => formatUtc(startsAt))).toEqual([
    '03-07T14:00',
    '03-14T13:00',
    '03-21T13:00',
  ]);
});

test('a series skips a holiday, and reports it', () => {
  expect(listSeriesDates(SUNDAY_SERIES, ['2027-03-14', '2027-03-15'])).toEqual({
    dates: ['2027-03-07', '2027-03-21'],
    skippedHolidays: ['2027-03-14'],
  });
});

test('a single lecture has no seriesId', () => {
  expect(buildLectures({ ...SUNDAY_SERIES, repeatsWeekly: false }, CONTEXT)).toMatchObject([
    { id: 'series', seriesId: null },
  ]);
});

describe('editing the rest of a series', () => {
  const details = {
    ...SUNDAY_SERIES,
    title: 'Pharmacology II',
    date: '2027-03-08',
    startTime: '08:30',
  };
  const listChangesAt = (time: string) =>
    listLectureChanges(series[0], series, details, {
      getTimeZone: () => TEST_TIME_ZONE,
      now: parseLocalTime(time),
    }).map(({ fields }) => fields);

  test('moves each lecture by the same days, and keeps the local time across a clock change', () => {
    expect(listChangesAt('2027-03-01 12:00').map(({ startsAt }) => formatUtc(startsAt))).toEqual([
      '03-08T13:30',
      '03-15T12:30',
      '03-22T12:30',
    ]);
  });

  test('only renames once the edited lecture has started', () => {
    expect(listChangesAt('2027-03-07 09:00')).toEqual(Array(3).fill({ title: 'Pharmacology II' }));
  });
});

test.each<[Partial<LectureFormValues>, string]>([
  [{ endTime: '09:00' }, 'End after the start time'],
  [{ startTime: '05:00', endTime: '21:01' }, 'Keep it to 16 hours or less'],
  [{ weekdays: [] }, 'Choose at least one day'],
  [{ untilDate: null }, 'Choose the last date'],
  [{ untilDate: '2027-03-06' }, 'Choose a date on or after the first'],
  [{ untilDate: '2028-04-01' }, 'A series can run for up to a year'],
  [{ weekdays: [3], untilDate: '2027-03-09' }, 'No lecture falls between these dates'],
  [{ weekdays: [1, 2, 3, 4], untilDate: '2027-12-31' }, 'A series can have up to 120 lectures'],
])('the form refuses %j', (changes, expected) => {
  const result = createLectureFormSchema([]).safeParse({ ...SUNDAY_SERIES, ...changes });
  expect(result.error?.issues.map(({ message }) => message)).toEqual([expected]);
});
