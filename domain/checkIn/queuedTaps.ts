import { indexById, sortBy } from '../data/lists';
import type { CheckIn } from '../schemas/checkIns';
import { isAwaitingCheckOut } from './taps';

type SyncStatus = 'pending' | 'synced' | 'refused';

/** A sync entry for a tap, with the check-in as the app computed it after that tap. */
export interface QueuedTap {
  status: SyncStatus;
  payload: { preview: CheckIn };
}

/** `syncStatus` is null when this device holds no entry for the check-in. */
export type LocalCheckIn = CheckIn & { syncStatus: SyncStatus | null };

/**
 * The student's check-ins, newest first, as they will be once the queued taps have synced.
 * `stored` must have no gaps: an id that it lacks is either not yet received or older than its page.
 */
export function overlayQueuedTaps(
  stored: readonly CheckIn[],
  checkInTaps: readonly QueuedTap[],
  checkOutTaps: readonly QueuedTap[],
): LocalCheckIn[] {
  const checkInsById = indexById<LocalCheckIn>(
    stored.map((checkIn) => ({ ...checkIn, syncStatus: null })),
  );
  const oldestInAt = stored.length > 0 ? Math.min(...stored.map(({ inAt }) => inAt)) : 0;

  for (const { status, payload } of checkInTaps) {
    const { preview } = payload;
    const isExpected = status === 'pending' || (status === 'synced' && preview.inAt > oldestInAt);
    const current = checkInsById.get(preview.id) ?? (isExpected ? preview : null);
    if (current) checkInsById.set(preview.id, { ...current, syncStatus: status });
  }
  for (const { status, payload } of checkOutTaps) {
    const current = checkInsById.get(payload.preview.id);
    if (!current) continue;
    const shouldApply = status !== 'refused' && isAwaitingCheckOut(current);
    checkInsById.set(current.id, {
      ...(shouldApply ? payload.preview : current),
      syncStatus: status,
    });
  }
  return sortBy([...checkInsById.values()], ({ inAt }) => inAt, 'desc');
}
