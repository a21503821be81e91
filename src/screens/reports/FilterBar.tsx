import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { formatDateRange } from '@domain/time/format';

import { useInputStyles } from '@/components/form/FieldFrame';
import { Select } from '@/components/form/Select';
import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsWide } from '@/hooks/useIsWide';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';

import { DateRangeSheet } from './DateRangeSheet';
import type { ReportSelection } from './useReportSelection';

const ALL_COMPETENCIES = '*';

export function FilterBar({ selection }: { selection: ReportSelection }): ReactElement {
  const { filters, cohort, cohorts, competencies, setFilters } = selection;
  const inputStyles = useInputStyles();
  const isWide = useIsWide();
  const [isEditingDates, setIsEditingDates] = useState(false);
  const dates = formatDateRange(filters);

  const controls = (
    <Inline wrap={isWide}>
      <Select
        shape="pill"
        label="Cohort"
        options={cohorts.map(({ id, name }) => ({ value: id, label: name }))}
        value={cohort.id}
        onChange={(cohortId) => setFilters({ cohortId, startDate: undefined, endDate: undefined })}
      />
      <Touchable
        label={`Dates, ${dates}`}
        onPress={() => setIsEditingDates(true)}
        style={[inputStyles.box, styles.pill]}
      >
        <Text variant="secondary" weight="medium" color="text">
          {dates}
        </Text>
        <Icon name="chevron-down" size={16} color="secondary" />
      </Touchable>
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
    </Inline>
  );
  return (
    <>
      {isWide ? (
        controls
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.scrollerContent}
        >
          {controls}
        </ScrollView>
      )}
      {isEditingDates && (
        <DateRangeSheet
          cohort={cohort}
          range={filters}
          onChange={setFilters}
          onClose={() => setIsEditingDates(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: MIN_TARGET_SIZE, borderRadius: RADIUS.pill },
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  scrollerContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
