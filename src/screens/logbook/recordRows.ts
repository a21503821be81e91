import { sortBy } from '@domain/data/lists';

import { RECORD_STATUS_BADGES } from '@/components/recordBadges';
import type { RowProps } from '@/components/Row';
import { SYNC_BADGES } from '@/components/syncBadges';
import type { WithSync } from '@/offline/queuedDocuments';

import type { StudentRecord } from './useRecord';

/** Newest first. */
export function sortRecords<T extends StudentRecord>(records: readonly T[]): T[] {
  const byUpdate = sortBy(records, ({ updatedAt }) => updatedAt, 'desc');
  return sortBy(byUpdate, ({ date }) => date, 'desc');
}

/** An unsent record shows its sync status in place of its own, and a refused one its reason. */
export function getRecordRowStatus(
  { status, sync }: WithSync<StudentRecord>,
  detailText: string,
): Pick<RowProps, 'subtitle' | 'badge'> {
  if (sync && sync.status !== 'synced') {
    return { subtitle: sync.refusalText ?? detailText, badge: SYNC_BADGES[sync.status] };
  }
  const isJustSynced = sync && (status === 'draft' || status === 'submitted');
  return {
    subtitle: isJustSynced ? `${detailText} · ${SYNC_BADGES.synced.label}` : detailText,
    badge: RECORD_STATUS_BADGES[status],
  };
}
