import type { ReactElement } from 'react';

import type { AttendanceTotals } from '@domain/attendance/attendanceStatus';
import { formatCount, formatPercent } from '@domain/text';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { ProgressRing } from '@/components/Progress';
import { Text } from '@/components/Text';

import { DAY_BADGES } from './dayBadges';

export function AttendanceRateCard({ totals }: { totals: AttendanceTotals }): ReactElement {
  const { attendanceRate, presentCount, absentCount } = totals;
  const counts = [
    { ...DAY_BADGES.late, count: totals.lateCount },
    { ...DAY_BADGES.absent, count: absentCount },
    { ...DAY_BADGES.excused, count: totals.excusedCount },
    { ...DAY_BADGES.pending, count: totals.pendingCount },
  ].filter(({ count }) => count > 0);
  return (
    <Card>
      <Inline gap="lg">
        <ProgressRing
          tone="success"
          ratio={attendanceRate ?? 0}
          label={formatPercent(attendanceRate)}
        />
        <Stack grow gap="xs">
          <Text variant="secondary">Attendance this term</Text>
          <Text variant="section">
            {attendanceRate === null
              ? 'Nothing to count yet'
              : `${presentCount} of ${formatCount(presentCount + absentCount, 'session')}`}
          </Text>
          {counts.length > 0 && (
            <Inline wrap gap="xs">
              {counts.map(({ label, tone, count }) => (
                <Badge key={label} tone={tone} label={`${count} ${label.toLowerCase()}`} />
              ))}
            </Inline>
          )}
        </Stack>
      </Inline>
    </Card>
  );
}
