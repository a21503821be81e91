import { useState } from 'react';

import { getRefusalText } from '@domain/refusals/refusal';
import { listBulkWarnings } from '@domain/review/bulkWarnings';
import type { CheckInItem } from '@domain/review/queue';

import { type Action, useAction } from '@/hooks/useAction';

import { useVerifyCheckIns } from './useVerifyCheckIns';

export interface BulkFailure {
  item: CheckInItem;
  text: string;
}

interface BulkVerification {
  selectedItems: CheckInItem[];
  isSelected: (item: CheckInItem) => boolean;
  setSelected: (items: readonly CheckInItem[], isSelected: boolean) => void;
  failures: BulkFailure[];
  verification: Action<[]>;
}

export function useBulkVerification(
  items: readonly CheckInItem[],
  onFinished: (verifiedCount: number, failureCount: number) => void,
): BulkVerification {
  const verifyCheckIns = useVerifyCheckIns();
  const [selectionById, setSelectionById] = useState<Record<string, boolean>>({});
  const [failures, setFailures] = useState<BulkFailure[]>([]);

  const isSelected = ({ record }: CheckInItem): boolean =>
    selectionById[record.id] ?? listBulkWarnings(record).length === 0;
  const selectedItems = items.filter(isSelected);

  function setSelected(changedItems: readonly CheckInItem[], value: boolean): void {
    const changes = Object.fromEntries(changedItems.map(({ record }) => [record.id, value]));
    setSelectionById((current) => ({ ...current, ...changes }));
  }

  const verification = useAction(async () => {
    setFailures([]);
    const results = await verifyCheckIns(selectedItems.map(({ record }) => record.id));
    const newFailures = selectedItems.flatMap((item, index) => {
      const refusal = results[index]?.refusal;
      return refusal ? [{ item, text: getRefusalText(refusal.reason, refusal.parameters) }] : [];
    });
    setFailures(newFailures);
    onFinished(selectedItems.length - newFailures.length, newFailures.length);
  });

  return { selectedItems, isSelected, setSelected, failures, verification };
}
