import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Grid } from '@/components/Layout';
import { RECORD_TYPE_STYLES } from '@/components/recordBadges';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/params';
import { SPACING } from '@/theme/metrics';

const SHORTCUTS = [
  { label: 'Log activity', route: 'ActivityForm', ...RECORD_TYPE_STYLES.activity, tone: 'primary' },
  { label: 'Log attempt', route: 'AttemptForm', ...RECORD_TYPE_STYLES.attempt, tone: 'success' },
  { label: 'New SBAR', route: 'SbarForm', ...RECORD_TYPE_STYLES.sbar },
] as const;

export function FormShortcuts(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Grid minColumnWidth={84}>
      {SHORTCUTS.map(({ label, route, icon, tone }) => (
        <Card
          key={route}
          label={label}
          onPress={() => navigation.navigate(route)}
          style={styles.tile}
        >
          <IconTile icon={icon} tone={tone} />
          <Text variant="secondary" weight="semibold" color="text" align="center">
            {label}
          </Text>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
  },
});
