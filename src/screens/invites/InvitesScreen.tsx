import { type ReactElement, useState } from 'react';

import { formatInviteCode } from '@domain/members/inviteCodes';
import {
  INVITE_STATE_LABELS,
  INVITE_VALIDITY_DAYS,
  type InviteState,
} from '@domain/members/invites';
import type { Invite } from '@domain/schemas/members';
import type { Cohort } from '@domain/schemas/program';
import { filterBySearch, formatCount, formatNumber } from '@domain/text';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { SearchInput } from '@/components/form/Input';
import { Loaded } from '@/components/Loaded';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/contexts/MemberContext';
import { combineLoadables } from '@/hooks/loadable';
import { useCohorts } from '@/hooks/useProgramData';
import { useAppNavigation, useRouteParams } from '@/navigation/params';

import { InviteList } from './InviteList';
import { InviteSheet } from './InviteSheet';
import { describeRoleAndCohort } from './inviteText';
import { useExportInvites } from './useExportInvites';
import { useInviteActions } from './useInviteActions';
import { useInvites } from './useInvites';

const STATES: InviteState[] = ['pending', 'expired', 'used', 'revoked'];

const EMPTY_MESSAGES: Record<InviteState, string> = {
  pending: 'Invite one person, or import a whole roster. Each person gets their own code.',
  expired: `A code that isn’t used within ${INVITE_VALIDITY_DAYS} days appears here, ready to renew.`,
  used: 'An invite moves here when its person joins.',
  revoked: 'A code that you cancel is kept here.',
};

interface InvitesContentProps {
  state: InviteState;
  invitesByState: Record<InviteState, Invite[]>;
  cohorts: Cohort[];
  loadMore?: () => void;
}

function InvitesContent(props: InvitesContentProps): ReactElement {
  const { state, invitesByState, cohorts, loadMore } = props;
  const { terms } = useMember().program;
  const navigation = useAppNavigation();
  const [, setParams] = useRouteParams<'Invites'>();
  const [searchText, setSearchText] = useState('');
  const [openInvite, setOpenInvite] = useState<Invite | null>(null);
  const { revoke, renewAll } = useInviteActions();
  const exportCodes = useExportInvites();

  const describeInvite = (invite: Invite): string => describeRoleAndCohort(invite, cohorts, terms);
  const invites = filterBySearch(invitesByState[state], searchText, (invite) =>
    [
      invite.name,
      invite.email,
      invite.id,
      formatInviteCode(invite.id),
      describeInvite(invite),
    ].join(' '),
  );
  const stateOptions = STATES.map((value) => {
    const count = value === 'pending' || value === 'expired' ? invitesByState[value].length : 0;
    return {
      value,
      label: `${INVITE_STATE_LABELS[value]} ${count ? formatNumber(count) : ''}`.trim(),
    };
  });
  const stateName = INVITE_STATE_LABELS[state].toLowerCase();
  const link =
    state === 'expired'
      ? { label: 'Renew all', isLoading: renewAll.isPending, onPress: () => renewAll.run(invites) }
      : {
          label: 'Export CSV',
          isLoading: exportCodes.isPending,
          onPress: () => exportCodes.run(invites.map(({ id }) => id)),
        };

  function showInvite(invite: Invite): void {
    if (invite.usedBy) navigation.navigate('Member', { userId: invite.usedBy });
    else if (invite.status === 'revoked') navigation.navigate('InviteForm', { code: invite.id });
    else setOpenInvite(invite);
  }

  const header = (
    <>
      <SearchInput label="Search invites" value={searchText} onChange={setSearchText} />
      <ChipGroup
        label="Invite status"
        options={stateOptions}
        value={state}
        onChange={(status) => setParams({ status })}
      />
      <ErrorNotice text={revoke.errorText ?? renewAll.errorText ?? exportCodes.errorText} />
      {state === 'revoked' && invites.length > 0 && (
        <Notice title="Choose someone to invite them again with a new code." />
      )}
      {invites.length > 0 && (
        <SectionHeader title={formatCount(invites.length, `${stateName} invite`)} link={link} />
      )}
    </>
  );
  const empty = searchText ? (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No invites match"
      message="Try another name, email, code or cohort."
      action={{ label: 'Show all', onPress: () => setSearchText('') }}
    />
  ) : (
    <EmptyState
      icon="mail"
      title={`No ${stateName} invites`}
      message={EMPTY_MESSAGES[state]}
      action={{ label: 'Invite someone', onPress: () => navigation.navigate('InviteForm') }}
    />
  );

  return (
    <>
      <InviteList
        {...{ invites, cohorts, header, empty }}
        footer={
          loadMore && <Button variant="plain" label="Load older invites" onPress={loadMore} />
        }
        onPressInvite={showInvite}
      />
      {openInvite && (
        <InviteSheet
          invite={openInvite}
          description={describeInvite(openInvite)}
          onClose={() => setOpenInvite(null)}
          onRevoke={() => {
            setOpenInvite(null);
            void revoke.run(openInvite);
          }}
        />
      )}
    </>
  );
}

export function InvitesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [{ status }] = useRouteParams<'Invites'>();
  const state = STATES.find((candidate) => candidate === status) ?? 'pending';
  const { loadable, loadMore } = useInvites(state);
  const cohorts = useCohorts();
  return (
    <Screen
      title="Invites"
      scroll={false}
      contentWidth="wide"
      addAction={{ label: 'Invite people', onPress: () => navigation.navigate('InviteForm') }}
    >
      <Loaded padded loadable={combineLoadables({ invitesByState: loadable, cohorts })}>
        {(data) => <InvitesContent {...data} state={state} loadMore={loadMore} />}
      </Loaded>
    </Screen>
  );
}
