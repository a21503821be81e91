import type { ReactElement } from 'react';

import { useConfirm } from '@/components/ConfirmProvider';
import { IconButton } from '@/components/IconButton';
import { useShowToast } from '@/components/ToastProvider';
import { useSession } from '@/contexts/SessionContext';
import type { DeletePayload } from '@/offline/operations/records';
import type { SyncOperation } from '@/offline/syncEntry';

interface DeleteDraftButtonProps {
  operation: SyncOperation<DeletePayload>;
  draftId: string;
  /** Called before the delete, so that the screen never shows a missing record. */
  closeForm: () => unknown;
}

export function DeleteDraftButton({
  operation,
  draftId,
  closeForm,
}: DeleteDraftButtonProps): ReactElement {
  const { syncQueue } = useSession();
  const confirm = useConfirm();
  const showToast = useShowToast();

  async function deleteDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this draft?',
      message: 'It can’t be brought back.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await closeForm();
    await syncQueue.enqueue(
      operation,
      { id: draftId },
      { subjectId: draftId, title: 'Delete draft' },
      { replacesRefused: true },
    );
    showToast({ message: 'Draft deleted' });
  }

  return <IconButton icon="trash-outline" label="Delete draft" size={22} onPress={deleteDraft} />;
}
