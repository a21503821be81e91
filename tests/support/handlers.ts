import type { z } from 'zod';

import type { Database } from '@functions/core/database';
import type { Handler } from '@functions/core/handler';

export interface CallOptions {
  database: Database;
  /** Null is a signed-out client. */
  caller: { id: string; email: string } | null;
  now?: number;
  deleteLogin?: (userId: string) => Promise<void>;
}

/** Runs a callable's handler in this process, with the same parsing and authorization. */
export function callHandler<Request extends z.ZodType, Response extends z.ZodType>(
  handler: Handler<Request, Response>,
  { database, caller, now = Date.now(), deleteLogin = async () => undefined }: CallOptions,
  input: z.input<Request>,
) {
  const account = caller && { id: caller.id, email: caller.email, authenticatedAt: now };
  return handler.run({ database, account, now, deleteLogin }, input);
}
