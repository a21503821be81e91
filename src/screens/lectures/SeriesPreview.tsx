import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import type { LectureFormValues } from '@domain/lectures/lectureForm';
import { listSeriesDates, MAX_SERIES_DAY_COUNT } from '@domain/lectures/series';
import { formatCount } from '@domain/text';
import { countDaysBetween } from '@domain/time/dates';
import { formatDate } from '@domain/time/format';

import { Notice } from '@/components/Notice';
import { useMember } from '@/contexts/MemberContext';

/** What saving will create, and which holidays it leaves out. */
export function SeriesPreview({
  control,
}: {
  control: Control<LectureFormValues>;
}): ReactElement | null {
  const { holidays } = useMember().program;
  const [date, repeatsWeekly, weekdays, untilDate] = useWatch({
    control,
    name: ['date', 'repeatsWeekly', 'weekdays', 'untilDate'],
  });

  if (!repeatsWeekly) {
    if (!holidays.includes(date)) return null;
    return (
      <Notice
        tone="warning"
        title={`${formatDate(date)} is a holiday`}
        message="Students aren’t expected at a lecture on a holiday."
      />
    );
  }
  if (!date || !untilDate || countDaysBetween(date, untilDate) > MAX_SERIES_DAY_COUNT) return null;
  const { dates, skippedHolidays } = listSeriesDates(
    { date, repeatsWeekly, weekdays, untilDate },
    holidays,
  );
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return null;
  const holidayList = skippedHolidays.map((holiday) => formatDate(holiday, 'short')).join(', ');
  const holidayText = ` Skips ${formatCount(skippedHolidays.length, 'holiday')}: ${holidayList}.`;
  return (
    <Notice
      tone="primary"
      icon="repeat"
      title={formatCount(dates.length, 'lecture')}
      message={`${formatDate(firstDate)} to ${formatDate(lastDate)}.${holidayList ? holidayText : ''}`}
    />
  );
}
