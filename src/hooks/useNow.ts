import { useSyncExternalStore } from 'react';

import { MINUTE_MS } from '@domain/time/dates';
import { getLocalDate } from '@domain/time/zonedTime';

import { useDevice } from '@/contexts/DeviceContext';
import { useMember } from '@/contexts/MemberContext';

/** The clock's time, rounded down to `resolutionMs`. For a tap's time, call `clock.now()`. */
export function useNow(resolutionMs: number = MINUTE_MS): number {
  const { clock } = useDevice();
  return useSyncExternalStore(
    clock.subscribe,
    () => Math.floor(clock.now() / resolutionMs) * resolutionMs,
  );
}

/** Today's date in the program's time zone. */
export function useToday(): string {
  const { program } = useMember();
  return getLocalDate(useNow(15 * MINUTE_MS), program.timeZone);
}
