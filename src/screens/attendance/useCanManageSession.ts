import { canDecideAttendance } from '@domain/review/routing';
import type { Session } from '@domain/schedule/sessions';

import { useMember } from '@/contexts/MemberContext';
import { useRotations } from '@/hooks/useProgramData';

/** Whether the user can record, excuse and decide a session's attendance. */
export function useCanManageSession(): (session: Pick<Session, 'rotationId'>) => boolean {
  const { user } = useMember();
  const rotations = useRotations().data;
  return ({ rotationId }) =>
    canDecideAttendance(
      user,
      rotations?.find(({ id }) => id === rotationId),
    );
}
