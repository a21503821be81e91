import { type Clock, systemClock } from '@/device/Clock';

import type { SettingsStore } from '../settings';

/** Runs at normal speed from the time that the settings choose. */
export function createFakeClock(settings: SettingsStore): Clock {
  return {
    now: () => systemClock.now() + settings.get().clockOffsetMs,
    subscribe(listener) {
      const unsubscribeFunctions = [systemClock.subscribe(listener), settings.subscribe(listener)];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
