import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDevice } from '@/contexts/DeviceContext';
import type { LocationResult } from '@/device/LocationProvider';
import { useOnForeground } from '@/hooks/useOnForeground';

/* The latest result is shared, so the Check-in screen does not repeat the request made on Home. */

const RESULT_KEY = ['location', 'result'];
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
    // The request may have prompted, so usePermission must read again.
    void queryClient.invalidateQueries({ queryKey: ['permission'] });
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
