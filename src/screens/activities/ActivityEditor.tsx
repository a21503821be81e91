import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { getSavedState } from '@domain/records/editing';
import { type ActivityValues, createActivityFormSchema } from '@domain/records/forms';
import type { Activity } from '@domain/schemas/records';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useDevice } from '@/contexts/DeviceContext';
import { useAction } from '@/hooks/useAction';
import { ACTIVITY_CHANGES, deleteActivityOperation } from '@/offline/operations/records';

import { RecordEditorScreen } from '../logbook/RecordEditorScreen';
import { useDayCheckIn } from '../logbook/useDayCheckIn';
import type { RecordState } from '../logbook/useRecord';
import { useRecordWriter } from '../logbook/useRecordWriter';
import { ActivityFields } from './ActivityFields';
import { useSiteOptions } from './useSiteOptions';

export function ActivityEditor({ record, previous }: RecordState<Activity>): ReactElement {
  const { clock } = useDevice();
  const { checkIn, latestDate } = useDayCheckIn();
  const siteOptions = useSiteOptions(record?.siteId ?? checkIn?.siteId ?? null);
  const onlySiteId = siteOptions.length === 1 ? siteOptions[0]?.value : undefined;
  const { identity, enqueueSave, showConfirmation } = useRecordWriter(
    ACTIVITY_CHANGES.save,
    record?.id,
  );
  const { control, handleSubmit, setValue, formState } = useForm<ActivityValues>({
    resolver: zodResolver(createActivityFormSchema(latestDate)),
    // The check-in can load after the form opens. It fills only the fields that are untouched.
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    values: {
      date: record?.date ?? checkIn?.date ?? latestDate,
      siteId: record ? record.siteId : (checkIn?.siteId ?? onlySiteId ?? null),
      type: record?.type ?? '',
      ageGroup: record?.ageGroup ?? null,
      notes: record?.notes ?? '',
      skillIds: record?.skillIds ?? [],
      isSubmission: true,
    },
  });
  const { closeForm } = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);

  async function saveActivity({ isSubmission, ...fields }: ActivityValues): Promise<void> {
    const state = getSavedState(previous, isSubmission, clock.now());
    const title = fields.type ? `Activity · ${fields.type}` : 'Activity';
    await enqueueSave({ ...identity, ...fields, ...state }, title);
    showConfirmation(state.status);
    closeForm();
  }

  const save = useAction(
    (isSubmission: boolean) => {
      setValue('isSubmission', isSubmission);
      return handleSubmit(saveActivity)();
    },
    { worksOffline: true },
  );

  return (
    <RecordEditorScreen
      title={record ? 'Edit activity' : 'Log activity'}
      record={record}
      previous={previous}
      save={save}
      deleteDraftOperation={deleteActivityOperation}
      hasFieldErrors={Object.keys(formState.errors).length > 0}
      closeForm={closeForm}
    >
      <ActivityFields
        control={control}
        siteOptions={siteOptions}
        checkInSiteId={record ? undefined : checkIn?.siteId}
      />
    </RecordEditorScreen>
  );
}
