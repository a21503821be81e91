import type { ReactElement } from 'react';

import { groupBy, sortBy } from '@domain/data/lists';
import type { CheckInItem } from '@domain/review/queue';
import { formatCount } from '@domain/text';
import { formatDate } from '@domain/time/format';

import { ActionButton } from '@/components/ActionButton';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Hint, Notice } from '@/components/Notice';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useShowToast } from '@/components/ToastProvider';
import { playSuccessHaptic } from '@/device/haptics';
import { useAppNavigation, useRouteParams } from '@/navigation/params';

import { BULK_KINDS, formatItemHours } from './BulkCard';
import { BulkRow } from './BulkRow';
import { type BulkFailure, useBulkVerification } from './useBulkVerification';
import { useReviewQueue } from './useReviewQueue';

function getSectionTitle({ record, student }: CheckInItem): string {
  return record.kind === 'lecture'
    ? `${record.sessionName} · ${formatDate(record.date)}`
    : student.name;
}

/** Shifts by student and then by time. Lecture check-ins by lecture and then by student. */
function sortIntoSections(items: readonly CheckInItem[]): CheckInItem[] {
  return sortBy(items, ({ record, student }) =>
    record.kind === 'lecture'
      ? `${record.date} ${record.sessionName} ${student.name}`
      : `${student.name} ${record.inAt}`,
  );
}

function FailureNotice({ failures }: { failures: BulkFailure[] }): ReactElement | null {
  if (failures.length === 0) return null;
  const lines = failures.map(
    ({ item, text }) => `${item.student.name}, ${formatDate(item.record.date, 'short')}: ${text}`,
  );
  return (
    <Notice
      tone="danger"
      title={`${formatCount(failures.length, 'check-in')} couldn’t be verified`}
      message={lines.join('\n')}
    />
  );
}

export function VerifyCheckInsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const [params] = useRouteParams<'VerifyCheckIns'>();
  const kind = params.kind === 'lecture' ? 'lecture' : 'rotation';
  const { noun } = BULK_KINDS[kind];
  const queue = useReviewQueue();
  const items = sortIntoSections(queue.data?.bulkItems[kind] ?? []);
  const itemsBySection = groupBy(items, getSectionTitle);

  const { selectedItems, isSelected, setSelected, failures, verification } = useBulkVerification(
    items,
    (verifiedCount, failureCount) => {
      if (verifiedCount > 0) playSuccessHaptic();
      const verifiedText = `${formatCount(verifiedCount, noun)} verified`;
      const failureText = failureCount > 0 ? `, ${failureCount} not` : '';
      showToast({
        message: verifiedText + failureText,
        icon: failureCount > 0 ? 'alert-circle' : undefined,
      });
      if (verifiedCount === items.length && navigation.isFocused()) navigation.goBack();
    },
  );
  const selectedCount = selectedItems.length;

  return (
    <Screen
      title={kind === 'lecture' ? 'Verify lectures' : 'Verify shifts'}
      subtitle={
        items.length > 0
          ? `${selectedCount} of ${items.length} selected · ${formatItemHours(selectedItems)}`
          : undefined
      }
      scroll={false}
      actions={
        items.length > 0 && (
          <Button
            variant="plain"
            size="small"
            label={selectedCount > 0 ? 'Clear' : 'Select all'}
            onPress={() => setSelected(items, selectedCount === 0)}
          />
        )
      }
      footer={
        items.length > 0 && (
          <ActionButton
            action={verification}
            icon="checkmark-done"
            label={
              selectedCount > 0
                ? `Verify ${formatCount(selectedCount, noun)}`
                : 'Select what to verify'
            }
            disabled={selectedCount === 0}

            onPress={verification.run}
          />
        )
      }
    >
      <Loaded loadable={queue} padded>
        {() => (
          <RowList
            items={items}
            getKey={({ record }) => record.id}
            getSectionTitle={getSectionTitle}
            renderSectionTrailing={(item) => (
              <Text variant="label" color="primary" style={{ flexShrink: 0 }}>
                {formatItemHours(itemsBySection.get(getSectionTitle(item)) ?? [])}
              </Text>
            )}
            renderRow={(item) => (
              <BulkRow
                item={item}
                isChecked={isSelected(item)}
                onToggle={() => setSelected([item], !isSelected(item))}
              />
            )}
            header={failures.length > 0 && <FailureNotice failures={failures} />}
            footer={
              items.length > 0 && (
                <Hint icon="create" text="Open a row to adjust its times or to return it." />
              )
            }
            empty={
              <EmptyState
                icon="checkmark-done"
                tone="success"
                title="Nothing left to verify"
                message={`Each ${noun} appears here when it ends. Flagged ones go to the queue.`}
                action={{ label: 'Go back', onPress: navigation.goBack }}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
