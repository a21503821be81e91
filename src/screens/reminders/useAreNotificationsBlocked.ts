import { useDevice } from '@/contexts/DeviceContext';
import { usePermission } from '@/hooks/usePermission';

/** False until the permission has been read, so that the warning never flashes. */
export function useAreNotificationsBlocked(): boolean {
  const { permission } = usePermission(useDevice().notifications);
  return permission === 'denied' || permission === 'undetermined';
}
