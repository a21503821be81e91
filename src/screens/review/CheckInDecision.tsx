import type { ReactElement } from 'react';

import { getScheduledPeriod } from '@domain/attendance/corrections';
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

import { FlagNotices, StudentReason, TimeColumn } from './AttendanceFacts';
import { DecisionForm, type DecisionProps } from './DecisionForm';
import { TargetCard } from './TargetCard';
import { useTimeAdjustment } from './TimeAdjustment';

function formatReceipt(receivedAt: number | null, { date, timeZone }: CheckIn): string | undefined {
  if (receivedAt === null) return undefined;
  const receivedDate = getLocalDate(receivedAt, timeZone);
  const dateText = receivedDate === date ? '' : `${formatDate(receivedDate, 'short')}, `;
  return `Received ${dateText}${formatTime(receivedAt, timeZone)}`;
}

function listBadges(checkIn: CheckIn): BadgeProps[] {
  const { scheduledStartAt, scheduledEndAt, timeZone, recordedBy } = checkIn;
  const badges: BadgeProps[] = [
    { label: formatDate(checkIn.date), icon: 'calendar' },
    { label: formatTimeRange(scheduledStartAt, scheduledEndAt, timeZone), icon: 'time' },
    { label: checkIn.siteName, icon: SITE_TYPE_STYLES[checkIn.siteType].icon },
  ];
  if (checkIn.isExtraDay) badges.push({ label: 'Extra day', tone: 'info' });
  if (recordedBy) badges.push({ label: `Recorded by ${recordedBy.name}`, tone: 'info' });
  const warnings = checkIn.status === 'closed' ? listBulkWarnings(checkIn) : [];
  return [...badges, ...warnings.map((label) => ({ label, tone: 'warning' as const }))];
}

export function CheckInDecision(props: DecisionProps<'checkin'>): ReactElement {
  const checkIn = props.target.record;
  const { inAt, outAt, inLat, inLng, accuracyM, radiusM, durationMin, timeZone } = checkIn;
  const now = useNow();
  const site = useLiveDocument('sites', checkIn.siteId).data;
  const adjustment = useTimeAdjustment(getScheduledPeriod(checkIn), checkIn);
  return (
    <DecisionForm {...props} adjustment={adjustment}>
      <TargetCard
        student={props.student}
        title={checkIn.sessionName}
        statusBadge={getCheckInBadge(checkIn, now)}
        badges={listBadges(checkIn)}
      >
        <Grid minColumnWidth={76}>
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
          <TimeColumn
            label="Duration"
            value={durationMin === null ? '–' : formatDuration(durationMin)}
          />
        </Grid>
        {checkIn.flagReason ? <StudentReason text={checkIn.flagReason} /> : null}
      </TargetCard>
      <FlagNotices checkIn={checkIn} />
      {site && inLat !== null && inLng !== null && (
        <GeofenceDiagram
          site={{ ...site, radiusM }}
          position={{ lat: inLat, lng: inLng, accuracyM }}
          height={170}
        />
      )}
    </DecisionForm>
  );
}
