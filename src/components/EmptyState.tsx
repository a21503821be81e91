import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.circle}>
        <IconTile icon={icon} tone={tone} size={68} />
      </View>
      <Text variant="section" align="center">
        {title}
      </Text>
      <Text variant="secondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="tinted" size="small" {...action} />}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { alignItems: 'center', paddingVertical: SPACING.xxl, paddingHorizontal: SPACING.xl },
  circle: { padding: 22, borderRadius: RADIUS.pill, backgroundColor: colors.background },
  message: { maxWidth: 340, marginTop: -SPACING.xs },
}));
