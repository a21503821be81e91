import { canDecideAttendance } from '@domain/review/routing';

import { useMember } from '@/contexts/MemberContext';
import { useRecentRotations } from '@/hooks/useRecentRotations';

interface SessionReference {
  date: string;
  rotationId?: string | null;
}

/** Whether the user can record, excuse and decide a session's attendance. */
export function useCanManageSession({ date, rotationId }: SessionReference): boolean {
  const { user } = useMember();
  const rotations = useRecentRotations(user.role === 'evaluator' ? [date] : undefined).data;
  return canDecideAttendance(
    user,
    rotations?.find(({ id }) => id === rotationId),
  );
}
