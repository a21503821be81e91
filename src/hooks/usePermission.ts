import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDevice } from '@/contexts/DeviceContext';

import { useOnForeground } from './useOnForeground';

/** The location provider or the notification scheduler. */
export interface PermissionSource<Permission> {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}

interface PermissionState<Permission> {
  /** Undefined until the system has responded. */
  permission: Permission | undefined;
  /** Shows the system's prompt, if it still can. */
  requestPermission: () => Promise<void>;
}

/** One value for every screen, read again whenever the user returns from Settings. */
export function usePermission<Permission>(
  source: PermissionSource<Permission>,
): PermissionState<Permission> {
  const queryClient = useQueryClient();
  const isLocation = Object.is(source, useDevice().location);
  const queryKey = ['permission', isLocation ? 'location' : 'notifications'];
  const { data, refetch } = useQuery({ queryKey, queryFn: () => source.getPermission() });
  useOnForeground(() => void refetch());
  return {
    permission: data,
    async requestPermission() {
      queryClient.setQueryData(queryKey, await source.requestPermission());
    },
  };
}
