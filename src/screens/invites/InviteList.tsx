import type { ReactElement, ReactNode } from 'react';

import { formatInviteCode } from '@domain/members/inviteCodes';
import { getInviteeName, getInviteState, INVITE_STATE_LABELS } from '@domain/members/invites';
import type { Invite } from '@domain/schemas/members';
import type { Cohort } from '@domain/schemas/program';
import { formatDate } from '@domain/time/format';
import { getLocalDate } from '@domain/time/zonedTime';

import { Badge, type BadgeProps } from '@/components/Badge';
import type { Column } from '@/components/DataTable';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';
import { useNow } from '@/hooks/useNow';

import { PersonCell } from '../people/PersonCell';
import { TableOrList } from '../people/TableOrList';
import { describeRoleAndCohort, INVITE_STATE_TONES } from './inviteText';

interface InviteListProps {
  invites: Invite[];
  cohorts: Cohort[];
  header: ReactNode;
  footer: ReactNode;
  empty: ReactElement;
  onPressInvite: (invite: Invite) => void;
}

export function InviteList(props: InviteListProps): ReactElement {
  const { invites, cohorts, onPressInvite, ...frame } = props;
  const { terms, timeZone } = useMember().program;
  const now = useNow();
  const describeInvite = (invite: Invite): string => describeRoleAndCohort(invite, cohorts, terms);
  const formatDay = (instant: number): string =>
    formatDate(getLocalDate(instant, timeZone), 'short');

  function getBadge(invite: Invite): BadgeProps {
    const state = getInviteState(invite, now);
    return { label: INVITE_STATE_LABELS[state], tone: INVITE_STATE_TONES[state] };
  }

  const columns: Column<Invite>[] = [
    {
      title: 'Invitee',
      flex: 2.4,
      getSortKey: getInviteeName,
      renderCell: (invite) => (
        <PersonCell name={getInviteeName(invite)} detail={invite.name && invite.email} />
      ),
    },
    { title: 'Joins as', flex: 1.8, getSortKey: describeInvite, renderCell: describeInvite },
    {
      title: 'Code',
      flex: 1.3,
      renderCell: ({ id }) => <Text variant="label">{formatInviteCode(id)}</Text>,
    },
    {
      title: 'Expires',
      flex: 0.8,
      getSortKey: ({ expiresAt }) => expiresAt,
      renderCell: ({ status, expiresAt }) => (status === 'pending' ? formatDay(expiresAt) : '–'),
    },
    { title: 'Status', flex: 0.9, renderCell: (invite) => <Badge {...getBadge(invite)} /> },
  ];

  return (
    <TableOrList
      {...frame}
      items={invites}
      columns={columns}
      onPressItem={onPressInvite}
      getRow={(invite) => ({
        title: getInviteeName(invite),
        subtitle: `${formatInviteCode(invite.id)}\n${describeInvite(invite)}`,
        avatarName: getInviteeName(invite),
      })}
    />
  );
}
