import { type ReactElement, type ReactNode, useMemo } from 'react';

import { listCohortOptions } from '@domain/program/choices';
import { findDefaultCohort } from '@domain/reports/defaultFilters';
import type { Cohort } from '@domain/schemas/program';
import { type StudentWalletSummary, summarizeCohortWallets } from '@domain/wallet/cohortWallets';

import { EmptyState } from '@/components/EmptyState';
import { Select } from '@/components/form/Select';
import { Inline, Stack } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useContentStyle } from '@/components/ScreenFrame';
import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable } from '@/hooks/loadable';
import { useLiveQueries } from '@/hooks/useLiveData';
import { useToday } from '@/hooks/useNow';
import { useCohorts } from '@/hooks/useProgramData';
import { openTab, useAppNavigation, useRouteParams } from '@/navigation/params';
import { buildCohortMembersQuery, buildStudentListQueries } from '@/services/queries';

import { CohortWallets } from './CohortWallets';

/** Reads the credentials of the cohort's active students only. */
function useCohortWallets(cohortId: string | undefined): Loadable<StudentWalletSummary[]> {
  const { user, program } = useMember();
  const today = useToday();
  const members = useLiveQueries(cohortId ? [buildCohortMembersQuery(user, cohortId)] : []);
  const students = useMemo(
    () => members.data?.filter(({ role, status }) => role === 'student' && status === 'active'),
    [members.data],
  );
  const studentIds = students?.map(({ id }) => id);
  const credentials = useLiveQueries(
    studentIds ? buildStudentListQueries(user, 'credentials', studentIds) : null,
  );
  const wallets = useMemo(
    () =>
      students &&
      credentials.data &&
      summarizeCohortWallets(students, program.credentialTypes, credentials.data, today),
    [students, program.credentialTypes, credentials.data, today],
  );
  return { ...combineLoadables({ members, credentials }), data: wallets };
}

function PaddedContent({ children }: { children: ReactNode }): ReactElement {
  return <Stack style={useContentStyle()}>{children}</Stack>;
}

function CohortGrid({
  cohorts,
  typeNames,
}: {
  cohorts: Cohort[];
  typeNames: string[];
}): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const [{ cohortId }, setParams] = useRouteParams<'CredentialGrid'>();
  const cohort = cohorts.find(({ id }) => id === cohortId) ?? findDefaultCohort(cohorts, today);
  const loadable = useCohortWallets(cohort?.id);
  const options = listCohortOptions(cohorts, cohort?.id);
  const cohortSelect = cohort && (
    <Inline>
      <Select
        label="Cohort"
        shape="pill"
        options={options}
        value={cohort.id}
        onChange={(id) => setParams({ cohortId: id })}
      />
    </Inline>
  );

  if (loadable.data?.length) {
    return (
      <CohortWallets typeNames={typeNames} wallets={loadable.data} cohortSelect={cohortSelect} />
    );
  }
  return (
    <PaddedContent>
      {cohortSelect}
      <Loaded loadable={loadable}>
        {() => (
          <EmptyState
            icon="people"
            title="No students yet"
            message="Once students join a cohort, their credentials appear here."
            action={{ label: 'Go to People', onPress: () => openTab(navigation, 'People') }}
          />
        )}
      </Loaded>
    </PaddedContent>
  );
}

export function CredentialGridScreen(): ReactElement {
  const navigation = useAppNavigation();
  const cohorts = useCohorts();
  const { credentialTypes } = useMember().program;
  const typeNames = credentialTypes.filter(({ required }) => required).map(({ name }) => name);
  return (
    <Screen title="Credentials" contentWidth="wide" scroll={false}>
      {typeNames.length === 0 ? (
        <PaddedContent>
          <EmptyState
            icon="shield-checkmark"
            title="No required credentials"
            message="Mark the ones your students need, and see who has them here."
            action={{
              label: 'Open program settings',
              onPress: () => navigation.navigate('ProgramSettings'),
            }}
          />
        </PaddedContent>
      ) : (
        <Loaded padded loadable={cohorts}>
          {(items) => <CohortGrid cohorts={items} typeNames={typeNames} />}
        </Loaded>
      )}
    </Screen>
  );
}
