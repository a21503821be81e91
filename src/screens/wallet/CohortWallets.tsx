import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { filterBySearch, formatCount } from '@domain/text';
import {
  formatWalletProblems,
  matchesStatus,
  REQUIREMENT_STATUSES,
  type StudentWalletSummary,
} from '@domain/wallet/cohortWallets';

import { ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { SearchInput } from '@/components/form/Input';
import { Grid, Inline, Stack } from '@/components/Layout';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { useContentStyle } from '@/components/ScreenFrame';
import { StatCard } from '@/components/StatCard';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppNavigation, useRouteParams } from '@/navigation/params';
import { SPACING } from '@/theme/metrics';

import { CredentialMatrix } from './CredentialMatrix';
import { STATUS_BADGES } from './credentialStyles';

const STAT_TITLES = {
  expired: 'With an expired credential',
  missing: 'Missing a credential',
  expiring: 'With an expiry in 30 days',
  current: 'Fully current',
};

interface CohortWalletsProps {
  typeNames: readonly string[];
  wallets: readonly StudentWalletSummary[];
  cohortSelect: ReactNode;
}

/** A matrix on a wide window, and a list that names each student's problems on a phone. */
export function CohortWallets({
  typeNames,
  wallets,
  cohortSelect,
}: CohortWalletsProps): ReactElement {
  const navigation = useAppNavigation();
  const contentStyle = useContentStyle();
  const isWide = useIsWide();
  const [params, setParams] = useRouteParams<'CredentialGrid'>();
  const [searchText, setSearchText] = useState('');
  const selectedStatus = REQUIREMENT_STATUSES.find((status) => status === params.status);
  const groups = REQUIREMENT_STATUSES.map((status) => ({
    status,
    members: wallets.filter((wallet) => matchesStatus(wallet, status)),
  }));
  const visibleWallets = filterBySearch(
    groups.find(({ status }) => status === selectedStatus)?.members ?? wallets,
    searchText,
    ({ student }) => student.name,
  );

  function openWallet(studentId: string): void {
    navigation.navigate('StudentDetail', { studentId, section: 'wallet' });
  }

  function clearFilters(): void {
    setSearchText('');
    setParams({ status: undefined });
  }

  const search = (
    <SearchInput label="Search students" value={searchText} onChange={setSearchText} />
  );
  const statusChips = (
    <ChipGroup
      label="Status"
      wrap={isWide}
      value={selectedStatus ?? 'all'}
      onChange={(status) => setParams({ status: status === 'all' ? undefined : status })}
      options={[
        { value: 'all', label: `All ${wallets.length}` },
        ...groups.map(({ status, members }) => ({
          value: status,
          label: `${STATUS_BADGES[status].label} ${members.length}`,
        })),
      ]}
    />
  );
  const noMatches = (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No students match"
      message="No one in this cohort fits the search and status you chose."
      action={{ label: 'Show everyone', onPress: clearFilters }}
    />
  );

  if (!isWide) {
    return (
      <RowList
        items={visibleWallets}
        getKey={({ student }) => student.id}
        header={
          <>
            {cohortSelect}
            {search}
            {statusChips}
          </>
        }
        empty={noMatches}
        renderRow={(wallet) => (
          <Row
            avatarName={wallet.student.name}
            title={wallet.student.name}
            subtitle={formatWalletProblems(wallet)}
            badge={STATUS_BADGES[wallet.worstStatus]}
            onPress={() => openWallet(wallet.student.id)}
          />
        )}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={[contentStyle, { gap: SPACING.lg }]}>
      <Grid minColumnWidth={140}>
        {groups.map(({ status, members }) => (
          <StatCard
            key={status}
            title={STAT_TITLES[status]}
            value={String(members.length)}
            suffix={`of ${formatCount(wallets.length, 'student')}`}
            ratio={members.length / wallets.length}
            tone={STATUS_BADGES[status].tone}
          />
        ))}
      </Grid>
      <Inline wrap gap="md">
        {cohortSelect}
        {statusChips}
        <Stack grow style={{ minWidth: 200 }}>
          {search}
        </Stack>
      </Inline>
      {visibleWallets.length === 0 ? (
        noMatches
      ) : (
        <CredentialMatrix
          typeNames={typeNames}
          wallets={visibleWallets}
          onPressStudent={openWallet}
        />
      )}
    </ScrollView>
  );
}
