import type { ReactElement } from 'react';

import { formatCount } from '@domain/text';

import { Loaded } from '@/components/Loaded';
import { Row, RowGroup } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';
import { useAppNavigation } from '@/navigation/params';

import { BULK_KINDS, formatItemHours, getBulkTitle } from './BulkCard';
import { listFilterOptions } from './queueFilters';
import { useReviewQueue } from './useReviewQueue';

/** The queue's counts, for the coordinator's Home. */
export function ReviewQueueSummary(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Loaded loadable={useReviewQueue()} skeleton={<Skeleton rowCount={1} />}>
      {({ items, bulkItems }) => {
        const [, ...typeOptions] = listFilterOptions(items);
        const kinds = (['rotation', 'lecture'] as const).filter((kind) => bulkItems[kind].length);
        const hasItems = items.length > 0;
        return (
          <RowGroup>
            <Row
              icon="file-tray-full"
              title={hasItems ? `${formatCount(items.length, 'item')} to review` : 'Review queue'}
              subtitle={
                hasItems
                  ? typeOptions.map(({ label }) => label).join(' · ')
                  : 'No skills, forms or flags are waiting'
              }
              onPress={() => navigation.navigate('ReviewQueue')}
            />
            {kinds.map((kind) => (
              <Row
                key={kind}
                icon={BULK_KINDS[kind].icon}
                tone={BULK_KINDS[kind].tone}
                title={getBulkTitle(kind, bulkItems[kind].length)}
                subtitle={`${formatItemHours(bulkItems[kind])} not counted yet`}
                onPress={() => navigation.navigate('VerifyCheckIns', { kind })}
              />
            ))}
          </RowGroup>
        );
      }}
    </Loaded>
  );
}
