import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '@/contexts/createRequiredContext';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4000;

interface Toast {
  message: string;
  icon?: IconName;
  onPress?: () => unknown;
}

/** Confirms something that succeeded. An error stays on the screen, in an ErrorNotice. */
const [ToastContext, useShowToast] = createRequiredContext<(toast: Toast) => void>('ToastContext');
export { useShowToast };

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const { message, icon = 'checkmark-circle', onPress } = toast;
  const content = (
    <>
      <Icon name={icon} color="onSolid" />
      <Text variant="label" color="onSolid">
        {message}
      </Text>
    </>
  );
  return (
    <View role="status" style={[styles.container, { top }]}>
      {onPress ? (
        <Touchable
          label={message}
          style={styles.toast}
          onPress={() => {
            onDismiss();
            onPress();
          }}
        >
          {content}
        </Touchable>
      ) : (
        <View style={[styles.toast, styles.passive]}>{content}</View>
      )}
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.banner,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  passive: { pointerEvents: 'none' },
}));
