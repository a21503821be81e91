import type { FilePicker } from './FilePicker';

// SCAFFOLD
export function createFilePicker(): FilePicker {
  return {
    cancelAll: async () => undefined,
    getPermission: async () => 'denied',
  } as unknown as FilePicker;
}
