import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatDuration } from '@domain/time/format';

import { Badge } from '@/components/Badge';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/navigation/params';
import { SPACING } from '@/theme/metrics';

import { DateTile } from './DateTile';
import type { TimesheetItem } from './timesheetItems';

export function TimesheetRow({ item }: { item: TimesheetItem }): ReactElement {
  const { checkInId, date, title, subtitle, badges, durationMin } = item;
  const navigation = useAppNavigation();
  const duration = durationMin === null ? null : formatDuration(durationMin);
  const label = [formatDate(date), title, subtitle, duration, ...badges.map((badge) => badge.label)]
    .filter(Boolean)
    .join(', ');
  const content = (
    <>
      <DateTile date={date} tone={item.tone} />
      <Stack grow gap="none">
        <Text variant="row">{title}</Text>
        <Inline wrap justify="space-between" style={styles.times}>
          <Text variant="secondary">{subtitle}</Text>
          {duration && (
            <Text variant="secondary" weight="semibold" color="text">
              {duration}
            </Text>
          )}
        </Inline>
        <Inline wrap gap="xs" style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Inline>
      </Stack>
    </>
  );
  if (!checkInId) {
    return (
      <View accessible role="group" aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('CheckInDetail', { checkInId })}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    outlineOffset: -3,
  },
  times: { rowGap: 0 },
  badges: { marginTop: 6 },
});
