import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SkillsMatrix } from '@domain/reports/reportSchema';
import { formatPercent } from '@domain/text';

import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

export const COLUMN_WIDTH = 40;
export const ROW_PADDING = SPACING.md;
const TITLE_LENGTH = 112;
/** The name column cannot widen, so its text grows less than other text does. */
const MAX_NAME_FONT_SCALE = 1.3;

/** One visible skill, with its index in each student's `verifiedCounts`. */
export type MatrixColumn = SkillsMatrix['skills'][number] & {
  index: number;
  completionRate: number;
};

interface CellProps {
  verifiedCount: number;
  minAttempts: number;
}

function MatrixCell({ verifiedCount, minAttempts }: CellProps): ReactElement {
  const { tones } = useColors();
  const isComplete = verifiedCount >= minAttempts;
  const startedTone = isComplete ? tones.success : tones.primary;
  const { tint, border } = verifiedCount > 0 ? startedTone : tones.neutral;
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: tint, borderColor: verifiedCount > 0 ? border : tint },
      ]}
    >
      {isComplete && <Icon name="checkmark" size={17} color="success" />}
      {!isComplete && verifiedCount > 0 && (
        <Text variant="badge" color="primary" allowFontScaling={false} style={styles.smallText}>
          {verifiedCount}/{minAttempts}
        </Text>
      )}
    </View>
  );
}

export function MatrixLegend(): ReactElement {
  const entries = [
    { verifiedCount: 2, label: 'Complete' },
    { verifiedCount: 1, label: 'In progress' },
    { verifiedCount: 0, label: 'Not started' },
  ];
  return (
    <Inline wrap gap="md">
      {entries.map(({ verifiedCount, label }) => (
        <Inline key={label} gap="xs">
          <MatrixCell verifiedCount={verifiedCount} minAttempts={2} />
          <Text variant="caption">{label}</Text>
        </Inline>
      ))}
      <Text variant="caption">* Optional</Text>
    </Inline>
  );
}

export function MatrixHeader({ columns }: { columns: readonly MatrixColumn[] }): ReactElement {
  const { card, border } = useColors();
  return (
    <View style={[styles.row, styles.header, { backgroundColor: card, borderColor: border }]}>
      <Text
        variant="badge"
        color="secondary"
        maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
        style={styles.name}
      >
        Completed by
      </Text>
      {columns.map(({ skillId, title, competencyCode, required, completionRate }) => (
        <View key={skillId} style={styles.headerColumn}>
          <View style={styles.titleBox}>
            <View style={styles.title}>
              <Text variant="caption" color="text" numberOfLines={2} maxFontSizeMultiplier={1.15}>
                {required ? title : `* ${title}`}
              </Text>
            </View>
          </View>
          <Text
            variant="badge"
            color="primary"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.smallText}
          >
            {competencyCode}
          </Text>
          <Text variant="badge" color="secondary" allowFontScaling={false} style={styles.smallText}>
            {formatPercent(completionRate)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface MatrixRowProps {
  student: SkillsMatrix['students'][number];
  columns: readonly MatrixColumn[];
  onPress: () => void;
}

export function MatrixRow({ student, columns, onPress }: MatrixRowProps): ReactElement {
  const cells = columns.map((column) => ({
    ...column,
    verifiedCount: student.verifiedCounts[column.index] ?? 0,
  }));
  const descriptions = cells.map(({ title, verifiedCount, minAttempts }) =>
    verifiedCount >= minAttempts
      ? `${title} complete`
      : `${title} ${verifiedCount} of ${minAttempts}`,
  );
  return (
    <Touchable
      label={[student.name, ...descriptions].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Text
        variant="secondary"
        color="text"
        weight="semibold"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
        style={styles.name}
      >
        {student.name}
      </Text>
      {cells.map(({ skillId, verifiedCount, minAttempts }) => (
        <MatrixCell key={skillId} verifiedCount={verifiedCount} minAttempts={minAttempts} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: ROW_PADDING,
    outlineOffset: -3,
  },
  header: { alignItems: 'flex-end', paddingVertical: SPACING.sm, borderBottomWidth: 1 },
  name: { flex: 1, maxWidth: 260, paddingRight: SPACING.xs },
  headerColumn: { width: COLUMN_WIDTH, alignItems: 'center' },
  titleBox: { width: COLUMN_WIDTH, height: TITLE_LENGTH, marginBottom: SPACING.xs },
  // Laid out horizontally around the box's center, then turned to read from bottom to top.
  title: {
    position: 'absolute',
    width: TITLE_LENGTH,
    height: COLUMN_WIDTH,
    left: (COLUMN_WIDTH - TITLE_LENGTH) / 2,
    top: (TITLE_LENGTH - COLUMN_WIDTH) / 2,
    justifyContent: 'center',
    transform: [{ rotate: '-90deg' }],
  },
  cell: {
    width: COLUMN_WIDTH - 6,
    height: 30,
    marginHorizontal: 3,
    borderWidth: 1,
    borderRadius: RADIUS.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  smallText: { fontSize: 11 },
});
