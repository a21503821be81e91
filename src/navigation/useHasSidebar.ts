import { useMember } from '@/contexts/MemberContext';
import { useIsWide } from '@/hooks/useIsWide';

export function useHasSidebar(): boolean {
  const { user } = useMember();
  return useIsWide() && user.role !== 'student';
}
