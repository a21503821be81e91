import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { Text } from './Text';

/* Both are decorative: the figure always appears as text too. */

function clampRatio(ratio: number): number {
  return Number.isFinite(ratio) ? Math.min(1, Math.max(0, ratio)) : 0;
}

interface ProgressBarProps {
  ratio: number;
  tone?: Tone | 'onSolid';
  height?: number;
}

export function ProgressBar({
  ratio,
  tone = 'primary',
  height = 6,
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const trackColor = tone === 'onSolid' ? colors.onSolidOverlay : colors.track;
  const fillColor = tone === 'onSolid' ? colors.onSolid : colors.tones[tone].fill;
  const width = `${clampRatio(ratio) * 100}%` as const;
  return (
    <View style={[styles.bar, { height, backgroundColor: trackColor }]}>
      <View style={[styles.bar, { height, width, backgroundColor: fillColor }]} />
    </View>
  );
}

interface ProgressRingProps {
  ratio: number;
  /** The text at the center. */
  label: string;
  tone?: Tone;
  size?: number;
}

export function ProgressRing({
  ratio,
  label,
  tone = 'primary',
  size = 72,
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const strokeWidth = size / 9;
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} fill="none" stroke={colors.track} />
          {clampRatio(ratio) > 0 && (
            <Circle
              {...circle}
              fill="none"
              stroke={colors.tones[tone].fill}
              strokeLinecap="round"
              strokeDasharray={[clampRatio(ratio) * circumference, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text variant="section" allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
