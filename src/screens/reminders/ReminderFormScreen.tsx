import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { removeDuplicates, sortBy } from '@domain/data/lists';
import { listRemindableRotations, type ReminderContext } from '@domain/reminders/firings';
import {
  getReminderFormValues,
  getReminderSettings,
  reminderFormSchema,
  type ReminderFormValues,
} from '@domain/reminders/reminderForm';
import type { Rotation } from '@domain/schemas/rotations';

import { Button } from '@/components/Button';
import { useConfirm } from '@/components/ConfirmProvider';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { IconButton } from '@/components/IconButton';
import { Loaded, NotFound } from '@/components/Loaded';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useShowToast } from '@/components/ToastProvider';
import { useDevice } from '@/contexts/DeviceContext';
import { useMember } from '@/contexts/MemberContext';
import { useSession } from '@/contexts/SessionContext';
import { createId } from '@/device/createId';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import { usePermission } from '@/hooks/usePermission';
import { useRouteParams } from '@/navigation/params';
import { deleteReminderOperation } from '@/offline/operations/wallet';

import { NoRotationState } from './NoRotationState';
import { ReminderFields } from './ReminderFields';
import { type QueuedReminder, useReminders, useSaveReminder } from './useReminders';

interface ReminderFormProps {
  title: string;
  previous: QueuedReminder | undefined;
  initialRotation: Rotation;
  rotationChoices: readonly Rotation[];
  context: ReminderContext;
}

function ReminderForm(props: ReminderFormProps): ReactElement {
  const { title, previous, initialRotation, rotationChoices, context } = props;
  const { user } = useMember();
  const { syncQueue } = useSession();
  const { permission, requestPermission } = usePermission(useDevice().notifications);
  const confirm = useConfirm();
  const showToast = useShowToast();
  const saveReminder = useSaveReminder();
  const [id] = useState(() => previous?.id ?? createId());
  const form = useForm<ReminderFormValues>({
    resolver: zodResolver(reminderFormSchema),
    defaultValues: getReminderFormValues(initialRotation, previous),
  });
  const { closeForm } = useDiscardGuard(form.formState.isDirty);
  const rotationId = useWatch({ control: form.control, name: 'rotationId' });
  const rotation = rotationChoices.find((choice) => choice.id === rotationId) ?? initialRotation;

  const save = useAction(
    async (values: ReminderFormValues) => {
      const identity = { id, programId: user.programId, userId: user.id };
      const settings = getReminderSettings(values, rotation);
      await saveReminder({ ...identity, ...settings, enabled: true }, rotation.name);
      if (permission !== 'granted') await requestPermission();
      closeForm();
      showToast({ message: 'Reminder saved' });
    },
    { worksOffline: true },
  );
  const remove = useAction(
    async () => {
      const isConfirmed = await confirm({
        title: 'Delete this reminder?',
        message: 'To pause it instead, turn it off in the list.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const description = { subjectId: id, title: `Delete reminder · ${initialRotation.name}` };
      await syncQueue.enqueue(deleteReminderOperation, { id }, description, {
        replacesRefused: true,
      });
      closeForm();
      showToast({ message: 'Reminder deleted' });
    },
    { worksOffline: true },
  );

  return (
    <Screen
      title={title}
      actions={
        previous && (
          <IconButton icon="trash-outline" label="Delete reminder" size={22} onPress={remove.run} />
        )
      }
      footer={
        <>
          <ErrorNotice text={save.errorText ?? remove.errorText} />
          <Button
            label="Save reminder"
            isLoading={save.isPending}
            onPress={form.handleSubmit((values) => save.run(values))}
          />
        </>
      }
    >
      <ErrorNotice text={previous?.sync?.refusalText ?? null} />
      <ReminderFields {...{ form, rotation, rotationChoices, context }} />
    </Screen>
  );
}

export function ReminderFormScreen(): ReactElement {
  const [{ reminderId }] = useRouteParams<'ReminderForm'>();
  const today = useToday();
  const loadable = useReminders();
  const context = loadable.data;
  const title = reminderId ? 'Edit reminder' : 'New reminder';
  const previous = context?.reminders.find(({ id }) => id === reminderId);
  const previousRotation = context?.rotations.find(({ id }) => id === previous?.rotationId);
  const upcoming = sortBy(
    context ? listRemindableRotations(context, today) : [],
    ({ startDate }) => startDate,
  );
  const initialRotation = reminderId ? previousRotation : upcoming[0];

  if (context && initialRotation) {
    const rotationChoices = removeDuplicates([initialRotation, ...upcoming]);
    return <ReminderForm {...{ title, previous, initialRotation, rotationChoices, context }} />;
  }
  return (
    <Screen title={title}>
      <Loaded loadable={loadable}>
        {() => (reminderId ? <NotFound noun="reminder" /> : <NoRotationState />)}
      </Loaded>
    </Screen>
  );
}
