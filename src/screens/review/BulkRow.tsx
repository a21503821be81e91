import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { listBulkWarnings } from '@domain/review/bulkWarnings';
import type { CheckInItem } from '@domain/review/queue';
import { formatDate, formatTimeRange } from '@domain/time/format';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { Stack } from '@/components/Layout';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppNavigation } from '@/navigation/params';
import { SPACING } from '@/theme/metrics';

import { formatItemHours } from './BulkCard';

interface BulkRowProps {
  item: CheckInItem;
  isChecked: boolean;
  onToggle: () => void;
}

export function BulkRow({ item, isChecked, onToggle }: BulkRowProps): ReactElement {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { id, kind, date, inAt, outAt, closesAt, timeZone, siteName } = item.record;
  const warnings = listBulkWarnings(item.record);
  const name = kind === 'lecture' ? item.student.name : formatDate(date);
  const hours = formatItemHours([item]);
  const times = formatTimeRange(inAt, outAt ?? closesAt, timeZone);
  return (
    <>
      <Row
        title={name}
        trailing={
          <Text variant="label" tabular style={styles.hours}>
            {hours}
          </Text>
        }
        trailingLabel={hours}
        subtitle={isWide ? `${times} · ${siteName}` : times}
        isChecked={isChecked}
        onPress={onToggle}
        action={
          <IconButton
            icon="chevron-forward"
            size={18}
            color="secondary"
            label={`Open ${item.student.name}’s check-in of ${formatDate(date)}`}
            onPress={() => navigation.navigate('Evaluate', { targetType: 'checkin', targetId: id })}
          />
        }
      />
      {warnings.length > 0 && (
        <Stack gap="xs" style={styles.notes}>
          {warnings.map((warning) => (
            <Badge key={warning} label={warning} tone="warning" icon="alert-circle" />
          ))}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hours: { flexShrink: 0, marginRight: -SPACING.md },
  // Aligned with the row's title, after its checkbox.
  notes: { marginTop: -SPACING.xs, paddingLeft: 50, paddingRight: 14, paddingBottom: SPACING.md },
});
