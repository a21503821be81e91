import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Toast {
  message: string;
  icon?: IconName;
  onPress?: () => unknown;
}

/** The distance from one edge of the parent view. */
export type ToastPosition = Pick<ViewStyle, 'top' | 'bottom'>;

interface ToastViewProps {
  toast: Toast;
  position: ToastPosition;
  onDismiss: () => void;
}

export function ToastView({ toast, position, onDismiss }: ToastViewProps): ReactElement {
  const styles = useStyles();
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
    <View role="status" style={[styles.container, position]}>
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

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 420,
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
