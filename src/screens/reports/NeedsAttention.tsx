import type { ReactElement } from 'react';

import { listAttentionItemsCallable } from '@domain/callables/reports';
import { selectAttentionPreview } from '@domain/reports/attention';
import { isCurrentCohort } from '@domain/reports/defaultFilters';
import { formatNumber } from '@domain/text';

import { Stack } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Row, RowGroup } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { useToday } from '@/hooks/useNow';
import { useCohorts } from '@/hooks/useProgramData';
import { useAppNavigation } from '@/navigation/params';

import { AttentionRow, getAttentionKey, NO_ATTENTION_ITEMS_TEXT } from './AttentionRow';
import { StaleNotice } from './ReportStates';
import { HOME_MAX_AGE_MS, useFreshQuery } from './useFreshQuery';

const PREVIEW_ROW_COUNT = 5;

/** A section of the coordinator's Home. It is absent until a cohort is under way. */
export function NeedsAttention(): ReactElement | null {
  const navigation = useAppNavigation();
  const today = useToday();
  const hasCurrentCohort = useCohorts().data?.some((cohort) => isCurrentCohort(cohort, today));
  const attention = useFreshQuery(
    listAttentionItemsCallable,
    hasCurrentCohort ? {} : null,
    HOME_MAX_AGE_MS,
  );
  if (!hasCurrentCohort) return null;

  const itemCount = attention.data?.items.length ?? 0;
  const link = {
    label: `See all ${formatNumber(itemCount)}`,
    onPress: () => navigation.navigate('NeedsAttention'),
  };
  return (
    <Stack>
      <SectionHeader
        title="Needs attention"
        link={itemCount > PREVIEW_ROW_COUNT ? link : undefined}
      />
      <StaleNotice loadable={attention} />
      <Loaded loadable={attention} skeleton={<Skeleton rowCount={2} />}>
        {({ items }) => (
          <RowGroup>
            {items.length === 0 && (
              <Row
                icon="checkmark-circle"
                tone="success"
                title="Nothing needs attention"
                subtitle={NO_ATTENTION_ITEMS_TEXT}
              />
            )}
            {selectAttentionPreview(items, PREVIEW_ROW_COUNT).map((item) => (
              <AttentionRow key={getAttentionKey(item)} item={item} />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Stack>
  );
}
