import { z } from 'zod';

import { positionSchema } from '@domain/schemas/checkIns';

import { DEMO_SITE_COORDINATES } from './logins';

export const SETTINGS_STORAGE_KEY = 'wardmark-dev/settings';

const METERS_PER_DEGREE_LATITUDE = 111_195;

export function movePositionNorth(
  { lat, lng }: { lat: number; lng: number },
  distanceM: number,
): z.infer<typeof positionSchema> {
  return { lat: lat + distanceM / METERS_PER_DEGREE_LATITUDE, lng, accuracyM: 20, mocked: false };
}

/** `real` passes through to the device's own service. */
export const settingsSchema = z.object({
  surface: z.enum(['phone', 'website']).default('phone'),
  location: z
    .enum(['real', 'located', 'timeout', 'undetermined', 'denied', 'approximate', 'services_off'])
    .default('real'),
  position: positionSchema.default(movePositionNorth(DEMO_SITE_COORDINATES, 30)),
  /** Added to the system time. */
  clockOffsetMs: z.number().default(0),
  isOffline: z.boolean().default(false),
  notifications: z.enum(['real', 'granted', 'undetermined', 'denied']).default('real'),
  media: z.enum(['real', 'fake', 'slow', 'failing']).default('real'),
  showsHandle: z.boolean().default(true),
});
export type Settings = z.infer<typeof settingsSchema>;

/** The observable settings that every fake reads. */
export class SettingsStore {
  private readonly listeners = new Set<() => void>();
  private settings: Settings;

  constructor(settings: Partial<Settings>) {
    this.settings = settingsSchema.parse(settings);
  }

  get = (): Settings => this.settings;

  update = (changes: Partial<Settings>): void => {
    this.settings = { ...this.settings, ...changes };
    this.listeners.forEach((listener) => listener());
  };

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
