import { MINUTE_MS } from '@domain/time/dates';

/** Matches an instant in the minute that starts at `minuteStartsAt`, for a clock that is running. */
export function matchMinute(minuteStartsAt: number) {
  return {
    asymmetricMatch: (instant: number) => instant - (instant % MINUTE_MS) === minuteStartsAt,
  };
}
