import { type ReactElement, useEffect, useState } from 'react';

import { findNextItem, type QueueItem } from '@domain/review/queue';

import { useConfirm } from '@/components/ConfirmProvider';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { SplitView } from '@/components/SplitView';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppNavigation, useRouteParams } from '@/navigation/params';

import { EvaluatePane } from './EvaluatePane';
import { filterQueueItems, resolveQueueFilter } from './queueFilters';
import { QueueList } from './QueueList';
import { useReviewQueue } from './useReviewQueue';

export function ReviewQueueScreen(): ReactElement {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isWide = useIsWide();
  const [params, setParams] = useRouteParams<'ReviewQueue'>();
  const [isDirty, setIsDirty] = useState(false);
  const [finishedId, setFinishedId] = useState<string>();
  const queue = useReviewQueue();
  const filter = resolveQueueFilter(queue.data?.items ?? [], params.filter);
  const items = filterQueueItems(queue.data?.items ?? [], filter);
  const { targetType, targetId } = params;
  // The response to a decision can arrive before the queue drops its item.
  const oldest = items.find(({ record }) => record.id !== finishedId);

  // The selection is stored, so that a change in the queue cannot replace an item being evaluated.
  useEffect(() => {
    if (!isWide || targetId || !oldest) return;
    setParams({ targetType: oldest.type, targetId: oldest.record.id });
  }, [isWide, targetId, oldest, setParams]);

  function selectItem(item: QueueItem | null): void {
    setIsDirty(false);
    setParams({ targetType: item?.type, targetId: item?.record.id });
  }

  async function openItem(item: QueueItem): Promise<void> {
    const { type, record } = item;
    if (!isWide) {
      return navigation.navigate('Evaluate', { targetType: type, targetId: record.id, filter });
    }
    if (record.id === targetId) return;
    const canLeave =
      !isDirty ||
      (await confirm({
        title: 'Leave this item?',
        message: 'What you entered for it hasn’t been sent.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) selectItem(item);
  }

  const list = (
    <Screen
      title="Review queue"
      subtitle="Oldest first"
      addAction={{ label: 'Sign off a skill', onPress: () => navigation.navigate('SignOffSkill') }}
      scroll={false}
    >
      <Loaded loadable={queue} padded>
        {(data) => (
          <QueueList
            queue={data}
            filter={filter}
            selectedId={isWide ? targetId : undefined}
            onChangeFilter={(value) => setParams({ filter: value })}
            onPressItem={openItem}
          />
        )}
      </Loaded>
    </Screen>
  );
  const detail =
    targetType && targetId ? (
      <EvaluatePane
        key={targetId}
        targetType={targetType}
        targetId={targetId}
        queueItems={items}
        onFinished={() => {
          setFinishedId(targetId);
          selectItem(findNextItem(items, targetId));
        }}
        onDirtyChange={setIsDirty}
      />
    ) : null;
  const emptyDetail = (
    <EmptyState
      icon="file-tray"
      title="The next item opens here"
      message="Rate it, then verify or return it."
    />
  );
  return <SplitView list={list} detail={detail} emptyDetail={emptyDetail} />;
}
