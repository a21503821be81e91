import { type ReactElement, useState } from 'react';

import { formatDateRange } from '@domain/time/format';

import { useInputStyles } from '@/components/form/FieldFrame';
import { Select } from '@/components/form/Select';
import { Icon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsWide } from '@/hooks/useIsWide';
import { MIN_TARGET_SIZE, RADIUS } from '@/theme/metrics';

import { DateRangeSheet } from './DateRangeSheet';
import type { ReportSelection } from './useReportSelection';

const ALL_COMPETENCIES = '*';
const WRAPPING_FILTER_STYLE = { flexGrow: 1, maxWidth: '100%' } as const;

interface FilterBarProps {
  selection: ReportSelection;
  showsDates?: boolean;
}

function DateFilter({ selection: { cohort, filters, setFilters } }: FilterBarProps): ReactElement {
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const dates = formatDateRange(filters);
  return (
    <>
      <Touchable
        label={`Dates, ${dates}`}
        onPress={() => setIsOpen(true)}
        style={[
          inputStyles.box,
          { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', borderRadius: RADIUS.pill },
        ]}
      >
        <Text variant="secondary" weight="medium" color="text" style={{ flexGrow: 1 }}>
          {dates}
        </Text>
        <Icon name="chevron-down" size={16} color="secondary" />
      </Touchable>
      {isOpen && (
        <DateRangeSheet
          cohort={cohort}
          range={filters}
          onChange={setFilters}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function FilterBar({ selection, showsDates = true }: FilterBarProps): ReactElement {
  const { filters, cohorts, competencies, setFilters } = selection;
  const isWide = useIsWide();
  const cohortFilter = (
    <Select
      shape="pill"
      label="Cohort"
      options={cohorts.map(({ id, name }) => ({ value: id, label: name }))}
      value={filters.cohortId}
      onChange={(cohortId) => setFilters({ cohortId, startDate: undefined, endDate: undefined })}
    />
  );
  const competencyFilter = (
    <Select
      shape="pill"
      label="Competency"
      options={[
        { value: ALL_COMPETENCIES, label: 'All competencies' },
        ...competencies.map(({ id, title }) => ({ value: id, label: title })),
      ]}
      value={filters.competencyId ?? ALL_COMPETENCIES}
      onChange={(id) => setFilters({ competencyId: id === ALL_COMPETENCIES ? undefined : id })}
    />
  );
  const dateFilter = showsDates && <DateFilter selection={selection} />;

  if (isWide) {
    return (
      <Inline wrap>
        {cohortFilter}
        {dateFilter}
        {competencyFilter}
      </Inline>
    );
  }
  return (
    <Stack gap="sm">
      <Inline wrap>
        <Stack style={WRAPPING_FILTER_STYLE}>{cohortFilter}</Stack>
        <Stack style={WRAPPING_FILTER_STYLE}>{competencyFilter}</Stack>
      </Inline>
      {dateFilter}
    </Stack>
  );
}
