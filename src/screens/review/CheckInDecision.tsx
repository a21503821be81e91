import type { ReactElement } from 'react';

import { getScheduledPeriod } from '@domain/attendance/corrections';
import { calculateDistanceM } from '@domain/checkIn/distance';
import { listBulkWarnings } from '@domain/review/bulkWarnings';
import type { CheckIn } from '@domain/schemas/checkIns';
import { formatDate, formatDuration, formatTime, formatTimeRange } from '@domain/time/format';
import { getLocalDate } from '@domain/time/zonedTime';

import type { BadgeProps } from '@/components/Badge';
import { getCheckInBadge } from '@/components/checkInBadges';
import { GeofenceDiagram } from '@/components/GeofenceDiagram';
import { Grid } from '@/components/Layout';
import { SITE_TYPE_STYLES } from '@/components/siteTypeStyles';
import { useLiveDocument } from '@/hooks/useLiveData';
import { useNow } from '@/hooks/useNow';
import { CheckInFlags } from '@/screens/attendance/CheckInOverview';

import { StudentReason, TimeColumn } from './AttendanceFacts';
import { DecisionForm, type DecisionProps } from './DecisionForm';
import { TargetCard } from './TargetCard';
import { useTimeAdjustment } from './useTimeAdjustment';

function formatReceipt(receivedAt: number | null, { date, timeZone }: CheckIn): string | undefined {
  if (receivedAt === null) return undefined;
  const receivedDate = getLocalDate(receivedAt, timeZone);
  const dateText = receivedDate === date ? '' : `${formatDate(receivedDate, 'short')}, `;
  return `Received ${dateText}${formatTime(receivedAt, timeZone)}`;
}

function listBadges(checkIn: CheckIn): BadgeProps[] {
  const { scheduledStartAt, scheduledEndAt, timeZone, durationMin, recordedBy } = checkIn;
  const badges: BadgeProps[] = [
    { label: formatDate(checkIn.date), icon: 'calendar' },
    { label: checkIn.siteName, icon: SITE_TYPE_STYLES[checkIn.siteType].icon },
    {
      label: `Scheduled ${formatTimeRange(scheduledStartAt, scheduledEndAt, timeZone)}`,
      icon: 'time',
    },
  ];
  if (durationMin !== null) badges.push({ label: formatDuration(durationMin), tone: 'primary' });
  if (checkIn.isExtraDay) badges.push({ label: 'Extra day', tone: 'info' });
  if (recordedBy) badges.push({ label: `Recorded by ${recordedBy.name}`, tone: 'info' });
  const warnings = checkIn.status === 'closed' ? listBulkWarnings(checkIn) : [];
  return [...badges, ...warnings.map((label) => ({ label, tone: 'warning' as const }))];
}

/** Hidden once the site has been moved, because it would contradict the stored distance. */
function PositionDiagram({ checkIn }: { checkIn: CheckIn }): ReactElement | null {
  const { siteId, inLat, inLng, accuracyM, distanceM, radiusM } = checkIn;
  const site = useLiveDocument('sites', siteId).data;
  if (!site || inLat === null || inLng === null) return null;
  const position = { lat: inLat, lng: inLng, accuracyM };
  if (calculateDistanceM(position, site) !== distanceM) return null;
  return <GeofenceDiagram site={{ ...site, radiusM }} position={position} height={170} />;
}

export function CheckInDecision(props: DecisionProps<'checkin'>): ReactElement {
  const checkIn = props.target.record;
  const { inAt, outAt, timeZone } = checkIn;
  const now = useNow();
  const adjustment = useTimeAdjustment(getScheduledPeriod(checkIn), checkIn);
  return (
    <DecisionForm {...props} adjustment={adjustment}>
      <TargetCard
        student={props.student}
        title={checkIn.sessionName}
        statusBadge={getCheckInBadge(checkIn, now)}
        badges={listBadges(checkIn)}
      >
        <Grid minColumnWidth={110}>
          <TimeColumn
            label="Check-in"
            value={formatTime(inAt, timeZone)}
            caption={formatReceipt(checkIn.receivedAt, checkIn)}
          />
          <TimeColumn
            label="Check-out"
            value={outAt === null ? 'None' : formatTime(outAt, timeZone)}
            caption={formatReceipt(checkIn.outReceivedAt, checkIn)}
          />
        </Grid>
        {checkIn.flagReason ? <StudentReason text={checkIn.flagReason} /> : null}
      </TargetCard>
      <CheckInFlags checkIn={checkIn} />
      <PositionDiagram checkIn={checkIn} />
    </DecisionForm>
  );
}
