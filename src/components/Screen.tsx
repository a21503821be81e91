import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, type ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { FormScrollView } from './form/FormScrollView';
import { KeyboardAvoider } from './KeyboardAvoider';
import {
  type ScreenFrame,
  ScreenFrameContext,
  useContentStyle,
  useScreenFrame,
} from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { MaxFontScaleContext } from './Text';
import { ToastOutlet } from './ToastProvider';

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** The main action, pinned above the keyboard and the safe area. */
  footer?: ReactNode;
  /** False when the child scrolls by itself, as a RowList does. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** `wide` for tables and dashboards. */
  contentWidth?: ScreenFrame['contentWidth'];
}

/** A browser scrolls a region by keyboard only if the region can take focus. */
const SCROLL_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

/** With the keyboard open on a small phone, a taller footer would hide the focused field. */
const MAX_FOOTER_FONT_SCALE = 1.5;

/** Above the footer, the tab bar and the keyboard. */
function ScreenToast({ bottomInset }: { bottomInset: number }): ReactElement | null {
  return useIsFocused() ? <ToastOutlet bottom={bottomInset + SPACING.md} /> : null;
}

function ScreenLayout({
  children,
  footer,
  scroll = true,
  scrollRef,
  ...header
}: ScreenProps): ReactElement {
  const { banner, hasTabBar } = useScreenFrame();
  const contentStyle = useContentStyle();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const paddingBottom = hasTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoider bottomInset={paddingBottom} style={styles.screen}>
      <ScreenHeader {...header} />
      {banner}
      <View style={[styles.body, !footer && { paddingBottom }]}>
        {scroll ? (
          <FormScrollView
            ref={scrollRef}
            tabIndex={SCROLL_TAB_INDEX}
            style={styles.scroller}
            contentContainerStyle={[contentStyle, styles.content]}
          >
            {children}
          </FormScrollView>
        ) : (
          children
        )}
        <ScreenToast bottomInset={footer ? 0 : paddingBottom} />
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom }]}>
          <View style={[contentStyle, styles.footerContent]}>
            <MaxFontScaleContext value={MAX_FOOTER_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        </View>
      ) : null}
    </KeyboardAvoider>
  );
}

export function Screen({ contentWidth = 'narrow', ...props }: ScreenProps): ReactElement {
  const frame = useScreenFrame();
  return (
    <ScreenFrameContext value={{ ...frame, contentWidth }}>
      <ScreenLayout {...props} />
    </ScreenFrameContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scroller: { outlineOffset: -2 },
  content: { gap: SPACING.md, paddingBottom: SPACING.xl },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { gap: SPACING.sm, paddingVertical: SPACING.md },
}));
