import type { QueueItem } from '@domain/review/queue';
import type { ReviewTarget } from '@domain/review/targets';

import type { Option } from '@/components/Chip';

const ALL_ITEMS_FILTER = 'all';

const FILTER_LABELS: Record<QueueItem['type'], string> = {
  checkin: 'Flagged',
  correction: 'Corrections',
  attempt: 'Skills',
  sbar: 'SBAR',
  activity: 'Activities',
};

export function filterQueueItems<T extends ReviewTarget>(items: readonly T[], filter: string): T[] {
  return items.filter((item) => filter === ALL_ITEMS_FILTER || item.type === filter);
}

/** `filter`, or all items once nothing of its type is left. */
export function resolveQueueFilter(items: readonly QueueItem[], filter?: string): string {
  return filter && items.some((item) => item.type === filter) ? filter : ALL_ITEMS_FILTER;
}

/** "All 5", then each type that has items. */
export function listFilterOptions(items: readonly ReviewTarget[]): Option[] {
  return Object.entries({ [ALL_ITEMS_FILTER]: 'All', ...FILTER_LABELS }).flatMap(
    ([value, label]) => {
      const itemCount = filterQueueItems(items, value).length;
      return itemCount > 0 ? [{ value, label: `${label} ${itemCount}` }] : [];
    },
  );
}
