import { getScheduledPeriod } from '@domain/attendance/corrections';
import { getSessionKey, type SessionPeriod } from '@domain/attendance/sessionTimes';
import type { CorrectionRequest } from '@domain/callables/attendance';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { SiteType } from '@domain/schemas/program';
import { getLocalDate } from '@domain/time/zonedTime';

import { getCorrectionSubjectId } from '@/offline/operations/attendance';
import type { SyncEntry } from '@/offline/syncEntry';

import type { RefusedTap } from './useRefusedTap';

export const CORRECTION_TITLE_PREFIX = 'Correction · ';

/** What the correction form shows and sends. */
export interface CorrectionSubject extends Pick<
  CheckIn,
  'kind' | 'sessionName' | 'inAt' | 'outAt'
> {
  /** The sync subject of the request. */
  subjectId: string;
  target: CorrectionRequest['target'];
  session: SessionPeriod;
  siteType: SiteType;
  /** The sync subject of a refused tap that the request replaces. */
  refusedTapId: string | null;
  refusalText: string | null;
}

export function buildCheckInSubject(
  checkIn: CheckIn,
  refusedTap: RefusedTap | null,
): CorrectionSubject {
  const { id, kind, sessionName, siteType, inAt, outAt } = checkIn;
  const target =
    refusedTap && !refusedTap.isStored
      ? {
          session: getSessionKey({ ...checkIn, id: checkIn.sessionId }),
          position: refusedTap.position,
        }
      : { checkInId: id };
  return {
    ...{ kind, sessionName, siteType, inAt, outAt, target },
    subjectId: getCorrectionSubjectId(id),
    session: getScheduledPeriod(checkIn),
    refusedTapId: refusedTap && id,
    refusalText: refusedTap?.refusalText ?? null,
  };
}

/**
 * For a refused request whose check-in was never stored. The entry is all that remains of the tap,
 * and it has no site, so its times are shown in `programTimeZone`.
 */
export function buildRefusedRequestSubject(
  { subjectId, title, payload, refusal }: SyncEntry<CorrectionRequest>,
  programTimeZone: string,
): CorrectionSubject {
  const { target, proposedInAt, proposedOutAt } = payload;
  const isLecture = 'session' in target && 'lectureId' in target.session;
  return {
    subjectId,
    target,
    kind: isLecture ? 'lecture' : 'rotation',
    siteType: isLecture ? 'classroom' : 'clinical',
    sessionName: title.replace(CORRECTION_TITLE_PREFIX, ''),
    inAt: proposedInAt,
    outAt: proposedOutAt,
    session: {
      date: getLocalDate(proposedInAt, programTimeZone),
      timeZone: programTimeZone,
      startsAt: proposedInAt,
      endsAt: proposedOutAt,
    },
    refusedTapId: null,
    refusalText: refusal?.text ?? null,
  };
}
