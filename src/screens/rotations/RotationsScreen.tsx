import type { ReactElement } from 'react';

import { indexById, removeDuplicates, sortBy } from '@domain/data/lists';
import {
  formatScheduleDays,
  formatScheduleTimes,
  getRotationPhase,
  type RotationPhase,
} from '@domain/rotations/describeRotation';
import { listPlacedInvitees } from '@domain/rotations/doubleBooking';
import { listPlacements } from '@domain/rotations/placementChanges';
import type { ProgramTerms, Site } from '@domain/schemas/program';
import type { Rotation } from '@domain/schemas/rotations';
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
import { type RotationSetup, useRotationSetup } from './useRotationSetup';

const PHASE_ORDER: RotationPhase[] = ['current', 'upcoming', 'ended', 'archived'];

interface RotationItem extends Rotation {
  phase: RotationPhase;
  site: Site | undefined;
  cohortName: string;
  /** Includes pending invitees, and leaves out students who were removed. */
  studentCount: number;
  evaluatorText: string;
}

function listItems(setup: RotationSetup, today: string, terms: ProgramTerms): RotationItem[] {
  const { users, pendingInvites } = setup;
  const [sitesById, cohortsById] = [indexById(setup.sites), indexById(setup.cohorts)];
  const usersById = indexById(users);
  const items = setup.rotations.map((rotation) => {
    const lastDate = today < rotation.endDate ? today : rotation.endDate;
    const placements = listPlacements(rotation, users).filter(({ endDate }) => endDate >= lastDate);
    const evaluatorNames = [
      ...rotation.evaluatorIds.map((id) => usersById.get(id)?.name),
      ...pendingInvites
        .filter(({ role, rotationIds }) => role !== 'student' && rotationIds.includes(rotation.id))
        .map(({ name, email }) => `${name ?? email} (invited)`),
    ];
    return {
      ...rotation,
      phase: getRotationPhase(rotation, today),
      site: sitesById.get(rotation.siteId),
      cohortName: cohortsById.get(rotation.cohortId)?.name ?? '',
      studentCount:
        removeDuplicates(placements.map(({ studentId }) => studentId)).length +
        listPlacedInvitees(rotation, pendingInvites).length,
      evaluatorText: evaluatorNames.join(', ') || `No ${terms.evaluator} yet`,
    };
  });
  const itemsByName = sortBy(items, ({ name }) => name);
  return sortBy(itemsByName, ({ phase }) => PHASE_ORDER.indexOf(phase));
}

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
      items={mapLoadable(loadable, (setup) => listItems(setup, today, terms))}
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
