import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getWeekday } from '@domain/time/dates';
import { WEEKDAY_LABELS } from '@domain/time/format';

import { Text } from '@/components/Text';
import type { Tone } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

/** Decorative: the row's label carries the date. */
export function DateTile({ date, tone }: { date: string; tone: Tone }): ReactElement {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <View
      aria-hidden
      style={{
        width: 44,
        height: 48,
        borderRadius: RADIUS.control,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text variant="badge" color={tone} allowFontScaling={false}>
        {WEEKDAY_LABELS[getWeekday(date)]}
      </Text>
      <Text variant="section" color={tone} allowFontScaling={false} style={{ marginTop: -2 }}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}
