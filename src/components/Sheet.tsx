import type { ReactElement, ReactNode } from 'react';
import { Animated, Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/hooks/useIsWide';
import { RADIUS, SPACING } from '@/theme/metrics';
import { MAX_FONT_SCALE } from '@/theme/typography';
import { createStylesHook } from '@/theme/useTheme';

import { FormScrollerContext, FormScrollView } from './form/FormScrollView';
import { IconButton } from './IconButton';
import { KeyboardAvoider } from './KeyboardAvoider';
import { Inline, Stack } from './Layout';
import { MaxFontScaleContext, Text } from './Text';
import { ToastOutlet } from './ToastProvider';
import { useSheetEntrance } from './useSheetEntrance';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** False when the child scrolls by itself. The sheet then takes its full height. */
  scroll?: boolean;
}

/** A bottom sheet on a phone, and a dialog on a wide window. Render it only while it is open. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  scroll = true,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const { animationType, progress, translateY } = useSheetEntrance();

  /** A number pad has no return key, so a tap outside the sheet must not discard the input. */
  function handleBackdropPress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      aria-label={title}
      onRequestClose={onClose}
    >
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity: progress }]}>
          <Pressable
            testID="sheet-backdrop"
            tabIndex={-1}
            onPress={handleBackdropPress}
            style={styles.backdrop}
          />
        </Animated.View>
        <KeyboardAvoider
          bottomInset={bottom}
          style={[styles.overlay, isWide && styles.centered, { paddingTop: top }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              isWide && styles.dialog,
              !scroll && styles.tall,
              { paddingBottom: bottom + SPACING.lg, transform: [{ translateY }] },
            ]}
          >
            <Inline justify="space-between" style={styles.header}>
              <Text variant="section" role="heading" aria-level={2} maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
            </Inline>
            {/* The screen that renders this sheet must not scroll to the sheet's inputs. */}
            <FormScrollerContext value={null}>
              {scroll ? (
                <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
              ) : (
                children
              )}
              {footer ? (
                <Stack gap="sm" style={styles.footer}>
                  {footer}
                </Stack>
              ) : null}
            </FormScrollerContext>
          </Animated.View>
        </KeyboardAvoider>
        <ToastOutlet top={top + SPACING.sm} />
      </MaxFontScaleContext>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  overlay: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centered: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    maxHeight: '92%',
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  dialog: { width: 520, borderRadius: RADIUS.sheet },
  tall: { height: '92%' },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: 2, gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
}));
