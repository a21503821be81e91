import { type ReactElement, useMemo, useState } from 'react';

import { indexById, sortBy } from '@domain/data/lists';
import { filterPeople } from '@domain/members/peopleFilter';
import { getRoleLabel } from '@domain/roles';
import type { Invite, User } from '@domain/schemas/members';
import type { Cohort, ProgramTerms } from '@domain/schemas/program';
import { formatCount } from '@domain/text';

import { Badge } from '@/components/Badge';
import type { Column } from '@/components/DataTable';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/contexts/MemberContext';
import { combineLoadables } from '@/hooks/loadable';
import { usePendingInvites } from '@/hooks/usePendingInvites';
import { useCohorts, useMembers } from '@/hooks/useProgramData';
import { useAppNavigation, useRouteParams } from '@/navigation/params';

import { describeRoleAndCohort } from '../invites/inviteText';
import { InvitesSummary } from './InvitesSummary';
import { getStatusBadge } from './memberBadges';
import { PeopleFilters } from './PeopleFilters';
import { PersonCell } from './PersonCell';
import { TableOrList } from './TableOrList';

function buildColumns(cohorts: Cohort[], terms: ProgramTerms): Column<User>[] {
  const cohortsById = indexById(cohorts);
  const getRole = ({ role }: User): string => getRoleLabel(role, terms);
  const getCohort = ({ cohortId }: User): string => cohortsById.get(cohortId ?? '')?.name ?? '–';
  const countAssigned = (user: User): number => user.studentIds.length + user.evaluatorIds.length;
  const describeAssigned = (user: User): string =>
    formatCount(countAssigned(user), user.role === 'student' ? terms.evaluator : 'student');
  return [
    {
      title: 'Name',
      flex: 2.4,
      getSortKey: ({ name }) => name,
      renderCell: ({ name, email }) => <PersonCell name={name} detail={email} />,
    },
    { title: 'Role', flex: 1.1, getSortKey: getRole, renderCell: getRole },
    { title: 'Cohort', flex: 1.4, getSortKey: getCohort, renderCell: getCohort },
    {
      title: 'Works with',
      flex: 1.2,
      getSortKey: countAssigned,
      renderCell: (user) => (countAssigned(user) === 0 ? '–' : describeAssigned(user)),
    },
    {
      title: 'Status',
      getSortKey: ({ status }) => status,
      renderCell: (user) => <Badge {...getStatusBadge(user)} />,
    },
  ];
}

interface PeopleListProps {
  users: User[];
  cohorts: Cohort[];
  invites: Invite[];
}

function PeopleList({ users, cohorts, invites }: PeopleListProps): ReactElement {
  const navigation = useAppNavigation();
  const { terms } = useMember().program;
  const [params, setParams] = useRouteParams<'People'>();
  const [searchText, setSearchText] = useState('');
  const sortedUsers = useMemo(() => sortBy(users, ({ name }) => name), [users]);
  const filter = { ...params, searchText };
  const people = filterPeople(sortedUsers, filter);

  function clearFilters(): void {
    setSearchText('');
    setParams({ role: undefined, cohortId: undefined, status: undefined });
  }

  const header = (
    <>
      <InvitesSummary invites={invites} />
      <PeopleFilters {...{ filter, cohorts }} onSearch={setSearchText} onChange={setParams} />
      {people.length > 0 && <SectionHeader title={formatCount(people.length, 'person')} />}
    </>
  );
  const firstInvitePrompt = users.length === 1 && people.length === 1 && invites.length === 0 && (
    <EmptyState
      icon="people"
      title="It’s just you so far"
      message="Import a class roster, or invite people one at a time."
      action={{ label: 'Invite someone', onPress: () => navigation.navigate('InviteForm') }}
    />
  );
  return (
    <TableOrList
      items={people}
      columns={buildColumns(cohorts, terms)}
      getRow={(user) => ({
        title: user.name,
        subtitle: describeRoleAndCohort(user, cohorts, terms),
        avatarName: user.name,
        badge: user.status === 'active' ? undefined : getStatusBadge(user),
      })}
      onPressItem={({ id }) => navigation.navigate('Member', { userId: id })}
      header={header}
      footer={firstInvitePrompt}
      empty={
        <EmptyState
          icon="search"
          tone="neutral"
          title="Nobody matches"
          message="People who haven’t joined yet are under Invites."
          action={{ label: 'Clear filters', onPress: clearFilters }}
        />
      }
    />
  );
}

export function PeopleScreen(): ReactElement {
  const navigation = useAppNavigation();
  const loadable = combineLoadables({
    users: useMembers(),
    cohorts: useCohorts(),
    invites: usePendingInvites(),
  });
  return (
    <Screen
      title="People"
      scroll={false}
      contentWidth="wide"
      addAction={{ label: 'Invite people', onPress: () => navigation.navigate('InviteForm') }}
    >
      <Loaded padded loadable={loadable}>
        {(data) => <PeopleList {...data} />}
      </Loaded>
    </Screen>
  );
}
