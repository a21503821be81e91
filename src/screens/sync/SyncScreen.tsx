import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Hint, Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SYNC_BADGES } from '@/components/syncBadges';
import { useMember } from '@/contexts/MemberContext';
import { useSession } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useAllSyncEntries } from '@/hooks/useSyncEntries';
import { openTab, useAppNavigation } from '@/navigation/params';
import type { SyncEntry } from '@/offline/syncEntry';

import { formatOriginalTime } from './entryText';
import { RefusedEntryCard } from './RefusedEntryCard';

function EntryRow({ entry, isBlocked }: { entry: SyncEntry; isBlocked: boolean }): ReactElement {
  const time = formatOriginalTime(entry, useMember().program.timeZone);
  return (
    <Row
      title={entry.title}
      subtitle={isBlocked ? `${time} · waiting on an entry above` : time}
      badge={SYNC_BADGES[entry.status]}
    />
  );
}

function NoEntriesState(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="cloud-done"
      tone="success"
      title="Nothing to sync"
      message="Check-ins and forms are saved on this device first, and listed here as they sync."
      action={{ label: 'Go to Home', onPress: () => openTab(navigation, 'Home') }}
    />
  );
}

export function SyncScreen(): ReactElement {
  const { syncQueue } = useSession();
  const isConnected = useIsConnected();
  const entries = useAllSyncEntries();
  const syncNow = useAction(() => syncQueue.flush());
  const refused = entries.filter(({ status }) => status === 'refused');
  const pending = entries.filter(({ status }) => status === 'pending');
  const synced = entries.filter(({ status }) => status === 'synced').reverse();

  function isBlocked({ status, subjectId }: SyncEntry): boolean {
    return status === 'pending' && refused.some((entry) => entry.subjectId === subjectId);
  }

  if (entries.length === 0) {
    return (
      <Screen title="Sync">
        <NoEntriesState />
      </Screen>
    );
  }
  const canSend = isConnected && pending.some((entry) => !isBlocked(entry));
  const refusedSection = refused.length > 0 && (
    <>
      <SectionHeader title="Needs your attention" />
      {refused.map((entry) => (
        <RefusedEntryCard key={entry.id} entry={entry} />
      ))}
    </>
  );
  const syncedNotice = synced.length === entries.length && (
    <Notice tone="success" icon="cloud-done" title="Everything is synced" />
  );
  return (
    <Screen
      title="Sync"
      scroll={false}
      footer={
        canSend && (
          <Button
            label="Sync now"
            icon="sync"
            isLoading={syncNow.isPending}
            onPress={syncNow.run}
          />
        )
      }
    >
      <RowList
        items={[...pending, ...synced]}
        getKey={({ id }) => id}
        getSectionTitle={({ status }) => (status === 'pending' ? 'Waiting to sync' : 'Recent')}
        renderRow={(entry) => <EntryRow entry={entry} isBlocked={isBlocked(entry)} />}
        header={refusedSection || syncedNotice}
        footer={
          <Hint icon="time" text="Every entry keeps its original time, however late it syncs." />
        }
      />
    </Screen>
  );
}
