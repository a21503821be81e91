import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Bar, Chart } from '@domain/reports/charts';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { ProgressBar } from '@/components/Progress';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import { SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

/** Every age group fits. A longer chart collapses to the same height, with its button. */
const MAX_ROW_COUNT = 7;
const MAX_BAR_HEIGHT = 108;
const MIN_BAR_HEIGHT = 3;

function HorizontalBar({
  label,
  valueText,
  ratio,
  tone,
  labelFlex,
  valueWidth,
}: Bar & { labelFlex: number; valueWidth: number }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Inline wrap={isLargeText} accessible role="img" aria-label={`${label}, ${valueText}`}>
      <Text
        variant="secondary"
        numberOfLines={isLargeText ? undefined : 2}
        style={isLargeText ? { width: '100%' } : { flex: labelFlex }}
      >
        {label}
      </Text>
      <View style={styles.track}>
        <ProgressBar ratio={ratio} tone={tone} height={10} />
      </View>
      <Text
        tabular
        variant="secondary"
        color="title"
        weight="bold"
        align="right"
        style={{ minWidth: valueWidth }}
      >
        {valueText}
      </Text>
    </Inline>
  );
}

function VerticalBar({
  label,
  valueText,
  ratio,
  tone,
  isDense,
}: Bar & { isDense: boolean }): ReactElement {
  const colors = useColors();
  const height = Math.max(MIN_BAR_HEIGHT, ratio * MAX_BAR_HEIGHT);
  const backgroundColor = ratio > 0 ? colors.tones[tone].fill : colors.track;
  // A column cannot widen, so its text grows less than other text does.
  const textProps = { align: 'center', maxFontSizeMultiplier: 1.2 } as const;
  return (
    <View accessible role="img" aria-label={`${label}, ${valueText}`} style={styles.column}>
      <View style={styles.plot}>
        <Text {...textProps} variant="badge" color="text" style={isDense && styles.denseText}>
          {valueText}
        </Text>
        <View style={[styles.bar, { height, backgroundColor }]} />
      </View>
      <Text
        {...textProps}
        variant="caption"
        style={isDense ? styles.denseText : styles.columnLabel}
      >
        {isDense ? label.replace(' ', '\n') : label}
      </Text>
    </View>
  );
}

function ChartBody({ chart }: { chart: Chart }): ReactElement {
  const { title, bars, orientation, emptyText } = chart;
  const [isExpanded, setIsExpanded] = useState(false);
  if (bars.length === 0) {
    return (
      <Stack justify="center" style={styles.empty}>
        <Text variant="secondary" align="center">
          {emptyText}
        </Text>
      </Stack>
    );
  }
  if (orientation === 'vertical') {
    return (
      <Inline gap="none" align="flex-start" style={styles.columns}>
        {bars.map((bar, index) => (
          <VerticalBar key={index} {...bar} isDense={bars.length > 5} />
        ))}
      </Inline>
    );
  }
  const isLong = bars.length > MAX_ROW_COUNT;
  const visibleBars = isLong && !isExpanded ? bars.slice(0, MAX_ROW_COUNT - 1) : bars;
  const valueWidth = 8.5 * Math.max(4, ...bars.map(({ valueText }) => valueText.length));
  const labelFlex = bars.some(({ label }) => label.length > 12) ? 1.25 : 0.65;
  const toggleLabel = isExpanded ? 'Show fewer' : `Show all ${bars.length}`;
  return (
    <Stack justify="space-around" style={styles.rows}>
      {visibleBars.map((bar, index) => (
        <HorizontalBar key={index} {...bar} labelFlex={labelFlex} valueWidth={valueWidth} />
      ))}
      {isLong && (
        <View style={styles.toggle}>
          <Button
            variant="plain"
            size="small"
            label={toggleLabel}
            accessibilityLabel={`${toggleLabel}: ${title}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </Stack>
  );
}

export function ChartCard({ chart }: { chart: Chart }): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="row" color="title" role="heading" aria-level={2}>
        {chart.title}
      </Text>
      <ChartBody chart={chart} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  empty: { flexGrow: 1, minHeight: 64 },
  rows: { flexGrow: 1, gap: 10 },
  track: { flex: 1 },
  toggle: { alignSelf: 'flex-start', marginVertical: -SPACING.md, marginLeft: -SPACING.xs },
  columns: { marginTop: 'auto', marginHorizontal: -SPACING.xs },
  column: { flex: 1, gap: 6 },
  plot: { height: MAX_BAR_HEIGHT + 24, justifyContent: 'flex-end', alignItems: 'center', gap: 2 },
  bar: { width: '68%', maxWidth: 56, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  columnLabel: { fontSize: 11, lineHeight: 14, marginHorizontal: -SPACING.xs },
  denseText: { fontSize: 11, lineHeight: 14 },
});
