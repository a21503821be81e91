import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { HERO_GRADIENTS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { Inline } from './Layout';
import { Text } from './Text';

interface HeroCardProps {
  overline: string;
  pillLabel?: string;
  tone?: keyof typeof HERO_GRADIENTS;
  /** Use `color="onSolid"` for text, and an `on…Hero` button variant. */
  children: ReactNode;
}

export function HeroCard({
  overline,
  pillLabel,
  tone = 'primary',
  children,
}: HeroCardProps): ReactElement {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={HERO_GRADIENTS[tone]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, { backgroundColor: HERO_GRADIENTS[tone][0] }]}
    >
      <Inline wrap justify="space-between">
        <Text variant="overline" color="onSolid">
          {overline}
        </Text>
        {pillLabel ? (
          <View style={styles.pill}>
            <Text variant="badge" color="onSolid">
              {pillLabel}
            </Text>
          </View>
        ) : null}
      </Inline>
      {children}
    </LinearGradient>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: RADIUS.hero, padding: 18, gap: SPACING.md },
  pill: {
    backgroundColor: colors.onSolidOverlay,
    borderRadius: RADIUS.pill,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
}));
