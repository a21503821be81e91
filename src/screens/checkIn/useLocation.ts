import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDevice } from '@/contexts/DeviceContext';
import type { LocationPermission, LocationResult } from '@/device/LocationProvider';
import { useOnForeground } from '@/hooks/useOnForeground';

/* The latest result is shared, so the Check-in screen does not repeat the request made on Home. */

const RESULT_KEY = ['location', 'result'];
const PERMISSION_KEY = ['location', 'permission'];
/** Long enough to cover the navigation from Home. */
const SHARED_RESULT_MAX_AGE_MS = 3000;

/** Returns a function that requests the position, unless the last result is within `maxAgeMs`. */
export function useReadLocation(): (maxAgeMs?: number) => Promise<LocationResult> {
  const { location } = useDevice();
  const queryClient = useQueryClient();
  return async (maxAgeMs = 0) => {
    const result = await queryClient.fetchQuery({
      queryKey: RESULT_KEY,
      queryFn: () => location.getPosition(),
      staleTime: maxAgeMs,
    });
    void queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
    return result;
  };
}

export interface LocationReading {
  /** Null until the first result. */
  result: LocationResult | null;
  isLocating: boolean;
  retry: () => void;
}

/** Requests the position on mount, and again on return from Settings if the permission allows. */
export function useLocationReading(): LocationReading {
  const { location } = useDevice();
  const readLocation = useReadLocation();
  const { data, isFetching, isFetchedAfterMount } = useQuery({
    queryKey: RESULT_KEY,
    queryFn: () => location.getPosition(),
    staleTime: SHARED_RESULT_MAX_AGE_MS,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  // Dismissing Android's prompt also foregrounds the app, so this must never prompt again.
  useOnForeground(async () => {
    const permission = await location.getPermission();
    if (permission !== 'denied' && permission !== 'undetermined') await readLocation();
  });
  const isOutdated = isFetching && !isFetchedAfterMount && data?.status === 'located';
  return {
    result: isOutdated ? null : (data ?? null),
    isLocating: isFetching,
    retry: () => void readLocation(),
  };
}

export interface LocationPermissionState {
  permission: LocationPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** Never prompts by itself. */
export function useLocationPermission(): LocationPermissionState {
  const { location } = useDevice();
  const { data, refetch } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => location.getPermission(),
  });
  useOnForeground(() => void refetch());
  return {
    permission: data,
    async requestPermission() {
      await location.requestPermission();
      await refetch();
    },
  };
}
