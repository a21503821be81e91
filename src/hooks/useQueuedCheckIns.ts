import { useMemo } from 'react';

import { type LocalCheckIn, overlayQueuedTaps } from '@domain/checkIn/queuedTaps';
import type { CheckIn, Position } from '@domain/schemas/checkIns';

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

export interface RefusedTap {
  /** The check-in as the app computed it. `outAt` is null if the student has not checked out. */
  preview: CheckIn;
  position: Position | null;
  /** True when only the check-out was refused, so the server has a check-in with this id. */
  isStored: boolean;
  refusalText: string;
}

/** The times and position of a refused tap, for a correction request. */
export function useRefusedTap(subjectId: string | undefined): RefusedTap | null {
  const checkInTaps = useSyncEntries(checkInOperation);
  const checkOutTaps = useSyncEntries(checkOutOperation);
  const entries = [...checkInTaps, ...checkOutTaps].filter(
    (entry) => entry.subjectId === subjectId,
  );
  const refused = entries.find((entry) => entry.status === 'refused');
  if (!refused) return null;
  return {
    preview: (entries.at(-1) ?? refused).payload.preview,
    position: refused.payload.tap.position ?? null,
    isStored: refused.kind === checkOutOperation.kind,
    refusalText: refused.refusal?.text ?? '',
  };
}
