import { type ReactElement, useState } from 'react';

import { listVerifiableCheckIns, type RosterEntry } from '@domain/attendance/roster';
import { canRecordAttendance } from '@domain/attendance/sessionTimes';
import { hasValidCheckIn } from '@domain/attendance/studentDays';
import { RefusalError } from '@domain/refusals/refusal';
import type { CheckIn } from '@domain/schemas/checkIns';
import { formatCount } from '@domain/text';

import { Button } from '@/components/Button';
import { PickerSheet } from '@/components/form/PickerSheet';
import { ErrorNotice } from '@/components/Notice';
import { useShowToast } from '@/components/ToastProvider';
import { playSuccessHaptic } from '@/device/haptics';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';

import { describeRosterEntry, getDayTarget } from '../attendance/rosterText';
import type { DayActions } from '../attendance/useDayActions';
import { useVerifyCheckIns } from '../review/useVerifyCheckIns';
import type { LectureRosterData } from './useLectureRoster';

/** The coordinator's actions for the whole lecture, or null when there are none. */
export function useRosterFooter(
  roster: LectureRosterData | null | undefined,
  actions: DayActions,
): ReactElement | null {
  const now = useNow();
  const showToast = useShowToast();
  const verifyCheckIns = useVerifyCheckIns();
  const [isPicking, setIsPicking] = useState(false);

  const verification = useAction(async (checkIns: CheckIn[]) => {
    const results = await verifyCheckIns(checkIns.map(({ id }) => id));
    const verifiedCount = results.filter(({ refusal }) => !refusal).length;
    if (verifiedCount > 0) {
      playSuccessHaptic();
      showToast({ message: `${formatCount(verifiedCount, 'check-in')} verified` });
    }
    const refusal = results.find((result) => result.refusal)?.refusal;
    if (refusal)
      throw new RefusalError(refusal.reason, 'a check-in was refused', refusal.parameters);
  });

  if (!roster || !canRecordAttendance(roster.session, now)) return null;
  const verifiable = now >= roster.session.endsAt ? listVerifiableCheckIns(roster.entries) : [];
  const recordable = roster.entries.filter(({ status }) => !hasValidCheckIn(status));
  const canVerify = verifiable.length > 0 || verification.isPending;
  if (!canVerify && recordable.length === 0) return null;

  function recordAttendance(entry: RosterEntry | undefined): void {
    setIsPicking(false);
    if (entry) actions.openForm('record', getDayTarget(entry));
  }

  return (
    <>
      <ErrorNotice text={verification.errorText} />
      {canVerify && (
        <Button
          icon="checkmark-done"
          label={verification.isPending ? 'Verifying…' : `Verify all ${verifiable.length}`}
          isLoading={verification.isPending}
          onPress={() => verification.run(verifiable)}
        />
      )}
      {recordable.length > 0 && (
        <Button
          variant="secondary"
          icon="person-add"
          label="Record attendance for a student"
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <PickerSheet
          title="Who was there?"
          options={recordable.map((entry) => ({
            value: entry.student.id,
            label: entry.student.name,
            avatarName: entry.student.name,
            subtitle: describeRosterEntry(entry),
          }))}
          onPressOption={(id) =>
            recordAttendance(recordable.find(({ student }) => student.id === id))
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
