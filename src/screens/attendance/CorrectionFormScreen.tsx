import { type ReactElement, useState } from 'react';

import { isCorrectable } from '@domain/attendance/corrections';
import { hasPendingCorrection } from '@domain/checkIn/history';
import { getRefusalText } from '@domain/refusals/refusal';
import type { CheckIn } from '@domain/schemas/checkIns';

import { EmptyState } from '@/components/EmptyState';
import { Loaded, NotFound } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useMember } from '@/contexts/MemberContext';
import { useSyncEntries } from '@/hooks/useSyncEntries';
import { useAppNavigation, useRouteParams } from '@/navigation/params';
import { requestCorrectionOperation } from '@/offline/operations/attendance';

import { CorrectionForm } from './CorrectionForm';
import {
  buildCheckInSubject,
  buildRefusedRequestSubject,
  type CorrectionSubject,
} from './correctionSubject';
import { useCheckIn } from './useCheckIn';
import { type RefusedTap, useRefusedTap } from './useRefusedTap';

function findSubject(
  stored: CheckIn | null | undefined,
  refusedTap: RefusedTap | null,
): CorrectionSubject | null {
  if (refusedTap && !refusedTap.isStored)
    return buildCheckInSubject(refusedTap.preview, refusedTap);
  if (!stored || !isCorrectable(stored) || hasPendingCorrection(stored)) return null;
  return buildCheckInSubject(refusedTap?.preview ?? stored, refusedTap);
}

export function CorrectionFormScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [{ checkInId, refusedSubjectId }] = useRouteParams<'CorrectionForm'>();
  const { timeZone } = useMember().program;
  const refusedRequest = useSyncEntries(requestCorrectionOperation).find(
    ({ subjectId, status }) => subjectId === refusedSubjectId && status === 'refused',
  );
  const id = refusedRequest ? undefined : (checkInId ?? refusedSubjectId);
  const stored = useCheckIn(id);
  const refusedTap = useRefusedTap(id);
  const currentSubject = refusedRequest
    ? buildRefusedRequestSubject(refusedRequest, timeZone)
    : findSubject(stored.data, refusedTap);
  // Kept once found: sending the request changes its sources while the form is still on screen.
  const [subject, setSubject] = useState(currentSubject);
  if (!subject && currentSubject) setSubject(currentSubject);

  if (subject) return <CorrectionForm subject={subject} />;
  return (
    <Screen title="Request a correction">
      <Loaded loadable={stored}>
        {(checkIn) =>
          checkIn ? (
            <EmptyState
              icon="lock-closed"
              tone="neutral"
              title="This can’t be corrected now"
              message={getRefusalText(
                hasPendingCorrection(checkIn)
                  ? 'correction_already_requested'
                  : 'check_in_not_correctable',
              )}
              action={{
                label: 'View the check-in',
                onPress: () => navigation.replace('CheckInDetail', { checkInId: checkIn.id }),
              }}
            />
          ) : (
            <NotFound noun="check-in" />
          )
        }
      </Loaded>
    </Screen>
  );
}
