import type { ReactElement } from 'react';

import { HOUR_MS } from '@domain/time/dates';
import { formatDuration, formatTimeRange } from '@domain/time/format';

import { getCheckInBadge } from '@/components/checkInBadges';
import { Row, RowGroup } from '@/components/Row';
import { SYNC_BADGES } from '@/components/syncBadges';
import { useAppNavigation } from '@/navigation/params';

import type { CheckInSchedule } from '../checkIn/useCheckInSchedule';

/** Keeps a night shift, which has the previous date, on Home for the rest of the morning. */
const RECENT_CHECK_OUT_MS = 6 * HOUR_MS;

/** Today's check-ins that have a check-out. */
export function FinishedCheckIns({ schedule }: { schedule: CheckInSchedule }): ReactElement | null {
  const navigation = useAppNavigation();
  const { today, now } = schedule;
  const rows = schedule.checkIns.flatMap((checkIn) => {
    const { id, date, inAt, outAt, durationMin, timeZone, status, flagged, syncStatus } = checkIn;
    if (outAt === null || (date !== today && now - outAt > RECENT_CHECK_OUT_MS)) return [];
    const isUnsent = syncStatus === 'pending' || syncStatus === 'refused';
    const showsSyncStatus = isUnsent || (status === 'closed' && !flagged);
    return (
      <Row
        key={id}
        title={checkIn.sessionName}
        subtitle={`${formatTimeRange(inAt, outAt, timeZone)} · ${formatDuration(durationMin ?? 0)}`}
        badge={
          showsSyncStatus ? SYNC_BADGES[syncStatus ?? 'synced'] : getCheckInBadge(checkIn, now)
        }
        onPress={() =>
          isUnsent
            ? navigation.navigate('Sync')
            : navigation.navigate('CheckInDetail', { checkInId: id })
        }
      />
    );
  });
  return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : null;
}
