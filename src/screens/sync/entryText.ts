import { formatDateTime } from '@domain/time/format';

import { checkInOperation, checkOutOperation } from '@/offline/operations/checkIn';
import type { SyncEntry } from '@/offline/syncEntry';

export function findTapOperation(
  kind: string,
): typeof checkInOperation | typeof checkOutOperation | undefined {
  return [checkInOperation, checkOutOperation].find((operation) => operation.kind === kind);
}

/** The time of the tap at its site, or the time at which a form was saved. */
export function formatOriginalTime(entry: SyncEntry, programTimeZone: string): string {
  const payload = findTapOperation(entry.kind)?.payloadSchema.parse(entry.payload);
  return payload
    ? formatDateTime(payload.tap.occurredAt, payload.preview.timeZone)
    : formatDateTime(entry.createdAt, programTimeZone);
}
