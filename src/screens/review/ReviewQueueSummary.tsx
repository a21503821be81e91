import type { ReactElement } from 'react';

import type { TargetSample } from '@domain/review/queueSummary';
import { formatCount } from '@domain/text';

import { Loaded } from '@/components/Loaded';
import { Row, RowGroup } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';
import { useAppNavigation } from '@/navigation/params';

import { BULK_KINDS, formatItemHours, getBulkTitle } from './BulkCard';
import { listFilterOptions } from './queueFilters';
import { useQueueSummary } from './useQueueSummary';

/** "50 shifts" becomes "50+ shifts". */
function qualifyCount(text: string, isPartial: boolean): string {
  return isPartial ? text.replace(/\d[\d,.]*/g, '$&+') : text;
}

function ItemsRow({ targets, isPartial }: TargetSample): ReactElement {
  const navigation = useAppNavigation();
  const [, ...typeOptions] = listFilterOptions(targets);
  const title = `${formatCount(targets.length, 'item')} to review`;
  const typeCounts = typeOptions.map(({ label }) => label.replace(' ', '\u00A0')).join(' · ');
  const hasItems = targets.length > 0;
  return (
    <Row
      icon="file-tray-full"
      title={hasItems ? qualifyCount(title, isPartial) : 'Review queue'}
      subtitle={
        hasItems ? qualifyCount(typeCounts, isPartial) : 'No skills, forms or flags are waiting'
      }
      onPress={() => navigation.navigate('ReviewQueue')}
    />
  );
}

/** The queue's counts, for the coordinator's Home. */
export function ReviewQueueSummary(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Loaded loadable={useQueueSummary()} skeleton={<Skeleton rowCount={1} />}>
      {({ items, bulkItems }) => (
        <RowGroup>
          <ItemsRow {...items} />
          {(['rotation', 'lecture'] as const)
            .map((kind) => ({ kind, ...bulkItems[kind] }))
            .filter(({ targets }) => targets.length > 0)
            .map(({ kind, targets, isPartial }) => (
              <Row
                key={kind}
                icon={BULK_KINDS[kind].icon}
                tone={BULK_KINDS[kind].tone}
                title={qualifyCount(getBulkTitle(kind, targets.length), isPartial)}
                subtitle={qualifyCount(`${formatItemHours(targets)} not counted yet`, isPartial)}
                onPress={() => navigation.navigate('VerifyCheckIns', { kind })}
              />
            ))}
        </RowGroup>
      )}
    </Loaded>
  );
}
