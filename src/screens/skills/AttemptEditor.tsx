import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { removeDuplicates } from '@domain/data/lists';
import { createAttemptFieldsSchema } from '@domain/records/forms';
import { type Attempt, settingSchema } from '@domain/schemas/records';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Loaded } from '@/components/Loaded';
import { useDevice } from '@/contexts/DeviceContext';
import { useMember } from '@/contexts/MemberContext';
import { useAction } from '@/hooks/useAction';
import { useRouteParams } from '@/navigation/params';
import { attachmentSchema, stageAttachment } from '@/offline/attachments';
import { ATTEMPT_CHANGES } from '@/offline/operations/records';

import { RecordEditorScreen } from '../logbook/RecordEditorScreen';
import { useDayCheckIn } from '../logbook/useDayCheckIn';
import type { RecordState } from '../logbook/useRecord';
import { useRecordWriter } from '../logbook/useRecordWriter';
import { AttemptFields, type AttemptInput, type AttemptValues } from './AttemptFields';
import { useSkillItems } from './useSkillItems';

export function AttemptEditor({ record, previous }: RecordState<Attempt>): ReactElement {
  const { program } = useMember();
  const { clock, media, network } = useDevice();
  const [params, setParams] = useRouteParams<'AttemptForm'>();
  const { checkIn, latestDate } = useDayCheckIn();
  const skillItems = useSkillItems({ includesArchived: true });
  const { identity, enqueueSave, showConfirmation } = useRecordWriter(
    ATTEMPT_CHANGES.save,
    record?.id,
  );
  const { control, handleSubmit, formState } = useForm<AttemptInput, unknown, AttemptValues>({
    resolver: zodResolver(
      createAttemptFieldsSchema(latestDate).extend({ photo: attachmentSchema.nullable() }),
    ),
    // The check-in can load after the form opens. It fills only the fields that are untouched.
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    values: {
      skillId: record?.skillId ?? params.skillId ?? '',
      date: record?.date ?? checkIn?.date ?? latestDate,
      setting: record?.setting ?? settingSchema.safeParse(checkIn?.siteType).data ?? null,
      notes: record?.notes ?? '',
      photo: record?.evidencePath ?? null,
    },
  });
  const { closeForm } = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);

  async function submitAttempt({ photo, ...fields }: AttemptValues): Promise<void> {
    const evidencePath =
      photo && program.allowsEvidencePhotos ? await stageAttachment(media, photo) : null;
    const replacedPaths = removeDuplicates([previous?.evidencePath, record?.evidencePath]).flatMap(
      (path) => (path && path !== evidencePath ? path : []),
    );
    const now = clock.now();
    const state = { status: 'submitted', updatedAt: now, submittedAt: now } as const;
    const skill = skillItems.data?.find((item) => item.skill.id === fields.skillId)?.skill;
    await enqueueSave(
      { attempt: { ...identity, ...fields, ...state, evidencePath }, replacedPaths },
      skill ? `Attempt · ${skill.title}` : 'Attempt',
    );
    // The saved attempt shows the upload's progress, and reopens this form if the upload fails.
    const isUploading =
      evidencePath !== null && evidencePath !== previous?.evidencePath && network.isConnected();
    if (isUploading) return setParams({ attemptId: identity.id });
    showConfirmation(state.status);
    closeForm();
  }

  const save = useAction(() => handleSubmit(submitAttempt)(), { worksOffline: true });

  return (
    <RecordEditorScreen
      title={record ? 'Edit attempt' : 'Log attempt'}
      record={record}
      previous={previous}
      save={skillItems.data ? save : null}
      hasFieldErrors={Object.keys(formState.errors).length > 0}
      closeForm={closeForm}
    >
      <Loaded loadable={skillItems}>
        {(items) => <AttemptFields control={control} skillItems={items} />}
      </Loaded>
    </RecordEditorScreen>
  );
}
