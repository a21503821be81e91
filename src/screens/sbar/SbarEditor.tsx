import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { getSavedState } from '@domain/records/editing';
import { sbarFormSchema, type SbarValues } from '@domain/records/forms';
import { GENERAL_SBAR_TITLE } from '@domain/records/labels';
import type { Sbar, SbarAssignment } from '@domain/schemas/records';

import type { Option } from '@/components/Chip';
import { useConfirm } from '@/components/ConfirmProvider';
import { Hint, Notice } from '@/components/Notice';
import { useDevice } from '@/contexts/DeviceContext';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import { useAppNavigation, useRouteParams } from '@/navigation/params';
import { deleteSbarOperation, SBAR_CHANGES } from '@/offline/operations/records';

import { RecordEditorScreen } from '../logbook/RecordEditorScreen';
import type { RecordState } from '../logbook/useRecord';
import { useRecordWriter } from '../logbook/useRecordWriter';
import { SbarFields } from './SbarFields';
import { useOpenAssignments } from './useOpenAssignments';
import { useUnsavedInput } from './useUnsavedInput';

/** Includes the saved form's assignment, which may have been archived since. */
function listAssignmentOptions(assignments: SbarAssignment[], saved: Sbar | null): Option[] {
  const options = assignments.map(({ id, title }) => ({ value: id, label: title }));
  if (!saved?.assignmentId || assignments.some(({ id }) => id === saved.assignmentId)) {
    return options;
  }
  return [...options, { value: saved.assignmentId, label: saved.assignmentTitle }];
}

export function SbarEditor({ record, previous }: RecordState<Sbar>): ReactElement {
  const { clock } = useDevice();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const today = useToday();
  const [params] = useRouteParams<'SbarForm'>();
  const assignments = useOpenAssignments();
  const assignmentOptions = listAssignmentOptions(assignments, record);
  const { identity, enqueueSave, showConfirmation } = useRecordWriter(
    SBAR_CHANGES.save,
    record?.id,
  );
  const form = useForm<SbarValues>({
    resolver: zodResolver(sbarFormSchema),
    defaultValues: {
      assignmentId: record?.assignmentId ?? params.assignmentId ?? null,
      situation: record?.situation ?? '',
      background: record?.background ?? '',
      assessment: record?.assessment ?? '',
      recommendation: record?.recommendation ?? '',
      isSubmission: true,
    },
  });
  const { control, handleSubmit, setValue, formState } = form;
  // Leaving needs no confirmation, because the next visit restores the unsaved input.
  const unsavedInput = useUnsavedInput(form, `sbar/${record?.id ?? params.assignmentId ?? 'new'}`);

  async function closeForm(): Promise<void> {
    await unsavedInput.clearInput();
    navigation.goBack();
  }

  async function saveSbar({ isSubmission, assignmentId, ...sections }: SbarValues): Promise<void> {
    const state = getSavedState(previous, isSubmission, clock.now());
    const option = assignmentOptions.find(({ value }) => value === assignmentId);
    const assignmentTitle = option?.label ?? GENERAL_SBAR_TITLE;
    // `date` is the day of the first submission, which is compared with the due date.
    const date = previous?.status === 'returned' ? previous.date : today;
    const fields = { ...sections, date, assignmentId: option?.value ?? null, assignmentTitle };
    const title = option ? `SBAR · ${assignmentTitle}` : assignmentTitle;
    await enqueueSave({ ...identity, ...fields, ...state }, title);
    showConfirmation(state.status);
    await closeForm();
  }

  const save = useAction(
    (isSubmission: boolean) => {
      setValue('isSubmission', isSubmission);
      return handleSubmit(saveSbar)();
    },
    { worksOffline: true },
  );

  async function confirmDiscardInput(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard your unsaved typing?',
      message: record ? 'The form goes back to its last saved version.' : 'The form starts over.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) await unsavedInput.discardInput();
  }

  return (
    <RecordEditorScreen
      title={record ? 'Edit SBAR' : 'New SBAR'}
      record={record}
      previous={previous}
      save={save}
      deleteDraftOperation={deleteSbarOperation}
      hasFieldErrors={Object.keys(formState.errors).length > 0}
      closeForm={closeForm}
    >
      {unsavedInput.isRestored && (
        <Notice
          icon="refresh-circle"
          title="Picked up where you left off"
          message="This typing hasn’t been saved or submitted yet."
          link={{ label: 'Discard typing', onPress: confirmDiscardInput }}
        />
      )}
      <SbarFields
        control={control}
        assignments={assignments}
        assignmentOptions={assignmentOptions}
      />
      <Hint icon="phone-portrait" text="Your typing stays on this phone if you leave the app." />
    </RecordEditorScreen>
  );
}
