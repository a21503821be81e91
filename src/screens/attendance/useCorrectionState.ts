import { hasPendingCorrection } from '@domain/checkIn/history';
import { sortBy } from '@domain/data/lists';
import type { Correction } from '@domain/schemas/attendance';
import type { CheckIn } from '@domain/schemas/checkIns';

import { useMember } from '@/contexts/MemberContext';
import { useLiveQuery } from '@/hooks/useLiveData';
import { useSyncEntries } from '@/hooks/useSyncEntries';
import {
  getCorrectionSubjectId,
  requestCorrectionOperation,
} from '@/offline/operations/attendance';
import { buildCheckInCorrectionsQuery } from '@/services/attendance';

type Proposal = Pick<Correction, 'id' | 'proposedInAt' | 'proposedOutAt' | 'reason'>;

export interface CorrectionState {
  /** True from the moment that a request is queued until an educator decides it. */
  isPending: boolean;
  isQueued: boolean;
  /** The pending request, once it is known. */
  proposal: Proposal | null;
  /** Why the server refused the latest request. */
  refusalText: string | null;
  correctionIds: string[];
}

export function useCorrectionState(checkIn: CheckIn): CorrectionState {
  const { user } = useMember();
  const { data: corrections = [] } = useLiveQuery(
    buildCheckInCorrectionsQuery(user, checkIn.studentId, checkIn.id),
  );
  const entry = useSyncEntries(requestCorrectionOperation)
    .filter(({ subjectId }) => subjectId === getCorrectionSubjectId(checkIn.id))
    .at(-1);
  const queued =
    entry?.status === 'pending' ? { ...entry.payload, id: entry.payload.correctionId } : null;
  const submitted = corrections.find(({ status }) => status === 'submitted');
  return {
    isPending: queued !== null || hasPendingCorrection(checkIn),
    isQueued: queued !== null,
    proposal: queued ?? submitted ?? null,
    refusalText: entry?.refusal?.text ?? null,
    correctionIds: sortBy(corrections, ({ submittedAt }) => submittedAt, 'desc').map(
      ({ id }) => id,
    ),
  };
}
