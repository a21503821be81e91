import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { LectureFormValues } from '@domain/lectures/lectureForm';
import { listCohortOptions, listSiteOptions } from '@domain/program/choices';
import type { Cohort, Site } from '@domain/schemas/program';
import { getWeekday } from '@domain/time/dates';

import { SelectField, WeekdayField } from '@/components/form/ChoiceFields';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Switch } from '@/components/form/Switch';
import { Grid } from '@/components/Layout';
import { Hint } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';

import { ClassroomNotice } from './ClassroomNotice';
import { SeriesPreview } from './SeriesPreview';

interface LectureScheduleFieldsProps {
  form: UseFormReturn<LectureFormValues>;
  cohorts: Cohort[];
  sites: Site[];
  canRepeat: boolean;
}

export function LectureScheduleFields(props: LectureScheduleFieldsProps): ReactElement {
  const { form, cohorts, sites, canRepeat } = props;
  const { control } = form;
  const [cohortId, siteId, date, repeatsWeekly] = useWatch({
    control,
    name: ['cohortId', 'siteId', 'date', 'repeatsWeekly'],
  });

  function setRepeatsWeekly(isRepeating: boolean): void {
    const cohort = cohorts.find(({ id }) => id === cohortId);
    form.setValue('repeatsWeekly', isRepeating, { shouldDirty: true });
    form.setValue('weekdays', date ? [getWeekday(date)] : []);
    form.setValue('untilDate', cohort && cohort.endDate >= date ? cohort.endDate : null);
  }

  return (
    <>
      <Grid minColumnWidth={240}>
        <SelectField
          control={control}
          name="cohortId"
          label="Cohort"
          options={listCohortOptions(cohorts, cohortId)}
        />
        <SelectField
          control={control}
          name="siteId"
          label="Site"
          options={listSiteOptions(sites, siteId)}
        />
      </Grid>
      <ClassroomNotice sites={sites} selectedSiteId={siteId} />
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={repeatsWeekly ? 'First date' : 'Date'}
      />
      <Grid minColumnWidth={135}>
        <DateTimeField control={control} name="startTime" mode="time" label="Starts" />
        <DateTimeField control={control} name="endTime" mode="time" label="Ends" />
      </Grid>
      <Hint icon="time-outline" text="Times are local to the site. Check-in opens 15 min early." />
      {canRepeat && (
        <RowGroup>
          <Row
            icon="repeat"
            title="Repeat weekly"
            subtitle="Holidays are skipped"
            action={
              <Switch label="Repeat weekly" value={repeatsWeekly} onChange={setRepeatsWeekly} />
            }
          />
        </RowGroup>
      )}
      {repeatsWeekly && (
        <>
          <WeekdayField control={control} name="weekdays" label="On" />
          <DateTimeField control={control} name="untilDate" mode="date" label="Last date" />
        </>
      )}
      <SeriesPreview control={control} />
    </>
  );
}
