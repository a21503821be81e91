import type { ReactElement } from 'react';

import type { AuditEvent } from '@domain/schemas/evaluations';
import { formatRelativeDate, formatTime } from '@domain/time/format';
import { getLocalDate } from '@domain/time/zonedTime';

import { ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { Loaded } from '@/components/Loaded';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { useMember } from '@/contexts/MemberContext';
import { useToday } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRouteParams } from '@/navigation/params';
import { buildAuditEventsQuery } from '@/services/reviewQueries';
import type { Tone } from '@/theme/colors';

const EVENT_TYPES: Record<AuditEvent['type'], { label: string; icon: IconName; tone: Tone }> = {
  decision: { label: 'Decisions', icon: 'checkmark-done', tone: 'success' },
  correction: { label: 'Corrections', icon: 'time', tone: 'info' },
  attendance: { label: 'Attendance', icon: 'calendar', tone: 'primary' },
  reopening: { label: 'Reopened', icon: 'lock-open', tone: 'warning' },
  member_change: { label: 'People', icon: 'people', tone: 'accent' },
  export: { label: 'Exports', icon: 'download', tone: 'neutral' },
};

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  ...Object.entries(EVENT_TYPES).map(([value, { label }]) => ({ value, label })),
];

export function AuditLogScreen(): ReactElement {
  const { user, program } = useMember();
  const today = useToday();
  const [{ type = 'all' }, setParams] = useRouteParams<'AuditLog'>();
  const events = usePagedQuery(buildAuditEventsQuery(user, type === 'all' ? null : type));
  const { timeZone } = program;

  const emptyState = (
    <EmptyState
      icon="shield-checkmark"
      title="Nothing recorded yet"
      message="Decisions, corrections, reopenings, role changes and exports are listed here."
      action={
        type === 'all'
          ? undefined
          : { label: 'Show everything', onPress: () => setParams({ type: undefined }) }
      }
    />
  );
  return (
    <Screen title="Audit log" subtitle="Who changed what, newest first" scroll={false}>
      <RowList
        items={events.data ?? []}
        getKey={(event) => event.id}
        getSectionTitle={({ createdAt }) =>
          formatRelativeDate(getLocalDate(createdAt, timeZone), today)
        }
        renderRow={(event) => (
          <Row
            icon={EVENT_TYPES[event.type].icon}
            tone={EVENT_TYPES[event.type].tone}
            title={`${event.actor.name} · ${formatTime(event.createdAt, timeZone)}`}
            subtitle={event.description}
          />
        )}
        header={
          <ChipGroup
            label="Filter the log"
            options={FILTER_OPTIONS}
            value={type}
            onChange={(value) => setParams({ type: value })}
          />
        }
        empty={<Loaded loadable={events}>{() => emptyState}</Loaded>}
        onEndReached={events.loadMore}
      />
    </Screen>
  );
}
