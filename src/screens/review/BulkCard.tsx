import type { ReactElement } from 'react';

import { sumBy } from '@domain/data/lists';
import { listBulkWarnings } from '@domain/review/bulkWarnings';
import type { CheckInItem } from '@domain/review/queue';
import type { CheckIn } from '@domain/schemas/checkIns';
import { formatCount } from '@domain/text';
import { formatHours } from '@domain/time/format';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/params';

export const BULK_KINDS = {
  rotation: { noun: 'shift', icon: 'time', tone: 'success' },
  lecture: { noun: 'lecture check-in', icon: 'school', tone: 'accent' },
} as const;

export function formatItemHours(items: readonly { record: CheckIn }[]): string {
  return `${formatHours(sumBy(items, ({ record }) => record.durationMin ?? 0))} h`;
}

export function getBulkTitle(kind: CheckIn['kind'], itemCount: number): string {
  return `${formatCount(itemCount, BULK_KINDS[kind].noun)} ready to verify`;
}

interface BulkCardProps {
  kind: CheckIn['kind'];
  items: readonly CheckInItem[];
}

/** Leads to the bulk list. Renders nothing when there are no `items`. */
export function BulkCard({ kind, items }: BulkCardProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (items.length === 0) return null;
  const { icon, tone } = BULK_KINDS[kind];
  const warningCount = items.filter(({ record }) => listBulkWarnings(record).length > 0).length;
  const statusText =
    warningCount === 0 ? 'All inside the site radius' : `${warningCount} to look at first`;
  return (
    <Card>
      <Inline gap="md">
        <IconTile icon={icon} tone={tone} />
        <Stack grow gap="none">
          <Text variant="row">{getBulkTitle(kind, items.length)}</Text>
          <Text variant="secondary">{`${statusText} · ${formatItemHours(items)}`}</Text>
        </Stack>
      </Inline>
      <Button
        variant="tinted"
        size="small"
        icon="checkmark-done"
        label={kind === 'lecture' ? 'Review lectures' : 'Review and verify'}
        onPress={() => navigation.navigate('VerifyCheckIns', { kind })}
      />
    </Card>
  );
}
