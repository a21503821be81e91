import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { type Coordinates, formatDistance } from '@domain/checkIn/distance';
import type { Geofence } from '@domain/checkIn/flags';

import type { Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook, useColors } from '@/theme/useTheme';

import { calculateGeofenceLayout, type GeofenceLayout, type Point } from './geofenceLayout';
import { Text } from './Text';

const GRID_STEP = 30;
const LABEL_BOX = { width: 140, height: 24 };
const MIN_HALO_RADIUS = 18;

interface GeofenceDiagramProps {
  site: Geofence;
  /** Without one, the diagram shows the radius alone. */
  position?: (Coordinates & { accuracyM: number | null }) | null;
  height?: number;
}

function buildGridPath(width: number, height: number): string {
  const listOffsets = (length: number): number[] =>
    Array.from({ length: Math.floor(length / GRID_STEP) }, (_, index) => (index + 1) * GRID_STEP);
  return [
    ...listOffsets(width).map((x) => `M${x} 0V${height}`),
    ...listOffsets(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

function describeDiagram(radiusM: number, marker: GeofenceLayout['marker']): string {
  const area = `The site’s ${formatDistance(radiusM)} check-in area`;
  if (!marker) return area;
  const side = marker.isInside ? 'inside' : 'outside';
  return `${area}. The phone is ${side} it, ${formatDistance(marker.distanceM)} from the center.`;
}

function Label({ point, text, tone }: { point: Point; text: string; tone: Tone }): ReactElement {
  const styles = useStyles();
  const origin = { left: point.x - LABEL_BOX.width / 2, top: point.y - LABEL_BOX.height / 2 };
  return (
    <View style={[styles.labelBox, origin]}>
      <Text variant="badge" color={tone} allowFontScaling={false} style={styles.label}>
        {text}
      </Text>
    </View>
  );
}

/** The site's radius and the phone's position, drawn without map tiles. */
export function GeofenceDiagram({
  site,
  position = null,
  height = 220,
}: GeofenceDiagramProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [width, setWidth] = useState(358);
  const { center, radius, marker } = calculateGeofenceLayout(site, position, { width, height });
  const isOutside = marker?.isInside === false;
  const locatedTone = isOutside ? 'neutral' : 'success';
  const areaTone = marker ? locatedTone : 'primary';
  const areaColor = colors.tones[areaTone].fill;
  const markerColor = colors.tones.primary.fill;
  const accuracyRadius = isOutside ? 0 : ((position?.accuracyM ?? 0) / site.radiusM) * radius;
  const siteCircle = { cx: center.x, cy: center.y };

  return (
    <View
      accessible
      role="img"
      aria-label={describeDiagram(site.radiusM, marker)}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { height }]}
    >
      <Svg width={width} height={height} style={styles.drawing}>
        <Path d={buildGridPath(width, height)} stroke={colors.tones.neutral.border} opacity={0.7} />
        <Circle
          {...siteCircle}
          r={radius}
          fill={areaColor}
          fillOpacity={0.12}
          stroke={areaColor}
          strokeWidth={2}
        />
        {marker && isOutside && (
          <Line
            {...{ x1: center.x, y1: center.y, x2: marker.x, y2: marker.y }}
            stroke={colors.tones.warning.fill}
            strokeWidth={2}
            strokeDasharray={[5, 5]}
          />
        )}
        {marker && (
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={Math.min(width, Math.max(MIN_HALO_RADIUS, accuracyRadius))}
            fill={markerColor}
            fillOpacity={0.16}
          />
        )}
        <Circle {...siteCircle} r={16} fill={colors.title} />
        <Path
          d={`M${center.x - 8} ${center.y}h16M${center.x} ${center.y - 8}v16`}
          stroke={colors.card}
          strokeWidth={4}
        />
        {marker && (
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={9}
            fill={markerColor}
            stroke={colors.onSolid}
            strokeWidth={3}
          />
        )}
      </Svg>
      {marker && isOutside ? (
        <Label
          point={{
            x: (center.x + marker.x + Math.sign(marker.x - center.x) * (radius - 18)) / 2,
            y: center.y + (marker.y - center.y) * 0.58,
          }}
          text={formatDistance(marker.distanceM)}
          tone="warning"
        />
      ) : (
        <Label
          point={{ x: center.x, y: center.y - radius }}
          text={`${formatDistance(site.radiusM)} area`}
          tone={areaTone}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tones.neutral.tint,
    overflow: 'hidden',
  },
  drawing: { position: 'absolute' },
  labelBox: { ...LABEL_BOX, position: 'absolute', alignItems: 'center' },
  label: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
}));
