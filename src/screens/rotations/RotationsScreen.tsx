import type { ReactElement } from 'react';

import { formatScheduleDays, formatScheduleTimes } from '@domain/rotations/describeRotation';
import { capitalizeFirst, formatCount, getPlural } from '@domain/text';
import { formatDateRange } from '@domain/time/format';

import { Badge } from '@/components/Badge';
import type { Column } from '@/components/DataTable';
import { Stack } from '@/components/Layout';
import { SITE_TYPE_STYLES } from '@/components/siteTypeStyles';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';
import { mapLoadable } from '@/hooks/loadable';
import { useToday } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/params';

import { SetupList } from '../setup/SetupList';
import { PHASE_BADGES } from './phaseBadges';
import { listRotationItems, PHASE_ORDER, type RotationItem } from './rotationItems';
import { useRotationSetup } from './useRotationSetup';

function TwoLineCell({ text, detail }: { text: string; detail: string }): ReactElement {
  return (
    <Stack gap="none">
      <Text variant="label" weight="regular">
        {text}
      </Text>
      <Text variant="secondary" numberOfLines={1}>
        {detail}
      </Text>
    </Stack>
  );
}

const COLUMNS: Column<RotationItem>[] = [
  {
    title: 'Site and cohort',
    flex: 1.7,
    getSortKey: ({ site }) => site?.name ?? '',
    renderCell: (item) => <TwoLineCell text={item.site?.name ?? ''} detail={item.cohortName} />,
  },
  {
    title: 'Schedule',
    flex: 2.5,
    getSortKey: ({ startDate }) => startDate,
    renderCell: (item) => (
      <TwoLineCell
        text={formatDateRange(item)}
        detail={`${formatScheduleDays(item)} · ${formatScheduleTimes(item)}`}
      />
    ),
  },
  {
    title: 'People',
    flex: 1.5,
    getSortKey: ({ studentCount }) => studentCount,
    renderCell: (item) => (
      <TwoLineCell text={formatCount(item.studentCount, 'student')} detail={item.evaluatorText} />
    ),
  },
  {
    title: 'Status',
    getSortKey: ({ phase }) => PHASE_ORDER.indexOf(phase),
    renderCell: ({ phase }) => <Badge {...PHASE_BADGES[phase]} />,
  },
];

function formatSubtitle(item: RotationItem, showsCohort: boolean): string {
  return [
    `${item.site?.name} · ${formatScheduleDays(item)}`,
    showsCohort ? `${formatDateRange(item)} · ${item.cohortName}` : formatDateRange(item),
    `${formatCount(item.studentCount, 'student')} · ${item.evaluatorText}`,
  ].join('\n');
}

export function RotationsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { terms } = useMember().program;
  const today = useToday();
  const loadable = useRotationSetup();
  const hasSeveralCohorts = (loadable.data?.cohorts.length ?? 0) > 1;
  return (
    <SetupList
      title={capitalizeFirst(getPlural(terms.rotation))}
      noun={terms.rotation}
      items={mapLoadable(loadable, (setup) => listRotationItems(setup, today, terms))}
      columns={COLUMNS}
      getRow={(item) => ({
        ...SITE_TYPE_STYLES[item.site?.type ?? 'clinical'],
        title: item.name,
        subtitle: formatSubtitle(item, hasSeveralCohorts),
        badge: item.phase === 'current' ? undefined : PHASE_BADGES[item.phase],
      })}
      empty={{
        icon: 'repeat',
        message: `Place students at a site with their ${getPlural(terms.evaluator)}, on a weekly schedule.`,
      }}
      openForm={(rotationId) => navigation.navigate('RotationForm', { rotationId })}
    />
  );
}
