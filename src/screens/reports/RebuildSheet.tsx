import { type ReactElement, useState } from 'react';

import { formatCount } from '@domain/text';

import { Button } from '@/components/Button';
import { Stack } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { ProgressBar } from '@/components/Progress';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useShowToast } from '@/components/ToastProvider';
import { useAction } from '@/hooks/useAction';
import { rebuildSummaries } from '@/services/reports';

interface RebuildSheetProps {
  studentIds: readonly string[];
  onRebuilt: () => void;
  onClose: () => void;
}

export function RebuildSheet({ studentIds, onRebuilt, onClose }: RebuildSheetProps): ReactElement {
  const showToast = useShowToast();
  const [rebuiltCount, setRebuiltCount] = useState(0);
  const rebuild = useAction(async () => {
    setRebuiltCount(0);
    const changedCount = await rebuildSummaries(studentIds, setRebuiltCount);
    const message =
      changedCount === 0
        ? 'Every figure already matched the records'
        : `Corrected ${formatCount(changedCount, 'monthly total')}`;
    showToast({ message });
    onRebuilt();
    onClose();
  });

  return (
    <Sheet
      title="Recalculate from records"
      onClose={onClose}
      footer={<Button label="Recalculate" isLoading={rebuild.isPending} onPress={rebuild.run} />}
    >
      <Text color="secondary">
        Reports use monthly totals that update with every check-in and decision. This compares them
        with each student’s records and corrects any that differ. No record is changed.
      </Text>
      {rebuild.isPending && (
        <Stack gap="sm" aria-live="polite">
          <ProgressBar ratio={rebuiltCount / studentIds.length} />
          <Text variant="caption">
            Checked {rebuiltCount} of {formatCount(studentIds.length, 'student')}
          </Text>
        </Stack>
      )}
      <ErrorNotice text={rebuild.errorText} />
    </Sheet>
  );
}
