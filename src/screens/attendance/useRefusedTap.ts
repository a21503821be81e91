import type { CheckIn, Position } from '@domain/schemas/checkIns';

import { useSyncEntries } from '@/hooks/useSyncEntries';
import { checkInOperation, checkOutOperation } from '@/offline/operations/checkIn';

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
