import type { ReactElement, ReactNode } from 'react';

import type { QueueItem } from '@domain/review/queue';
import { filterBySearch } from '@domain/text';

import { ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { RowList } from '@/components/RowList';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppNavigation } from '@/navigation/params';

import { BulkCard } from './BulkCard';
import { filterQueueItems, listFilterOptions } from './queueFilters';
import { getQueueItemTitle, QueueRow } from './QueueRow';
import type { LoadedQueue } from './useReviewQueue';

interface QueueListProps {
  queue: LoadedQueue;
  filter: string;
  onChangeFilter: (filter: string) => void;
  onPressItem: (item: QueueItem) => unknown;
  searchText?: string;
  selectedId?: string;
  header?: ReactNode;
  footer?: ReactNode;
}

function EmptyQueue({ queue }: { queue: LoadedQueue }): ReactElement | null {
  const navigation = useAppNavigation();
  const { items, bulkItems, members } = queue;
  if (items.length > 0) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title="Nothing matches"
        message="Try a student’s name, or a skill."
      />
    );
  }
  if (bulkItems.rotation.length + bulkItems.lecture.length > 0) return null;
  const signOffAction = {
    label: 'Sign off a skill',
    onPress: () => navigation.navigate('SignOffSkill'),
  };
  return (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title="Nothing is waiting"
      message="Shifts, skills, activities and SBARs appear here as soon as students send them."
      action={members.some(({ role }) => role === 'student') ? signOffAction : undefined}
    />
  );
}

/** The bulk cards, the filter chips and the queue. It scrolls by itself. */
export function QueueList(props: QueueListProps): ReactElement {
  const { queue, filter, onChangeFilter, onPressItem, searchText = '', selectedId } = props;
  const isWide = useIsWide();
  const items = filterBySearch(
    filterQueueItems(queue.items, filter),
    searchText,
    (item) => `${item.student.name} ${getQueueItemTitle(item, queue.skillsById)}`,
  );
  return (
    <RowList
      items={items}
      getKey={({ type, record }) => `${type}_${record.id}`}
      renderRow={(item) => (
        <QueueRow
          item={item}
          skillsById={queue.skillsById}
          isSelected={item.record.id === selectedId}
          onPress={() => onPressItem(item)}
        />
      )}
      header={
        <>
          {props.header}
          <BulkCard kind="rotation" items={queue.bulkItems.rotation} />
          <BulkCard kind="lecture" items={queue.bulkItems.lecture} />
          {queue.items.length > 0 && (
            <ChipGroup
              wrap={isWide}
              label="Filter the queue"
              options={listFilterOptions(queue.items)}
              value={filter}
              onChange={onChangeFilter}
            />
          )}
        </>
      }
      empty={<EmptyQueue queue={queue} />}
      footer={props.footer}
    />
  );
}
