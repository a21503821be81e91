import type { SyncOperation } from '../syncEntry';

export const ATTENDANCE_OPERATIONS: SyncOperation[] = [];
