import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SkillsMatrix } from '@domain/reports/reportSchema';
import { filterBySearch } from '@domain/text';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Layout';
import { RowDivider } from '@/components/Row';
import { Text } from '@/components/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppNavigation } from '@/navigation/params';
import { SPACING } from '@/theme/metrics';

import {
  COLUMN_WIDTH,
  type MatrixColumn,
  MatrixHeader,
  MatrixLegend,
  MatrixRow,
  ROW_PADDING,
} from './MatrixRows';

const MIN_NAME_WIDTHS = { phone: 92, wide: 200 };

function listColumns(
  { skills, students }: SkillsMatrix,
  startIndex: number,
  pageSize: number,
): MatrixColumn[] {
  return skills.slice(startIndex, startIndex + pageSize).map((skill, offset) => {
    const index = startIndex + offset;
    const completed = students.filter(
      ({ verifiedCounts }) => (verifiedCounts[index] ?? 0) >= skill.minAttempts,
    );
    return { ...skill, index, completionRate: completed.length / students.length };
  });
}

interface MatrixGridProps {
  matrix: SkillsMatrix;
  searchText: string;
  /** Placed beside the legend in the wide layout. A phone's screen places it itself. */
  searchInput: ReactElement;
}

/** Rows are virtualized and columns are paged, so names and skill titles never scroll away. */
export function MatrixGrid({ matrix, searchText, searchInput }: MatrixGridProps): ReactElement {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * SPACING.lg);
  const [startIndex, setStartIndex] = useState(0);

  const nameWidth = isWide ? MIN_NAME_WIDTHS.wide : MIN_NAME_WIDTHS.phone;
  const pageSize = Math.max(1, Math.floor((width - nameWidth - 2 * ROW_PADDING) / COLUMN_WIDTH));
  const columns = listColumns(matrix, startIndex, pageSize);
  const endIndex = startIndex + columns.length;
  const pager = columns.length < matrix.skills.length && (
    <Inline gap="none" justify="space-between">
      <IconButton
        icon="chevron-back"
        label="Previous skills"
        color="primary"
        disabled={startIndex === 0}
        onPress={() => setStartIndex(Math.max(0, startIndex - pageSize))}
      />
      <Text variant="label" aria-live="polite">
        Skills {startIndex + 1}–{endIndex} of {matrix.skills.length}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next skills"
        color="primary"
        disabled={endIndex >= matrix.skills.length}
        onPress={() => setStartIndex(endIndex)}
      />
    </Inline>
  );

  return (
    <Stack grow onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}>
      {isWide && (
        <Inline gap="lg" justify="space-between">
          <View style={styles.search}>{searchInput}</View>
          <MatrixLegend />
          {pager}
        </Inline>
      )}
      <Card flush style={styles.card}>
        <MatrixHeader columns={columns} />
        <FlatList
          data={filterBySearch(matrix.students, searchText, ({ name }) => name)}
          keyExtractor={({ studentId }) => studentId}
          initialNumToRender={14}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ItemSeparatorComponent={RowDivider}
          ListFooterComponent={
            isWide ? null : (
              <View style={styles.note}>
                <MatrixLegend />
              </View>
            )
          }
          ListEmptyComponent={
            <Text variant="secondary" align="center" style={styles.note}>
              No student matches that name.
            </Text>
          }
          renderItem={({ item }) => (
            <MatrixRow
              student={item}
              columns={columns}
              onPress={() =>
                navigation.navigate('StudentDetail', {
                  studentId: item.studentId,
                  section: 'skills',
                })
              }
            />
          )}
        />
      </Card>
      {!isWide && pager && <View style={styles.pager}>{pager}</View>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1, maxWidth: 280 },
  card: { flexShrink: 1 },
  note: { padding: SPACING.md },
  pager: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
