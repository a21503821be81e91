import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  /** No padding or gap, for rows and images that reach the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
} & ({ onPress?: undefined; label?: undefined } | { onPress: () => unknown; label: string });

export function Card({ children, flush, style, onPress, label }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, flush ? styles.flush : styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  padded: { padding: 14, gap: SPACING.md },
  flush: { overflow: 'hidden' },
}));
