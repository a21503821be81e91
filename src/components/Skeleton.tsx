import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { Inline, Stack } from './Layout';
import { RowGroup } from './Row';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({
  height,
  width,
  radius = RADIUS.badge,
}: SkeletonBlockProps): ReactElement {
  const backgroundColor = useColors().track;
  return <View style={{ height, width, borderRadius: radius, backgroundColor, opacity: 0.6 }} />;
}

export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Inline key={index} gap="md" style={{ padding: 14 }}>
            <SkeletonBlock width={40} height={40} radius={RADIUS.control} />
            <Stack grow gap="sm">
              <SkeletonBlock width={index % 2 === 0 ? '60%' : '45%'} height={12} />
              <SkeletonBlock width="80%" height={10} />
            </Stack>
          </Inline>
        ))}
      </RowGroup>
    </View>
  );
}
