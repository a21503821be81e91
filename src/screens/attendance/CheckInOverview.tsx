import type { ReactElement } from 'react';

import { calculateElapsedMin } from '@domain/attendance/expiry';
import { formatDistance } from '@domain/checkIn/distance';
import { describeFlag, FLAG_LABELS } from '@domain/checkIn/flagText';
import type { LocalCheckIn } from '@domain/checkIn/queuedTaps';
import type { CheckIn } from '@domain/schemas/checkIns';
import { SITE_TYPE_LABELS } from '@domain/schemas/program';
import {
  formatDate,
  formatDateTime,
  formatDuration,
  formatTime,
  formatTimeRange,
} from '@domain/time/format';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { getCheckInBadge } from '@/components/checkInBadges';
import { Divider, Inline, Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { SITE_TYPE_STYLES } from '@/components/siteTypeStyles';
import { SYNC_BADGES } from '@/components/syncBadges';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';
import { useNow } from '@/hooks/useNow';

import { DAY_BADGES } from './dayBadges';

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Stack gap="none">
      <Text variant="caption">{label}</Text>
      <Text variant="section">{value}</Text>
    </Stack>
  );
}

export function CheckInTimesCard({ checkIn }: { checkIn: LocalCheckIn }): ReactElement {
  const { inAt, outAt, durationMin, timeZone, syncStatus, isExtraDay } = checkIn;
  const { lateThresholdMin } = useMember().program;
  const now = useNow();
  const delayMin = calculateElapsedMin(checkIn.scheduledStartAt, inAt);
  const elapsedMin =
    checkIn.status === 'open' ? Math.max(0, calculateElapsedMin(inAt, now)) : durationMin;
  return (
    <Card>
      <Stack gap="none">
        <Text variant="secondary">{formatDate(checkIn.date, 'long')}</Text>
        <Text variant="heading">{checkIn.sessionName}</Text>
      </Stack>
      <Inline wrap gap="xs">
        <Badge {...getCheckInBadge(checkIn, now)} />
        {isExtraDay && <Badge {...DAY_BADGES.extra} />}
        {!isExtraDay && delayMin > lateThresholdMin && (
          <Badge {...DAY_BADGES.late} label={`${formatDuration(delayMin)} after the start`} />
        )}
        {syncStatus && <Badge {...SYNC_BADGES[syncStatus]} />}
      </Inline>
      <Divider />
      <Inline wrap justify="space-between">
        <Figure label="In" value={formatTime(inAt, timeZone)} />
        <Figure label="Out" value={outAt === null ? '–' : formatTime(outAt, timeZone)} />
        <Figure
          label={checkIn.status === 'open' ? 'So far' : 'Duration'}
          value={elapsedMin === null ? '–' : formatDuration(elapsedMin)}
        />
      </Inline>
    </Card>
  );
}

export function CheckInFlags({ checkIn }: { checkIn: CheckIn }): ReactElement {
  return (
    <>
      {checkIn.flags.map((flag) => (
        <Notice
          key={flag}
          tone={checkIn.status === 'verified' ? 'neutral' : 'warning'}
          icon="flag"
          title={FLAG_LABELS[flag]}
          message={describeFlag(flag, checkIn)}
        />
      ))}
    </>
  );
}

function describeLocation({ distanceM, accuracyM, outDistanceM, radiusM }: CheckIn): string {
  return [
    distanceM !== null && `Site area ${formatDistance(radiusM)}`,
    accuracyM !== null && accuracyM > 0 && `accurate to ${formatDistance(accuracyM)}`,
    outDistanceM !== null && `checked out ${formatDistance(outDistanceM)} away`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function CheckInFacts({ checkIn }: { checkIn: LocalCheckIn }): ReactElement {
  const { siteType, distanceM, recordedBy, flagReason, timeZone } = checkIn;
  const scheduledText = formatTimeRange(checkIn.scheduledStartAt, checkIn.scheduledEndAt, timeZone);
  return (
    <RowGroup>
      {flagReason ? (
        <Row icon="chatbox-ellipses" tone="warning" title="Reason given" subtitle={flagReason} />
      ) : null}
      <Row
        {...SITE_TYPE_STYLES[siteType]}
        title={checkIn.siteName}
        subtitle={`${SITE_TYPE_LABELS[siteType]} · scheduled ${scheduledText}`}
      />
      {recordedBy ? (
        <Row
          avatarName={recordedBy.name}
          title={`Recorded by ${recordedBy.name}`}
          subtitle="No location was taken"
        />
      ) : (
        <Row
          icon="navigate"
          tone="info"
          title={distanceM === null ? 'No location' : `${formatDistance(distanceM)} from the site`}
          subtitle={describeLocation(checkIn)}
        />
      )}
      {checkIn.syncStatus !== 'pending' && (
        <Row
          icon="cloud-done"
          tone="neutral"
          title="Received"
          subtitle={formatDateTime(checkIn.receivedAt, timeZone)}
        />
      )}
    </RowGroup>
  );
}
