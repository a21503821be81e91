import type { ReactElement } from 'react';

import { sortBy } from '@domain/data/lists';
import { formatScheduleDays, getRotationPhase } from '@domain/rotations/describeRotation';
import { listPlacementRanges } from '@domain/schedule/placements';
import type { User } from '@domain/schemas/members';
import type { Rotation } from '@domain/schemas/rotations';
import { capitalizeFirst, getPlural } from '@domain/text';
import { formatDateRange } from '@domain/time/format';

import { Row, RowGroup } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/contexts/MemberContext';
import { useToday } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/params';

import { PHASE_BADGES } from '../rotations/phaseBadges';

interface MemberRotationsProps {
  member: User;
  rotations: Rotation[];
}

export function MemberRotations({ member, rotations }: MemberRotationsProps): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const noun = getPlural(useMember().program.terms.rotation);
  // Each of a student's placements is shown as the rotation with that placement's dates.
  const assignments = rotations.flatMap((rotation) =>
    rotation.evaluatorIds.includes(member.id)
      ? [rotation]
      : listPlacementRanges(rotation, member).map((range) => ({ ...rotation, ...range })),
  );
  return (
    <>
      <SectionHeader title={capitalizeFirst(noun)} />
      <RowGroup>
        {sortBy(assignments, ({ endDate }) => endDate, 'desc').map((rotation, index) => (
          <Row
            key={index}
            icon="repeat"
            title={rotation.name}
            subtitle={`${formatDateRange(rotation)}\n${formatScheduleDays(rotation)}`}
            badge={PHASE_BADGES[getRotationPhase(rotation, today)]}
            onPress={() => navigation.navigate('RotationForm', { rotationId: rotation.id })}
          />
        ))}
        {assignments.length === 0 && (
          <Row
            icon="repeat"
            tone="neutral"
            title="None assigned"
            subtitle={`Open your ${noun} to add them to one`}
            onPress={() => navigation.navigate('Rotations')}
          />
        )}
      </RowGroup>
    </>
  );
}
