import type { ReactElement } from 'react';

import type { Lecture } from '@domain/schemas/attendance';
import { capitalizeFirst, formatCount } from '@domain/text';

import { ActionButton } from '@/components/ActionButton';
import { useConfirm } from '@/components/ConfirmProvider';
import { useShowToast } from '@/components/ToastProvider';
import { useAction } from '@/hooks/useAction';
import { updateLectures } from '@/services/lectures';

interface CancelLectureButtonProps {
  lectures: Lecture[];
  /** Makes the button restore the lectures. */
  isCancelled: boolean;
  onChanged?: () => void;
}

export function CancelLectureButton({
  lectures,
  isCancelled,
  onChanged,
}: CancelLectureButtonProps): ReactElement {
  const confirm = useConfirm();
  const showToast = useShowToast();
  const subject = lectures.length === 1 ? 'lecture' : formatCount(lectures.length, 'lecture');

  const toggle = useAction(async () => {
    await updateLectures(lectures.map(({ id }) => ({ id, fields: { cancelled: !isCancelled } })));
    showToast({ message: `${capitalizeFirst(subject)} ${isCancelled ? 'restored' : 'cancelled'}` });
    onChanged?.();
  });

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: lectures.length === 1 ? 'Cancel this lecture?' : `Cancel ${subject}?`,
      message:
        'A cancelled lecture no longer counts toward anyone’s attendance or hours. You can restore it later.',
      confirmLabel: 'Yes, cancel',
      cancelLabel: `Keep ${subject}`,
      isDestructive: true,
    });
    if (isConfirmed) await toggle.run();
  }

  return (
    <ActionButton
      action={toggle}
      label={`${isCancelled ? 'Restore' : 'Cancel'} ${subject}`}
      icon={isCancelled ? 'arrow-undo' : 'close-circle-outline'}
      variant={isCancelled ? 'secondary' : 'dangerPlain'}

      onPress={isCancelled ? toggle.run : confirmCancellation}
    />
  );
}
