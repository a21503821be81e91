import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { useConfirm } from '@/components/ConfirmProvider';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Inline, Stack } from '@/components/Layout';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen, type ScreenProps } from '@/components/Screen';
import { useShowToast } from '@/components/ToastProvider';
import { useAction } from '@/hooks/useAction';
import { useIsWide } from '@/hooks/useIsWide';

const WIDE_SAVE_BUTTON_WIDTH = 200;

interface Archival {
  isArchived: boolean;
  /** What archiving does, for the confirmation and for the notice on an archived item. */
  effectText: string;
  setArchived: (archived: boolean) => Promise<unknown>;
}

interface SetupFormProps<Values extends FieldValues, Output> extends Pick<
  ScreenProps,
  'title' | 'contentWidth' | 'actions'
> {
  /** Completes "Save …" and "Archive …". */
  noun: string;
  savedMessage: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Promise<unknown>;
  /** Runs after validation. False keeps the form open without saving. */
  confirmSave?: (values: Output) => Promise<boolean>;
  /** A second button that saves, and then calls `onSaved` in place of closing the form. */
  saveAndContinue?: { label: string; onSaved: (values: Output) => void };
  /** Absent for a new item. */
  archival?: Archival;
  children: ReactNode;
}

/** The frame of every setup form: Save, the discard guard, and Archive or Restore. */
export function SetupForm<Values extends FieldValues, Output>(
  props: SetupFormProps<Values, Output>,
): ReactElement {
  const { noun, form, confirmSave, saveAndContinue, archival } = props;
  // In a narrow column the buttons span it, as on every other form.
  const hasButtonRow = useIsWide() && props.contentWidth === 'wide';
  const { isDirty } = useFormState({ control: form.control });
  const { closeForm } = useDiscardGuard(isDirty);
  const confirm = useConfirm();
  const showToast = useShowToast();
  const save = useAction(props.onSave);
  const archive = useAction(async (archived: boolean) => archival?.setArchived(archived));

  function submitForm(onSaved: (values: Output) => void): Promise<unknown> {
    return form.handleSubmit(async (values) => {
      if (confirmSave && !(await confirmSave(values))) return;
      if (!(await save.run(values))) return;
      showToast({ message: props.savedMessage });
      onSaved(values);
    })();
  }

  async function archiveItem({ effectText }: Archival): Promise<void> {
    const isConfirmed = await confirm({
      title: `Archive this ${noun}?`,
      message: `${effectText} You can restore it later.`,
      confirmLabel: 'Archive',
      isDestructive: true,
    });
    if (!isConfirmed || !(await archive.run(true))) return;
    showToast({ message: `Archived the ${noun}`, icon: 'archive' });
    closeForm();
  }

  async function restoreItem(): Promise<void> {
    if (await archive.run(false)) showToast({ message: `Restored the ${noun}` });
  }

  const ButtonGroup = hasButtonRow ? Inline : Stack;
  return (
    <Screen
      title={props.title}
      contentWidth={props.contentWidth}
      actions={props.actions}
      footer={
        <>
          <ErrorNotice text={save.errorText ?? archive.errorText} />
          <ButtonGroup gap={hasButtonRow ? 'md' : 'xs'} justify="flex-end">
            {saveAndContinue && (
              <Button
                label={saveAndContinue.label}
                variant={hasButtonRow ? 'secondary' : 'plain'}
                size={hasButtonRow ? 'large' : 'small'}
                onPress={() => submitForm(saveAndContinue.onSaved)}
              />
            )}
            <Stack style={hasButtonRow && { minWidth: WIDE_SAVE_BUTTON_WIDTH }}>
              <Button
                label={`Save ${noun}`}
                isLoading={save.isPending}
                onPress={() => submitForm(() => closeForm())}
              />
            </Stack>
          </ButtonGroup>
        </>
      }
    >
      {archival?.isArchived && (
        <Notice
          tone="neutral"
          icon="archive"
          title={`This ${noun} is archived`}
          message={archival.effectText}
          link={{ label: `Restore ${noun}`, onPress: restoreItem }}
        />
      )}
      <Stack gap="lg">{props.children}</Stack>
      {archival && !archival.isArchived && (
        <Button
          label={`Archive ${noun}`}
          variant="dangerPlain"
          size="small"
          icon="archive-outline"
          isLoading={archive.isPending}
          onPress={() => archiveItem(archival)}
        />
      )}
    </Screen>
  );
}
