import type { z } from 'zod';

import { clearEmulatorDatabase, getEmulatorDatabase } from '@dev/adminClient';
import { createRandomId } from '@dev/seed/factories';
import type { RefusalReason } from '@domain/refusals/refusal';
import type { Handler } from '@functions/core/handler';

import { callHandler, type CallOptions } from '../support/handlers';
import { createMeteredDatabase } from '../support/meteredDatabase';

const projectId = `demo-${createRandomId()}`;

/** This test file's own database in the Firestore emulator. */
export const database = createMeteredDatabase(getEmulatorDatabase(projectId));

afterAll(() => clearEmulatorDatabase(projectId));

/** Asserts that the handler refuses with `reason` and writes nothing. */
export async function expectRefusal<Request extends z.ZodType, Response extends z.ZodType>(
  reason: RefusalReason,
  handler: Handler<Request, Response>,
  options: CallOptions,
  input: unknown,
) {
  const meteredDatabase = createMeteredDatabase(options.database);
  const call = callHandler(handler, { ...options, database: meteredDatabase }, input as never);
  await expect(call).rejects.toMatchObject({ reason });
  expect(meteredDatabase.usage.writeCount).toBe(0);
}
