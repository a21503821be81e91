import type { MediaStore } from './MediaStore';

// SCAFFOLD
export function createMediaStore(): MediaStore {
  return {
    cancelAll: async () => undefined,
    getPermission: async () => 'denied',
  } as unknown as MediaStore;
}
