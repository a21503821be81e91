import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { StudentDay } from '@domain/attendance/studentDays';
import { formatDate, formatDuration } from '@domain/time/format';

import { Badge } from '@/components/Badge';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/navigation/params';
import { SPACING } from '@/theme/metrics';

import { DateTile } from './DateTile';
import type { TimesheetItem } from './timesheetItems';

interface TimesheetRowProps {
  item: TimesheetItem;
  onOpenMissedDay: (day: StudentDay) => void;
}

export function TimesheetRow({ item, onOpenMissedDay }: TimesheetRowProps): ReactElement {
  const { source, date, title, subtitle, badges, durationMin } = item;
  const navigation = useAppNavigation();
  const duration = durationMin === null ? null : formatDuration(durationMin);
  const label = [formatDate(date), title, subtitle, duration, ...badges.map((badge) => badge.label)]
    .filter(Boolean)
    .join(', ');

  function openItem(): void {
    if ('missedDay' in source) onOpenMissedDay(source.missedDay);
    else navigation.navigate('CheckInDetail', source);
  }

  return (
    <Touchable label={label} onPress={openItem} style={styles.row}>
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
