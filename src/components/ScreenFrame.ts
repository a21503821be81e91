import { createContext, type ReactNode, useContext } from 'react';
import type { ViewStyle } from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';
import { CONTENT_WIDTHS, SPACING } from '@/theme/metrics';

/** What a screen's container tells it about its position in the app. */
export interface ScreenFrame {
  /** Absent on a tab, a sidebar destination or a detail pane. */
  onBack?: () => void;
  hasTabBar: boolean;
  /** True in either half of a SplitView. */
  isPane: boolean;
  banner?: ReactNode;
  contentWidth: keyof typeof CONTENT_WIDTHS;
}

export const ScreenFrameContext = createContext<ScreenFrame>({
  hasTabBar: false,
  isPane: false,
  contentWidth: 'narrow',
});

export function useScreenFrame(): ScreenFrame {
  return useContext(ScreenFrameContext);
}

/** The gutter and maximum width of a screen's content. */
export function useContentStyle(): ViewStyle {
  const { contentWidth, isPane } = useScreenFrame();
  const hasWideGutter = useIsWide() && !isPane;
  return {
    width: '100%',
    maxWidth: CONTENT_WIDTHS[contentWidth],
    alignSelf: 'center',
    paddingHorizontal: hasWideGutter ? SPACING.xxl : SPACING.lg,
    paddingVertical: SPACING.lg,
  };
}
