import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';
import { SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { ScreenFrameContext, useScreenFrame } from './ScreenFrame';

interface SplitViewProps {
  /** A Screen. On a phone it is all that shows, and its rows navigate. */
  list: ReactElement;
  /** A Screen for the selected row, or null. */
  detail: ReactElement | null;
  /** An EmptyState for the detail pane while no row is selected. */
  emptyDetail: ReactElement;
}

/** A list beside its detail on a wide window. Keep the selected id in the route's params. */
export function SplitView({ list, detail, emptyDetail }: SplitViewProps): ReactElement {
  const frame = useScreenFrame();
  const styles = useStyles();
  const isWide = useIsWide();
  if (!isWide) return list;
  return (
    <View style={styles.container}>
      <ScreenFrameContext value={{ ...frame, isPane: true }}>
        <View style={styles.list}>{list}</View>
      </ScreenFrameContext>
      <ScreenFrameContext value={{ hasTabBar: false, isPane: true, contentWidth: 'narrow' }}>
        <View style={styles.detail}>
          {detail ?? <View style={styles.emptyDetail}>{emptyDetail}</View>}
        </View>
      </ScreenFrameContext>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  list: {
    width: '38%',
    minWidth: 320,
    maxWidth: 460,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  detail: { flex: 1 },
  emptyDetail: { flex: 1, justifyContent: 'center', alignItems: 'center', padding: SPACING.xxl },
}));
