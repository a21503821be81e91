import type { ReactElement } from 'react';

import { findNextItem } from '@domain/review/queue';

import { useAppNavigation, useRouteParams } from '@/navigation/params';

import { EvaluatePane } from './EvaluatePane';
import { filterQueueItems } from './queueFilters';
import { useReviewQueue } from './useReviewQueue';

export function EvaluateScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [{ targetType, targetId, filter }, setParams] = useRouteParams<'Evaluate'>();
  const allItems = useReviewQueue().data?.items ?? [];
  const queueItems = filter ? filterQueueItems(allItems, filter) : [];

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
