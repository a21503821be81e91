import type { ReactElement } from 'react';

import { calculateElapsedMin } from '@domain/attendance/expiry';
import type { Correction } from '@domain/schemas/attendance';
import type { CheckIn } from '@domain/schemas/checkIns';
import { formatDate, formatDuration, formatTime, formatTimeRange } from '@domain/time/format';

import type { BadgeProps } from '@/components/Badge';
import { getCheckInBadge } from '@/components/checkInBadges';
import { GeofenceDiagram } from '@/components/GeofenceDiagram';
import { Grid } from '@/components/Layout';
import { Hint, Notice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { useLiveDocument } from '@/hooks/useLiveData';
import { useNow } from '@/hooks/useNow';
import { useRecentRotations } from '@/hooks/useRecentRotations';
import { useAppNavigation } from '@/navigation/params';
import { CheckInFlags } from '@/screens/attendance/CheckInOverview';

import { StudentReason, TimeColumn } from './AttendanceFacts';
import { DecisionForm, type DecisionProps } from './DecisionForm';
import { TargetCard } from './TargetCard';
import { useTimeAdjustment } from './useTimeAdjustment';

const STATUS_BADGES: Record<Correction['status'], BadgeProps> = {
  submitted: { label: 'Correction', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  returned: { label: 'Returned', tone: 'warning' },
};

function StoredCheckIn({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const { id, inAt, outAt, timeZone } = checkIn;
  return (
    <>
      <RowGroup>
        <Row
          icon="time"
          tone="neutral"
          title="On record now"
          subtitle={
            outAt === null
              ? `Checked in at ${formatTime(inAt, timeZone)}`
              : formatTimeRange(inAt, outAt, timeZone)
          }
          badge={getCheckInBadge(checkIn, now)}
          onPress={() => navigation.navigate('CheckInDetail', { checkInId: id })}
        />
      </RowGroup>
      <CheckInFlags checkIn={checkIn} />
    </>
  );
}

function RefusedTap({ correction }: { correction: Correction }): ReactElement {
  const rotation = useRecentRotations([correction.date]).data?.find(
    ({ id }) => id === correction.rotationId,
  );
  const lecture = useLiveDocument('lectures', correction.lectureId).data;
  const site = useLiveDocument('sites', (rotation ?? lecture)?.siteId).data;
  return (
    <>
      <Notice
        title="No check-in is on record"
        message="The student’s tap couldn’t be saved, so they sent its times to you."
      />
      {site && correction.position && (
        <GeofenceDiagram site={site} position={correction.position} height={170} />
      )}
    </>
  );
}

export function CorrectionDecision(props: DecisionProps<'correction'>): ReactElement {
  const correction = props.target.record;
  const { proposedInAt: inAt, proposedOutAt: outAt, timeZone, date } = correction;
  const checkIn = useLiveDocument('checkins', correction.checkInId).data;
  const adjustment = useTimeAdjustment(
    { date, timeZone, startsAt: inAt, endsAt: outAt },
    { inAt, outAt },
  );
  return (
    <DecisionForm
      {...props}
      adjustment={adjustment}
      footnote={<Hint icon="time" text="Approving verifies the check-in with these times." />}
    >
      <TargetCard
        student={props.student}
        title={correction.sessionName}
        statusBadge={STATUS_BADGES[correction.status]}
        badges={[
          { label: formatDate(date), icon: 'calendar' },
          { label: correction.siteName, icon: 'location' },
        ]}
      >
        <Grid minColumnWidth={76}>
          <TimeColumn label="Proposed in" value={formatTime(inAt, timeZone)} />
          <TimeColumn label="Proposed out" value={formatTime(outAt, timeZone)} />
          <TimeColumn label="Duration" value={formatDuration(calculateElapsedMin(inAt, outAt))} />
        </Grid>
        <StudentReason text={correction.reason} />
      </TargetCard>
      {checkIn && <StoredCheckIn checkIn={checkIn} />}
      {checkIn === null && <RefusedTap correction={correction} />}
    </DecisionForm>
  );
}
