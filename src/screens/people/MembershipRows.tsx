import { type ReactElement, useState } from 'react';

import { getCurrentMembership } from '@domain/members/memberChanges';
import { getRoleLabel } from '@domain/roles';
import type { User } from '@domain/schemas/members';
import type { Cohort } from '@domain/schemas/program';
import { formatDate, formatDateRange } from '@domain/time/format';

import { Row, RowGroup } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/contexts/MemberContext';

import { CohortSheet, RoleSheet, StartDateSheet } from './MemberSheets';

const SHEETS = { role: RoleSheet, cohort: CohortSheet, startDate: StartDateSheet };
type SheetName = keyof typeof SHEETS;

interface MembershipRowsProps {
  member: User;
  cohorts: Cohort[];
}

export function MembershipRows({ member, cohorts }: MembershipRowsProps): ReactElement {
  const { terms } = useMember().program;
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];
  const membership = getCurrentMembership(member);
  const getCohortName = (cohortId: string | null): string =>
    cohorts.find(({ id }) => id === cohortId)?.name ?? 'None';
  const createOpener = (name: SheetName): (() => void) | undefined =>
    member.status === 'deleted' ? undefined : () => setSheetName(name);

  return (
    <>
      <SectionHeader title="Membership" />
      <RowGroup>
        <Row
          icon="shield-checkmark"
          tone="accent"
          title="Role"
          subtitle={getRoleLabel(member.role, terms)}
          onPress={createOpener('role')}
        />
        {member.role === 'student' && (
          <Row
            icon="people"
            tone="info"
            title="Cohort"
            subtitle={getCohortName(member.cohortId)}
            onPress={createOpener('cohort')}
          />
        )}
        {membership && (
          <Row
            icon="calendar"
            tone="success"
            title="Start date"
            subtitle={`Attendance counts from ${formatDate(membership.startDate, 'full')}`}
            onPress={createOpener('startDate')}
          />
        )}
        {member.cohortMemberships.map(
          ({ cohortId, startDate, endDate }, index) =>
            endDate !== null && (
              <Row
                key={index}
                icon="time"
                tone="neutral"
                title={`Was in ${getCohortName(cohortId)}`}
                subtitle={formatDateRange({ startDate, endDate })}
              />
            ),
        )}
      </RowGroup>
      {OpenSheet && <OpenSheet {...{ member, cohorts }} onClose={() => setSheetName(null)} />}
    </>
  );
}
