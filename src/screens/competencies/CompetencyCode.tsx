import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

export function CompetencyCode({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Text variant="badge" color="primary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {code}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    minWidth: 48,
    maxWidth: 88,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tones.primary.tint,
  },
}));
