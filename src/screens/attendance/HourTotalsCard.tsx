import type { ReactElement } from 'react';

import { SITE_TYPE_LABELS, type SiteType, siteTypeSchema } from '@domain/schemas/program';
import { formatNumber } from '@domain/text';
import { formatHours } from '@domain/time/format';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Divider, Grid, Inline, Stack } from '@/components/Layout';
import { ProgressBar } from '@/components/Progress';
import { SITE_TYPE_STYLES } from '@/components/siteTypeStyles';
import { Text } from '@/components/Text';
import type { StudentHours } from '@/hooks/useStudentHours';

function SiteTypeTotal({ type, minutes }: { type: SiteType; minutes: number }): ReactElement {
  return (
    <Inline>
      <IconTile {...SITE_TYPE_STYLES[type]} size={34} />
      <Stack grow gap="none">
        <Text variant="label">{formatHours(minutes)} h</Text>
        <Text variant="caption">{SITE_TYPE_LABELS[type]}</Text>
      </Stack>
    </Inline>
  );
}

export function HourTotalsCard({ hours }: { hours: StudentHours }): ReactElement {
  const { verifiedMinutes, pendingMinutes, verifiedMinutesBySiteType, targetHours } = hours;
  return (
    <Card>
      <Stack gap="sm">
        <Text variant="secondary">Verified hours this term</Text>
        <Inline wrap justify="space-between">
          <Inline gap="xs" align="baseline">
            <Text variant="figure">{formatHours(verifiedMinutes)}</Text>
            <Text variant="secondary" weight="medium">
              {targetHours ? `of ${formatNumber(targetHours)} h` : 'h'}
            </Text>
          </Inline>
          {pendingMinutes > 0 && (
            <Badge icon="hourglass" label={`${formatHours(pendingMinutes)} h awaiting sign-off`} />
          )}
        </Inline>
        {targetHours ? <ProgressBar ratio={verifiedMinutes / 60 / targetHours} /> : null}
      </Stack>
      <Divider />
      <Grid minColumnWidth={112}>
        {siteTypeSchema.options.map((type) => (
          <SiteTypeTotal key={type} type={type} minutes={verifiedMinutesBySiteType[type]} />
        ))}
      </Grid>
      {verifiedMinutesBySiteType.classroom > 0 && (
        <Text variant="caption">Classroom hours are reported apart from the total.</Text>
      )}
    </Card>
  );
}
