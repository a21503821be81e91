import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatPercent } from '@domain/text';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { ProgressBar } from '../Progress';
import { Text } from '../Text';
import { useUploadProgress } from './useMediaUrl';

/** Covers the bottom of its parent while `path` uploads, and otherwise renders nothing. */
export function UploadProgress({ path }: { path: string }): ReactElement | null {
  const styles = useStyles();
  const ratio = useUploadProgress(path);
  if (ratio === null) return null;
  return (
    <View style={styles.panel}>
      <Text variant="badge" color="onSolid" tabular>
        Uploading {formatPercent(ratio)}
      </Text>
      <ProgressBar ratio={ratio} tone="onSolid" height={4} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.banner,
    pointerEvents: 'none',
  },
}));
