export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** Calls `listener` whenever screens should read the time again. */
  subscribe(listener: () => void): () => void;
}

const TICK_INTERVAL_MS = 5000;

export const systemClock: Clock = {
  now: () => Date.now(),
  subscribe(listener) {
    const timer = setInterval(listener, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
