import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { type DefaultValues, useForm, useWatch } from 'react-hook-form';

import { createLectureFormSchema, type LectureFormValues } from '@domain/lectures/lectureForm';
import { buildLectures, hasLectureStarted, listLectureChanges } from '@domain/lectures/series';
import { findOnlyActive } from '@domain/program/choices';
import { getSiteTimeZone } from '@domain/schedule/sessions';
import type { Lecture } from '@domain/schemas/attendance';
import type { Cohort, Site } from '@domain/schemas/program';
import { formatCount } from '@domain/text';
import { formatDateTime } from '@domain/time/format';
import { getLocalDate, getLocalTime } from '@domain/time/zonedTime';

import { ActionButton } from '@/components/ActionButton';
import { ChipField } from '@/components/form/ChoiceFields';
import { TextField } from '@/components/form/TextField';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useShowToast } from '@/components/ToastProvider';
import { useMember } from '@/contexts/MemberContext';
import { createId } from '@/device/createId';
import { useAction } from '@/hooks/useAction';
import { useNow, useToday } from '@/hooks/useNow';
import { createLectures, updateLectures } from '@/services/lectures';

import { CancelLectureButton } from './CancelLectureButton';
import { LectureScheduleFields } from './LectureScheduleFields';

interface LectureFormProps {
  /** Null for a new lecture or series. */
  lecture: Lecture | null;
  /** The lectures of the same series that come after `lecture`. */
  laterLectures: Lecture[];
  cohorts: Cohort[];
  sites: Site[];
}

const SINGLE_LECTURE: DefaultValues<LectureFormValues> = {
  repeatsWeekly: false,
  weekdays: [],
  untilDate: null,
  scope: 'single',
};

function getNewValues(
  { cohorts, sites }: LectureFormProps,
  today: string,
): DefaultValues<LectureFormValues> {
  const classrooms = sites.filter((site) => site.type === 'classroom');
  return {
    ...SINGLE_LECTURE,
    title: '',
    cohortId: findOnlyActive(cohorts)?.id,
    siteId: findOnlyActive(classrooms)?.id,
    date: today,
    startTime: '09:00',
    endTime: '10:00',
  };
}

function getStoredValues(lecture: Lecture, timeZone: string): DefaultValues<LectureFormValues> {
  const { title, cohortId, siteId, startsAt, endsAt } = lecture;
  return {
    ...SINGLE_LECTURE,
    title,
    cohortId,
    siteId,
    date: getLocalDate(startsAt, timeZone),
    startTime: getLocalTime(startsAt, timeZone),
    endTime: getLocalTime(endsAt, timeZone),
  };
}

export function LectureForm(props: LectureFormProps): ReactElement {
  const { lecture, laterLectures, cohorts, sites } = props;
  const { program } = useMember();
  const { programId, holidays } = program;
  const now = useNow();
  const today = useToday();
  const showToast = useShowToast();
  const [id] = useState(createId);

  function getTimeZone(siteId: string): string {
    const site = sites.find((candidate) => candidate.id === siteId);
    return getSiteTimeZone(site, program);
  }

  const form = useForm<LectureFormValues>({
    resolver: zodResolver(createLectureFormSchema(holidays)),
    defaultValues: lecture
      ? getStoredValues(lecture, getTimeZone(lecture.siteId))
      : getNewValues(props, today),
  });
  const { control, formState } = form;
  const { scope: _scope, ...dirtyFields } = formState.dirtyFields;
  const { closeForm } = useDiscardGuard(Object.keys(dirtyFields).length > 0);
  const [scope, repeatsWeekly] = useWatch({ control, name: ['scope', 'repeatsWeekly'] });
  const hasStarted = lecture !== null && hasLectureStarted(lecture, now);
  const selectedLectures = lecture ? [lecture, ...(scope === 'rest' ? laterLectures : [])] : [];

  const save = useAction(async (values: LectureFormValues) => {
    if (lecture) {
      const changes = listLectureChanges(lecture, selectedLectures, values, { getTimeZone, now });
      await updateLectures(changes);
      showToast({ message: `${formatCount(changes.length, 'lecture')} updated` });
    } else {
      const timeZone = getTimeZone(values.siteId);
      const lectures = buildLectures(values, { id, programId, timeZone, holidays });
      await createLectures(lectures);
      showToast({ message: `${formatCount(lectures.length, 'lecture')} added` });
    }
    closeForm();
  });
  const addLabel = repeatsWeekly ? 'Add series' : 'Add lecture';

  return (
    <Screen
      title={lecture ? 'Edit lecture' : 'New lecture'}
      footer={
        <ActionButton
          action={save}
          label={lecture ? 'Save changes' : addLabel}

          onPress={form.handleSubmit((values) => save.run(values))}
        />
      }
    >
      {laterLectures.length > 0 && (
        <ChipField
          control={control}
          name="scope"
          label="Change"
          options={[
            { value: 'single', label: 'Only this lecture' },
            { value: 'rest', label: `This and ${laterLectures.length} later` },
          ]}
          hint={
            scope === 'rest' && !hasStarted
              ? 'A new date moves each one by the same number of days.'
              : ''
          }
        />
      )}
      <TextField control={control} name="title" label="Title" placeholder="e.g. Pharmacology" />
      {hasStarted ? (
        <Notice
          icon="lock-closed"
          title={`Started ${formatDateTime(lecture.startsAt, getTimeZone(lecture.siteId))}`}
          message="A lecture that has started can be renamed or cancelled, but not moved."
        />
      ) : (
        <LectureScheduleFields form={form} cohorts={cohorts} sites={sites} canRepeat={!lecture} />
      )}
      {lecture && (
        <CancelLectureButton
          lectures={selectedLectures}
          isCancelled={lecture.cancelled}
          onChanged={() => closeForm()}
        />
      )}
    </Screen>
  );
}
