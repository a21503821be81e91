import type { ReactElement } from 'react';

import { listAttentionItemsCallable } from '@domain/callables/reports';
import { formatNumber } from '@domain/text';

import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { openTab, useAppNavigation } from '@/navigation/params';

import {
  AttentionRow,
  getAttentionKey,
  KIND_STYLES,
  NO_ATTENTION_ITEMS_TEXT,
} from './AttentionRow';
import { StaleNotice } from './ReportStates';
import { HOME_MAX_AGE_MS, useFreshQuery } from './useFreshQuery';

export function NeedsAttentionScreen(): ReactElement {
  const navigation = useAppNavigation();
  const attention = useFreshQuery(listAttentionItemsCallable, {}, HOME_MAX_AGE_MS);
  return (
    <Screen title="Needs attention" subtitle="Current cohorts, this term" scroll={false}>
      <Loaded padded loadable={attention}>
        {({ items }) => (
          <RowList
            items={items}
            getKey={getAttentionKey}
            getSectionTitle={({ kind }) => KIND_STYLES[kind].label}
            renderSectionTrailing={({ kind, studentId }) =>
              studentId && (
                <Text variant="label" color="secondary">
                  {formatNumber(items.filter((item) => item.kind === kind).length)}
                </Text>
              )
            }
            renderRow={(item) => <AttentionRow item={item} />}
            header={attention.error ? <StaleNotice loadable={attention} /> : null}
            empty={
              <EmptyState
                icon="checkmark-circle"
                tone="success"
                title="Nothing needs attention"
                message={`${NO_ATTENTION_ITEMS_TEXT}.`}
                action={{ label: 'Open Reports', onPress: () => openTab(navigation, 'Reports') }}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
