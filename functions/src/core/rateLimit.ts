import { RefusalError } from '@domain/refusals/refusal';

import type { AccountContext } from './handler';

export interface RateLimit {
  operation: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one use by the caller, or refuses with `rate_limited`. */
export function consumeRateLimit(
  { database, account, now }: AccountContext,
  { operation, maxCount, windowMs }: RateLimit,
): Promise<void> {
  const id = `${operation}_${account.id}`;
  return database.runTransaction(async (transaction) => {
    const stored = await transaction.get('rateLimits', id);
    const isCurrent = stored !== null && now - stored.windowStartedAt < windowMs;
    const counter = isCurrent ? stored : { id, count: 0, windowStartedAt: now };
    if (counter.count >= maxCount) {
      throw new RefusalError('rate_limited', `${operation} exceeds ${maxCount} per ${windowMs} ms`);
    }
    transaction.set('rateLimits', { ...counter, count: counter.count + 1 });
  });
}
