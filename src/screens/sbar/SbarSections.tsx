import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { SBAR_SECTIONS } from '@domain/records/labels';
import type { Sbar } from '@domain/schemas/records';

import { Card } from '@/components/Card';
import { Divider, Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { RADIUS } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

/** The four sections of a form, read-only. */
export function SbarSections({ sbar }: { sbar: Sbar }): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      {SBAR_SECTIONS.map(({ name, label }, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <Inline gap="md" align="flex-start">
            <View aria-hidden style={styles.initial}>
              <Text variant="label" weight="bold" color="accent" allowFontScaling={false}>
                {label.charAt(0)}
              </Text>
            </View>
            <Stack grow gap="none">
              <Text variant="row">{label}</Text>
              <Text selectable>{sbar[name]}</Text>
            </Stack>
          </Inline>
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  initial: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
    backgroundColor: colors.tones.accent.tint,
  },
}));
