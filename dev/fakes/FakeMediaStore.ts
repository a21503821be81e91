import type { MediaStore } from '@/device/MediaStore';

import type { SettingsStore } from '../settings';

// SCAFFOLD
export function createFakeMediaStore(_settings: SettingsStore, real: MediaStore): MediaStore {
  return real;
}
