import type { CheckIn } from '../schemas/checkIns';
import { MINUTE_MS } from '../time/dates';
import { formatDuration } from '../time/format';

const MAX_RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const MAX_OVERRUN_MIN = 60;

function getReceiptDelayMs({ inAt, receivedAt, outAt, outReceivedAt }: CheckIn): number {
  const outDelayMs = outAt === null || outReceivedAt === null ? 0 : outReceivedAt - outAt;
  return Math.max(receivedAt - inAt, outDelayMs);
}

function formatDelay(delayMs: number): string {
  const delayMin = Math.ceil(delayMs / MINUTE_MS);
  const dayCount = Math.floor(delayMin / (24 * 60));
  return dayCount >= 2 ? `${dayCount} days` : formatDuration(delayMin);
}

/** Why a row of the bulk list starts deselected, as text for the user. Empty when it does not. */
export function listBulkWarnings(checkIn: CheckIn): string[] {
  const warnings: string[] = [];
  const delayMs = getReceiptDelayMs(checkIn);
  if (delayMs > MAX_RECEIPT_DELAY_MS) {
    warnings.push(`Received ${formatDelay(delayMs)} after the tap`);
  }
  const scheduledMin = (checkIn.scheduledEndAt - checkIn.scheduledStartAt) / MINUTE_MS;
  const overrunMin = (checkIn.durationMin ?? 0) - scheduledMin;
  if (overrunMin > MAX_OVERRUN_MIN) {
    warnings.push(`${formatDuration(overrunMin)} longer than scheduled`);
  }
  if (checkIn.history.some((event) => event.type === 'reopened')) {
    warnings.push('Reopened by a coordinator');
  }
  return warnings;
}
