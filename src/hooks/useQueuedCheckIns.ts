import { useMemo } from 'react';

import { type LocalCheckIn, overlayQueuedTaps } from '@domain/checkIn/queuedTaps';
import type { CheckIn } from '@domain/schemas/checkIns';

import { checkInOperation, checkOutOperation } from '@/offline/operations/checkIn';

import type { Loadable } from './loadable';
import { useSyncEntries } from './useSyncEntries';

/** The signed-in student's `stored` check-ins with the queued taps applied, newest first. */
export function useQueuedCheckIns(stored: Loadable<CheckIn[]>): Loadable<LocalCheckIn[]> {
  const checkInTaps = useSyncEntries(checkInOperation);
  const checkOutTaps = useSyncEntries(checkOutOperation);
  const data = useMemo(
    () => stored.data && overlayQueuedTaps(stored.data, checkInTaps, checkOutTaps),
    [stored.data, checkInTaps, checkOutTaps],
  );
  return { ...stored, data };
}
