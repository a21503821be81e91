import type { FileSharer } from './FileSharer';

// SCAFFOLD
export function createFileSharer(): FileSharer {
  return {
    cancelAll: async () => undefined,
    getPermission: async () => 'denied',
  } as unknown as FileSharer;
}
