import type { ReactElement } from 'react';

import { MEMBER_STATUS_LABELS, type PeopleFilter } from '@domain/members/peopleFilter';
import { listCohortOptions } from '@domain/program/choices';
import { getRoleLabel } from '@domain/roles';
import { ALL_ROLES } from '@domain/schemas/members';
import type { Cohort } from '@domain/schemas/program';
import { getPlural } from '@domain/text';

import { ChipGroup } from '@/components/Chip';
import { SearchInput } from '@/components/form/Input';
import { Select } from '@/components/form/Select';
import { Inline, Stack } from '@/components/Layout';
import { useMember } from '@/contexts/MemberContext';
import { useIsWide } from '@/hooks/useIsWide';

const ALL = 'all';

const STATUS_OPTIONS = [
  { value: ALL, label: 'Any status' },
  ...Object.entries(MEMBER_STATUS_LABELS).map(([value, label]) => ({ value, label })),
];

interface PeopleFiltersProps {
  filter: PeopleFilter;
  cohorts: Cohort[];
  onSearch: (searchText: string) => void;
  onChange: (changes: Omit<PeopleFilter, 'searchText'>) => void;
}

export function PeopleFilters(props: PeopleFiltersProps): ReactElement {
  const { filter, cohorts, onSearch, onChange } = props;
  const { terms } = useMember().program;
  const isWide = useIsWide();
  const createHandler = (name: 'role' | 'cohortId' | 'status') => (value: string) =>
    onChange({ [name]: value === ALL ? undefined : value });

  const search = (
    <SearchInput label="Search people" value={filter.searchText} onChange={onSearch} />
  );
  const roles = (
    <ChipGroup
      label="Role"
      wrap={isWide}
      value={filter.role ?? ALL}
      onChange={createHandler('role')}
      options={[
        { value: ALL, label: 'Everyone' },
        ...ALL_ROLES.map((value) => ({ value, label: getPlural(getRoleLabel(value, terms)) })),
      ]}
    />
  );
  const selects = (
    <Inline wrap>
      <Select
        shape="pill"
        label="Cohort"
        value={filter.cohortId ?? ALL}
        onChange={createHandler('cohortId')}
        options={[
          { value: ALL, label: 'All cohorts' },
          ...listCohortOptions(cohorts, filter.cohortId),
        ]}
      />
      <Select
        shape="pill"
        label="Status"
        value={filter.status ?? ALL}
        onChange={createHandler('status')}
        options={STATUS_OPTIONS}
      />
    </Inline>
  );
  return (
    <>
      <Inline gap="md">
        <Stack grow>{search}</Stack>
        {isWide && selects}
      </Inline>
      {roles}
      {!isWide && selects}
    </>
  );
}
