import type { ReactElement } from 'react';

import { hasPendingCorrection } from '@domain/checkIn/history';
import { formatRelativeDate, formatTime } from '@domain/time/format';

import { Notice } from '@/components/Notice';
import { useUnsentEntries } from '@/hooks/useSyncEntries';
import { useAppNavigation } from '@/navigation/params';
import { getCorrectionSubjectId } from '@/offline/operations/attendance';

import type { CheckInSchedule } from '../checkIn/useCheckInSchedule';

/** Prompts for a correction of each recent check-in that has no check-out. */
export function AutoClosedNotices({ schedule }: { schedule: CheckInSchedule }): ReactElement {
  const navigation = useAppNavigation();
  const unsentSubjectIds = useUnsentEntries().map(({ subjectId }) => subjectId);
  const checkIns = schedule.checkIns.filter(
    (checkIn) =>
      checkIn.status === 'auto_closed' &&
      !hasPendingCorrection(checkIn) &&
      !unsentSubjectIds.includes(checkIn.id) &&
      !unsentSubjectIds.includes(getCorrectionSubjectId(checkIn.id)),
  );
  return (
    <>
      {checkIns.map(({ id, sessionName, date, inAt, timeZone }) => (
        <Notice
          key={id}
          tone="warning"
          icon="time"
          title={`You didn’t check out of ${sessionName}`}
          message={`${formatRelativeDate(date, schedule.today)}, from ${formatTime(inAt, timeZone)}. The hours count once you send your times and they are approved.`}
          link={{
            label: 'Request a correction',
            onPress: () => navigation.navigate('CorrectionForm', { checkInId: id }),
          }}
        />
      ))}
    </>
  );
}
