import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/hooks/useIsWide';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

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
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.overlay, isWide && styles.centered]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[styles.sheet, isWide && styles.dialog, !scroll && styles.tall, { paddingBottom }]}
        >
          <Inline justify="space-between" style={styles.header}>
            <Text variant="section" role="heading" aria-level={2}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
          </Inline>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  centered: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    maxHeight: '88%',
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  dialog: { width: 520, borderRadius: RADIUS.sheet },
  tall: { height: '88%' },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: 2, gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
}));
