import type { Session } from '@domain/schedule/sessions';

import type { CheckInParams } from '@/navigation/routes/checkIn';

/** Sets both keys, so that merging the result into a route's params replaces its session. */
export function getCheckInParams(session: Session): NonNullable<CheckInParams['CheckIn']> {
  return { rotationId: session.rotationId ?? undefined, lectureId: session.lectureId ?? undefined };
}
