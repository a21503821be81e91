import { z } from 'zod';

import type { DeviceServices } from '@/device/deviceServices';

export const syncEntrySchema = z.object({
  id: z.string(),
  /** Orders one user's entries, whatever the device clock does. */
  sequence: z.number(),
  kind: z.string(),
  payload: z.unknown(),
  /** The record that the entry changes. A refused entry blocks later ones with the same subject. */
  subjectId: z.string(),
  /** Shown on the Sync screen, such as "Check in · Riverside General". */
  title: z.string(),
  createdAt: z.number(),
  status: z.enum(['pending', 'synced', 'refused']),
  syncedAt: z.number().nullable(),
  refusal: z.object({ reason: z.string(), text: z.string() }).nullable(),
});

export type SyncEntry<Payload = unknown> = Omit<z.infer<typeof syncEntrySchema>, 'payload'> & {
  payload: Payload;
};

interface SendContext {
  entryId: string;
  device: DeviceServices;
}

/** One kind of queued request. `kind` and the payload are stored on phones: keep them readable. */
export interface SyncOperation<Payload = unknown> {
  kind: string;
  payloadSchema: z.ZodType<Payload>;
  /** Must be idempotent. A RefusalError or UserFacingError is final; any other is retried. */
  send(payload: Payload, context: SendContext): Promise<unknown>;
}

export function defineSyncOperation<Payload>(
  operation: SyncOperation<Payload>,
): SyncOperation<Payload> {
  return operation;
}
