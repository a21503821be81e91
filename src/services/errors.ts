import { getRefusalText, RefusalError } from '@domain/refusals/refusal';

const REQUEST_TIMEOUT_MS = 15_000;

/** The request may or may not have reached the server. Repeating it can succeed. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

export class TimeoutError extends NetworkError {
  override name = 'TimeoutError';
}

/** A failure on the device whose `message` is written for the user. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

export function getErrorText(error: unknown): string {
  if (error instanceof RefusalError) return getRefusalText(error.reason, error.parameters);
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof TimeoutError) return 'This is taking too long. Try again.';
  if (error instanceof NetworkError) return 'No connection. Check your network and try again.';
  return 'Something went wrong. Try again.';
}

/** Rejects with TimeoutError after `timeoutMs`. It does not cancel `operation`. */
export function enforceTimeout<T>(
  operation: Promise<T>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`No result within ${timeoutMs} ms`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
