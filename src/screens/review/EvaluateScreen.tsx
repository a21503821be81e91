import type { ReactElement } from 'react';

import { findNextItem, type QueueItem } from '@domain/review/queue';

import { useAppNavigation, useRouteParams } from '@/navigation/params';

import { EvaluatePane } from './EvaluatePane';
import { filterQueueItems } from './queueFilters';
import { useReviewQueue } from './useReviewQueue';

function Evaluation({ queueItems }: { queueItems: readonly QueueItem[] }): ReactElement {
  const navigation = useAppNavigation();
  const [{ targetType, targetId }, setParams] = useRouteParams<'Evaluate'>();

  function openNextItem(): void {
    const next = findNextItem(queueItems, targetId);
    if (next) setParams({ targetType: next.type, targetId: next.record.id });
    else if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <EvaluatePane
      key={targetId}
      targetType={targetType}
      targetId={targetId}
      queueItems={queueItems}
      onFinished={openNextItem}
    />
  );
}

function QueuedEvaluation({ filter }: { filter: string }): ReactElement {
  return <Evaluation queueItems={filterQueueItems(useReviewQueue().data?.items ?? [], filter)} />;
}

/** Only an item that was opened from the queue, which `filter` marks, reads the queue. */
export function EvaluateScreen(): ReactElement {
  const [{ filter }] = useRouteParams<'Evaluate'>();
  return filter ? <QueuedEvaluation filter={filter} /> : <Evaluation queueItems={[]} />;
}
